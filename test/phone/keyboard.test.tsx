import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Sheet } from '../../src/components/layout/Sheet';
import { RegisterScreen } from '../../src/screens/auth/RegisterScreen';
import { centre } from '../fixtures/session';
import { createTestServices } from '../support/createTestServices';
import { renderScreen } from '../support/renderScreen';

function renderRegistration() {
  return renderScreen(RegisterScreen, {
    services: createTestServices({ role: null }),
    params: { centre },
  });
}

it.each([
  ['First name', { autoComplete: 'given-name', returnKeyType: 'next' }],
  ['Last name', { autoComplete: 'family-name', returnKeyType: 'next' }],
  ['Phone', { autoComplete: 'tel', keyboardType: 'phone-pad' }],
  ['Email', { autoComplete: 'email', keyboardType: 'email-address', autoCapitalize: 'none' }],
  ['Password', { autoComplete: 'new-password', secureTextEntry: true, returnKeyType: 'go' }],
])('gives the %s field its keyboard and autofill hints', async (label, expectedProps) => {
  await renderRegistration();

  expect(screen.getByLabelText(label).props).toMatchObject(expectedProps);
});

it.each([
  ['First name', 'Last name'],
  ['Last name', 'Phone'],
  ['Email', 'Password'],
])('moves the focus from %s to %s on the return key', async (label, expectedLabel) => {
  await renderRegistration();

  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await act(() => jest.advanceTimersByTimeAsync(0));

  const focusedInput = jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1);
  expect(focusedInput).toMatchObject({ props: { 'aria-label': expectedLabel } });
});

it("scrolls a sheet's focused field to the top when the keyboard shortens the sheet", () => {
  const fieldOffset = 300;
  render(
    <Sheet isVisible title="Report an absence" onClose={jest.fn()}>
      <TextInput />
    </Sheet>,
  );
  const field = screen.UNSAFE_getByType(TextInput).instance as TextInput;
  jest
    .spyOn(field, 'measureLayout')
    .mockImplementation((_, onSuccess) => onSuccess(0, fieldOffset, 0, 0));
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(field);
  jest.mocked(KeyboardController.isVisible).mockReturnValueOnce(true);

  fireEvent(screen.getByText('Report an absence'), 'layout');

  expect(screen.UNSAFE_getByType(ScrollView).instance.scrollTo).toHaveBeenCalledWith({
    y: 252,
    animated: false,
  });
});
