import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useReducer,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SheetCountContext = createContext<((delta: number) => void) | null>(null);

/**
 * Renders the sheets of `children` above them, and hides `children` from screen
 * readers while one is open, since TalkBack ignores `aria-modal`.
 */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [sheetCount, changeSheetCount] = useReducer(
    (count: number, delta: number) => count + delta,
    0,
  );
  return (
    <SheetCountContext value={changeSheetCount}>
      <PortalProvider>
        <View
          aria-hidden={sheetCount > 0}
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
      </PortalProvider>
    </SheetCountContext>
  );
}

/** Counts a sheet in the nearest `SheetHost` while `isOpen`. */
export function useSheetRegistration(isOpen: boolean): void {
  const changeSheetCount = useContext(SheetCountContext);
  useEffect(() => {
    if (!isOpen || !changeSheetCount) {
      return undefined;
    }
    changeSheetCount(1);
    return () => changeSheetCount(-1);
  }, [isOpen, changeSheetCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
