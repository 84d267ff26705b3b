import { act, render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { RefreshControl, StatusBar } from 'react-native';
import { App } from '../../src/App';
import { buildHome } from '../fixtures/schedule';
import { createTestServices } from '../support/createTestServices';
import { pressButton } from '../support/pressButton';
import { renderPhoneApp } from './renderPhoneApp';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

beforeEach(() => jest.mocked(SplashScreen.hide).mockClear());

it('keeps the splash screen while the stores are loading', async () => {
  const services = createTestServices();
  jest.spyOn(services.storage, 'getItem').mockReturnValue(new Promise(() => {}));

  render(<App services={services} />);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

it('hides the splash screen once the first screen renders', async () => {
  await renderPhoneApp();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

it.each([
  ['light', 'dark-content'],
  ['dark', 'light-content'],
] as const)('in the %s theme uses a %s status bar', async (appearance, barStyle) => {
  const services = createTestServices();
  services.preferencesStore.setState({ appearance });

  await renderPhoneApp(services);

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(barStyle);
});

it('reloads Home on pull to refresh', async () => {
  const { api } = await renderPhoneApp();
  api.respondTo('GET /v1/home', buildHome({ unreadMessageCount: 7 }));

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByRole('button', { name: '7 unread messages' })).toBeOnTheScreen();
});

it("opens the phone's Settings when notifications are denied for good", async () => {
  const services = createTestServices();
  services.push.permission = 'denied';
  services.api.respondTo('GET /v1/notification-settings', []);
  const openSettings = jest.spyOn(services.push, 'openSettings');
  await renderPhoneApp(services);
  await pressButton('Account');
  await pressButton(/^Notifications/);

  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});
