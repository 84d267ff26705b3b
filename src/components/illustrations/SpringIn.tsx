import type { PropsWithChildren } from 'react';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

const SPRING_ANIMATION = {
  animationName: {
    '0%': { opacity: 0, transform: [{ scale: 0.4 }] },
    '70%': { opacity: 1, transform: [{ scale: 1.1 }] },
    '100%': { opacity: 1, transform: [{ scale: 1 }] },
  },
  animationDuration: 250,
  animationDelay: 200,
  animationTimingFunction: 'ease-out',
  animationFillMode: 'backwards',
} satisfies CSSAnimationProperties;

export function SpringIn({
  isEnabled = true,
  children,
}: PropsWithChildren<{ isEnabled?: boolean }>) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={isEnabled && !isMotionReduced && SPRING_ANIMATION}>
      {children}
    </Animated.View>
  );
}
