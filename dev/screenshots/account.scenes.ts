import { setLongHolderName } from './support/longName';
import { openAccount } from './support/openAccount';
import { scene } from './support/scene';

scene('family', ({ app }) => openAccount(app, 'family'));

scene('long names', ({ app }) => openAccount(app, 'large'));

scene('overdue', ({ app }) => openAccount(app, 'overdue'));

scene('unconfirmed email', ({ app }) => openAccount(app, 'new'));

scene('relative', ({ app }) => openAccount(app, 'relative'));

scene('relative of a long name', async ({ app }) => {
  await setLongHolderName(app);
  await openAccount(app, 'relative');
});

scene('sign out', ({ app }) => openAccount(app, 'family', 'Sign out'));

scene('appearance', ({ app }) => openAccount(app, 'family', 'Appearance'));

scene('help', ({ app }) => openAccount(app, 'family', 'Help and about', 'can’t make a lesson'));

scene('help for a relative', async ({ app }) => {
  await setLongHolderName(app);
  await openAccount(app, 'relative', 'Help and about', 'Can I book');
});

scene('licences', ({ app }) => openAccount(app, 'family', 'Help and about', 'Licences'));

scene('licence text', ({ app }) =>
  openAccount(app, 'family', 'Help and about', 'Licences', '@hookform'),
);

for (const pageNumber of [1, 2, 3]) {
  scene(`introduction page ${pageNumber}`, async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await app.open();
    for (let tapCount = 1; tapCount < pageNumber; tapCount++) {
      await app.tap('Next');
    }
  });
}
