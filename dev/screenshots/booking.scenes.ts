import { addDays, addMinutes, format } from 'date-fns';
import type { Schema } from '../../src/services/apiTypes';
import {
  buildInvoice,
  buildPayment,
  buildRefund,
  CHECKOUT_URL,
  checkouts,
} from '../../test/fixtures/billing';
import {
  buildAssessment,
  buildBookableClasses,
  buildBooking,
  buildBookingOption,
} from '../../test/fixtures/booking';
import type { PreviewApp } from './support/PreviewApp';
import { scene } from './support/scene';

const CLASSES_ENDPOINT = 'GET /v1/students/{studentId}/programs/{programId}/classes';

const longOption = buildBookingOption({
  weekday: 4,
  firstStartsAt: '2027-01-14T16:00:00Z',
  lastStartsAt: '2027-03-18T16:00:00Z',
  amount: '1234.50',
  pricePerSession: '123.45',
  instructor: 'Alexandra Featherstonehaugh-Cholmondeley',
});

async function openStep(app: PreviewApp, stepNumber: number) {
  await app.signIn('family');
  await app.tap('Book a class');
  for (const answer of [/^Mia/, /^Swimming/, null, /Thursdays/].slice(0, stepNumber - 1)) {
    if (answer) {
      await app.tap(answer);
    }
    await app.tap('Continue');
  }
}

/** The booking never reaches the server, so that scenes leave the seed unchanged. */
async function payForBooking(app: PreviewApp, overrides: Partial<Schema<'Payment'>>) {
  const payment = buildPayment({
    purpose: 'booking',
    description: 'Swimming · Stage 3, Spring term',
    amount: '150.00',
    ...overrides,
  });
  await app.respondTo('POST /v1/bookings', buildBooking({ payment: buildPayment() }));
  await app.respondTo('GET /v1/payments/{paymentId}', payment);
  await openStep(app, 5);
  await app.tap(/^Pay £/);
}

async function openReceptionStep(app: PreviewApp) {
  await app.editResponse(CLASSES_ENDPOINT, (classes) => ({
    ...classes,
    checkout: checkouts.reception,
  }));
  await openStep(app, 5);
}

scene('student', async ({ app }) => {
  await openStep(app, 1);
  await app.tap(/^Mia/);
});

scene('program', ({ app }) => openStep(app, 2));

scene('level', ({ app }) => openStep(app, 3));

scene('whole term', { tag: '@readme' }, async ({ app }) => {
  await openStep(app, 4);
  await app.tap(/Thursdays/);
});

scene('sibling hint', async ({ app }) => {
  await openStep(app, 4);
  await app.tap(/Straight after Leo’s lesson/);
});

scene('confirm', ({ app }) => openStep(app, 5));

scene('booked', ({ app }) => payForBooking(app, { status: 'succeeded' }));

scene('awaiting payer', ({ app, preview }) =>
  payForBooking(app, {
    checkoutUrl: CHECKOUT_URL,
    enrolment: {
      id: 'enrolment-1',
      studentId: 'student-mia',
      status: 'pending_payment',
      reservedUntil: addMinutes(preview.time, 10).toISOString(),
      movedFromEnrolmentId: null,
    },
  }),
);

scene('processing offline', async ({ app }) => {
  await payForBooking(app, { amount: '1234.50' });
  await app.goOffline();
});

scene('declined', ({ app }) => payForBooking(app, { status: 'failed', failureReason: 'declined' }));

scene('payment cancelled', ({ app }) =>
  payForBooking(app, { status: 'failed', failureReason: 'cancelled' }),
);

scene('refunded', ({ app }) =>
  payForBooking(app, { status: 'succeeded', refunds: [buildRefund()] }),
);

scene('assessment', async ({ app }) => {
  await app.respondTo('POST /v1/level-checks', { level: null, assessment: buildAssessment() });
  await openStep(app, 3);
});

