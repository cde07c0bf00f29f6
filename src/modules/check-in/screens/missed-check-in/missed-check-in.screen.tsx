import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../../app/services.context';
import {
  AppText,
  Badge,
  Button,
  IconCircle,
} from '../../../../shared/components';
import { useIsNarrow } from '../../../../shared/hooks/use-is-narrow.hook';
import { spacing } from '../../../../shared/theme';
import { useAppSelector } from '../../../../store/hooks';
import { CallButton } from '../../../journey/components/call-button.component';
import { SmsButton } from '../../../journey/components/sms-button.component';
import { useAlertStatus } from '../../../journey/hooks/use-alert-status.hook';
import { selectActiveRecipients } from '../../../journey/store/journey.selector';
import {
  formatRecipientNames,
  summarizeDelivery,
} from '../../../journey/utils/recipient.util';
import { CheckInLayout } from '../../components/check-in-layout.component';

export function MissedCheckInScreen(): ReactElement | null {
  const { journey, checkIn } = useServices();
  const alert = useAlertStatus();
  const recipients = useAppSelector(selectActiveRecipients);
  const isNarrow = useIsNarrow();
  if (!alert) {
    return null;
  }
  const delivery = summarizeDelivery(recipients);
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
            onPress={journey.resolveAlert}
          />
          <Button
            label="Keep the alert on"
            variant={isUndelivered ? 'plain' : 'secondary'}
            size="large"
            onPress={checkIn.dismissMissedCheckIn}
          />
        </>
      }
    >
      {isUndelivered && <View style={styles.flexibleMargin} />}
      {!(isNarrow && isUndelivered) && (
        <View style={styles.centred}>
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
          ? `You didn't answer, so we sent your location to ${formatRecipientNames(recipients)}.`
          : `You didn't answer, so we raised an alert. ${alert.detail}.`}
      </AppText>
      {alert.phase === 'sent' && (
        <View style={styles.centred}>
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

const styles = StyleSheet.create({
  centred: { alignSelf: 'center', paddingBottom: spacing.sm },
  flexibleMargin: { marginTop: 'auto' },
  contactActions: { gap: spacing.sm, paddingTop: spacing.md },
});
