import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../services/deviceInterfaces';
import { toCalendarDate, toPickerDate, toPickerMaximum } from './pickerDates';

/** Android's picker is a dialog opened by a call. It opens once per mount, not once per render. */
export function DialogDatePicker({ value, maximumDate, onChange, onClose }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toPickerDate(value),
      maximumDate: toPickerMaximum(maximumDate),
      startOnYearSelection: true,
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
