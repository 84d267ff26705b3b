import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../theme/ColorSchemeContext';

/** Lies along the bottom of a `bg-hero` container that clips its overflow. */
export function Waves() {
  const { onHero } = useColors();
  return (
    <View aria-hidden className="absolute inset-x-0 bottom-0 h-20">
      <Svg width="100%" height="100%" viewBox="0 0 360 80" preserveAspectRatio="none">
        <Path
          d="M0 42C50 18 95 24 150 34S250 20 295 6s50-2 65 0V80H0Z"
          fill={onHero}
          opacity={0.05}
        />
        <Path
          d="M0 64C45 46 90 54 145 64S245 50 290 42s55 0 70 2V80H0Z"
          fill={onHero}
          opacity={0.06}
        />
      </Svg>
    </View>
  );
}
