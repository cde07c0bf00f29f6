import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Banner,
  Button,
  Card,
  Illustration,
} from '../../../../../shared/components';
import { useIsNarrow } from '../../../../../shared/hooks/use-is-narrow.hook';
import { useAppSelector } from '../../../../../store/hooks';
import { CallButton } from '../../../components/call-button.component';
import { RecipientRows } from '../../../components/recipient-rows.component';
import { SmsButton } from '../../../components/sms-button.component';
import { JOURNEY_UPDATES } from '../../../constants/notifications.constant';
import type { Delivery } from '../../../store/delivery.selector';
import { selectRecipients } from '../../../store/journey.selector';
import { styles } from '../arrival.style';

interface ArrivalDeliveryProps {
  delivery: Delivery;
  onDone(): void;
}

interface UndeliveredArrivalProps {
  title: string;
  message: string;
  onDone(): void;
}

function UndeliveredArrival({
  title,
  message,
  onDone,
}: UndeliveredArrivalProps): ReactElement {
  const isNarrow = useIsNarrow();

  return (
    <>
      <View style={styles.body}>
        <Illustration name="offline" size={isNarrow ? 'small' : 'regular'} />
        <Banner
          tone="warning"
          icon="cloud-offline"
          title={title}
          message={message}
        />
      </View>
      <View style={styles.actions}>
        <SmsButton kind="arrived" />
        <CallButton />
        <Button label="Done" variant="plain" size="small" onPress={onDone} />
      </View>
    </>
  );
}

function ConfirmedArrival({ onDone }: { onDone(): void }): ReactElement {
  const isNarrow = useIsNarrow();
  const recipients = useAppSelector(selectRecipients);
  const statuses = recipients.map(recipient => recipient.lastMessageStatus);
  const isSent = statuses.includes('sent') || statuses.includes('delivered');

  if (!isSent && !statuses.includes('queued')) {
    return (
      <UndeliveredArrival
        title={JOURNEY_UPDATES.recipientsFailed.title}
        message="Contact them directly, so they know you're there."
        onDone={onDone}
      />
    );
  }
  return (
    <>
      <View style={styles.body}>
        {!isNarrow && <Illustration name="people" />}
        <Card isPadded>
          <AppText role="heading" aria-live="polite" variant="subtitle">
            {isSent ? 'Your people were told' : 'Telling your people…'}
          </AppText>
          <RecipientRows recipients={recipients} />
        </Card>
      </View>
      <Button label="Done" onPress={onDone} />
    </>
  );
}

export function ArrivalDelivery({
  delivery,
  onDone,
}: ArrivalDeliveryProps): ReactElement {
  switch (delivery) {
    case 'sending':
      return (
        <>
          <View style={styles.body}>
            <Illustration name="people" />
          </View>
          <Button label="Telling your people…" isLoading onPress={onDone} />
        </>
      );
    case 'delayed':
      return (
        <UndeliveredArrival
          title={JOURNEY_UPDATES.arrivalDelayed.title}
          message="We keep trying, but your people may be alerted if it takes too long. A text from your own phone may still get through."
          onDone={onDone}
        />
      );
    case 'sent':
      return <ConfirmedArrival onDone={onDone} />;
  }
}
