import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { SkeletonBlock } from './SkeletonBlock';

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** One block per entry of `blockHeights`, matching the cards that will replace them. */
export function Skeleton({ blockHeights }: { blockHeights: number[] }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={!isMotionReduced && PULSE_ANIMATION}
    >
      <View className="gap-3">
        {blockHeights.map((height, index) => (
          <SkeletonBlock key={index} height={height} />
        ))}
      </View>
    </Animated.View>
  );
}
