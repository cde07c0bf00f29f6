import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

const MIN_PANEL_WINDOW_WIDTH = 760;
const PHONE_SIZE = { width: 390, height: 844 };
const PAGE_MARGIN = 48;
const PHONE_INSETS = { top: 47, right: 0, bottom: 24, left: 0 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= MIN_PANEL_WINDOW_WIDTH;
}

/** Gives the app a phone's size and safe areas, or the whole of a narrow window. */
export function PhoneFrame({ children }: PropsWithChildren): ReactElement {
  const { width, height } = useWindowDimensions();
  const isFramed = useIsWideWindow();
  const size = useMemo(
    () =>
      isFramed
        ? {
            width: PHONE_SIZE.width,
            height: Math.min(PHONE_SIZE.height, height - PAGE_MARGIN),
          }
        : { width, height },
    [isFramed, width, height],
  );
  const frame = useMemo(() => ({ x: 0, y: 0, ...size }), [size]);

  return (
    <main className="phone" style={size}>
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={isFramed ? PHONE_INSETS : NO_INSETS}>
          {children}
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </main>
  );
}
