import { render, screen } from '@testing-library/react-native';
import { PersonRow } from './PersonRow';

it.each([
  ['Anna Clarke', 2],
  ['Henrietta Featherstonehaugh', 1.5],
])('with large text, scales "%s" up to %d times', (name, expectedScale) => {
  render(<PersonRow name={name} tone="pink" />);

  expect(screen.getByText(name)).toHaveProp('maxFontSizeMultiplier', expectedScale);
});
