import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { i18n } from '../../locales/i18n';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const UPDATE_SETTING = 'PATCH /v1/notification-settings';

async function renderSettings(services = createTestServices()) {
  services.api.respondTo('GET /v1/notification-settings', [
    { kind: 'sessions', channel: 'push', isEnabled: true },
    { kind: 'sessions', channel: 'email', isEnabled: true },
  ]);
  services.api.respondTo(UPDATE_SETTING, undefined);
  await renderScreen(NotificationSettingsScreen, { services });
  return { services, emailSwitch: await screen.findByLabelText('Class changes: Email') };
}

it('saves the switch that was changed', async () => {
  const { services, emailSwitch } = await renderSettings();

  fireEvent(emailSwitch, 'valueChange', false);

  await waitFor(() => expect(emailSwitch).toHaveProp('value', false));
  expect(services.api.getInputs(UPDATE_SETTING)).toEqual([
    { body: { kind: 'sessions', channel: 'email', isEnabled: false } },
  ]);
});

it('reverts the switch after showing the error of a failed save', async () => {
  const { services, emailSwitch } = await renderSettings();
  services.api.failWith(UPDATE_SETTING, 'internal_error', 500);

  fireEvent(emailSwitch, 'valueChange', false);

  await screen.findByText(i18n.t('errors:internal_error'));
  await waitFor(() => expect(emailSwitch).toHaveProp('value', true));
});

it('disables the switches offline', async () => {
  const { services, emailSwitch } = await renderSettings();

  act(() => services.network.setConnected(false));

  expect(emailSwitch).toHaveProp('disabled', true);
});

it("offers the phone's Settings when permission is denied", async () => {
  const services = createTestServices();
  services.push.permission = 'denied';

  await renderSettings(services);

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('omits the permission notice when the settings cannot be loaded', async () => {
  const services = createTestServices();
  services.api.failWith('GET /v1/notification-settings', 'internal_error', 500);

  await renderScreen(NotificationSettingsScreen, { services });

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByText('Notifications are off on this phone')).not.toBeOnTheScreen();
});
