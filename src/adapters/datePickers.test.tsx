import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { DialogDatePicker } from './DialogDatePicker';
import { toCalendarDate, toPickerDate } from './pickerDates';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);

function buildProps() {
  return {
    label: 'Date of birth',
    value: '2017-03-02',
    maximumDate: '2027-01-12',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
}

beforeEach(() => openDialog.mockClear());

it('converts a calendar date to local noon', () => {
  expect(toPickerDate('2017-03-02')).toEqual(new Date(2017, 2, 2, 12));
});

it.each([0, 23])('reads the local calendar date of a picker value at hour %i', (hour) => {
  expect(toCalendarDate(new Date(2017, 2, 2, hour))).toBe('2017-03-02');
});

it('opens the Android dialog once across renders', () => {
  const { rerender } = render(<DialogDatePicker {...buildProps()} />);

  rerender(<DialogDatePicker {...buildProps()} />);

  expect(openDialog).toHaveBeenCalledTimes(1);
});

it('reports the date chosen in the Android dialog as a calendar date', () => {
  const props = buildProps();
  render(<DialogDatePicker {...props} />);
  const date = new Date(2018, 5, 30, 12);

  openDialog.mock.lastCall?.[0].onValueChange?.(
    { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } },
    date,
  );

  expect(props.onChange).toHaveBeenCalledWith('2018-06-30');
});
