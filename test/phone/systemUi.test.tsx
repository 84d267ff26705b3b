import { act, screen } from '@testing-library/react-native';
import { RefreshControl, StatusBar } from 'react-native';
import { buildHome } from '../fixtures/schedule';
import { createTestServices } from '../support/createTestServices';
import { renderPhoneApp } from './renderPhoneApp';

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
