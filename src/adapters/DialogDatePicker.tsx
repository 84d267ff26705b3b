import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../services/deviceInterfaces';
import { toCalendarDate, toPickerDate, toPickerMaximum, toPickerMinimum } from './pickerDates';

/** Android's picker is a dialog opened by a call. It opens once per mount, not once per render. */
export function DialogDatePicker({
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toPickerDate(value),
      minimumDate: toPickerMinimum(minimumDate),
      maximumDate: toPickerMaximum(maximumDate),
      // A date with no minimum, such as a birth date, is usually years away.
      startOnYearSelection: minimumDate === undefined,
      onValueChange: (_event, date) => {
        onChange(toCalendarDate(date));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}
