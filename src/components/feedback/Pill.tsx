import { View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { useColors } from '../../theme/ColorSchemeContext';
import { Text } from '../text/Text';

interface PillProps {
  label: string;
  /** Without a tone the pill is grey. */
  tone?: Tone;
}

export function Pill({ label, tone }: PillProps) {
  const colors = useColors();
  return (
    <View className="shrink flex-row">
      <View
        className="shrink rounded-xl px-2.5 py-1"
        style={{ backgroundColor: tone ? colors[`${tone}Tint`] : colors.surfaceMuted }}
      >
        <Text variant="label" color={tone ?? 'textMuted'}>
          {label}
        </Text>
      </View>
    </View>
  );
}
