import type { PreviewApp } from './support/PreviewApp';
import { scene } from './support/scene';

const GET_SUBSCRIPTION = 'GET /v1/calendar-subscription';
const ENABLED = { isEnabled: true, url: 'https://lapwing.test/v1/calendars/token/lessons.ics' };

async function openCalendar(app: PreviewApp) {
  await app.signIn('family');
  await app.tap(/Account/);
  await app.tap(/Calendar and reminders/);
}

scene('calendar off', ({ app }) => openCalendar(app));

scene('calendar on with reminders', async ({ app, page }) => {
  await app.respondTo(GET_SUBSCRIPTION, ENABLED);
  await openCalendar(app);
  await page.getByRole('switch', { name: 'Remind me before lessons' }).click();
});

scene('calendar replace', async ({ app }) => {
  await app.respondTo(GET_SUBSCRIPTION, ENABLED);
  await openCalendar(app);
  await app.tap(/Replace the link/);
});

scene('calendar error', async ({ app, page }) => {
  await app.failWith(GET_SUBSCRIPTION);
  await openCalendar(app);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});
