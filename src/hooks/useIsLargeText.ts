import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.2;

/** Whether the phone's text size leaves no room for two columns of text in a row. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
