import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../theme/ColorSchemeContext';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';
import { CURRENT_NODE_SIZE } from './pathwayLayout';

const STROKE_WIDTH = 6;
const CENTER = CURRENT_NODE_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function SkillRing({ doneCount, skillCount }: { doneCount: number; skillCount: number }) {
  const colors = useColors();
  const filledFraction = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - filledFraction.get()),
  }));

  // withTiming skips to the end by itself when the phone asks for reduced motion.
  useEffect(() => {
    filledFraction.set(
      withDelay(150, withTiming(doneCount / Math.max(skillCount, 1), { duration: 250 })),
    );
  }, [filledFraction, doneCount, skillCount]);

  const circleProps = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH };
  return (
    <View>
      <Svg width={CURRENT_NODE_SIZE} height={CURRENT_NODE_SIZE}>
        <Circle {...circleProps} fill={colors.surface} stroke={colors.primaryTint} />
        {doneCount > 0 && (
          <AnimatedCircle
            {...circleProps}
            fill="none"
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
            animatedProps={animatedProps}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        {skillCount > 0 ? (
          <Text variant={skillCount > 9 ? 'captionStrong' : 'itemTitle'} allowFontScaling={false}>
            {doneCount}/{skillCount}
          </Text>
        ) : (
          <Icon name="flag" color="primary" />
        )}
      </View>
    </View>
  );
}
