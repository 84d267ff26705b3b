import DateTimePicker from '@react-native-community/datetimepicker';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../components/buttons/Button';
import type { DatePickerProps } from '../services/deviceInterfaces';
import { ColorSchemeContext } from '../theme/ColorSchemeContext';
import { toCalendarDate, toPickerDate, toPickerMaximum, toPickerMinimum } from './pickerDates';

/** The iOS spinner, shown below its field. */
export function InlineDatePicker({
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: DatePickerProps) {
  const { t } = useTranslation();
  const colorScheme = useContext(ColorSchemeContext);

  // The spinner reports changes only, so an untouched initial value is reported here.
  const confirmValue = () => {
    onChange(value);
    onClose();
  };

  return (
    <View className="items-center rounded-card bg-surface">
      <DateTimePicker
        mode="date"
        display="spinner"
        locale="en-GB"
        themeVariant={colorScheme}
        value={toPickerDate(value)}
        minimumDate={toPickerMinimum(minimumDate)}
        maximumDate={toPickerMaximum(maximumDate)}
        onValueChange={(_event, date) => onChange(toCalendarDate(date))}
      />
      <Button variant="plain" label={t('done')} onPress={confirmValue} />
    </View>
  );
}
