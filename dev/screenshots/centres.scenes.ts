import type { Page } from '@playwright/test';
import { buildMembership, otherCentre } from '../../test/fixtures/session';
import { fillFields } from './support/fillFields';
import { LONG_NAME } from './support/longName';
import { openAccount } from './support/openAccount';
import type { PreviewApp } from './support/PreviewApp';
import { scene } from './support/scene';

function openConnect(app: PreviewApp) {
  return app.open('/', { preferences: { hasSeenIntroduction: true } });
}

async function openScanner(app: PreviewApp, page: Page) {
  await openConnect(app);
  page.once('dialog', (dialog) => void dialog.accept());
  await app.tap('Scan QR');
}

async function openJoinCentre(app: PreviewApp, page: Page) {
  await openAccount(app, 'family', 'Switch centre', 'Join another centre');
  await fillFields(page, { 'Centre name': 'three' });
  await app.tap('Three Rivers');
}

scene('connect', ({ app }) => openConnect(app));

scene('connect results', async ({ app, page }) => {
  await openConnect(app);
  await fillFields(page, { 'Centre name': 'river' });
});

scene('connect error', async ({ app, page }) => {
  await app.failWith('GET /v1/centres');
  await openConnect(app);
  await fillFields(page, { 'Centre name': 'river' });
});

scene('connect camera denied', async ({ app, page }) => {
  await openConnect(app);
  await fillFields(page, { 'Centre name': 'atlantis' });
  await app.tap('Scan QR');
});

scene('connect camera blocked', async ({ app, page }) => {
  page.on('dialog', (dialog) => void dialog.dismiss());
  await openConnect(app);
  await app.tap('Scan QR');
  await app.tap('Scan QR');
});

scene('connect loading', async ({ app, page }) => {
  await app.stall('GET /v1/centres');
  await openConnect(app);
  await fillFields(page, { 'Centre name': 'river' });
});

scene('scanner', ({ app, page }) => openScanner(app, page));

scene('scanner unknown code', async ({ app, page }) => {
  await openScanner(app, page);
  await fillFields(page, { 'QR content': 'UNKNOWN' });
  await page.keyboard.press('Enter');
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

scene('switch centre', async ({ app }) => {
  const sharedMembership = buildMembership({
    role: 'relative',
    holderName: LONG_NAME,
    centre: otherCentre,
  });
  await app.editResponse('GET /v1/profile', (profile) => ({
    ...profile,
    memberships: [...profile.memberships, sharedMembership],
  }));
  await openAccount(app, 'family', 'Switch centre');
});

scene('find another centre', ({ app }) =>
  openAccount(app, 'family', 'Switch centre', 'Join another centre'),
);

scene('join centre', ({ app, page }) => openJoinCentre(app, page));

scene('join centre error', async ({ app, page }) => {
  await app.failWith('POST /v1/profile/memberships');
  await openJoinCentre(app, page);
  await app.tap('Join this centre');
});
