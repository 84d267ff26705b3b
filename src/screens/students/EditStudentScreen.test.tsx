import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildStudentDetail, mia } from '../../../test/fixtures/students';
import { createTestServices } from '../../../test/support/createTestServices';
import { pressButton } from '../../../test/support/pressButton';
import { renderScreen } from '../../../test/support/renderScreen';
import { EditStudentScreen } from './EditStudentScreen';

async function renderEditStudent() {
  const services = createTestServices();
  services.api.respondTo('GET /v1/students/{studentId}', buildStudentDetail());
  const result = await renderScreen(EditStudentScreen, { services, params: { studentId: mia.id } });
  await screen.findByText('2 March 2017');
  return { ...services, ...result };
}

async function confirmDeletion() {
  await userEvent.press(screen.getByRole('button', { name: 'Delete Mia' }));
  await userEvent.press(screen.getByRole('button', { name: 'Delete student' }));
}

it('saves a medical note with the other details unchanged', async () => {
  const { api, onNavigate } = await renderEditStudent();
  api.respondTo('PUT /v1/students/{studentId}', buildStudentDetail({ medicalNote: 'Asthma' }));

  await userEvent.type(screen.getByLabelText('Medical note (optional)'), 'Asthma');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith({ type: 'GO_BACK' }));
  expect(api.getInputs('PUT /v1/students/{studentId}')).toMatchObject([
    { body: { firstName: 'Mia', birthDate: '2017-03-02', medicalNote: 'Asthma' } },
  ]);
});

it('goes back after a confirmed deletion', async () => {
  const { api, onNavigate } = await renderEditStudent();
  api.respondTo('DELETE /v1/students/{studentId}', undefined);

  await confirmDeletion();

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith({ type: 'GO_BACK' }));
});

it('explains why a student with future sessions cannot be deleted', async () => {
  const { api } = await renderEditStudent();
  api.failWith('DELETE /v1/students/{studentId}', 'student_has_future_sessions', 409);

  await confirmDeletion();

  expect(await screen.findByText(/There are still lessons booked/)).toBeOnTheScreen();
});

it('offers to open Messages when future sessions prevent the deletion', async () => {
  const { api, onNavigate } = await renderEditStudent();
  api.failWith('DELETE /v1/students/{studentId}', 'student_has_future_sessions', 409);
  await confirmDeletion();

  await pressButton('Message the centre');

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Tabs', params: { screen: 'Messages' } }),
  );
});

it('offers Retry when the details cannot be loaded', async () => {
  const services = createTestServices();
  services.api.failWith('GET /v1/students/{studentId}', 'unreachable');

  await renderScreen(EditStudentScreen, { services, params: { studentId: mia.id } });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
