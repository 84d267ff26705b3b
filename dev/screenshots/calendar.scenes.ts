import type { PreviewApp } from './support/PreviewApp';
import { scene } from './support/scene';

const GET_SUBSCRIPTION = 'GET /v1/calendar-subscription';
const ENABLED = { isEnabled: true, url: 'https://lapwing.test/v1/calendars/token/lessons.ics' };

async function openCalendar(app: PreviewApp) {
  await app.signIn('family');
  await app.tap(/Account/);
  await app.tap(/Calendar and reminders/);
}

scene('off', ({ app }) => openCalendar(app));

scene('on with reminders', async ({ app, page }) => {
  page.once('dialog', (dialog) => void dialog.accept());
  await app.respondTo(GET_SUBSCRIPTION, ENABLED);
  await openCalendar(app);
  await page.getByRole('switch', { name: 'Lesson reminders' }).click();
});

scene('reminders with notifications denied', async ({ app, page }) => {
  page.once('dialog', (dialog) => void dialog.dismiss());
  await openCalendar(app);
  await page.getByRole('switch', { name: 'Lesson reminders' }).click();
});

scene('replace', async ({ app }) => {
  await app.respondTo(GET_SUBSCRIPTION, ENABLED);
  await openCalendar(app);
  await app.tap(/Replace the link/);
});

scene('turn off', async ({ app }) => {
  await app.respondTo(GET_SUBSCRIPTION, ENABLED);
  await openCalendar(app);
  await app.tap(/Turn off the link/);
});

scene('link hidden', async ({ app }) => {
  await app.respondTo(GET_SUBSCRIPTION, { isEnabled: true, url: null });
  await openCalendar(app);
});

scene('busy', async ({ app }) => {
  await app.stall('PUT /v1/calendar-subscription');
  await openCalendar(app);
  await app.tap('Create my calendar link');
});

scene('offline', async ({ app }) => {
  await app.respondTo(GET_SUBSCRIPTION, ENABLED);
  await openCalendar(app);
  await app.goOffline();
});

scene('loading', async ({ app }) => {
  await app.stall(GET_SUBSCRIPTION);
  await openCalendar(app);
});

scene('error', async ({ app, page }) => {
  await app.failWith(GET_SUBSCRIPTION);
  await openCalendar(app);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});
