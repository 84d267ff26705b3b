import { centre, user } from '../../test/fixtures/session';
import type { PreviewApp } from './support/PreviewApp';
import { scene } from './support/scene';

async function openAccountRow(
  app: PreviewApp,
  login: Parameters<PreviewApp['signIn']>[0],
  rowName: string,
) {
  await app.signIn(login);
  await app.tap('Account');
  await app.tap(rowName);
}

scene('list', ({ app }) => openAccountRow(app, 'family', 'Relatives'));

scene('list empty', ({ app }) => openAccountRow(app, 'overdue', 'Relatives'));

scene('invite', async ({ app }) => {
  await openAccountRow(app, 'family', 'Relatives');
  await app.tap('Invite a relative');
});

scene('invited relative', async ({ app }) => {
  await openAccountRow(app, 'family', 'Relatives');
  await app.tap('david@example.com');
});

scene('revoke', async ({ app }) => {
  await openAccountRow(app, 'family', 'Relatives');
  await app.tap('Margaret');
  await app.tap('Remove access');
});

for (const acceptanceMethod of ['register', 'sign_in'] as const) {
  scene(`invitation ${acceptanceMethod}`, async ({ app, page }) => {
    await app.respondTo('POST /v1/invitations/preview', {
      role: 'relative',
      centre,
      holderFirstName: 'Anna',
      studentNames: ['Mia', 'Leo'],
      invitee: { email: 'david@example.com', firstName: '', lastName: '', phone: '' },
      acceptanceMethod,
    });
    await app.open('/invitation?token=scene');
    await page.getByText('Anna has invited you').waitFor();
  });
}

scene('invitation expired', async ({ app, page }) => {
  await app.failWith('POST /v1/invitations/preview', 'invitation_expired', 410);
  await app.open('/invitation?token=scene');
  await page.getByText('This invitation has expired').waitFor();
});

scene('delete account', ({ app }) => openAccountRow(app, 'family', 'Delete'));

scene('deletion scheduled', async ({ app }) => {
  await app.respondTo('GET /v1/deletion-request', {
    erasesAt: '2027-01-26T14:30:00Z',
    withdrawalDays: 14,
  });
  await openAccountRow(app, 'family', 'Review');
});

scene('deletion reminder', async ({ app }) => {
  await app.respondTo('GET /v1/deletion-request', {
    erasesAt: '2027-01-26T14:30:00Z',
    withdrawalDays: 14,
  });
  await app.signIn('family');
  await app.tap('Account');
});

scene('delete login', ({ app }) => openAccountRow(app, 'relative', 'Delete'));

scene('access ended', async ({ app, page }) => {
  await app.signIn('relative');
  await app.respondTo('GET /v1/profile', { user, memberships: [] });
  await app.open('/');
  await page.getByText('Delete my login').waitFor();
});

scene('list loading', async ({ app }) => {
  await app.stall('GET /v1/relatives');
  await openAccountRow(app, 'family', 'Relatives');
});

scene('list error', async ({ app }) => {
  await app.failWith('GET /v1/relatives');
  await openAccountRow(app, 'family', 'Relatives');
});
