import type { PreviewApp } from './support/PreviewApp';
import { scene } from './support/scene';

const POST_PREVIEW = 'POST /v1/absences/preview';
const POST_REPORT = 'POST /v1/absences';

async function openAway(app: PreviewApp, login: 'family' | 'large' = 'family') {
  await app.signIn(login);
  await app.tap('Schedule');
  await app.tap('Away for a while?');
}

scene('away form', ({ app }) => openAway(app));

scene('away large family', ({ app }) => openAway(app, 'large'));

scene('away empty', async ({ app, page }) => {
  await app.respondTo(POST_PREVIEW, []);
  await openAway(app);
  await page.getByText('No lessons to report').scrollIntoViewIfNeeded();
});

scene('away offline', async ({ app }) => {
  await openAway(app);
  await app.goOffline();
});

scene('away conflict', async ({ app, page }) => {
  await app.failWith(POST_REPORT, 'absence_preview_changed', 409);
  await openAway(app);
  await app.tap(/^Report \d/);
  await page
    .getByText(/^Credit until/)
    .last()
    .scrollIntoViewIfNeeded();
});

scene('away reported', async ({ app }) => {
  await app.respondTo(POST_REPORT, { absenceCount: 4, creditCount: 3 });
  await openAway(app);
  await app.tap(/^Report \d/);
});
