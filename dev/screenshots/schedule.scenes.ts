import { setLongHolderName } from './support/longName';
import { scene } from './support/scene';

scene('family', { tag: '@readme' }, async ({ app }) => {
  await app.signIn();
  await app.tap('Schedule');
});

for (const login of ['new', 'relative', 'large'] as const) {
  scene(login, async ({ app }) => {
    await app.signIn(login);
    await app.tap('Schedule');
  });
}

scene('one student in a later week', async ({ app }) => {
  await app.signIn();
  await app.tap('Schedule');
  await app.tap(/^Leo$/);
  await app.tap('Later week');
});

scene('relative on Saturday', async ({ app }) => {
  await app.signIn('relative');
  await app.tap('Schedule');
  await app.tap(/^Saturday/);
});

scene('relative with nothing booked', async ({ app }) => {
  await app.respondTo('GET /v1/schedule', []);
  await setLongHolderName(app);
  await app.signIn('relative');
  await app.tap('Schedule');
});

scene('loading', async ({ app }) => {
  await app.stall('GET /v1/schedule');
  await app.signIn();
  await app.tap('Schedule');
});

scene('offline', async ({ app }) => {
  await app.signIn();
  await app.tap('Schedule');
  await app.goOffline();
});

scene('history', async ({ app }) => {
  await app.signIn();
  await app.tap('Schedule');
  await app.tap('History');
});

scene('history offline', async ({ app }) => {
  await app.signIn();
  await app.tap('Schedule');
  await app.tap('History');
  await app.goOffline();
});

scene('history loading', async ({ app }) => {
  await app.signIn();
  await app.tap('Schedule');
  await app.stall('GET /v1/schedule');
  await app.tap('History');
});

scene('history error', async ({ app, page }) => {
  await app.signIn();
  await app.tap('Schedule');
  await app.failWith('GET /v1/schedule');
  await app.tap('History');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});

scene('empty history', async ({ app }) => {
  await app.signIn('new');
  await app.tap('Schedule');
  await app.tap('Past classes');
});

scene('error', async ({ app }) => {
  await app.failWith('GET /v1/schedule');
  await app.signIn();
  await app.tap('Schedule');
});

scene('last row', async ({ app, page }) => {
  await app.editResponse('GET /v1/schedule', (entries) => entries.slice(0, 8));
  await app.signIn();
  await app.tap('Schedule');
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 5000);
});

scene('scrolled past the week picker', async ({ app, page }) => {
  await app.signIn();
  await app.tap('Schedule');
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 180);
});
