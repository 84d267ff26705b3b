import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { checkouts } from '../../../test/fixtures/billing';
import { buildBooking } from '../../../test/fixtures/booking';
import {
  buildMoveDraft,
  buildMoveOption,
  currentClass,
  movePrices,
} from '../../../test/fixtures/moves';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import type { MoveDraft } from '../../routes/paramLists';
import { MoveConfirmScreen } from './MoveConfirmScreen';

const POST_MOVE = 'POST /v1/enrolments/{enrolmentId}/move';

async function renderConfirmation(overrides: Partial<MoveDraft> = {}) {
  const services = createTestServices();
  services.api.respondTo(POST_MOVE, buildBooking());
  const params = buildMoveDraft(overrides);
  return { ...services, ...(await renderScreen(MoveConfirmScreen, { services, params })) };
}

const getPayButton = () => screen.getByRole('button', { name: 'Pay £15.00 and move' });

it('shows the last old date and the first new date', async () => {
  await renderConfirmation();

  expect(screen.getByText('Tue 5 Jan')).toBeOnTheScreen();
  expect(screen.getByText('Mon 18 Jan')).toBeOnTheScreen();
});

it('warns about a credit that the move cancels', async () => {
  await renderConfirmation({ currentClass: { ...currentClass, voidedCreditCount: 1 } });

  expect(screen.getByText('A make-up credit will be cancelled')).toBeOnTheScreen();
});

it.each([
  ['refund', 'You’ll get £15.00 back the way you paid.'],
  ['reduction', '£15.00 comes off your unpaid invoice.'],
  ['same', 'There’s nothing extra to pay.'],
  ['due', 'Please pay £15.00 at reception by 18 January.'],
] as const)('states the outcome of price %s without a gateway', async (priceName, text) => {
  const option = buildMoveOption({ price: movePrices[priceName] });

  await renderConfirmation({ option, checkout: checkouts.reception });

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('sends the difference that it showed', async () => {
  const { api } = await renderConfirmation({
    option: buildMoveOption({ price: movePrices.refund }),
  });

  await userEvent.press(screen.getByRole('button', { name: 'Confirm move' }));

  expect(api.getInputs(POST_MOVE)).toMatchObject([
    { path: { enrolmentId: 'enrolment-old' }, body: { expectedDifference: '-15.00' } },
  ]);
});

it.each([
  ['MovePayment', 'a payment', buildBooking()],
  ['MoveResult', 'no payment', buildBooking({ status: 'active', payment: null })],
])('opens %s when the response has %s', async (name, _condition, booking) => {
  const { api, onNavigate } = await renderConfirmation();
  api.respondTo(POST_MOVE, booking);

  await userEvent.press(getPayButton());

  await waitFor(() => expect(onNavigate.mock.lastCall).toMatchObject([{ type: 'REPLACE', name }]));
});

it('repeats the idempotency key when a failed request is retried', async () => {
  const { api } = await renderConfirmation();
  api.failWith(POST_MOVE, 'unreachable');

  await userEvent.press(getPayButton());
  await screen.findByText(/can’t reach your centre/);
  await userEvent.press(getPayButton());

  const keys = api.getInputs(POST_MOVE).map(({ body }) => body.idempotencyKey);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it('returns to the class list with the option and the error code after a 409', async () => {
  const { api, onNavigate } = await renderConfirmation();
  api.failWith(POST_MOVE, 'class_full', 409);

  await userEvent.press(getPayButton());

  await waitFor(() =>
    expect(onNavigate.mock.lastCall).toMatchObject([
      {
        name: 'MoveClass',
        params: { attemptedOptionId: 'class-monday', conflictCode: 'class_full' },
      },
    ]),
  );
});

it('disables paying while offline', async () => {
  const { network } = await renderConfirmation();

  await act(async () => network.setConnected(false));

  expect(getPayButton()).toBeDisabled();
});
