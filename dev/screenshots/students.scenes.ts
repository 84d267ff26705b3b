import type { PreviewApp } from './support/PreviewApp';
import { scene } from './support/scene';

async function openStudents(app: PreviewApp, login: 'family' | 'new' | 'large' = 'family') {
  await app.signIn(login);
  await app.tap('Account');
  await app.tap(/^Students/);
}

scene('students', ({ app }) => openStudents(app));

scene('students long names', ({ app }) => openStudents(app, 'large'));

scene('students empty', ({ app }) => openStudents(app, 'new'));

scene('students offline', async ({ app }) => {
  await openStudents(app);
  await app.goOffline();
});

scene('add myself', async ({ app }) => {
  await openStudents(app, 'new');
  await app.tap('Add myself');
  await app.tap('Date of birth');
});

scene('add student invalid', async ({ app }) => {
  await openStudents(app);
  await app.tap('Add a student');
  await app.tap('Add student');
});

scene('edit student', async ({ app }) => {
  await openStudents(app);
  await app.tap('Mia Clarke');
});

scene('delete student refused', async ({ app }) => {
  await app.failWith('DELETE /v1/students/{studentId}', 'student_has_future_sessions', 409);
  await openStudents(app);
  await app.tap('Mia Clarke');
  await app.tap('Delete Mia');
  await app.tap('Delete student');
});

scene('students loading', async ({ app }) => {
  await app.stall('GET /v1/students');
  await openStudents(app);
});

scene('students error', async ({ app }) => {
  await app.failWith('GET /v1/students');
  await openStudents(app);
});
