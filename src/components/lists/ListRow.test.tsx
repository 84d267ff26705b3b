import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { setWindowDimensions } from '../../../test/support/setWindowDimensions';
import { ListRow } from './ListRow';

function renderRow(fontScale: number) {
  setWindowDimensions({ fontScale });
  render(
    <ListRow
      title="Appearance"
      value="System"
      leading={<View testID="leading" />}
      trailing={<View testID="trailing" />}
    />,
  );
}

it('shows the leading icon at the default text size', () => {
  renderRow(1);

  expect(screen.getByTestId('leading')).toBeOnTheScreen();
});

it('omits the leading icon with large text', () => {
  renderRow(2);

  expect(screen.queryByTestId('leading')).toBeNull();
});

it.each([1, 2])('shows the value and the trailing element at a font scale of %d', (fontScale) => {
  renderRow(fontScale);

  expect(screen.getByText('System')).toBeOnTheScreen();
  expect(screen.getByTestId('trailing')).toBeOnTheScreen();
});
