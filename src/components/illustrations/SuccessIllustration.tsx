import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme/ColorSchemeContext';

const SIZE = 200;

const CONFETTI = [
  { x: 24, y: 46, angle: 35, color: 'violet' },
  { x: 76, y: 10, angle: 70, color: 'amber' },
  { x: 150, y: 24, angle: -50, color: 'pink' },
  { x: 180, y: 86, angle: -10, color: 'blue' },
  { x: 162, y: 154, angle: 40, color: 'amber' },
  { x: 28, y: 152, angle: -40, color: 'blue' },
  { x: 4, y: 102, angle: 0, color: 'pink' },
] as const;

const ZOOM_ANIMATION = {
  animationName: { from: { opacity: 0, transform: [{ scale: 0.5 }] } },
  animationDuration: 250,
  animationTimingFunction: 'ease-out',
  animationFillMode: 'backwards',
} satisfies CSSAnimationProperties;

export function SuccessIllustration({ hasConfetti }: { hasConfetti: boolean }) {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden style={{ width: SIZE, height: SIZE }}>
      {hasConfetti && (
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            !isMotionReduced && { ...ZOOM_ANIMATION, animationDelay: 150 },
          ]}
        >
          <Svg width={SIZE} height={SIZE}>
            {CONFETTI.map(({ x, y, angle, color }) => (
              <Rect
                key={x}
                width={14}
                height={6}
                rx={3}
                fill={colors[color]}
                opacity={0.8}
                transform={`translate(${x} ${y}) rotate(${angle})`}
              />
            ))}
          </Svg>
        </Animated.View>
      )}
      <Animated.View style={!isMotionReduced && ZOOM_ANIMATION}>
        <Svg width={SIZE} height={SIZE}>
          <Circle cx={100} cy={100} r={66} fill={colors.primaryTint} />
          <Circle cx={100} cy={100} r={46} fill={colors.primary} />
          <Path
            d="m81 101 13 13 26-27"
            fill="none"
            stroke={colors.onPrimary}
            strokeWidth={8}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
}
