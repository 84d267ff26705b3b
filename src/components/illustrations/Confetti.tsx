import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';
import { useColors } from '../../theme/ColorSchemeContext';

const PIECES = [
  { left: '6%', top: '20%', width: 13, rotate: '5deg', color: 'amber' },
  { left: '28%', top: '6%', width: 13, rotate: '110deg', color: 'violet' },
  { left: '13%', top: '52%', width: 7, rotate: '40deg', color: 'blue' },
  { left: '2%', top: '82%', width: 13, rotate: '95deg', color: 'pink' },
  { left: '70%', top: '5%', width: 8, rotate: '-30deg', color: 'primary' },
  { left: '87%', top: '17%', width: 7, rotate: '50deg', color: 'pink' },
  { left: '92%', top: '52%', width: 13, rotate: '15deg', color: 'amber' },
  { left: '82%', top: '84%', width: 7, rotate: '60deg', color: 'blue' },
] as const;

const BURST_ANIMATION = {
  animationName: { from: { opacity: 0, transform: [{ scale: 0.3 }] } },
  animationDuration: 250,
  animationDelay: 350,
  animationTimingFunction: 'ease-out',
  animationFillMode: 'backwards',
} satisfies CSSAnimationProperties;

/** Fills its parent, and bursts from the centre when it mounts. */
export function Confetti() {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, !isMotionReduced && BURST_ANIMATION]}
    >
      {PIECES.map(({ color, rotate, ...position }) => (
        <View
          key={position.left}
          className="absolute h-1.5 rounded-sm opacity-75"
          style={{ ...position, backgroundColor: colors[color], transform: [{ rotate }] }}
        />
      ))}
    </Animated.View>
  );
}
