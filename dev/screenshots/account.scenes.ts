import type { PreviewApp } from './support/PreviewApp';
import { scene } from './support/scene';

async function openAccount(app: PreviewApp, login: Parameters<PreviewApp['signIn']>[0]) {
  await app.signIn(login);
  await app.tap('Account');
}

scene('family', ({ app }) => openAccount(app, 'family'));

scene('long names', ({ app }) => openAccount(app, 'large'));

scene('overdue', ({ app }) => openAccount(app, 'overdue'));

scene('unconfirmed email', ({ app }) => openAccount(app, 'new'));

scene('relative', ({ app }) => openAccount(app, 'relative'));

scene('appearance', async ({ app }) => {
  await openAccount(app, 'family');
  await app.tap('Appearance');
});

scene('help', async ({ app }) => {
  await openAccount(app, 'family');
  await app.tap('Help and about');
  await app.tap('can’t make a lesson');
});

scene('licences', async ({ app }) => {
  await openAccount(app, 'family');
  await app.tap('Help and about');
  await app.tap('Open-source licences');
});

for (const pageNumber of [1, 2, 3]) {
  scene(`introduction page ${pageNumber}`, async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await app.open();
    for (let tapCount = 1; tapCount < pageNumber; tapCount++) {
      await app.tap('Next');
    }
  });
}
