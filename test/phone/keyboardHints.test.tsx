import { screen } from '@testing-library/react-native';
import { RegisterScreen } from '../../src/screens/auth/RegisterScreen';
import { centre } from '../fixtures/session';
import { createTestServices } from '../support/createTestServices';
import { renderScreen } from '../support/renderScreen';

it.each([
  ['First name', { autoComplete: 'given-name', returnKeyType: 'next' }],
  ['Last name', { autoComplete: 'family-name', returnKeyType: 'next' }],
  ['Phone', { autoComplete: 'tel', keyboardType: 'phone-pad' }],
  ['Email', { autoComplete: 'email', keyboardType: 'email-address', autoCapitalize: 'none' }],
  ['Password', { autoComplete: 'new-password', secureTextEntry: true, returnKeyType: 'go' }],
])('gives the %s field its keyboard and autofill hints', async (label, expectedProps) => {
  await renderScreen(RegisterScreen, {
    services: createTestServices({ role: null }),
    params: { centre },
  });

  expect(screen.getByLabelText(label).props).toMatchObject(expectedProps);
});
