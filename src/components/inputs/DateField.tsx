import { useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Keyboard, Pressable, View } from 'react-native';
import { useServices } from '../../providers/ServicesContext';
import { formatDate } from '../../utils/dates';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';
import { Field } from './Field';

interface DateFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  placeholder: string;
  /** The date that the picker opens on while the field is empty. */
  initialDate: string;
  minimumDate?: string;
  maximumDate: string;
  onDateChange?: (calendarDate: string) => void;
}

/** A calendar date bound to one field of a react-hook-form form. Its empty value is ''. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  placeholder,
  initialDate,
  minimumDate,
  maximumDate,
  onDateChange,
}: DateFieldProps<Values>) {
  const { DatePicker } = useServices();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const text = value ? formatDate(value, 'full') : placeholder;

  const togglePicker = () => {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  };

  const changeDate = (calendarDate: string) => {
    onChange(calendarDate);
    onDateChange?.(calendarDate);
  };

  return (
    <View className="gap-2">
      <Field label={label} error={fieldState.error?.message} isFocused={isOpen}>
        <Pressable
          role="button"
          aria-label={`${label}, ${text}`}
          aria-expanded={isOpen}
          onPress={togglePicker}
          className="min-h-12 flex-1 flex-row items-center gap-3 px-4 py-3 active:opacity-60"
        >
          <Text color={value ? 'text' : 'textMuted'} className="flex-1" style={{ fontSize: 16 }}>
            {text}
          </Text>
          <Icon name="calendar-blank-outline" />
        </Pressable>
      </Field>
      {isOpen && (
        <DatePicker
          label={label}
          value={value || initialDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={changeDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