scene('assessment scheduled', async ({ app, preview }) => {
  await app.respondTo('POST /v1/level-checks', {
    level: null,
    assessment: buildAssessment({
      status: 'scheduled',
      scheduledAt: addDays(preview.time, 4).toISOString(),
      venue: 'Teaching Pool',
    }),
  });
  await openStep(app, 3);
});

scene('no programs', async ({ app }) => {
  await app.respondTo('GET /v1/programs', []);
  await openStep(app, 2);
});

scene('programs loading', async ({ app }) => {
  await app.stall('GET /v1/programs');
  await openStep(app, 2);
});

scene('students loading', async ({ app }) => {
  await app.stall('GET /v1/students');
  await openStep(app, 1);
});

scene('students error', async ({ app }) => {
  await app.failWith('GET /v1/students');
  await openStep(app, 1);
});

scene('programs error', async ({ app }) => {
  await app.failWith('GET /v1/programs');
  await openStep(app, 2);
});

scene('level loading', async ({ app }) => {
  await app.stall('POST /v1/level-checks');
  await openStep(app, 3);
});

scene('level error', async ({ app }) => {
  await app.failWith('POST /v1/level-checks');
  await openStep(app, 3);
});

scene('unfinished payment', async ({ app }) => {
  const pendingPayments = [buildPayment({ purpose: 'booking' })];
  await app.editResponse('GET /v1/billing', (billing) => ({ ...billing, pendingPayments }));
  await openStep(app, 1);
});

scene('no students', async ({ app }) => {
  await app.respondTo('GET /v1/students', []);
  await openStep(app, 1);
});

scene('overdue', async ({ app }) => {
  await app.signIn('overdue');
  await app.tap('Book a class');
});

scene('single lessons offline', async ({ app }) => {
  await openStep(app, 4);
  await app.tap('Single lesson');
  await app.goOffline();
});

scene('classes full', async ({ app }) => {
  await app.editResponse(CLASSES_ENDPOINT, (classes) => ({
    ...classes,
    upfrontOptions: [],
    singleOptions: [],
  }));
  await openStep(app, 4);
});

scene('conflict with long content', async ({ app }) => {
  await app.respondTo(CLASSES_ENDPOINT, buildBookableClasses({ upfrontOptions: [longOption] }));
  await app.failWith('POST /v1/bookings', 'price_changed', 409);
  await openStep(app, 5);
  await app.tap(/^Pay £/);
});

scene('classes loading', async ({ app }) => {
  await app.stall(CLASSES_ENDPOINT);
  await openStep(app, 4);
});

scene('classes error', async ({ app }) => {
  await app.failWith(CLASSES_ENDPOINT);
  await openStep(app, 4);
});

scene('confirm large amount without a saved card', async ({ app }) => {
  await app.respondTo(
    CLASSES_ENDPOINT,
    buildBookableClasses({ upfrontOptions: [longOption], checkout: checkouts.hostedPage }),
  );
  await openStep(app, 5);
});

scene('confirm error', async ({ app }) => {
  await app.failWith('POST /v1/bookings');
  await openStep(app, 5);
  await app.tap(/^Pay £/);
});

scene('confirm at reception', ({ app }) => openReceptionStep(app));

scene('booked at reception', async ({ app, preview }) => {
  const dueOn = format(addDays(preview.time, 2), 'yyyy-MM-dd');
  await app.respondTo(
    'POST /v1/bookings',
    buildBooking({ status: 'active', payment: null, invoice: buildInvoice({ dueOn }) }),
  );
  await openReceptionStep(app);
  await app.tap('Confirm booking');
});

scene('similar names', async ({ app }) => {
  await app.signIn('large');
  await app.tap('Book a class');
});

scene('confirm busy', async ({ app }) => {
  await app.stall('POST /v1/bookings');
  await openStep(app, 5);
  await app.tap(/^Pay £/);
});
