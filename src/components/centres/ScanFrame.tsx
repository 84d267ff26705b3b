import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../theme/ColorSchemeContext';

const CORNERS_PATH =
  'M2 22V12A10 10 0 0 1 12 2h10M78 2h10a10 10 0 0 1 10 10v10M98 78v10a10 10 0 0 1-10 10H78M22 98H12A10 10 0 0 1 2 88V78';

export function ScanFrame() {
  const { onHero } = useColors();
  return (
    <View
      aria-hidden
      className="absolute inset-0 items-center py-6"
      style={{ pointerEvents: 'none' }}
    >
      <Svg width="66%" height="100%" viewBox="0 0 100 100">
        <Path d={CORNERS_PATH} fill="none" stroke={onHero} strokeWidth={2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
