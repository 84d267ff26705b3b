import { SEEDED_PASSWORD, seededEmails } from '../seededLogins';
import { fillFields } from './support/fillFields';
import { openAccount } from './support/openAccount';
import { scene } from './support/scene';

scene('details', ({ app }) => openAccount(app, 'large', seededEmails.large));

scene('details unconfirmed email', ({ app }) => openAccount(app, 'new', seededEmails.new));

scene('details pending email', async ({ app }) => {
  await app.editResponse('GET /v1/profile', (profile) => ({
    ...profile,
    user: { ...profile.user, pendingEmail: 'anna.clarke@example.org' },
  }));
  await openAccount(app, 'family', seededEmails.family);
});

scene('details busy', async ({ app }) => {
  await app.stall('PUT /v1/profile/details');
  await openAccount(app, 'family', seededEmails.family, 'Save');
});

scene('details error', async ({ app }) => {
  await app.failWith('PUT /v1/profile/details');
  await openAccount(app, 'family', seededEmails.family, 'Save');
});

scene('change email offline', async ({ app }) => {
  await openAccount(app, 'family', seededEmails.family, 'Change email');
  await app.goOffline();
});

scene('change password', ({ app }) =>
  openAccount(app, 'family', seededEmails.family, 'Change password'),
);

scene('change password busy', async ({ app, page }) => {
  await app.stall('PUT /v1/profile/password');
  await openAccount(app, 'family', seededEmails.family, 'Change password');
  await fillFields(page, { 'Current password': 'wrong', 'New password': SEEDED_PASSWORD });
  await app.tap('Save password');
});

scene('change password refused', async ({ app, page }) => {
  await app.failWith('PUT /v1/profile/password', 'password_incorrect', 403);
  await openAccount(app, 'family', seededEmails.family, 'Change password');
  await fillFields(page, { 'Current password': 'wrong', 'New password': SEEDED_PASSWORD });
  await app.tap('Save password');
});
