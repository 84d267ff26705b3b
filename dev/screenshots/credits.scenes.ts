import type { Page } from '@playwright/test';
import { buildCredit } from '../../test/fixtures/absences';
import type { PreviewApp } from './support/PreviewApp';
import { scene } from './support/scene';

const GET_CREDITS = 'GET /v1/credits';
const GET_OPTIONS = 'GET /v1/credits/{creditId}/makeup-options';
const POST_MAKEUP = 'POST /v1/credits/{creditId}/makeup';

async function openCredits(app: PreviewApp) {
  await app.signIn();
  await app.tap(/make-up credits?/);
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

scene('list', ({ app }) => openCredits(app));

scene('list with an alert on', async ({ app }) => {
  await app.respondTo(GET_CREDITS, [buildCredit({ hasSpotAlert: true })]);
  await openCredits(app);
});

scene('list with none available', async ({ app }) => {
  await app.editResponse(GET_CREDITS, (credits) =>
    credits.filter(({ status }) => status !== 'available'),
  );
  await openCredits(app);
});

scene('list empty', async ({ app }) => {
  await app.respondTo(GET_CREDITS, []);
  await openCredits(app);
});

scene('list loading', async ({ app }) => {
  await app.stall(GET_CREDITS);
  await openCredits(app);
});

scene('list error', async ({ app, page }) => {
  await app.failWith(GET_CREDITS);
  await openCredits(app);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});

scene('list offline', async ({ app }) => {
  await openCredits(app);
  await app.goOffline();
});

scene('make-up options', ({ app, page }) => chooseFirstOption(app, page));

scene('make-up loading', async ({ app, page }) => {
  await app.stall(GET_OPTIONS);
  await openMakeupBooking(app, page);
});

scene('make-up error', async ({ app, page }) => {
  await app.failWith(GET_OPTIONS);
  await openMakeupBooking(app, page);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});

scene('make-up offline', async ({ app, page }) => {
  await chooseFirstOption(app, page);
  await app.goOffline();
});

scene('make-up empty', async ({ app, page }) => {
  await app.editResponse(GET_OPTIONS, (response) => ({ ...response, options: [] }));
  await openMakeupBooking(app, page);
});

scene('make-up alert on', async ({ app, page }) => {
  const credit = buildCredit({ hasSpotAlert: true });
  await app.respondTo(GET_OPTIONS, { credit, overdueAmount: null, options: [] });
  await openMakeupBooking(app, page);
});

scene('make-up credit used', async ({ app, page }) => {
  const credit = buildCredit({ status: 'used' });
  await app.respondTo(GET_OPTIONS, { credit, overdueAmount: null, options: [] });
  await openMakeupBooking(app, page);
});

scene('make-up overdue', async ({ app, page }) => {
  await app.editResponse(GET_OPTIONS, (response) => ({ ...response, overdueAmount: '45.00' }));
  await openMakeupBooking(app, page);
});

scene('make-up busy', async ({ app, page }) => {
  await app.stall(POST_MAKEUP);
  await chooseFirstOption(app, page);
  await app.tap('Confirm make-up');
});

scene('make-up conflict', async ({ app, page }) => {
  await app.failWith(POST_MAKEUP, 'class_full', 409);
  await chooseFirstOption(app, page);
  await app.editResponse(GET_OPTIONS, (response) => ({
    ...response,
    options: response.options.slice(1),
  }));
  await app.tap('Confirm make-up');
});

scene('make-up booked', async ({ app, page }) => {
  await app.respondTo(POST_MAKEUP, buildCredit({ status: 'used' }));
  await chooseFirstOption(app, page);
  await app.tap('Confirm make-up');
});
