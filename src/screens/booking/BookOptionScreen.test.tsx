import { screen, userEvent } from '@testing-library/react-native';
import { buildBookableClasses, buildBookingOption, swimming } from '../../../test/fixtures/booking';
import { mia } from '../../../test/fixtures/students';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import type { MemberParamList } from '../../routes/paramLists';
import { BookOptionScreen } from './BookOptionScreen';

async function renderOptions(
  classes = buildBookableClasses(),
  params: Partial<MemberParamList['BookOption']> = {},
) {
  const services = createTestServices();
  services.api.respondTo('GET /v1/students/{studentId}/programs/{programId}/classes', classes);
  await renderScreen(BookOptionScreen, {
    services,
    params: { student: mia, program: swimming, ...params },
  });
  await screen.findByText('Swimming · Stage 3');
}

const allFull = { upfrontOptions: [], singleOptions: [] };

it('preselects a term that is the only one', async () => {
  await renderOptions();

  expect(screen.getByRole('radio', { name: /Mondays, 16:00/ })).toBeChecked();
});

it('shows how the price of the selected term adds up', async () => {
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

it('shows the empty state when every class is full', async () => {
  await renderOptions(buildBookableClasses(allFull));

  expect(screen.getByText('No spots right now')).toBeOnTheScreen();
});

it('has no Continue button when every class is full', async () => {
  await renderOptions(buildBookableClasses(allFull));

  expect(screen.queryByRole('button', { name: 'Continue' })).not.toBeOnTheScreen();
});

it('offers the waiting list as the next action when every class is full', async () => {
  await renderOptions(buildBookableClasses({ ...allFull, fullOptions: [buildBookingOption()] }));

  expect(screen.getByRole('button', { name: 'Join a waiting list' })).toBeOnTheScreen();
});

it('does not preselect the only class left after another one was refused', async () => {
  await renderOptions(buildBookableClasses(), {
    attemptedOptionId: 'class-thursday',
    conflictCode: 'class_full',
  });

  expect(screen.getByRole('radio', { name: /Mondays/ })).not.toBeChecked();
});

it('keeps the refused class selected while it is still listed', async () => {
  const thursdays = buildBookingOption({ classId: 'class-thursday', weekday: 4 });

  await renderOptions(buildBookableClasses({ upfrontOptions: [buildBookingOption(), thursdays] }), {
    attemptedOptionId: thursdays.classId,
    conflictCode: 'price_changed',
  });

  expect(screen.getByRole('radio', { name: /Thursdays/ })).toBeChecked();
});

it('explains the conflict after a booking was refused', async () => {
  await renderOptions(buildBookableClasses(), { conflictCode: 'class_full' });

  expect(screen.getByText(/the last spot has just gone/)).toBeOnTheScreen();
});
