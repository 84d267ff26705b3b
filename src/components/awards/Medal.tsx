import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import rosetteImage from '../../../assets/awards/rosette.svg';
import type { Schema } from '../../services/apiTypes';
import { useColors } from '../../theme/ColorSchemeContext';
import { Icon } from '../icons/Icon';
import { AWARD_STYLES } from './awardKinds';

export function Medal({ kind, size }: { kind: Schema<'AwardKind'>; size: number }) {
  const colors = useColors();
  const { tone, icon } = AWARD_STYLES[kind];
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Image
        source={rosetteImage}
        tintColor={colors[`${tone}Tint`]}
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute inset-0">
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle cx={50} cy={50} r={34} fill={colors[tone]} />
          <Circle
            cx={50}
            cy={50}
            r={29.5}
            fill="none"
            stroke={colors.surface}
            strokeWidth={1}
            strokeDasharray="2 2.63"
            opacity={0.7}
          />
        </Svg>
      </View>
      <View className="absolute inset-0 items-center justify-center">
        <Icon name={icon} color="surface" size={size * 0.36} />
      </View>
    </View>
  );
}
