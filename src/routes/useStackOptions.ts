import { CardStyleInterpolators, type StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

/** Each screen draws its own header, and scrolls inside a card of the window's height. */
export function useStackOptions(): StackNavigationOptions {
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    // `animation: 'none'` would also turn off the swipe back on iOS.
    ...(isMotionReduced && { cardStyleInterpolator: CardStyleInterpolators.forFadeFromCenter }),
  };
}
