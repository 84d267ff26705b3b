import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { buildMessage, buildMessages } from '../../test/fixtures/messages';
import { createCentre } from '../../test/stack/centres';
import { registerHolder } from '../../test/stack/families';
import type { PreviewApp } from './support/PreviewApp';
import { scene } from './support/scene';

const PHOTO_PATH = path.resolve(__dirname, '../../assets/brand/icon.png');

async function openMessages(app: PreviewApp, login?: Parameters<PreviewApp['signIn']>[0]) {
  await app.signIn(login);
  await app.tap(/^Messages/);
}

function fillDraft(page: Page, body: string) {
  return page.getByLabel('Write a message').fill(body);
}

async function attachPhoto(app: PreviewApp, page: Page) {
  const fileChooser = page.waitForEvent('filechooser');
  await app.tap('Add a photo');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await page.getByText('Photo to send').waitFor();
}

scene('thread', ({ app }) => openMessages(app));

scene('offline with a pending message', async ({ app, page }) => {
  await openMessages(app);
  await app.goOffline();
  await fillDraft(page, 'Brilliant, thank you. See you at 16:30.');
  await app.tap('Send');
});

scene('empty', ({ app }) => openMessages(app, 'new'));

scene('loading', async ({ app }) => {
  await app.stall('GET /v1/messages');
  await openMessages(app);
});

scene('error', async ({ app }) => {
  await app.failWith('GET /v1/messages');
  await openMessages(app);
});

scene('long thread', async ({ app, page }) => {
  await app.respondTo('GET /v1/messages', { items: buildMessages(1, 5000), hasMore: false });
  await openMessages(app);
  await expect(page.getByText('Message 5000')).toBeInViewport();
});

scene('earlier messages offline', async ({ app }) => {
  await app.respondTo('GET /v1/messages', { items: buildMessages(51, 52), hasMore: true });
  await openMessages(app);
  await app.goOffline();
});

scene('photo not loaded', async ({ app, page }) => {
  const message = buildMessage(1, {
    senderName: 'Anastasia Vasilyeva-Lindqvist',
    body: 'Alexander and Alexandra after their performance. Congratulations!',
    imageUrl: '/v1/messages/message-1/image',
    imageSize: { width: 4, height: 3 },
  });
  await app.respondTo('GET /v1/messages', { items: [message], hasMore: false });
  await app.failWith('GET /v1/messages/{messageId}/image');
  await openMessages(app);
  await page.getByText('Photo not loaded').waitFor();
});

scene('draft near the length limit', async ({ app, page }) => {
  await openMessages(app);
  await fillDraft(page, 'Mia has a question about her lesson. '.repeat(53));
});

scene('draft with a photo', async ({ app, page }) => {
  await openMessages(app);
  await attachPhoto(app, page);
  await fillDraft(page, 'Is this the badge she is working towards?');
});

scene('rejected photo', async ({ app, page }) => {
  await app.failWith('POST /v1/image-messages', 'image_unreadable', 415);
  await openMessages(app);
  await attachPhoto(app, page);
  await app.tap('Send');
});

scene('sent photo', async ({ app, page, preview }) => {
  await openMessages(app, await registerHolder(await createCentre(preview.stackUrls)));
  await attachPhoto(app, page);
  await fillDraft(page, 'Is this the badge?');
  await app.tap('Send');
  await page.getByRole('button', { name: 'Your photo' }).last().waitFor();
});

scene('photo full screen', async ({ app, page, preview }) => {
  await openMessages(app, await registerHolder(await createCentre(preview.stackUrls)));
  await attachPhoto(app, page);
  await app.tap('Send');
  await app.tap('Your photo');
});

scene('sign out with an unsent message', async ({ app, page }) => {
  await openMessages(app);
  await app.goOffline();
  await fillDraft(page, 'Running late');
  await app.tap('Send');
  await app.tap('Account');
  await app.tap('Sign out');
});
