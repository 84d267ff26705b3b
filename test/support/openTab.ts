import { fireEvent, screen } from '@testing-library/react-native';

/** A tab's label is "Messages, tab, 3 of 5", or "Messages, 2 unread" while it has a badge. */
export async function openTab(name: string): Promise<void> {
  // On real timers, a slow first render would turn userEvent's press into the tab's long press.
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${name}, (tab|\\d)`)));
}
