import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Tone } from '../../theme/colors';
import { useColors } from '../../theme/ColorSchemeContext';
import { Icon, type IconName } from '../icons/Icon';

interface IconIllustrationProps {
  icon: IconName;
  tone?: Tone;
}

/** An icon on a card that floats on water, for empty, error and result states. */
export function IconIllustration({ icon, tone = 'primary' }: IconIllustrationProps) {
  const colors = useColors();
  return (
    <View aria-hidden className="h-[152px] w-[152px]">
      <Svg width={152} height={152} viewBox="0 0 152 152">
        <Circle cx={76} cy={76} r={76} fill={colors[`${tone}Tint`]} />
        <Path
          d="M5 103q18-12 36 0t35 0 35 0 36 0A76 76 0 0 1 5 103Z"
          fill={colors[tone]}
          opacity={0.18}
        />
        <Circle cx={124} cy={46} r={5} fill={colors[tone]} opacity={0.3} />
        <Circle cx={24} cy={68} r={3.5} fill={colors[tone]} opacity={0.3} />
      </Svg>
      <View
        className="absolute left-9 top-8 h-20 w-20 items-center justify-center rounded-hero bg-surface"
        style={{ transform: [{ rotate: '-6deg' }] }}
      >
        <Icon name={icon} color={tone} size={44} />
      </View>
    </View>
  );
}
