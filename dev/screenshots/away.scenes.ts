import type { PreviewApp } from './support/PreviewApp';
import { scene } from './support/scene';

const POST_PREVIEW = 'POST /v1/absences/preview';
const POST_REPORT = 'POST /v1/absences';

async function openAway(app: PreviewApp, login: 'family' | 'large' = 'family') {
  await app.signIn(login);
  await app.tap('Schedule');
  await app.tap('Going away?');
}

scene('form', ({ app }) => openAway(app));

scene('large family', ({ app }) => openAway(app, 'large'));

scene('empty', async ({ app }) => {
  await app.respondTo(POST_PREVIEW, []);
  await openAway(app);
});

scene('nobody selected', async ({ app }) => {
  await openAway(app);
  for (const name of [/^Mia$/, /^Leo$/, /^Anna$/]) {
    await app.tap(name);
  }
});

scene('loading', async ({ app }) => {
  await app.stall(POST_PREVIEW);
  await openAway(app);
});

scene('students loading', async ({ app }) => {
  await app.stall('GET /v1/students');
  await openAway(app);
});

scene('error', async ({ app, page }) => {
  await app.failWith(POST_PREVIEW);
  await openAway(app);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});

scene('busy', async ({ app }) => {
  await app.stall(POST_REPORT);
  await openAway(app);
  await app.tap(/^Report \d/);
});

scene('offline', async ({ app }) => {
  await openAway(app);
  await app.goOffline();
});

scene('conflict', async ({ app }) => {
  await app.failWith(POST_REPORT, 'absence_preview_changed', 409);
  await openAway(app);
  await app.tap(/^Report \d/);
});

scene('reported', async ({ app }) => {
  await app.respondTo(POST_REPORT, { absenceCount: 4, creditCount: 3 });
  await openAway(app);
  await app.tap(/^Report \d/);
});
