import { screen, userEvent } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/createTestServices';
import { fillFields } from '../../../test/support/fillFields';
import { renderScreen } from '../../../test/support/renderScreen';
import { formatEmail } from '../../utils/lineBreaks';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';

it('confirms the request without saying whether the email has a login', async () => {
  const services = createTestServices({ role: null });
  services.api.respondTo('POST /v1/auth/forgot-password', undefined);
  await renderScreen(ForgotPasswordScreen, { services });

  await fillFields({ Email: 'anna@example.com ' });
  await userEvent.press(screen.getByRole('button', { name: 'Send link' }));

  const expectedText = new RegExp(`^If ${formatEmail('anna@example.com')} has a Lapwing login`);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
