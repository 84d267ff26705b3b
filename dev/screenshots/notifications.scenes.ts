import { openAccount } from './support/openAccount';
import { scene } from './support/scene';

scene('settings', ({ app }) => openAccount(app, 'family', 'Notifications'));

scene('settings for a relative', async ({ app, page }) => {
  page.once('dialog', (dialog) => void dialog.accept());
  await openAccount(app, 'relative', 'Notifications', 'Turn on notifications');
});

scene('settings permission denied', async ({ app, page }) => {
  page.once('dialog', (dialog) => void dialog.dismiss());
  await openAccount(app, 'family', 'Notifications', 'Turn on notifications');
});

scene('settings loading', async ({ app }) => {
  await app.stall('GET /v1/notification-settings');
  await openAccount(app, 'family', 'Notifications');
});

scene('settings error', async ({ app }) => {
  await app.failWith('GET /v1/notification-settings');
  await openAccount(app, 'family', 'Notifications');
});

scene('settings offline', async ({ app }) => {
  await openAccount(app, 'family', 'Notifications');
  await app.goOffline();
});
