import type { PreviewApp } from './support/PreviewApp';
import { scene } from './support/scene';

const CLASSES_ENDPOINT = 'GET /v1/students/{studentId}/programs/{programId}/classes';
const OFFER_ENDPOINT = 'GET /v1/students/{studentId}/classes/{classId}/offer';

async function openClassList(app: PreviewApp) {
  await app.signIn('family');
  await app.tap('Book a class');
  for (const name of [/^Mia/, 'Continue', /^Swimming/, 'Continue', 'Continue']) {
    await app.tap(name);
  }
}

async function openFullClasses(app: PreviewApp) {
  await openClassList(app);
  await app.tap('Join a waiting list');
}

async function tapFromHome(app: PreviewApp, ...names: string[]) {
  await app.signIn('waiting');
  for (const name of names) {
    await app.tap(name);
  }
}

scene('full classes', ({ app }) => openFullClasses(app));

scene('full classes offline', async ({ app }) => {
  await openFullClasses(app);
  await app.goOffline();
});

scene('full classes busy', async ({ app }) => {
  await app.stall('POST /v1/waiting-list-entries');
  await openFullClasses(app);
  await app.tap('Join waiting list');
});

scene('full classes empty', async ({ app }) => {
  await openClassList(app);
  await app.editResponse(CLASSES_ENDPOINT, (classes) => ({ ...classes, fullOptions: [] }));
  await app.tap('Join a waiting list');
});

scene('home', ({ app }) => tapFromHome(app));

scene('entries', ({ app }) => tapFromHome(app, 'in line'));

scene('leave', ({ app }) => tapFromHome(app, 'in line', 'Leave the list'));

scene('decline', ({ app }) => tapFromHome(app, 'in line', 'Decline this spot'));

scene('entries empty', async ({ app }) => {
  await tapFromHome(app, 'in line', 'Leave the list');
  await app.respondTo('DELETE /v1/waiting-list-entries/{entryId}', undefined);
  await app.editResponse('GET /v1/home', (home) => ({
    ...home,
    bookingPrompts: { ...home.bookingPrompts, waitingListEntries: [] },
  }));
  await app.tap('Yes, leave the list');
});

scene('entries offline', async ({ app }) => {
  await tapFromHome(app, 'in line');
  await app.goOffline();
});

scene('offer', ({ app }) => tapFromHome(app, 'View offer'));

scene('offer loading', async ({ app }) => {
  await app.stall(OFFER_ENDPOINT);
  await tapFromHome(app, 'View offer');
});

scene('offer error', async ({ app }) => {
  await app.failWith(OFFER_ENDPOINT);
  await tapFromHome(app, 'View offer');
});

scene('offer with a class to move from', async ({ app }) => {
  await app.editResponse(OFFER_ENDPOINT, (offer) => ({ ...offer, canMoveInstead: true }));
  await tapFromHome(app, 'View offer');
});

scene('offer gone', async ({ app }) => {
  await app.editResponse(OFFER_ENDPOINT, (offer) => ({
    ...offer,
    heldUntil: null,
    option: { ...offer.option, availableSpotCount: 0 },
  }));
  await tapFromHome(app, 'View offer');
});
