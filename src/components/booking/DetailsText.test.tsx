import { render, screen } from '@testing-library/react-native';
import { setWindowDimensions } from '../../../test/support/setWindowDimensions';
import { DetailsText } from './DetailsText';

function renderDetails(details: (string | null)[], fontScale: number) {
  setWindowDimensions({ fontScale });
  render(<DetailsText details={details} />);
  return screen.getByText(/Main Pool/);
}

it('separates details with a dot at the default text size', () => {
  const text = renderDetails(['Main Pool', 'Tom Ellis'], 1);

  expect(text).toHaveProp('children', 'Main Pool · Tom Ellis');
});

it('starts each detail on a new line with large text', () => {
  const text = renderDetails(['Main Pool', 'Tom Ellis'], 2);

  expect(text).toHaveProp('children', 'Main Pool\nTom Ellis');
});

it('omits a null detail and its separator', () => {
  const text = renderDetails([null, 'Main Pool'], 1);

  expect(text).toHaveProp('children', 'Main Pool');
});

it('limits the font scale to 1.5 when a word is wider than a card', () => {
  const text = renderDetails(['Main Pool', 'Jo Featherstonehaugh'], 2);

  expect(text).toHaveProp('maxFontSizeMultiplier', 1.5);
});
