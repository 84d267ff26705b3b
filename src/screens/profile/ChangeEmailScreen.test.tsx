import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildAuthResponse } from '../../../test/fixtures/session';
import { createTestServices } from '../../../test/support/createTestServices';
import { fillFields } from '../../../test/support/fillFields';
import { renderScreen } from '../../../test/support/renderScreen';
import { ChangeEmailScreen } from './ChangeEmailScreen';

async function submitEmail(email: string) {
  await fillFields({ 'New email': email, 'Current password': 'secret' });
  await userEvent.press(screen.getByRole('button', { name: 'Send link' }));
}

it('goes back once the link has been sent', async () => {
  const services = createTestServices();
  services.api.respondTo('PUT /v1/profile/pending-email', buildAuthResponse().profile);
  const { onNavigate } = await renderScreen(ChangeEmailScreen, { services });

  await submitEmail('new@example.com');

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith({ type: 'GO_BACK' }));
});

it('marks the current email in another case as unchanged', async () => {
  await renderScreen(ChangeEmailScreen, { services: createTestServices() });

  await submitEmail('Anna@Example.com');

  expect(await screen.findByText('That’s already your email.')).toBeOnTheScreen();
});

it('marks an email that another user has', async () => {
  const services = createTestServices();
  services.api.failWith('PUT /v1/profile/pending-email', 'email_taken', 409);
  await renderScreen(ChangeEmailScreen, { services });

  await submitEmail('tom@example.com');

  expect(await screen.findByText(/already a Lapwing login/)).toBeOnTheScreen();
});
