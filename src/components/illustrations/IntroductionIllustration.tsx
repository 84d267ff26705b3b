import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme/ColorSchemeContext';

export type IntroductionTopic = 'schedule' | 'makeups' | 'progress';

const TICK_STROKE = {
  fill: 'none',
  strokeWidth: 5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

const LESSON_CARDS = [
  { x: 22, y: 56, tone: 'violet' },
  { x: 62, y: 116, tone: 'blue' },
  { x: 34, y: 176, tone: 'pink' },
] as const;

export function IntroductionIllustration({
  topic,
  size,
}: {
  topic: IntroductionTopic;
  size: number;
}) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 280 280">
        <Circle cx={140} cy={140} r={130} fill={colors.primaryTint} />
        <Path
          d="M20 190q30-20 60 0t60 0 60 0 60 0A130 130 0 0 1 20 190Z"
          fill={colors.primary}
          opacity={0.2}
        />
        {topic === 'schedule' &&
          LESSON_CARDS.map(({ x, y, tone }) => (
            <G key={tone} transform={`translate(${x} ${y})`}>
              <Rect width={200} height={50} rx={15} fill={colors.surface} />
              <Circle cx={27} cy={25} r={16} fill={colors[`${tone}Tint`]} />
              <Circle cx={27} cy={20} r={5} fill={colors[tone]} />
              <Path d="M18 34a9 7 0 0 1 18 0Z" fill={colors[tone]} />
              <Rect x={54} y={14} width={92} height={8} rx={4} fill={colors[tone]} />
              <Rect x={54} y={29} width={124} height={7} rx={3.5} fill={colors.border} />
            </G>
          ))}
        {topic === 'makeups' && (
          <G>
            <Rect x={56} y={58} width={152} height={144} rx={22} fill={colors.surface} />
            <Path d="M56 96V80a22 22 0 0 1 22-22h108a22 22 0 0 1 22 22v16Z" fill={colors.primary} />
            <Path d="M94 48v20m76-20v20" {...TICK_STROKE} strokeWidth={9} stroke={colors.text} />
            <Path
              d="M132 124h0m42 0h0M90 170h0"
              {...TICK_STROKE}
              strokeWidth={14}
              stroke={colors.border}
            />
            <Circle cx={90} cy={124} r={17} fill={colors.amberTint} />
            <Path
              d="m84 118 12 12m0-12-12 12"
              {...TICK_STROKE}
              strokeWidth={4}
              stroke={colors.amber}
            />
            <Path
              d="M108 143q16 30 46 36"
              {...TICK_STROKE}
              strokeDasharray="0.1 11"
              stroke={colors.primary}
            />
            <Circle cx={198} cy={186} r={36} fill={colors.success} />
            <Path
              d="m183 187 10 10 20-21"
              {...TICK_STROKE}
              strokeWidth={7}
              stroke={colors.surface}
            />
          </G>
        )}
        {topic === 'progress' && (
          <G>
            <Path
              d="M58 186C104 190 84 136 124 146S170 130 192 96"
              {...TICK_STROKE}
              stroke={colors.primary}
            />
            <Circle cx={58} cy={186} r={24} fill={colors.primary} />
            <Circle cx={124} cy={146} r={24} fill={colors.primary} />
            <Path
              d="m48 187 7 7 13-14m46-33 7 7 13-14"
              {...TICK_STROKE}
              stroke={colors.onPrimary}
            />
            <Circle cx={196} cy={88} r={50} fill={colors.surface} />
            <Circle cx={196} cy={88} r={39} fill={colors.violet} />
            <Path
              d="m196 66 6.5 14 15 2-11 10.5 3 15-13.5-7.5-13.5 7.5 3-15-11-10.5 15-2Z"
              {...TICK_STROKE}
              fill={colors.violetTint}
              stroke={colors.violetTint}
            />
            <Path d="m112 58 8 6" {...TICK_STROKE} stroke={colors.pink} />
            <Path d="m74 104 9-4" {...TICK_STROKE} stroke={colors.amber} />
            <Path d="m226 160 3 9" {...TICK_STROKE} stroke={colors.blue} />
          </G>
        )}
      </Svg>
    </View>
  );
}
