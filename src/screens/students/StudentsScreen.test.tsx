import { screen, userEvent } from '@testing-library/react-native';
import { buildStudent, leo, mia } from '../../../test/fixtures/students';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import type { Schema } from '../../services/apiTypes';
import { StudentsScreen } from './StudentsScreen';

function renderStudents(students: Schema<'Student'>[]) {
  const services = createTestServices();
  services.api.respondTo('GET /v1/students', students);
  return renderScreen(StudentsScreen, { services });
}

it('opens the edit screen of the pressed student', async () => {
  const { onNavigate } = await renderStudents([mia, leo]);

  await userEvent.press(await screen.findByText('Leo Clarke'));

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'EditStudent', params: { studentId: leo.id } }),
  );
});

it('shows the empty state when the account has no students', async () => {
  await renderStudents([]);

  expect(await screen.findByText('Who’s coming to class?')).toBeOnTheScreen();
});

it('hides "Add myself" when the holder is already a student', async () => {
  await renderStudents([buildStudent({ firstName: 'Anna', isAccountHolder: true })]);

  await screen.findByText('Anna Clarke');

  expect(screen.queryByRole('button', { name: 'Add myself' })).not.toBeOnTheScreen();
});
