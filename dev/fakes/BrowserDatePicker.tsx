import { useContext } from 'react';
import type { DatePickerProps } from '../../src/services/deviceInterfaces';
import { ColorSchemeContext, useColors } from '../../src/theme/ColorSchemeContext';
import { fontFamilies } from '../../src/theme/typography';

export function BrowserDatePicker({
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps) {
  const colorScheme = useContext(ColorSchemeContext);
  const colors = useColors();
  return (
    <input
      autoFocus
      type="date"
      aria-label={`${label} picker`}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={(event) => onChange(event.target.value)}
      style={{
        colorScheme,
        color: colors.text,
        backgroundColor: colors.surface,
        padding: 14,
        border: 0,
        borderRadius: 14,
        fontFamily: fontFamilies.medium,
        fontSize: 16,
      }}
    />
  );
}
