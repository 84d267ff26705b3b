import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useColors } from '../../theme/ColorSchemeContext';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** The switch's accessible name, where several rows share a title. */
  switchLabel?: string;
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  switchLabel,
  value,
  isDisabled,
  onChange,
  ...rowProps
}: SwitchRowProps) {
  const colors = useColors();
  // react-native-web takes the thumb colour of a switch that is on from a second prop.
  const thumbColors = { thumbColor: colors.onHero, activeThumbColor: colors.onHero };
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={switchLabel ?? rowProps.title}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          {...thumbColors}
          trackColor={{ false: colors.borderStrong, true: colors.primary }}
        />
      }
    />
  );
}
