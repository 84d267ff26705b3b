import type { Page } from '@playwright/test';
import { SEEDED_PASSWORD, seededEmails } from '../../test/browser/support/seededLogins';
import type { PreviewApp } from './support/PreviewApp';
import { scene } from './support/scene';

async function fillFields(page: Page, textByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

function openConnect(app: PreviewApp, path = '/') {
  return app.open(path, { preferences: { hasSeenIntroduction: true } });
}

async function openSignIn(app: PreviewApp) {
  const { membership } = await app.getSeededUser('family');
  await app.open('/', { session: { centre: membership.centre } });
}

async function openScanner(app: PreviewApp, page: Page) {
  await openConnect(app);
  page.once('dialog', (dialog) => void dialog.accept());
  await app.tap('Scan QR');
}

async function openAccountRow(app: PreviewApp, rowName: string) {
  await app.signIn();
  await app.tap('Account');
  await app.tap(rowName);
}

scene('connect', ({ app }) => openConnect(app));

scene('connect results', async ({ app, page }) => {
  await openConnect(app);
  await fillFields(page, { 'Centre name': 'river' });
});

scene('connect camera denied', async ({ app, page }) => {
  await openConnect(app);
  await fillFields(page, { 'Centre name': 'atlantis' });
  await app.tap('Scan QR');
});

scene('scanner', ({ app, page }) => openScanner(app, page));

scene('scanner unknown code', async ({ app, page }) => {
  await openScanner(app, page);
  await fillFields(page, { 'QR content': 'UNKNOWN' });
  await page.keyboard.press('Enter');
});

scene('sign in', ({ app }) => openSignIn(app));

scene('sign in refused', async ({ app, page }) => {
  await openSignIn(app);
  await fillFields(page, { Email: 'nobody@example.com', Password: 'wrong' });
  await app.tap('Sign in');
});

scene('register invalid', async ({ app, page }) => {
  await openSignIn(app);
  await app.tap('Register');
  await fillFields(page, { 'First name': 'Anna', 'Last name': 'Clarke', Phone: '123' });
  await app.tap('Create account');
});

scene('register known email', async ({ app, page }) => {
  await openSignIn(app);
  await app.tap('Register');
  await fillFields(page, {
    'First name': 'Anna',
    'Last name': 'Clarke',
    Phone: '07700 900123',
    Email: seededEmails.family,
    Password: SEEDED_PASSWORD,
  });
  await app.tap('Create account');
});

scene('forgot password sent', async ({ app, page }) => {
  await openSignIn(app);
  await app.tap('Forgot password?');
  await fillFields(page, { Email: seededEmails.family });
  await app.tap('Send link');
});

scene('reset password', ({ app }) => openConnect(app, '/reset-password?token=example'));

scene('reset link expired', async ({ app, page }) => {
  await openConnect(app, '/reset-password?token=example');
  await fillFields(page, { 'New password': SEEDED_PASSWORD });
  await app.tap('Save and sign in');
});

scene('join offer', async ({ app }) => {
  const { tokens, profile, membership } = await app.getSeededUser('family');
  const centre = { ...membership.centre, name: 'Three Rivers Sports Hub' };
  await app.open('/', { tokens: { tokens }, session: { centre, profile } });
});

scene('access ended', async ({ app }) => {
  await app.editResponse('GET /v1/profile', (profile) => ({ ...profile, memberships: [] }));
  await app.signIn();
});

scene('personal details', async ({ app }) => {
  await app.editResponse('GET /v1/profile', (profile) => ({
    ...profile,
    user: { ...profile.user, pendingEmail: 'anna.clarke@example.org' },
  }));
  await openAccountRow(app, seededEmails.family);
});

scene('change email offline', async ({ app }) => {
  await openAccountRow(app, seededEmails.family);
  await app.tap('Change email');
  await app.goOffline();
});

scene('change password', async ({ app }) => {
  await openAccountRow(app, seededEmails.family);
  await app.tap('Change password');
});

scene('switch centre', ({ app }) => openAccountRow(app, 'Switch centre'));

scene('find another centre', async ({ app }) => {
  await openAccountRow(app, 'Switch centre');
  await app.tap('Join another centre');
});

scene('sign in busy', async ({ app, page }) => {
  await openSignIn(app);
  await app.stall('POST /v1/auth/sign-in');
  await fillFields(page, { Email: seededEmails.family, Password: SEEDED_PASSWORD });
  await app.tap('Sign in');
});

scene('connect error', async ({ app, page }) => {
  await app.failWith('GET /v1/centres');
  await openConnect(app);
  await fillFields(page, { 'Centre name': 'river' });
});
