import { buildPayment, checkouts } from '../../test/fixtures/billing';
import { buildBooking } from '../../test/fixtures/booking';
import {
  buildMoveOption,
  buildMoveOptions,
  currentClass,
  movePrices,
  moveReservation,
} from '../../test/fixtures/moves';
import type { PreviewApp } from './support/PreviewApp';
import { scene } from './support/scene';

const GET_OPTIONS = 'GET /v1/enrolments/{enrolmentId}/move-options';
const POST_MOVE = 'POST /v1/enrolments/{enrolmentId}/move';

async function openOptions(app: PreviewApp) {
  await app.signIn('family');
  await app.tap(/Next up/);
  await app.tap('Move class');
}

async function openConfirmation(app: PreviewApp) {
  await openOptions(app);
  await app.tap(/^Mondays/);
  await app.tap('Continue');
}

/** The move never reaches the server, so that scenes leave the seed unchanged. */
async function payDifference(app: PreviewApp, status: 'succeeded' | 'failed') {
  await app.respondTo(POST_MOVE, buildBooking());
  await app.respondTo(
    'GET /v1/payments/{paymentId}',
    buildPayment({
      purpose: 'booking',
      description: 'Swimming · Stage 4, Spring term (class move)',
      amount: '15.00',
      enrolment: moveReservation,
      status,
    }),
  );
  await app.respondTo(GET_OPTIONS, buildMoveOptions());
  await openConfirmation(app);
  await app.tap(/^Pay £/);
}

scene('offer on home', async ({ app, page }) => {
  await app.signIn('large');
  await page.getByRole('button', { name: /is ready for/ }).scrollIntoViewIfNeeded();
});

scene('options after a level-up', async ({ app }) => {
  await app.signIn('large');
  await app.tap(/is ready for/);
});

scene('options', async ({ app }) => {
  await openOptions(app);
  await app.tap(/^Saturdays/);
});

scene('confirm refund', ({ app }) => openConfirmation(app));

scene('confirm payment', async ({ app }) => {
  await app.respondTo(GET_OPTIONS, buildMoveOptions());
  await openConfirmation(app);
});

scene('confirm at reception with long content', async ({ app }) => {
  const venue = 'Dame Beatrice Harrington Performance Studio';
  await app.respondTo(
    GET_OPTIONS,
    buildMoveOptions({
      currentClass: { ...currentClass, weekday: 3, venue, lastStartsAt: null },
      options: [
        buildMoveOption({
          instructor: 'Anastasia Vasilyeva-Lindqvist',
          pricePerSession: '136.95',
          amount: '1369.50',
          price: { ...movePrices.due, amountDue: '1234.50', difference: '1234.50' },
        }),
      ],
      checkout: checkouts.reception,
    }),
  );
  await openConfirmation(app);
});

scene('confirm error with a long instructor name', async ({ app }) => {
  const options = [buildMoveOption({ instructor: 'Alexandra Featherstonehaugh-Cholmondeley' })];
  await app.respondTo(GET_OPTIONS, buildMoveOptions({ options }));
  await app.failWith(POST_MOVE);
  await openConfirmation(app);
  await app.tap(/^Pay £/);
});

scene('confirm busy', async ({ app }) => {
  await app.respondTo(GET_OPTIONS, buildMoveOptions());
  await app.stall(POST_MOVE);
  await openConfirmation(app);
  await app.tap(/^Pay £/);
});

scene('confirm offline', async ({ app }) => {
  await openConfirmation(app);
  await app.goOffline();
});

scene('moved with a refund', async ({ app }) => {
  const options = [buildMoveOption({ price: movePrices.refund })];
  await app.respondTo(GET_OPTIONS, buildMoveOptions({ options }));
  await app.respondTo(POST_MOVE, buildBooking({ status: 'active', payment: null }));
  await openConfirmation(app);
  await app.tap('Confirm move');
});

scene('moved and paid', ({ app }) => payDifference(app, 'succeeded'));

scene('declined', ({ app }) => payDifference(app, 'failed'));

scene('conflict', async ({ app }) => {
  await app.failWith(POST_MOVE, 'class_full', 409);
  await openConfirmation(app);
  await app.editResponse(GET_OPTIONS, (move) => ({ ...move, options: move.options.slice(-1) }));
  await app.tap('Confirm move');
});

scene('payment in progress', async ({ app }) => {
  await app.editResponse(GET_OPTIONS, (move) => ({ ...move, pendingPaymentId: 'payment-1' }));
  await openOptions(app);
});

scene('overdue', async ({ app }) => {
  await app.editResponse(GET_OPTIONS, (move) => ({ ...move, overdueAmount: '1234.50' }));
  await openOptions(app);
});

scene('no options', async ({ app }) => {
  await app.editResponse(GET_OPTIONS, (move) => ({ ...move, options: [] }));
  await openOptions(app);
});

scene('not movable', async ({ app }) => {
  await app.failWith(GET_OPTIONS, 'enrolment_not_movable', 409);
  await openOptions(app);
});

scene('loading', async ({ app }) => {
  await app.stall(GET_OPTIONS);
  await openOptions(app);
});

scene('error', async ({ app, page }) => {
  await app.failWith(GET_OPTIONS);
  await openOptions(app);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});
