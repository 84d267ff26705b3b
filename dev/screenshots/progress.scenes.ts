import type { Page } from '@playwright/test';
import { addDays } from 'date-fns';
import type { Schema } from '../../src/services/apiTypes';
import type { PreviewApp } from './support/PreviewApp';
import { scene } from './support/scene';

async function openProgress(
  app: PreviewApp,
  login: Parameters<PreviewApp['signIn']>[0] = 'family',
) {
  await app.signIn(login);
  await app.tap(/^Progress|Progress$/);
}

function editEveryStudent(
  app: PreviewApp,
  edit: (progress: Schema<'StudentProgress'>) => Partial<Schema<'StudentProgress'>>,
) {
  return app.editResponse('GET /v1/progress', (students) =>
    students.map((progress) => ({ ...progress, ...edit(progress) })),
  );
}

function scrollToAwards(page: Page) {
  return page
    .getByRole('heading', { name: 'Awards' })
    .evaluate((heading) => heading.scrollIntoView());
}

/** Reconnecting refetches the visible screen's queries. */
async function reconnect(app: PreviewApp, page: Page) {
  await app.goOffline();
  await page
    .getByText(/^Offline/)
    .last()
    .waitFor();
  await page.context().setOffline(false);
}

/** Leaves the award screen open on an award that the cached list lacks, as a notification can. */
async function openUnlistedAward(app: PreviewApp, page: Page) {
  await openProgress(app, 'large');
  await app.tap('Perseverance award');
  await app.respondTo('GET /v1/awards', []);
  await reconnect(app, page);
  await page.getByText('This award isn’t available').waitFor();
}

scene('progress', { tag: '@readme' }, ({ app }) => openProgress(app));

scene('progress two pathways', async ({ app }) => {
  await openProgress(app);
  await app.tap('Leo');
});

scene('progress long pathway', ({ app }) => openProgress(app, 'large'));

scene('progress level completed long name', async ({ app }) => {
  await openProgress(app, 'large');
  await app.tap('Bartholomew');
});

scene('progress level completed', async ({ app }) => {
  await editEveryStudent(app, ({ pathways }) => ({
    pathways: pathways.map((pathway) => ({
      ...pathway,
      levels: pathway.levels.map((level) => ({
        ...level,
        completedAt: level.completedAt && pathway.updatedAt.slice(0, 10),
      })),
    })),
  }));
  await openProgress(app);
  await app.tap('Stage 2, completed');
});

scene('progress assessment', async ({ app, preview }) => {
  const createdAt = preview.time;
  const request = { programId: 'program', createdAt, scheduledAt: null, venue: null };
  await app.respondTo('GET /v1/awards', []);
  await editEveryStudent(app, () => ({
    pathways: [],
    openAssessments: [
      { ...request, id: 'requested', programName: 'Gymnastics', status: 'requested' },
      {
        ...request,
        id: 'scheduled',
        programName: 'Swimming',
        status: 'scheduled',
        scheduledAt: addDays(new Date(createdAt), 4).toISOString(),
        venue: 'Teaching Pool',
      },
    ],
  }));
  await openProgress(app);
});

scene('progress no level', async ({ app }) => {
  await editEveryStudent(app, () => ({ pathways: [] }));
  await openProgress(app);
});

scene('progress no students', async ({ app }) => {
  await app.respondTo('GET /v1/progress', []);
  await openProgress(app);
});

scene('progress offline', async ({ app }) => {
  await openProgress(app);
  await app.goOffline();
});

scene('all awards', async ({ app }) => {
  await openProgress(app);
  await app.tap(/^See all \d/);
});

scene('all awards offline', async ({ app }) => {
  await openProgress(app);
  await app.tap(/^See all \d/);
  await app.goOffline();
});

scene('awards loading', async ({ app, page }) => {
  await app.stall('GET /v1/awards');
  await openProgress(app);
  await scrollToAwards(page);
});

scene('awards error', async ({ app, page }) => {
  await app.failWith('GET /v1/awards');
  await openProgress(app);
  await scrollToAwards(page);
});

scene('award detail', { tag: '@readme' }, async ({ app }) => {
  // Keeps the seeded award unseen for the other scenes.
  await app.stall('PUT /v1/awards/{awardId}/seen');
  await openProgress(app);
  await app.tap('New Perseverance award');
});

scene('award detail offline', async ({ app }) => {
  await openProgress(app, 'large');
  await app.tap('Perseverance award');
  await app.goOffline();
});

scene('award detail missing', ({ app, page }) => openUnlistedAward(app, page));

scene('award detail loading', async ({ app, page }) => {
  await openUnlistedAward(app, page);
  await app.stall('GET /v1/awards');
  await reconnect(app, page);
  await page.getByRole('progressbar').waitFor();
});

scene('award detail error', async ({ app, page }) => {
  await openUnlistedAward(app, page);
  await app.failWith('GET /v1/awards');
  await reconnect(app, page);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});

scene('progress loading', async ({ app }) => {
  await app.stall('GET /v1/progress');
  await openProgress(app);
});

scene('progress error', async ({ app }) => {
  await app.failWith('GET /v1/progress');
  await openProgress(app);
});

scene('progress relative', ({ app }) => openProgress(app, 'relative'));

scene('progress relative with nothing shared', async ({ app }) => {
  await app.editResponse('GET /v1/profile', (profile) => ({
    ...profile,
    memberships: profile.memberships.map((membership) => ({
      ...membership,
      holderName: 'Henrietta Featherstonehaugh-Cholmondeley',
    })),
  }));
  await app.respondTo('GET /v1/progress', []);
  await openProgress(app, 'relative');
});

scene('many awards', async ({ app }) => {
  await openProgress(app, 'large');
  await app.tap(/^See all \d/);
});
