import { act, screen, userEvent } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/createTestServices';
import { fillFields } from '../../../test/support/fillFields';
import { renderScreen } from '../../../test/support/renderScreen';
import { SignInScreen } from './SignInScreen';

const getSubmitButton = () => screen.getByRole('button', { name: 'Sign in' });

async function renderSignInScreen() {
  const services = createTestServices({ role: null });
  await renderScreen(SignInScreen, { services });
  return services;
}

it('marks an invalid email and sends nothing', async () => {
  const { api } = await renderSignInScreen();

  await fillFields({ Email: 'anna@', Password: 'secret' });
  await userEvent.press(getSubmitButton());

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(api.getInputs('POST /v1/auth/sign-in')).toEqual([]);
});

it('explains wrong credentials and keeps the email', async () => {
  const { api } = await renderSignInScreen();
  api.failWith('POST /v1/auth/sign-in', 'credentials_incorrect', 403);

  await fillFields({ Email: 'anna@example.com', Password: 'secret' });
  await userEvent.press(getSubmitButton());

  expect(await screen.findByText(/That email and password don’t match/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('anna@example.com');
});

it('sends a second attempt after only the email was corrected', async () => {
  const { api } = await renderSignInScreen();
  api.failWith('POST /v1/auth/sign-in', 'credentials_incorrect', 403);
  await fillFields({ Email: 'ana@example.com', Password: 'secret' });
  await userEvent.press(getSubmitButton());
  await screen.findByText(/That email and password don’t match/);

  await fillFields({ Email: 'anna@example.com' });
  await userEvent.press(getSubmitButton());

  await screen.findByText(/That email and password don’t match/);
  expect(api.getInputs('POST /v1/auth/sign-in')).toHaveLength(2);
});

it('disables Sign in while the phone has no connection', async () => {
  const { network } = await renderSignInScreen();

  act(() => network.setConnected(false));

  expect(getSubmitButton()).toBeDisabled();
});

it('allows another attempt after the server was unreachable', async () => {
  const { connectivityStore } = await renderSignInScreen();

  act(() => connectivityStore.setState({ isServerReachable: false }));

  expect(getSubmitButton()).toBeEnabled();
});
