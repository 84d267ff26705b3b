import { View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { useColors } from '../../theme/ColorSchemeContext';
import { Text } from '../text/Text';

interface AvatarProps {
  name: string;
  tone: Tone;
  size?: number;
}

export function Avatar({ name, tone, size = 32 }: AvatarProps) {
  const colors = useColors();
  // Destructuring takes a whole code point, where name[0] could split a surrogate pair.
  const [initial] = name.toUpperCase();
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[`${tone}Tint`] }}
    >
      <Text
        variant="itemTitle"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.55 }}
      >
        {initial}
      </Text>
    </View>
  );
}
