import { openAccount } from './support/openAccount';
import { scene } from './support/scene';

scene('list', ({ app }) => openAccount(app, 'family', /^Students/));

scene('list long names', ({ app }) => openAccount(app, 'large', /^Students/));

scene('list empty', ({ app }) => openAccount(app, 'new', /^Students/));

scene('list loading', async ({ app }) => {
  await app.stall('GET /v1/students');
  await openAccount(app, 'family', /^Students/);
});

scene('list error', async ({ app }) => {
  await app.failWith('GET /v1/students');
  await openAccount(app, 'family', /^Students/);
});

scene('list offline', async ({ app }) => {
  await openAccount(app, 'family', /^Students/);
  await app.goOffline();
});

scene('add myself', ({ app }) =>
  openAccount(app, 'new', /^Students/, 'Add myself', 'Date of birth'),
);

scene('add invalid', ({ app }) =>
  openAccount(app, 'family', /^Students/, 'Add a student', 'Add student'),
);

scene('add busy', async ({ app, page }) => {
  await app.stall('POST /v1/students');
  await openAccount(app, 'new', /^Students/, 'Add myself', 'Date of birth');
  await page.locator('input[type=date]').fill('1988-06-15');
  await app.tap('Add student');
});

scene('add after a lost response', async ({ app, page }) => {
  await app.failWith('POST /v1/students', 'idempotency_key_reused', 409);
  await openAccount(app, 'new', /^Students/, 'Add myself', 'Date of birth');
  await page.locator('input[type=date]').fill('1988-06-15');
  await app.tap('Add student');
});

scene('edit', ({ app }) => openAccount(app, 'family', /^Students/, 'Mia Clarke'));

scene('edit loading', async ({ app }) => {
  await app.stall('GET /v1/students/{studentId}');
  await openAccount(app, 'family', /^Students/, 'Mia Clarke');
});

scene('edit error', async ({ app }) => {
  await app.failWith('GET /v1/students/{studentId}');
  await openAccount(app, 'family', /^Students/, 'Mia Clarke');
});

scene('edit busy', async ({ app }) => {
  await app.stall('PUT /v1/students/{studentId}');
  await openAccount(app, 'family', /^Students/, 'Mia Clarke', 'Save');
});

scene('edit offline', async ({ app }) => {
  await openAccount(app, 'family', /^Students/, 'Mia Clarke');
  await app.goOffline();
});

scene('delete refused', async ({ app }) => {
  await app.failWith('DELETE /v1/students/{studentId}', 'student_has_future_sessions', 409);
  await openAccount(app, 'family', /^Students/, 'Mia Clarke', 'Delete Mia', 'Delete student');
});
