import { buildHome } from '../../test/fixtures/schedule';
import { scene } from './support/scene';

for (const login of ['family', 'overdue', 'new', 'relative', 'large'] as const) {
  scene(login, async ({ app }) => {
    await app.signIn(login);
  });
}

scene('nothing booked', async ({ app }) => {
  await app.respondTo('GET /v1/home', buildHome({ nextSessions: [] }));
  await app.signIn();
});

scene('loading', async ({ app }) => {
  await app.stall('GET /v1/home');
  await app.signIn();
});

scene('error', async ({ app }) => {
  await app.failWith('GET /v1/home');
  await app.signIn();
});

scene('offline', async ({ app }) => {
  await app.signIn();
  await app.goOffline();
});
