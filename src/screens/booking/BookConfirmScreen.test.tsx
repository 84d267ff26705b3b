import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildPayment, CHECKOUT_URL, checkouts } from '../../../test/fixtures/billing';
import { buildBooking, buildBookingDraft } from '../../../test/fixtures/booking';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { BookConfirmScreen } from './BookConfirmScreen';

async function renderConfirmStep(params = buildBookingDraft()) {
  const services = createTestServices();
  services.api.respondTo('POST /v1/bookings', buildBooking());
  return { services, ...(await renderScreen(BookConfirmScreen, { services, params })) };
}

const pressPay = () => userEvent.press(screen.getByRole('button', { name: 'Pay £150.00' }));

it('sends the amount that it showed, with the saved card', async () => {
  const { services } = await renderConfirmStep();

  await pressPay();

  expect(services.api.getInputs('POST /v1/bookings')).toMatchObject([
    { body: { expectedAmount: '150.00', useSavedCard: true } },
  ]);
});

it('does not charge the saved card when another card is chosen', async () => {
  const { services } = await renderConfirmStep();

  await userEvent.press(screen.getByRole('radio', { name: /Another card/ }));
  await pressPay();

  expect(services.api.getInputs('POST /v1/bookings')).toMatchObject([
    { body: { useSavedCard: false } },
  ]);
});

it('repeats the idempotency key when a failed request is retried', async () => {
  const { services } = await renderConfirmStep();
  services.api.failWith('POST /v1/bookings', 'unreachable');

  await pressPay();
  await screen.findByText(/can’t reach your centre/);
  await pressPay();

  const keys = services.api.getInputs('POST /v1/bookings').map(({ body }) => body.idempotencyKey);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it('opens the hosted page when the payment needs one', async () => {
  const { services } = await renderConfirmStep(
    buildBookingDraft({ checkout: checkouts.hostedPage }),
  );
  services.api.respondTo(
    'POST /v1/bookings',
    buildBooking({ payment: buildPayment({ checkoutUrl: CHECKOUT_URL }) }),
  );

  await pressPay();

  await waitFor(() =>
    expect(services.linkOpener.openPaymentPage).toHaveBeenCalledWith(CHECKOUT_URL),
  );
});

it('returns to the class list with the option and the error code after a 409', async () => {
  const { services, onNavigate } = await renderConfirmStep();
  services.api.failWith('POST /v1/bookings', 'class_full', 409);

  await pressPay();

  await waitFor(() =>
    expect(onNavigate.mock.lastCall).toMatchObject([
      {
        name: 'BookOption',
        params: { attemptedOptionId: 'class-monday', conflictCode: 'class_full' },
      },
    ]),
  );
});

it('says when to pay at reception without a gateway', async () => {
  await renderConfirmStep(buildBookingDraft({ checkout: checkouts.reception }));

  expect(screen.getByText(/pay £150.00 at the centre by 18 January/)).toBeOnTheScreen();
});

it('mentions no card without a gateway', async () => {
  await renderConfirmStep(buildBookingDraft({ checkout: checkouts.reception }));

  expect(screen.queryByText(/card/i)).not.toBeOnTheScreen();
});
