import type { PreviewApp } from './support/PreviewApp';
import { scene } from './support/scene';

const GET_LIST = 'GET /v1/announcements';

async function openList(app: PreviewApp) {
  await app.respondTo('PUT /v1/announcements/{announcementId}/read', undefined);
  await app.signIn('family');
  await app.tap(/new announcements/);
}

scene('announcement on home', ({ app }) => app.signIn('family'));

scene('announcements link for a relative', async ({ app }) => {
  await app.signIn('relative');
  await app.tap('Account');
});

scene('announcements list', ({ app }) => openList(app));

scene('announcements offline', async ({ app }) => {
  await openList(app);
  await app.goOffline();
});

scene('announcements empty', async ({ app }) => {
  await app.respondTo(GET_LIST, []);
  await openList(app);
});

scene('announcements loading', async ({ app }) => {
  await app.stall(GET_LIST);
  await openList(app);
});

scene('announcements error', async ({ app, page }) => {
  await app.failWith(GET_LIST);
  await openList(app);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});

scene('announcement detail', async ({ app }) => {
  await openList(app);
  await app.tap(/Bring pyjamas/);
});

scene('announcement withdrawn', async ({ app }) => {
  await openList(app);
  await app.respondTo(GET_LIST, []);
  await app.tap(/Bring pyjamas/);
});
