import { screen, userEvent } from '@testing-library/react-native';
import { mia } from '../../../test/fixtures/students';
import {
  buildPromptedHome,
  offeredEntry,
  renewal,
  waitingEntry,
} from '../../../test/fixtures/waitingLists';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import type { Schema } from '../../services/apiTypes';
import { BookingPromptsNotice } from './BookingPromptsNotice';

function renderNotice(prompts: Partial<Schema<'BookingPrompts'>>) {
  const services = createTestServices();
  services.api.respondTo('GET /v1/home', buildPromptedHome(prompts));
  return renderScreen(BookingPromptsNotice, { services });
}

it('gives the position on a single waiting list', async () => {
  await renderNotice({ waitingListEntries: [waitingEntry] });

  expect(await screen.findByText('Mia is 2nd in line')).toBeOnTheScreen();
});

it('counts several waiting lists', async () => {
  await renderNotice({ waitingListEntries: [waitingEntry, { ...waitingEntry, id: 'entry-2' }] });

  expect(await screen.findByText('You’re on 2 waiting lists')).toBeOnTheScreen();
});

it('opens an offer', async () => {
  const { onNavigate } = await renderNotice({ waitingListEntries: [offeredEntry] });

  await userEvent.press(await screen.findByRole('button', { name: 'View offer' }));

  expect(onNavigate.mock.lastCall).toMatchObject([
    { name: 'TermOffer', params: { studentId: mia.id, classId: offeredEntry.classId } },
  ]);
});

it("opens next term's confirmation in one tap", async () => {
  const { onNavigate } = await renderNotice({ renewals: [renewal] });

  await userEvent.press(await screen.findByRole('button', { name: /Book next term for Mia/ }));

  expect(onNavigate.mock.lastCall).toMatchObject([
    { name: 'TermOffer', params: { studentId: mia.id, classId: renewal.classId } },
  ]);
});
