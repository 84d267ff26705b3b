import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme/ColorSchemeContext';

export function CalendarIllustration({ hasPlusSign }: { hasPlusSign: boolean }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={152} height={152} viewBox="0 0 152 152">
        <Circle cx={76} cy={76} r={76} fill={colors.primaryTint} />
        <Rect x={32} y={38} width={88} height={80} rx={13} fill={colors.surface} />
        <Path d="M32 60v-9a13 13 0 0 1 13-13h62a13 13 0 0 1 13 13v9Z" fill={colors.primary} />
        <G fill="none" strokeLinecap="round">
          <Path d="M53 32v12M99 32v12" stroke={colors.text} strokeWidth={7} />
          <Path
            d="M46 84q7.5-8 15 0t15 0 15 0 15 0M46 99q7.5-8 15 0t15 0 15 0 15 0"
            stroke={colors.primary}
            strokeWidth={4}
            opacity={0.5}
          />
          {hasPlusSign && (
            <>
              <Circle cx={122} cy={112} r={18} fill={colors.amberTint} />
              <Path d="M115 112h14M122 105v14" stroke={colors.amber} strokeWidth={2.5} />
            </>
          )}
        </G>
      </Svg>
    </View>
  );
}
