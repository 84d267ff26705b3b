import { expect } from '@playwright/test';
import type { PreviewApp } from './support/PreviewApp';
import { scene } from './support/scene';

async function openAward(app: PreviewApp) {
  await app.editResponse('GET /v1/awards', (awards) =>
    awards.map((award) => ({ ...award, seen: true })),
  );
  await app.signIn('family');
  await app.tap(/^Progress|Progress$/);
  await app.tap(/ award, /);
}

scene('share award', async ({ app, page }) => {
  await openAward(app);
  const download = page.waitForEvent('download');
  await app.tap('Share');
  expect((await download).suggestedFilename()).toMatch(/certificate\.pdf$/);
});

scene('share award refused', async ({ app, page }) => {
  await app.failWith('GET /v1/awards/{awardId}/certificate', 'name_not_printable', 422);
  await openAward(app);
  await app.tap('Share');
  await page.getByText(/can’t print/).waitFor();
});

scene('share award busy', async ({ app }) => {
  await app.stall('GET /v1/awards/{awardId}/certificate');
  await openAward(app);
  await app.tap('Share');
});

scene('share award offline', async ({ app }) => {
  await openAward(app);
  await app.goOffline();
});

scene('share level', async ({ app, page }) => {
  await app.signIn('family');
  await app.tap(/^Progress|Progress$/);
  await app.tap('Stage 2, completed');
  await page.getByRole('button', { name: 'Share certificate' }).scrollIntoViewIfNeeded();
});
