import { expiredRelative } from '../../test/fixtures/relatives';
import { centre } from '../../test/fixtures/session';
import { fillFields } from './support/fillFields';
import { LONG_NAME } from './support/longName';
import { openAccount } from './support/openAccount';
import type { PreviewApp } from './support/PreviewApp';
import { scene } from './support/scene';

function expireInvitations(app: PreviewApp) {
  const { status, invitationExpiresAt } = expiredRelative;
  return app.editResponse('GET /v1/relatives', (relatives) =>
    relatives.map((relative) =>
      relative.status === 'invited' ? { ...relative, status, invitationExpiresAt } : relative,
    ),
  );
}

scene('list', ({ app }) => openAccount(app, 'family', 'Relatives'));

scene('list empty', ({ app }) => openAccount(app, 'overdue', 'Relatives'));

scene('list loading', async ({ app }) => {
  await app.stall('GET /v1/relatives');
  await openAccount(app, 'family', 'Relatives');
});

scene('list error', async ({ app }) => {
  await app.failWith('GET /v1/relatives');
  await openAccount(app, 'family', 'Relatives');
});

scene('list offline', async ({ app }) => {
  await openAccount(app, 'family', 'Relatives');
  await app.goOffline();
});

scene('invite', ({ app }) => openAccount(app, 'family', 'Relatives', 'Invite a relative'));

scene('invite without students', ({ app }) =>
  openAccount(app, 'new', 'Relatives', 'Invite a relative'),
);

scene('invite busy', async ({ app, page }) => {
  await app.stall('POST /v1/relatives');
  await openAccount(app, 'large', 'Relatives', 'Invite a relative');
  await fillFields(page, { 'Their email': 'david@example.com' });
  await app.tap('Send invitation');
});

scene('invite refused', async ({ app, page }) => {
  await app.failWith('POST /v1/relatives', 'relative_already_added', 409);
  await openAccount(app, 'large', 'Relatives', 'Invite a relative');
  await fillFields(page, { 'Their email': 'david@example.com' });
  await app.tap('Send invitation');
});

scene('invited relative', ({ app }) =>
  openAccount(app, 'family', 'Relatives', 'david@example.com'),
);

scene('resend busy', async ({ app }) => {
  await app.stall('POST /v1/relatives/{relativeId}/invitation');
  await openAccount(app, 'family', 'Relatives', 'david@example.com', 'Resend');
});

scene('expired relative', async ({ app }) => {
  await expireInvitations(app);
  await openAccount(app, 'family', 'Relatives', 'david@example.com');
});

scene('cancel expired invitation', async ({ app }) => {
  await expireInvitations(app);
  await openAccount(app, 'family', 'Relatives', 'david@example.com', 'Cancel invitation');
});

scene('removed relative', async ({ app }) => {
  await openAccount(app, 'family', 'Relatives', 'david@example.com');
  await app.failWith('POST /v1/relatives/{relativeId}/invitation', 'not_found', 404);
  await app.respondTo('GET /v1/relatives', []);
  await app.tap('Resend');
});

scene('sharing loading', async ({ app }) => {
  await app.stall('GET /v1/students');
  await openAccount(app, 'family', 'Relatives', 'Margaret');
});

scene('sharing edited', ({ app }) => openAccount(app, 'family', 'Relatives', 'Margaret', 'Leo'));

scene('revoke', ({ app }) => openAccount(app, 'family', 'Relatives', 'Margaret', 'Remove access'));

scene('revoke long name', async ({ app }) => {
  await app.editResponse('GET /v1/relatives', (relatives) =>
    relatives.map((relative) => ({ ...relative, name: relative.name && LONG_NAME })),
  );
  await openAccount(app, 'family', 'Relatives', LONG_NAME, 'Remove access');
});

scene('cancel invitation', ({ app }) =>
  openAccount(app, 'family', 'Relatives', 'david@example.com', 'Cancel invitation'),
);

for (const acceptanceMethod of ['register', 'sign_in', 'set_password'] as const) {
  scene(`invitation ${acceptanceMethod}`, async ({ app, page }) => {
    await app.respondTo('POST /v1/invitations/preview', {
      role: 'relative',
      centre,
      holderFirstName: 'Anna',
      studentNames: ['Mia', 'Leo'],
      invitee: {
        email: 'david.montgomery.clarke@postbox.example.com',
        firstName: '',
        lastName: '',
        phone: '',
      },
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

scene('invitation loading', async ({ app }) => {
  await app.stall('POST /v1/invitations/preview');
  await app.open('/invitation?token=scene');
});

scene('invitation error', async ({ app }) => {
  await app.failWith('POST /v1/invitations/preview');
  await app.open('/invitation?token=scene');
});
