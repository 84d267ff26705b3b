import { View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { useColors } from '../../theme/ColorSchemeContext';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  name: IconName;
  tone?: Tone;
}

export function IconTile({ name, tone = 'primary' }: IconTileProps) {
  const colors = useColors();
  return (
    <View
      className="h-9 w-9 items-center justify-center rounded-[10px]"
      style={{ backgroundColor: colors[`${tone}Tint`] }}
    >
      <Icon name={name} color={tone} size={20} />
    </View>
  );
}
