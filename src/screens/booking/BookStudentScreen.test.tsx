import { act, screen, userEvent } from '@testing-library/react-native';
import { buildBillingOverview, buildPayment, overdueBalance } from '../../../test/fixtures/billing';
import { buildStudent, leo, mia } from '../../../test/fixtures/students';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import type { Schema } from '../../services/apiTypes';
import { BookStudentScreen } from './BookStudentScreen';

async function renderStudents(students: Schema<'Student'>[], overview = buildBillingOverview()) {
  const services = createTestServices();
  services.api.respondTo('GET /v1/students', students);
  services.api.respondTo('GET /v1/billing', overview);
  const { onNavigate } = await renderScreen(BookStudentScreen, { services });
  await screen.findByRole('button', { name: 'Add a student' });
  return { services, onNavigate };
}

const getContinueButton = () => screen.getByRole('button', { name: 'Continue' });

it('preselects the only student', async () => {
  await renderStudents([mia]);

  expect(screen.getByRole('radio', { name: /Mia/ })).toBeChecked();
});

it('disables Continue until one of several students is chosen', async () => {
  await renderStudents([mia, leo]);

  expect(getContinueButton()).toBeDisabled();
});

it('continues with the chosen student', async () => {
  const { onNavigate } = await renderStudents([mia, leo]);

  await userEvent.press(screen.getByRole('radio', { name: /Leo/ }));
  await userEvent.press(getContinueButton());

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'BookProgram', params: { student: leo } }),
  );
});

it('shows last names when two students share a first name', async () => {
  await renderStudents([mia, buildStudent({ id: 'student-mia-2', lastName: 'Okafor' })]);

  expect(screen.getByText('Mia Okafor')).toBeOnTheScreen();
});

it('offers to add a student when there is none', async () => {
  const { onNavigate } = await renderStudents([]);

  await userEvent.press(screen.getByRole('button', { name: 'Add a student' }));

  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: 'AddStudent' }));
});

it('blocks booking with the banner when the account is overdue', async () => {
  await renderStudents([mia], buildBillingOverview(overdueBalance));

  expect(await screen.findByText('£45.00 is overdue')).toBeOnTheScreen();
  expect(getContinueButton()).toBeDisabled();
});

it('disables Continue and says why when offline', async () => {
  const { services } = await renderStudents([mia]);

  act(() => services.network.setConnected(false));

  expect(screen.getByText(/Reconnect to book/)).toBeOnTheScreen();
  expect(getContinueButton()).toBeDisabled();
});

it('leads back to the unfinished payment of an earlier booking', async () => {
  const pendingPayments = [buildPayment({ purpose: 'booking' })];
  const { onNavigate } = await renderStudents([mia], buildBillingOverview({ pendingPayments }));

  await userEvent.press(await screen.findByRole('button', { name: 'View' }));

  expect(onNavigate.mock.lastCall).toMatchObject([
    { name: 'Payment', params: { paymentId: 'payment-1' } },
  ]);
});
