import type { Schema } from '../../src/services/apiTypes';
import { buildCredit } from '../../test/fixtures/absences';
import type { PreviewApp } from './support/PreviewApp';
import { scene } from './support/scene';

const GET_DETAIL = 'GET /v1/attendances/{attendanceId}';
const PUT_ABSENCE = 'PUT /v1/attendances/{attendanceId}/absence';

async function openSession(app: PreviewApp, name: RegExp, login: 'family' | 'relative' = 'family') {
  await app.signIn(login);
  await app.tap(name);
}

async function openEditedSession(app: PreviewApp, changes: Partial<Schema<'SessionDetail'>>) {
  await app.editResponse(GET_DETAIL, (detail) => ({ ...detail, absenceOutcome: null, ...changes }));
  await openSession(app, /Stage 1/);
}

async function openAbsentSession(app: PreviewApp) {
  await app.signIn();
  await app.tap('Schedule');
  await app.tap(/Absence reported/);
}

async function openReportSheet(app: PreviewApp, name = /Stage 1/) {
  await openSession(app, name);
  await app.tap('Report absence');
}

scene('session booked', ({ app }) => openSession(app, /Stage 1/));

scene('session cancelled', ({ app }) => openSession(app, /Cancelled by centre/));

scene('session relative', ({ app }) => openSession(app, /Stage 1/, 'relative'));

scene('session long names', async ({ app }) => {
  await app.signIn('large');
  await app.tap(/Contemporary/);
});

scene('session absent', ({ app }) => openAbsentSession(app));

scene('session absent without credit', ({ app }) =>
  openEditedSession(app, { state: 'absent_notified', canWithdrawAbsence: true }),
);

scene('session credit used', ({ app }) => {
  const makeup = { attendanceId: 'attendance-2', startsAt: '2027-01-21T17:15:00.000Z' };
  const credit = buildCredit({ status: 'used', makeup });
  return openEditedSession(app, { state: 'absent_notified', credit });
});

scene('session loading', async ({ app }) => {
  await app.stall(GET_DETAIL);
  await openSession(app, /Stage 1/);
});

// A notification can open an uncached session, but the preview relays only those for awards.
scene('session loading with nothing cached', async ({ app, page }) => {
  await app.stall('GET /v1/schedule');
  await app.stall(GET_DETAIL);
  await openSession(app, /Stage 1/);
  await app.editResponse('GET /v1/home', (home) => ({ ...home, nextSessions: [] }));
  // Reconnecting reloads Home without the session, and the next render reads that cache.
  await app.goOffline();
  await Promise.all([page.waitForResponse('**/v1/home'), page.context().setOffline(false)]);
  await app.waitUntilIdle();
  await app.tap('Report absence');
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
});

scene('session offline', async ({ app }) => {
  await app.signIn();
  await app.goOffline();
  await app.tap(/Stage 1/);
});

scene('session error', async ({ app, page }) => {
  await app.failWith(GET_DETAIL);
  await openSession(app, /Stage 1/);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});

scene('session removed', async ({ app }) => {
  await app.failWith(GET_DETAIL, 'not_found', 404);
  await openSession(app, /Stage 1/);
});

scene('report before cutoff', ({ app }) => openReportSheet(app));

scene('report after cutoff', ({ app }) => openReportSheet(app, /Next up/));

scene('report outcome loading', async ({ app }) => {
  await app.stall(GET_DETAIL);
  await openReportSheet(app);
});

scene('report busy', async ({ app }) => {
  await app.stall(PUT_ABSENCE);
  await openReportSheet(app);
  await app.tap('Confirm absence');
});

scene('report error', async ({ app, page }) => {
  await app.failWith(PUT_ABSENCE);
  await openReportSheet(app);
  await page.getByRole('textbox', { name: 'Reason' }).fill('Earache');
  await app.tap('Confirm absence');
});

scene('report offline', async ({ app }) => {
  await openReportSheet(app);
  await app.goOffline();
});

scene('withdraw absence', async ({ app }) => {
  await openAbsentSession(app);
  await app.tap('can come after all');
});
