import { screen, userEvent } from '@testing-library/react-native';
import { buildBookableClasses, buildBookingOption, swimming } from '../../../test/fixtures/booking';
import { buildHome } from '../../../test/fixtures/schedule';
import { mia } from '../../../test/fixtures/students';
import { buildPromptedHome, waitingEntry } from '../../../test/fixtures/waitingLists';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { FullClassesScreen } from './FullClassesScreen';

const fullOption = buildBookingOption({ availableSpotCount: 0, waitingCount: 1 });

async function renderFullClasses(option = fullOption) {
  const services = createTestServices();
  services.api.respondTo('GET /v1/home', buildHome());
  services.api.respondTo(
    'GET /v1/students/{studentId}/programs/{programId}/classes',
    buildBookableClasses({ fullOptions: [option] }),
  );
  await renderScreen(FullClassesScreen, { services, params: { student: mia, program: swimming } });
  await screen.findByText('Mondays, 16:00');
  return services;
}

const pressJoin = () => userEvent.press(screen.getByRole('button', { name: 'Join waiting list' }));

it('shows the position after joining', async () => {
  const { api } = await renderFullClasses();
  api.respondTo('POST /v1/waiting-list-entries', waitingEntry);
  api.respondTo('GET /v1/home', buildPromptedHome({ waitingListEntries: [waitingEntry] }));

  await pressJoin();

  expect(await screen.findByText('2nd in line')).toBeOnTheScreen();
});

it('shows the error when a spot opened before joining', async () => {
  const { api } = await renderFullClasses();
  api.failWith('POST /v1/waiting-list-entries', 'class_not_full', 409);

  await pressJoin();

  expect(await screen.findByText(/has a spot now/)).toBeOnTheScreen();
});

it('does not offer to join a class that clashes', async () => {
  await renderFullClasses({ ...fullOption, conflict: 'session_overlap' });

  expect(screen.queryByRole('button', { name: 'Join waiting list' })).not.toBeOnTheScreen();
});
