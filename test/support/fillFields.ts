import { screen, userEvent } from '@testing-library/react-native';

/** Replaces the text of each input, found by its label. */
export async function fillFields(textByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textByLabel)) {
    await userEvent.paste(await screen.findByLabelText(label), text);
  }
}
