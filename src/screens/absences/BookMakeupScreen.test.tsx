import { act, screen, userEvent } from '@testing-library/react-native';
import { buildCredit, buildMakeupOption } from '../../../test/fixtures/absences';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { setWindowDimensions } from '../../../test/support/setWindowDimensions';
import type { Schema } from '../../services/apiTypes';
import { BookMakeupScreen } from './BookMakeupScreen';

const GET_OPTIONS = 'GET /v1/credits/{creditId}/makeup-options';
const POST_MAKEUP = 'POST /v1/credits/{creditId}/makeup';

const thursday = buildMakeupOption();
const saturday = buildMakeupOption({
  sessionId: 'session-saturday',
  startsAt: '2027-01-23T10:30:00.000Z',
});

function buildOptions(overrides: Partial<Schema<'MakeupOptions'>> = {}) {
  return {
    credit: buildCredit(),
    overdueAmount: null,
    options: [thursday, saturday],
    ...overrides,
  };
}

beforeEach(() => setWindowDimensions({ height: 844, fontScale: 1 }));

async function renderMakeup(overrides?: Partial<Schema<'MakeupOptions'>>) {
  const services = createTestServices();
  services.api.respondTo(GET_OPTIONS, buildOptions(overrides));
  services.api.respondTo(POST_MAKEUP, buildCredit({ status: 'used' }));
  await renderScreen(BookMakeupScreen, { services, params: { creditId: 'credit-1' } });
  return services;
}

const findConfirmButton = () => screen.findByRole('button', { name: 'Confirm make-up' });

async function bookSaturday() {
  await userEvent.press(await screen.findByRole('radio', { name: /10:30/ }));
  await userEvent.press(await findConfirmButton());
}

it('books the chosen session', async () => {
  const { api } = await renderMakeup();

  await bookSaturday();

  expect(await screen.findByText('Make-up booked')).toBeOnTheScreen();
  expect(api.getInputs(POST_MAKEUP)).toMatchObject([{ body: { sessionId: saturday.sessionId } }]);
});

it('plays a haptic with the confirmation', async () => {
  const { haptics } = await renderMakeup();

  await bookSaturday();

  await screen.findByText('Make-up booked');
  expect(haptics.playSuccess).toHaveBeenCalledTimes(1);
});

it('shows a notice when the server spent a credit that expires earlier', async () => {
  const { api } = await renderMakeup();
  api.respondTo(POST_MAKEUP, buildCredit({ id: 'credit-earlier', status: 'used' }));

  await bookSaturday();

  expect(await screen.findByText(/the credit that runs out first/)).toBeOnTheScreen();
});

it('preselects the only option', async () => {
  await renderMakeup({ options: [thursday] });

  expect(await screen.findByRole('radio', { name: /17:15/ })).toBeChecked();
});

describe('when the chosen session has filled up', () => {
  beforeEach(async () => {
    const { api } = await renderMakeup();
    await findConfirmButton();
    api.failWith(POST_MAKEUP, 'class_full', 409);
    api.respondTo(GET_OPTIONS, buildOptions({ options: [thursday] }));
    await bookSaturday();
  });

  it('shows the conflict', async () => {
    expect(await screen.findByText(/the last spot has just gone/)).toBeOnTheScreen();
  });

  it('reloads the list without preselecting the remaining option', async () => {
    await screen.findByText(/the last spot has just gone/);

    expect(screen.getByRole('radio')).not.toBeChecked();
  });
});

it.each([
  [1, 1],
  [2, 0],
])('at fontScale %i shows %i summaries of the selection', async (fontScale, expectedCount) => {
  setWindowDimensions({ fontScale });

  await renderMakeup({ options: [thursday] });
  await screen.findByRole('radio');

  expect(screen.queryAllByText(/uses 1 credit/)).toHaveLength(expectedCount);
});

it('disables booking while the account is overdue', async () => {
  await renderMakeup({ options: [thursday], overdueAmount: '45.00' });

  expect(await findConfirmButton()).toBeDisabled();
});

it('disables booking while offline', async () => {
  const { network } = await renderMakeup({ options: [thursday] });
  await findConfirmButton();

  await act(async () => network.setConnected(false));

  expect(await findConfirmButton()).toBeDisabled();
});

it('shows the empty state when no session has space', async () => {
  await renderMakeup({ options: [] });

  expect(await screen.findByText('No spots just now')).toBeOnTheScreen();
});
