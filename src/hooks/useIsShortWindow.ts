import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../theme/MaxFontScaleContext';

const MIN_HEIGHT_AT_DEFAULT_FONT_SCALE = 480;

/** Whether the window fits too few lines of text to spare height for a footer or a picture. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.min(fontScale, MAX_FONT_SCALE) < MIN_HEIGHT_AT_DEFAULT_FONT_SCALE;
}
