import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createTestServices } from '../../../test/support/createTestServices';
import { renderScreen } from '../../../test/support/renderScreen';
import { IntroductionScreen } from './IntroductionScreen';

it('stores hasSeenIntroduction when Skip is pressed', async () => {
  const services = createTestServices({ role: null });
  await renderScreen(IntroductionScreen, { services });

  await userEvent.press(screen.getByRole('button', { name: 'Skip' }));

  expect(services.preferencesStore.getState().hasSeenIntroduction).toBe(true);
});

it('stores hasSeenIntroduction when the last page is finished', async () => {
  const services = createTestServices({ role: null });
  await renderScreen(IntroductionScreen, { services });
  fireEvent.scroll(screen.getByText('Cheer on every step'), {
    nativeEvent: { contentOffset: { x: 2 * Dimensions.get('window').width } },
  });

  await userEvent.press(screen.getByRole('button', { name: 'Find my centre' }));

  expect(services.preferencesStore.getState().hasSeenIntroduction).toBe(true);
});
