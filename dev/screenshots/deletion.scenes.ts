import { buildMembership, otherCentre } from '../../test/fixtures/session';
import { setLongHolderName } from './support/longName';
import { openAccount } from './support/openAccount';
import { scene } from './support/scene';

const scheduledDeletion = { erasesAt: '2027-01-26T14:30:00Z', withdrawalDays: 14 };

scene('account', ({ app }) => openAccount(app, 'family', 'Delete account'));

scene('account loading', async ({ app }) => {
  await app.stall('GET /v1/deletion-request');
  await openAccount(app, 'family', 'Delete account');
});

scene('account error', async ({ app }) => {
  await app.failWith('GET /v1/deletion-request');
  await openAccount(app, 'family', 'Delete account');
});

scene('account offline', async ({ app }) => {
  await openAccount(app, 'family', 'Delete account');
  await app.goOffline();
});

scene('account confirmation', ({ app }) =>
  openAccount(app, 'family', 'Delete account', 'Delete my account'),
);

scene('account busy', async ({ app }) => {
  await app.stall('POST /v1/deletion-request');
  await openAccount(app, 'family', 'Delete account', 'Delete my account', 'Yes, delete it');
});

scene('scheduled', async ({ app }) => {
  await app.respondTo('GET /v1/deletion-request', scheduledDeletion);
  await openAccount(app, 'family', 'Review');
});

scene('reminder', async ({ app }) => {
  await app.respondTo('GET /v1/deletion-request', scheduledDeletion);
  await openAccount(app, 'family');
});

scene('login', ({ app }) => openAccount(app, 'relative', 'Delete login'));

scene('login confirmation', async ({ app }) => {
  await setLongHolderName(app);
  await openAccount(app, 'relative', 'Delete login', 'Delete my login');
});

scene('leave family', async ({ app }) => {
  await app.editResponse('GET /v1/profile', (profile) => ({
    ...profile,
    memberships: [...profile.memberships, buildMembership({ centre: otherCentre })],
  }));
  await openAccount(app, 'relative', 'Leave this family');
});
