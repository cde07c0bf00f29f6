import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** True when the system's text size leaves no room for a label beside a line of text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
