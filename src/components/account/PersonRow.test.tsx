import { render, screen } from '@testing-library/react-native';
import { setWindowDimensions } from '../../../test/support/setWindowDimensions';
import { PersonRow } from './PersonRow';

it.each([
  ['Anna Clarke', 2],
  ['Henrietta Featherstonehaugh', 1.5],
])('with large text, scales "%s" up to %d times', (name, expectedScale) => {
  setWindowDimensions({ fontScale: 2 });

  render(<PersonRow name={name} tone="pink" />);

  expect(screen.getByText(name)).toHaveProp('maxFontSizeMultiplier', expectedScale);
});
