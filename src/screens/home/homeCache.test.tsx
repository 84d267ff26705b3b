import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { screen, userEvent } from '@testing-library/react-native';
import { buildHome } from '../../../test/fixtures/schedule';
import { buildMembership } from '../../../test/fixtures/session';
import { createTestServices, type TestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { queryKeys } from '../../hooks/queryKeys';
import { createPersistOptions } from '../../providers/createPersistOptions';
import { createQueryClient } from '../../services/createQueryClient';
import { getCacheKey } from '../../services/offline/cacheStorage';
import { HomeScreen } from './HomeScreen';

const NEXT_SESSION_TIME = 'Today, 16:30';
const membershipId = buildMembership().id;

async function storeHome(services: TestServices, home: object) {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKeys.home, home);
  await persistQueryClientSave({ queryClient, ...createPersistOptions(services, membershipId) });
}

it('shows the next session after one request, while every other is pending', async () => {
  const services = createTestServices();
  services.api.respondTo('GET /v1/home', buildHome());

  await renderScreen(HomeScreen, { services });

  expect(await screen.findByText(NEXT_SESSION_TIME)).toBeOnTheScreen();
  expect(services.api.getInputs('GET /v1/home')).toHaveLength(1);
});

it('shows the stored copy before any response', async () => {
  const services = createTestServices();
  await storeHome(services, buildHome());

  await renderScreen(HomeScreen, { services });

  expect(await screen.findByText(NEXT_SESSION_TIME)).toBeOnTheScreen();
});

it('shows a stored copy that predates `availableCredits`', async () => {
  const services = createTestServices();
  await storeHome(services, { ...buildHome(), availableCredits: undefined });

  await renderScreen(HomeScreen, { services });

  expect(await screen.findByText(NEXT_SESSION_TIME)).toBeOnTheScreen();
});

describe('a corrupt cache', () => {
  // TanStack and React log these failures outside production builds.
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(console, 'warn').mockImplementation();
  });
  afterEach(() => {
    jest.mocked(console.error).mockRestore();
    jest.mocked(console.warn).mockRestore();
  });

  it.each(['{"timestamp":1,"clientSta', '[]'])(
    'holding %s is replaced from the server without a sign-out',
    async (storedText) => {
      const services = createTestServices();
      await services.storage.setItem(getCacheKey(membershipId), storedText);
      services.api.respondTo('GET /v1/home', buildHome());

      await renderScreen(HomeScreen, { services });

      expect(await screen.findByText(NEXT_SESSION_TIME)).toBeOnTheScreen();
      expect(services.tokenStore.getState().tokens).not.toBeNull();
    },
  );

  it('that crashes the screen is discarded on Try again', async () => {
    const services = createTestServices();
    await storeHome(services, { nextSessions: null });
    await renderScreen(HomeScreen, { services });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    services.api.respondTo('GET /v1/home', buildHome());

    await userEvent.press(retryButton);

    expect(await screen.findByText(NEXT_SESSION_TIME)).toBeOnTheScreen();
  });
});
