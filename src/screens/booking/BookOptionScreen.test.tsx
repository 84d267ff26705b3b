import { screen, userEvent } from '@testing-library/react-native';
import { buildBookableClasses, buildBookingOption, swimming } from '../../../test/fixtures/booking';
import { mia } from '../../../test/fixtures/students';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { BookOptionScreen } from './BookOptionScreen';

async function renderOptions(classes = buildBookableClasses(), conflictCode?: string) {
  const services = createTestServices();
  services.api.respondTo('GET /v1/students/{studentId}/programs/{programId}/classes', classes);
  await renderScreen(BookOptionScreen, {
    services,
    params: { student: mia, program: swimming, conflictCode },
  });
  await screen.findByText('Swimming · Stage 3');
}

it('preselects the only term and shows how its price adds up', async () => {
  await renderOptions();

  expect(screen.getByText('10 lessons × £15.00')).toBeOnTheScreen();
});

it('links to the waiting lists when a class is full', async () => {
  await renderOptions(buildBookableClasses({ fullOptions: [buildBookingOption()] }));

  expect(screen.getByRole('button', { name: /Join a waiting list/ })).toBeOnTheScreen();
});

it('lists dated lessons under Single lesson', async () => {
  await renderOptions();

  await userEvent.press(screen.getByRole('tab', { name: 'Single lesson' }));

  expect(screen.getByRole('radio', { name: /Mon 18 Jan, 16:00/ })).toBeOnTheScreen();
});

it('opens on single lessons when no term has space', async () => {
  await renderOptions(buildBookableClasses({ upfrontOptions: [] }));

  expect(screen.getByRole('tab', { name: 'Single lesson' })).toBeSelected();
});

it('offers no choice of type when the level is upfront only', async () => {
  await renderOptions(buildBookableClasses({ bookingTypes: ['upfront'], singleOptions: [] }));

  expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
});

it('disables a class that is already booked', async () => {
  await renderOptions(
    buildBookableClasses({ upfrontOptions: [buildBookingOption({ conflict: 'already_booked' })] }),
  );

  expect(screen.getByRole('radio', { name: /Already booked/ })).toBeDisabled();
});

it('says so when every class is full', async () => {
  await renderOptions(buildBookableClasses({ upfrontOptions: [], singleOptions: [] }));

  expect(screen.getByText('No spots right now')).toBeOnTheScreen();
});

it('shows the message of the conflict that led back here', async () => {
  await renderOptions(buildBookableClasses(), 'class_full');

  expect(screen.getByText(/the last spot has just gone/)).toBeOnTheScreen();
});
