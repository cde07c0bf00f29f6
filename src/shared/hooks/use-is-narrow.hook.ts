import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH = 350;

/** True when a small screen or large text leaves no room for two columns of text. */
export function useIsNarrow(): boolean {
  const { width } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
