import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

/** Pinch or double tap to zoom, and drag to move within the zoomed content. */
export function ZoomableView({ children }: PropsWithChildren) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  // From -1 to 1 of the distance that the content can move, so zooming out recentres it.
  const panX = useSharedValue(0);
  const panY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const overflowRatio = (scale.get() - 1) / 2;
    if (overflowRatio > 0) {
      panX.set(clamp(panX.get() + changeX / (width * overflowRatio), -1, 1));
      panY.set(clamp(panY.get() + changeY / (height * overflowRatio), -1, 1));
    }
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, { duration: 200 }));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const overflowRatio = (scale.get() - 1) / 2;
    return {
      transform: [
        { translateX: panX.get() * width * overflowRatio },
        { translateY: panY.get() * height * overflowRatio },
        { scale: scale.get() },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View style={[{ flex: 1 }, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
