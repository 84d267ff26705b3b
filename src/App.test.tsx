import { render, screen, userEvent } from '@testing-library/react-native';
import { createFakeAdapters } from '../test/fakes/createFakeAdapters';
import { createTestServices } from '../test/support/createTestServices';
import { App } from './App';

it('opens centre connect after the introduction on a fresh install', async () => {
  render(<App services={createTestServices({ role: null })} />);

  await userEvent.press(await screen.findByRole('button', { name: 'Skip' }));

  expect(
    await screen.findByRole('heading', { name: 'Find your leisure centre' }),
  ).toBeOnTheScreen();
});

it('revokes the tokens that an earlier install left in secure storage', async () => {
  const { secureStorage } = createTestServices();
  const adapters = { ...createFakeAdapters(), secureStorage };
  const services = createTestServices({ role: null, adapters });

  render(<App services={services} />);

  await screen.findByRole('button', { name: 'Skip' });
  expect(services.api.getInputs('POST /v1/auth/sign-out')).toEqual([
    { body: { refreshToken: 'refresh' } },
  ]);
});

it('keeps the tokens when the stored session cannot be read', async () => {
  const { storage, secureStorage } = createTestServices();
  storage.getItem = () => Promise.reject(new Error('The database is locked'));
  const adapters = { ...createFakeAdapters(), storage, secureStorage };
  const services = createTestServices({ role: null, adapters });

  render(<App services={services} />);

  await screen.findByRole('button', { name: 'Skip' });
  expect(services.tokenStore.getState().tokens).toMatchObject({ refreshToken: 'refresh' });
});

it('deletes at launch the files that an earlier run shared', async () => {
  const services = createTestServices();

  render(<App services={services} />);

  await screen.findByRole('heading', { name: 'Hello, Anna' });
  expect(services.shareSheet.deleteFiles).toHaveBeenCalledTimes(1);
});

it('passes a stored crash report opt-out to the reporter', async () => {
  const services = createTestServices();
  services.preferencesStore.setState({ isCrashReportingEnabled: false });

  render(<App services={services} />);

  await screen.findByRole('heading', { name: 'Hello, Anna' });
  expect(services.crashReporter.setEnabled.mock.calls).toEqual([[false]]);
});

it('opens on Home when a membership is stored', async () => {
  render(<App services={createTestServices()} />);

  expect(await screen.findByRole('heading', { name: 'Hello, Anna' })).toBeOnTheScreen();
});
