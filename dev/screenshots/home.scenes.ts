import { buildHome } from '../../test/fixtures/schedule';
import { offeredEntry, renewal, waitingEntry } from '../../test/fixtures/waitingLists';
import { scene } from './support/scene';

scene('family', { tag: '@readme' }, ({ app }) => app.signIn());

for (const login of ['overdue', 'new', 'relative', 'large'] as const) {
  scene(login, async ({ app }) => {
    await app.signIn(login);
  });
}

scene('nothing booked', async ({ app }) => {
  await app.respondTo('GET /v1/home', buildHome({ nextSessions: [] }));
  await app.signIn();
});

scene('loading', async ({ app }) => {
  await app.stall('GET /v1/home');
  await app.signIn();
});

scene('error', async ({ app }) => {
  await app.failWith('GET /v1/home');
  await app.signIn();
});

scene('offline', async ({ app }) => {
  await app.signIn();
  await app.goOffline();
});

scene('every notice', async ({ app }) => {
  const heldUntil = '2027-01-14T09:00:00.000Z';
  await app.editResponse('GET /v1/home', (home) => ({
    ...home,
    overdueAmount: '1234.50',
    moveOffers: [{ enrolmentId: 'enrolment-1', firstName: 'Leo', levelName: 'Stage 2' }],
    bookingPrompts: {
      renewals: [{ ...renewal, heldUntil }],
      waitingListEntries: [
        { ...offeredEntry, offerExpiresAt: heldUntil },
        { ...waitingEntry, id: 'entry-2' },
      ],
    },
  }));
  await app.signIn();
});
