import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, StatusBar, StyleSheet, View } from 'react-native';
import { SheetHost } from '../../../shared/components';
import { useHardwareBack } from '../../../shared/hooks/use-hardware-back.hook';
import { ColorSchemeOverride } from '../../../shared/theme';
import { useAppSelector } from '../../../store/hooks';
import { CheckInScreen } from '../screens/check-in/check-in.screen';
import { MissedCheckInScreen } from '../screens/missed-check-in/missed-check-in.screen';
import {
  selectHasMissedCheckIn,
  selectRingingCheckIn,
} from '../store/check-in.selector';

/**
 * Covers `children` during a check-in. It is not a native modal, which iOS
 * refuses to present while the share sheet is open.
 */
export function CheckInGate({ children }: PropsWithChildren): ReactElement {
  const checkIn = useAppSelector(selectRingingCheckIn);
  const hasMissedCheckIn = useAppSelector(selectHasMissedCheckIn);
  const isCovered = checkIn !== null || hasMissedCheckIn;
  useHardwareBack(isCovered);

  useEffect(() => {
    if (isCovered) {
      Keyboard.dismiss();
    }
  }, [isCovered]);

  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isCovered && (
        <View
          role="alertdialog"
          aria-label="Check-in"
          aria-modal
          style={StyleSheet.absoluteFill}
        >
          <StatusBar barStyle="light-content" />
          <ColorSchemeOverride value="dark">
            <SheetHost>
              {checkIn ? (
                <CheckInScreen checkIn={checkIn} />
              ) : (
                <MissedCheckInScreen />
              )}
            </SheetHost>
          </ColorSchemeOverride>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
