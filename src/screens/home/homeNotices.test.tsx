import { screen, userEvent } from '@testing-library/react-native';
import { buildHome } from '../../../test/fixtures/schedule';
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
import { HomeScreen } from './HomeScreen';

function renderPrompts(prompts: Partial<Schema<'BookingPrompts'>>) {
  const services = createTestServices();
  services.api.respondTo('GET /v1/home', buildPromptedHome(prompts));
  return renderScreen(HomeScreen, { services });
}

it('gives the position on a single waiting list', async () => {
  await renderPrompts({ waitingListEntries: [waitingEntry] });

  expect(await screen.findByText('Mia is 2nd in line')).toBeOnTheScreen();
});

it('gives the count of several waiting lists', async () => {
  await renderPrompts({ waitingListEntries: [waitingEntry, { ...waitingEntry, id: 'entry-2' }] });

  expect(await screen.findByText('You’re on 2 waiting lists')).toBeOnTheScreen();
});

it('opens the term offer when View offer is pressed', async () => {
  const { onNavigate } = await renderPrompts({ waitingListEntries: [offeredEntry] });

  await userEvent.press(await screen.findByRole('button', { name: 'View offer' }));

  expect(onNavigate.mock.lastCall).toMatchObject([
    { name: 'TermOffer', params: { studentId: mia.id, classId: offeredEntry.classId } },
  ]);
});

it("opens next term's confirmation in one tap", async () => {
  const { onNavigate } = await renderPrompts({ renewals: [renewal] });

  await userEvent.press(await screen.findByRole('button', { name: /Book next term for Mia/ }));

  expect(onNavigate.mock.lastCall).toMatchObject([
    { name: 'TermOffer', params: { studentId: mia.id, classId: renewal.classId } },
  ]);
});

it('shows available credits from the Home response alone', async () => {
  const services = createTestServices();
  const availableCredits = { count: 1, firstExpiresOn: '2027-02-11' };
  services.api.respondTo('GET /v1/home', buildHome({ availableCredits }));

  await renderScreen(HomeScreen, { services });

  expect(await screen.findByText('1 make-up credit')).toBeOnTheScreen();
  expect(services.api.getInputs('GET /v1/credits')).toEqual([]);
});

describe('with five updates', () => {
  const renewals = [1, 2, 3, 4, 5].map((index) => ({ ...renewal, classId: `class-${index}` }));

  it('shows the first three', async () => {
    await renderPrompts({ renewals });

    expect(await screen.findAllByText('Book next term for Mia')).toHaveLength(3);
  });

  it('shows all of them on request', async () => {
    await renderPrompts({ renewals });

    await userEvent.press(await screen.findByRole('button', { name: 'Show 2 more' }));

    expect(screen.getAllByText('Book next term for Mia')).toHaveLength(5);
  });
});
