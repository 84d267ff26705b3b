import type { PreviewApp } from './support/PreviewApp';
import { scene } from './support/scene';

const GET_LIST = 'GET /v1/announcements';

async function openList(app: PreviewApp) {
  await app.respondTo('PUT /v1/announcements/{announcementId}/read', undefined);
  await app.signIn('family');
  await app.tap(/new announcements/);
}

/** Home's row opens a sole unread announcement directly. */
async function openDetailFromHome(app: PreviewApp) {
  await app.respondTo('PUT /v1/announcements/{announcementId}/read', undefined);
  await app.editResponse('GET /v1/home', (home) => ({
    ...home,
    unreadAnnouncements: home.unreadAnnouncements && { ...home.unreadAnnouncements, count: 1 },
  }));
  await app.signIn('family');
  await app.tap(/Bring pyjamas/);
}

scene('list', ({ app }) => openList(app));

scene('long titles', async ({ app }) => {
  const title = 'Changes to the changing rooms and car park during the half-term refurbishment';
  await app.editResponse(GET_LIST, (announcements) =>
    announcements.map((announcement, index) => ({ ...announcement, title, isRead: index > 0 })),
  );
  await openList(app);
});

scene('offline', async ({ app }) => {
  await openList(app);
  await app.goOffline();
});

scene('empty', async ({ app }) => {
  await app.respondTo(GET_LIST, []);
  await openList(app);
});

scene('loading', async ({ app }) => {
  await app.stall(GET_LIST);
  await openList(app);
});

scene('error', async ({ app, page }) => {
  await app.failWith(GET_LIST);
  await openList(app);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});

scene('detail', async ({ app }) => {
  await openList(app);
  await app.tap(/Bring pyjamas/);
});

scene('detail loading', async ({ app }) => {
  await app.stall(GET_LIST);
  await openDetailFromHome(app);
});

scene('detail error', async ({ app, page }) => {
  await app.failWith(GET_LIST);
  await openDetailFromHome(app);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});

scene('withdrawn', async ({ app }) => {
  await openList(app);
  await app.respondTo(GET_LIST, []);
  await app.tap(/Bring pyjamas/);
});
