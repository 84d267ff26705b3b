import { render, screen } from '@testing-library/react-native';
import { SegmentedControl } from './SegmentedControl';

it('lets its labels grow to 200%', () => {
  const options = [{ value: 'invoices', label: 'Invoices' }];

  render(<SegmentedControl options={options} value="invoices" onChange={jest.fn()} />);

  expect(screen.getByText('Invoices')).toHaveProp('maxFontSizeMultiplier', 2);
});
