import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { setWindowDimensions } from '../../../test/support/setWindowDimensions';
import { EmptyState } from './EmptyState';

function renderOnSmallPhone(fontScale: number) {
  setWindowDimensions({ width: 320, height: 568, fontScale });
  render(
    <EmptyState illustration={<View testID="illustration" />} title="Title" message="Message" />,
  );
}

it('shows its illustration on a small phone at the default text size', () => {
  renderOnSmallPhone(1);

  expect(screen.getByTestId('illustration')).toBeOnTheScreen();
});

it('omits its illustration on a small phone at 200% text', () => {
  renderOnSmallPhone(2);

  expect(screen.queryByTestId('illustration')).toBeNull();
});
