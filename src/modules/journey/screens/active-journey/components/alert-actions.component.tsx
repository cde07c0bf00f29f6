import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, EmergencyDisclaimer } from '../../../../../shared/components';
import { spacing } from '../../../../../shared/theme';
import { CallButton } from '../../../components/call-button.component';
import { SmsButton } from '../../../components/sms-button.component';
import type { AlertStatus } from '../../../hooks/use-alert-status.hook';

/** These buttons appear under the thumb that asked for help, whose second tap must not end the alert. */
const INPUT_DELAY_MS = 700;
const MIN_BUTTON_WIDTH = 130;

interface AlertActionsProps {
  phase: AlertStatus['phase'];
  onResolve(): void;
  onArrive(): void;
  onAlert(): void;
}

export function AlertActions({
  phase,
  onResolve,
  onArrive,
  onAlert,
}: AlertActionsProps): ReactElement {
  const [isInputBlocked, setIsInputBlocked] = useState(true);
  const halfWidth = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_BUTTON_WIDTH * useWindowDimensions().fontScale,
  };

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setIsInputBlocked(false),
      INPUT_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View style={styles.actions}>
      {phase === 'undelivered' ? (
        <>
          <SmsButton kind="alert" />
          <View style={styles.row}>
            <Button
              label="I'm safe"
              variant="secondary"
              style={halfWidth}
              onPress={onResolve}
            />
            <CallButton style={halfWidth} />
          </View>
        </>
      ) : (
        <>
          <Button label="I'm safe, tell my people" onPress={onResolve} />
          <View style={styles.row}>
            <Button
              label="I've arrived"
              variant="secondary"
              style={halfWidth}
              onPress={onArrive}
            />
            <Button
              label="Alert again"
              variant="dangerSecondary"
              icon="alert-circle"
              isLoading={phase === 'sending'}
              style={halfWidth}
              onPress={onAlert}
            />
          </View>
        </>
      )}
      <EmergencyDisclaimer />
      {isInputBlocked && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
