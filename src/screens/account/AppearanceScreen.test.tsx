import { screen, userEvent } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { AppearanceScreen } from './AppearanceScreen';

it('follows the system by default', async () => {
  await renderScreen(AppearanceScreen, { services: createTestServices() });

  expect(screen.getByRole('radio', { name: /System/ })).toBeChecked();
});

it('stores the chosen appearance', async () => {
  const services = createTestServices();
  await renderScreen(AppearanceScreen, { services });

  await userEvent.press(screen.getByRole('radio', { name: /Dark/ }));

  expect(services.preferencesStore.getState().appearance).toBe('dark');
});
