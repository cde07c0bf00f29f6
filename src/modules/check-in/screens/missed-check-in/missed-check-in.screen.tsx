import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Badge,
  Button,
  IconCircle,
} from '../../../../shared/components';
import { useIsNarrow } from '../../../../shared/hooks/use-is-narrow.hook';
import { CallButton } from '../../../journey/components/call-button.component';
import { SmsButton } from '../../../journey/components/sms-button.component';
import { CheckInLayout } from '../../components/check-in-layout.component';
import { styles } from './missed-check-in.style';
import { useMissedCheckInViewModel } from './missed-check-in.view-model';

export function MissedCheckInScreen(): ReactElement | null {
  const { alert, recipientNames, delivery, resolveAlert, closeScreen } =
    useMissedCheckInViewModel();
  const isNarrow = useIsNarrow();
  if (!alert) {
    return null;
  }
  const isUndelivered = alert.phase === 'undelivered';

  return (
    <CheckInLayout
      gradientColor="dangerTint"
      actions={
        <>
          <Button
            label="I'm safe, tell my people"
            variant={isUndelivered ? 'secondary' : 'inverse'}
            size="large"
            onPress={resolveAlert}
          />
          <Button
            label="Keep the alert on"
            variant={isUndelivered ? 'plain' : 'secondary'}
            size="large"
            onPress={closeScreen}
          />
        </>
      }
    >
      {isUndelivered && <View style={styles.flexibleMargin} />}
      {!(isNarrow && isUndelivered) && (
        <View style={styles.centered}>
          <IconCircle
            icon={alert.icon}
            tone={isUndelivered ? 'warning' : 'alert'}
            size={88}
          />
        </View>
      )}
      <AppText role="heading" variant="display" align="center">
        {alert.title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {alert.phase === 'sent'
          ? `You didn't answer, so we alerted\n${recipientNames}.`
          : `You didn't answer, so we raised an alert. ${alert.detail}.`}
      </AppText>
      {alert.phase === 'sent' && (
        <View style={styles.centered}>
          <Badge label={delivery.text} tone={delivery.tone} />
        </View>
      )}
      {isUndelivered && (
        <View style={[styles.contactActions, styles.flexibleMargin]}>
          <SmsButton kind="alert" />
          <CallButton />
        </View>
      )}
    </CheckInLayout>
  );
}
