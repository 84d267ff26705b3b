import { act, screen, userEvent } from '@testing-library/react-native';
import { buildCredit } from '../../../test/fixtures/absences';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { BookMakeupScreen } from './BookMakeupScreen';

const PUT_ALERT = 'PUT /v1/credits/{creditId}/spot-alert';

async function renderCreditWithoutOptions(isInitiallyEnabled: boolean) {
  const services = createTestServices();
  let hasSpotAlert = isInitiallyEnabled;
  services.api.handle('GET /v1/credits/{creditId}/makeup-options', () => ({
    credit: buildCredit({ hasSpotAlert }),
    overdueAmount: null,
    options: [],
  }));
  services.api.handle(PUT_ALERT, () => void (hasSpotAlert = true));
  services.api.handle(
    'DELETE /v1/credits/{creditId}/spot-alert',
    () => void (hasSpotAlert = false),
  );
  await renderScreen(BookMakeupScreen, { services, params: { creditId: 'credit-1' } });
  return services;
}

const findEnableButton = () => screen.findByRole('button', { name: 'Tell me when a spot opens' });

it('turns the alert on', async () => {
  await renderCreditWithoutOptions(false);

  await userEvent.press(await findEnableButton());

  expect(await screen.findByText('We’ll let you know')).toBeOnTheScreen();
});

it('turns the alert off', async () => {
  await renderCreditWithoutOptions(true);

  await userEvent.press(await screen.findByRole('button', { name: 'Turn off this alert' }));

  expect(await findEnableButton()).toBeEnabled();
});

it('shows the error when the request fails', async () => {
  const { api } = await renderCreditWithoutOptions(false);
  api.failWith(PUT_ALERT, 'credit_used', 409);

  await userEvent.press(await findEnableButton());

  expect(await screen.findByText(/already been used/)).toBeOnTheScreen();
});

it('disables the alert button while offline', async () => {
  const { network } = await renderCreditWithoutOptions(false);
  await findEnableButton();

  await act(async () => network.setConnected(false));

  expect(await findEnableButton()).toBeDisabled();
});
