import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildAuthResponse } from '../../../test/fixtures/session';
import { createTestServices } from '../../../test/support/createTestServices';
import { fillFields } from '../../../test/support/fillFields';
import { renderScreen } from '../../../test/support/renderScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';

async function submitPasswords() {
  await fillFields({ 'Current password': 'secret', 'New password': 'long enough' });
  await userEvent.press(screen.getByRole('button', { name: 'Save password' }));
}

it('goes back once the password has changed', async () => {
  const services = createTestServices();
  services.api.respondTo('PUT /v1/profile/password', buildAuthResponse().profile);
  const { onNavigate } = await renderScreen(ChangePasswordScreen, { services });

  await submitPasswords();

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith({ type: 'GO_BACK' }));
});

it('marks a wrong current password', async () => {
  const services = createTestServices();
  services.api.failWith('PUT /v1/profile/password', 'password_incorrect', 403);
  await renderScreen(ChangePasswordScreen, { services });

  await submitPasswords();

  expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
});
