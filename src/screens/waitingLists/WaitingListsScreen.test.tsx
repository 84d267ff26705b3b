import { screen, userEvent } from '@testing-library/react-native';
import { buildHome } from '../../../test/fixtures/schedule';
import { buildPromptedHome, offeredEntry, waitingEntry } from '../../../test/fixtures/waitingLists';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { WaitingListsScreen } from './WaitingListsScreen';

async function renderLists(entry = waitingEntry) {
  const services = createTestServices();
  services.api.respondTo('GET /v1/home', buildPromptedHome({ waitingListEntries: [entry] }));
  await renderScreen(WaitingListsScreen, { services });
  return services;
}

async function leaveList() {
  await userEvent.press(await screen.findByRole('button', { name: 'Leave the list' }));
  await userEvent.press(screen.getByRole('button', { name: 'Yes, leave the list' }));
}

it('removes the entry once leaving is confirmed', async () => {
  const { api } = await renderLists();
  api.handle('DELETE /v1/waiting-list-entries/{entryId}', () =>
    api.respondTo('GET /v1/home', buildHome()),
  );

  await leaveList();

  expect(await screen.findByText('No one is waiting')).toBeOnTheScreen();
});

it('shows the error when leaving fails', async () => {
  const { api } = await renderLists();
  api.failWith('DELETE /v1/waiting-list-entries/{entryId}', 'unreachable');

  await leaveList();

  expect(await screen.findByText(/can’t reach your centre/)).toBeOnTheScreen();
});

it('hides a cached offer that has expired', async () => {
  await renderLists({ ...offeredEntry, offerExpiresAt: '2020-01-01T09:00:00.000Z' });

  expect(await screen.findByText('No one is waiting')).toBeOnTheScreen();
});
