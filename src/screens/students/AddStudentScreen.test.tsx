import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildStudentDetail } from '../../../test/fixtures/students';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { AddStudentScreen } from './AddStudentScreen';

async function renderAddStudent(params?: { isAccountHolder: boolean }) {
  const services = createTestServices();
  services.api.respondTo('GET /v1/students', []);
  services.api.respondTo('POST /v1/students', buildStudentDetail());
  return { ...services, ...(await renderScreen(AddStudentScreen, { services, params })) };
}

async function submitWithBirthDate(birthDate: string) {
  await userEvent.press(screen.getByRole('button', { name: /Date of birth/ }));
  fireEvent.changeText(screen.getByLabelText('Date of birth picker'), birthDate);
  await userEvent.press(screen.getByRole('button', { name: 'Add student' }));
}

it('sends the entered details when the form is submitted', async () => {
  const { api, onNavigate } = await renderAddStudent();

  await userEvent.type(screen.getByLabelText('First name'), 'Mia');
  await submitWithBirthDate('2017-03-02');

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith({ type: 'GO_BACK' }));
  expect(api.getInputs('POST /v1/students')).toMatchObject([
    { body: { firstName: 'Mia', lastName: 'Clarke', birthDate: '2017-03-02' } },
  ]);
});

it("prefills the holder's name when they add themselves", async () => {
  const { api, onNavigate } = await renderAddStudent({ isAccountHolder: true });

  await submitWithBirthDate('1988-06-15');

  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  expect(api.getInputs('POST /v1/students')).toMatchObject([
    { body: { firstName: 'Anna', isAccountHolder: true } },
  ]);
});

it('rejects a birth date in the future', async () => {
  await renderAddStudent({ isAccountHolder: true });

  await submitWithBirthDate('2027-01-13');

  expect(await screen.findByText('A date of birth can’t be in the future.')).toBeOnTheScreen();
});

it('keeps the entered name when the server refuses', async () => {
  const { api } = await renderAddStudent();
  api.failWith('POST /v1/students', 'student_limit_reached', 409);

  await userEvent.type(screen.getByLabelText('First name'), 'Mia');
  await submitWithBirthDate('2017-03-02');

  expect(await screen.findByText(/up to 12 students/)).toBeOnTheScreen();
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Mia');
});

it('disables saving while offline', async () => {
  const { network } = await renderAddStudent();

  await act(async () => network.setConnected(false));

  expect(screen.getByRole('button', { name: 'Add student' })).toBeDisabled();
});

it('repeats the idempotency key when a failed request is retried', async () => {
  const { api } = await renderAddStudent({ isAccountHolder: true });
  api.failWith('POST /v1/students', 'internal_error', 500);
  await submitWithBirthDate('1988-06-15');
  await screen.findByText(/Something went wrong/);

  await userEvent.press(screen.getByRole('button', { name: 'Add student' }));

  await screen.findByText(/Something went wrong/);
  const [first, second] = api.getInputs('POST /v1/students');
  expect(first?.body.idempotencyKey).toEqual(expect.any(String));
  expect(second?.body.idempotencyKey).toBe(first?.body.idempotencyKey);
});

it('leads to the student list when an earlier attempt was saved', async () => {
  const { api, onNavigate } = await renderAddStudent({ isAccountHolder: true });
  api.failWith('POST /v1/students', 'idempotency_key_reused', 409);
  await submitWithBirthDate('1988-06-15');

  await userEvent.press(await screen.findByRole('button', { name: 'Check students' }));

  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: 'Students' }));
});
