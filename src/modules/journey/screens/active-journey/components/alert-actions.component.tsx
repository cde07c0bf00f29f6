import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, EmergencyDisclaimer } from '../../../../../shared/components';
import { spacing } from '../../../../../shared/theme';
import { useAppSelector } from '../../../../../store/hooks';
import { selectHasMissedCheckIn } from '../../../../check-in/store/check-in.selector';
import { CallButton } from '../../../components/call-button.component';
import { SmsButton } from '../../../components/sms-button.component';
import type { AlertStatus } from '../../../hooks/use-alert-status.hook';
import { TapGuard } from './tap-guard.component';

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
  const isCovered = useAppSelector(selectHasMissedCheckIn);
  const isUndelivered = phase === 'undelivered';

  return (
    <TapGuard key={`${isUndelivered} ${isCovered}`} style={styles.actions}>
      {isUndelivered ? (
        <>
          <SmsButton kind="alert" />
          <View style={styles.row}>
            <Button
              label="I'm safe"
              variant="secondary"
              style={styles.halfWidth}
              onPress={onResolve}
            />
            <CallButton style={styles.halfWidth} />
          </View>
        </>
      ) : (
        <>
          <Button label="I'm safe, tell my people" onPress={onResolve} />
          <View style={styles.row}>
            <Button
              label="I've arrived"
              variant="secondary"
              style={styles.halfWidth}
              onPress={onArrive}
            />
            <Button
              label="Alert again"
              variant="dangerSecondary"
              icon="alert-circle"
              isLoading={phase === 'sending'}
              style={styles.halfWidth}
              onPress={onAlert}
            />
          </View>
        </>
      )}
      <EmergencyDisclaimer />
    </TapGuard>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  halfWidth: { flexGrow: 1, flexShrink: 1, minWidth: '42%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
