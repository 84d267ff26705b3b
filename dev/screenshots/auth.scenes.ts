import type { Page } from '@playwright/test';
import { SEEDED_PASSWORD, seededEmails } from '../seededLogins';
import { fillFields } from './support/fillFields';
import type { PreviewApp } from './support/PreviewApp';
import { scene } from './support/scene';

async function openSignIn(app: PreviewApp) {
  const { membership } = await app.getSeededUser('family');
  await app.open('/', { session: { centre: membership.centre } });
}

async function registerKnownEmail(app: PreviewApp, page: Page) {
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
}

function openResetLink(app: PreviewApp) {
  return app.open('/reset-password?token=example', { preferences: { hasSeenIntroduction: true } });
}

scene('sign in', ({ app }) => openSignIn(app));

scene('sign in busy', async ({ app, page }) => {
  await openSignIn(app);
  await app.stall('POST /v1/auth/sign-in');
  await fillFields(page, { Email: seededEmails.family, Password: SEEDED_PASSWORD });
  await app.tap('Sign in');
});

scene('sign in refused', async ({ app, page }) => {
  await openSignIn(app);
  await fillFields(page, { Email: 'nobody@example.com', Password: 'wrong' });
  await app.tap('Sign in');
});

scene('sign in offline', async ({ app }) => {
  await openSignIn(app);
  await app.goOffline();
});

scene('sign in after a forced sign-out', async ({ app }) => {
  await app.failWith('GET /v1/home', 'unauthenticated', 401);
  await app.failWith('POST /v1/auth/refresh', 'unauthenticated', 401);
  await app.signIn();
});

scene('register', async ({ app }) => {
  await openSignIn(app);
  await app.tap('Register');
});

scene('register invalid', async ({ app, page }) => {
  await openSignIn(app);
  await app.tap('Register');
  await fillFields(page, { 'First name': 'Anna', 'Last name': 'Clarke', Phone: '123' });
  await app.tap('Create account');
});

scene('register busy', async ({ app, page }) => {
  await app.stall('POST /v1/auth/register');
  await registerKnownEmail(app, page);
});

scene('register known email', ({ app, page }) => registerKnownEmail(app, page));

scene('forgot password', async ({ app }) => {
  await openSignIn(app);
  await app.tap('Forgot password?');
});

scene('forgot password sent', async ({ app, page }) => {
  await openSignIn(app);
  await app.tap('Forgot password?');
  await fillFields(page, { Email: seededEmails.family });
  await app.tap('Send link');
});

scene('reset password', ({ app }) => openResetLink(app));

scene('reset link expired', async ({ app, page }) => {
  await openResetLink(app);
  await fillFields(page, { 'New password': SEEDED_PASSWORD });
  await app.tap('Save and sign in');
});
