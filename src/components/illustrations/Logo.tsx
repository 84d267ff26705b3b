import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { getPalette } from '../../theme/colors';
import logoPaths from '../../theme/logoPaths.json';

// The mark keeps its colours in both schemes, and reads on a hero as well as on the page.
const { primary: tileColor, onPrimary: markColor } = getPalette('dark');

/** Lapwing's mark on its tile. Decorative: the name beside it is what a screen reader reads. */
export function Logo({ size = 40 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={26} fill={tileColor} />
        <G transform="translate(5 7) scale(0.9)" fill={markColor}>
          <Path d={logoPaths.bird} fillRule="evenodd" />
          <Path d={logoPaths.wave} />
        </G>
      </Svg>
    </View>
  );
}
