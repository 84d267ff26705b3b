import { TextInput } from 'react-native';
import type { DatePickerProps } from '../../src/services/deviceInterfaces';

/** A test chooses a date with `fireEvent.changeText` on "<label> picker". */
export function FakeDatePicker({ label, value, onChange, onClose }: DatePickerProps) {
  const chooseDate = (calendarDate: string) => {
    onChange(calendarDate);
    onClose();
  };
  return <TextInput aria-label={`${label} picker`} value={value} onChangeText={chooseDate} />;
}
