import type { Page } from '@playwright/test';
import { buildCredit } from '../../test/fixtures/absences';
import type { PreviewApp } from './support/PreviewApp';
import { scene } from './support/scene';

const GET_DETAIL = 'GET /v1/attendances/{attendanceId}';
const GET_OPTIONS = 'GET /v1/credits/{creditId}/makeup-options';
const POST_MAKEUP = 'POST /v1/credits/{creditId}/makeup';

async function openSession(app: PreviewApp, name: RegExp, login: 'family' | 'relative' = 'family') {
  await app.signIn(login);
  await app.tap(name);
}

async function openCredits(app: PreviewApp) {
  await app.signIn('family');
  await app.tap(/make-up credits?/);
}

/** Home links to the credits only once they have loaded. */
async function openCreditsAfterAbsences(app: PreviewApp) {
  await app.respondTo('POST /v1/absences', { absenceCount: 4, creditCount: 3 });
  await app.signIn('family');
  await app.tap('Schedule');
  await app.tap('Away for a while?');
  await app.tap(/^Report \d/);
  await app.tap('See make-up credits');
}

async function openMakeupBooking(app: PreviewApp, page: Page) {
  await openCredits(app);
  await page.getByRole('button', { name: 'Book make-up' }).last().click();
  await app.waitUntilIdle();
}

async function chooseFirstOption(app: PreviewApp, page: Page) {
  await openMakeupBooking(app, page);
  await app.tap(/spots? left/);
}

scene('session booked', ({ app }) => openSession(app, /Stage 1/));

scene('session cancelled', ({ app }) => openSession(app, /Cancelled by centre/));

scene('session relative', ({ app }) => openSession(app, /Stage 1/, 'relative'));

scene('session offline', async ({ app }) => {
  await app.signIn('family');
  await app.goOffline();
  await app.tap(/Stage 1/);
});

scene('session error', async ({ app }) => {
  await app.failWith(GET_DETAIL);
  await openSession(app, /Stage 1/);
});

async function openAbsentSession(app: PreviewApp) {
  await app.signIn('family');
  await app.tap('Schedule');
  await app.tap(/Absence reported/);
}

scene('session absent', ({ app }) => openAbsentSession(app));

scene('withdraw absence', async ({ app }) => {
  await openAbsentSession(app);
  await app.tap('can come after all');
});

scene('report before cutoff', async ({ app }) => {
  await openSession(app, /Stage 1/);
  await app.tap('Report absence');
});

scene('report after cutoff', async ({ app }) => {
  await openSession(app, /Next up/);
  await app.tap('Report absence');
});

scene('credits', ({ app }) => openCredits(app));

scene('credits used and expired', async ({ app, page }) => {
  await openCredits(app);
  await page.getByText(/^Expired \d/).scrollIntoViewIfNeeded();
});

scene('credits empty', async ({ app }) => {
  await app.signIn('family');
  await app.respondTo('GET /v1/credits', []);
  await app.tap(/make-up credits?/);
});

scene('credits loading', async ({ app }) => {
  await app.stall('GET /v1/credits');
  await openCreditsAfterAbsences(app);
});

scene('credits error', async ({ app, page }) => {
  await app.failWith('GET /v1/credits');
  await openCreditsAfterAbsences(app);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});

scene('make-up options', ({ app, page }) => chooseFirstOption(app, page));

scene('make-up loading', async ({ app, page }) => {
  await app.stall(GET_OPTIONS);
  await openMakeupBooking(app, page);
});

scene('make-up empty', async ({ app, page }) => {
  await app.editResponse(GET_OPTIONS, (response) => ({ ...response, options: [] }));
  await openMakeupBooking(app, page);
});

scene('make-up alert on', async ({ app, page }) => {
  const credit = buildCredit({ hasSpotAlert: true });
  await app.editResponse(GET_OPTIONS, (response) => ({ ...response, credit, options: [] }));
  await openMakeupBooking(app, page);
});

scene('credits alert on', async ({ app }) => {
  await app.respondTo('GET /v1/credits', [
    buildCredit({ hasSpotAlert: true }),
    buildCredit({ id: 'credit-2' }),
  ]);
  await openCredits(app);
});

scene('make-up overdue', async ({ app, page }) => {
  await app.editResponse(GET_OPTIONS, (response) => ({ ...response, overdueAmount: '45.00' }));
  await openMakeupBooking(app, page);
});

scene('make-up conflict', async ({ app, page }) => {
  await app.failWith(POST_MAKEUP, 'class_full', 409);
  await chooseFirstOption(app, page);
  await app.tap('Confirm make-up');
});

scene('make-up booked', async ({ app, page }) => {
  await app.respondTo(POST_MAKEUP, buildCredit({ status: 'used' }));
  await chooseFirstOption(app, page);
  await app.tap('Confirm make-up');
});

scene('session loading', async ({ app }) => {
  await app.stall(GET_DETAIL);
  await openSession(app, /Stage 1/);
});

scene('make-up error', async ({ app, page }) => {
  await app.failWith(GET_OPTIONS);
  await openMakeupBooking(app, page);
});

scene('report busy', async ({ app }) => {
  await app.stall('PUT /v1/attendances/{attendanceId}/absence');
  await openSession(app, /Stage 1/);
  await app.tap('Report absence');
  await app.tap('Confirm absence');
});

scene('session long names', async ({ app }) => {
  await app.signIn('large');
  await app.tap(/Next up/);
});
