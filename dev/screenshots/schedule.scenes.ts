import { scene } from './support/scene';

for (const login of ['family', 'new', 'relative', 'large'] as const) {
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

scene('empty history', async ({ app }) => {
  await app.signIn('new');
  await app.tap('Schedule');
  await app.tap('Past classes');
});
