import type { ReactElement } from 'react';
import {
  AppBar,
  EmergencyDisclaimer,
  EmptyState,
  Screen,
} from '../../../../shared/components';
import { CallButton } from '../../components/call-button.component';
import { SmsButton } from '../../components/sms-button.component';
import { ALERT_TITLES } from '../../constants/notifications.constant';

/** For an alert that reached the server after the journey had ended. */
export function RejectedAlertScreen({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  return (
    <Screen
      header={<AppBar onClose={onClose} />}
      footer={
        <>
          <SmsButton kind="alert" />
          <CallButton />
        </>
      }
    >
      <EmptyState
        illustration="emergencyCall"
        title={ALERT_TITLES.rejected}
        message="This journey had already ended. Text or call your people from your own phone."
      />
      <EmergencyDisclaimer />
    </Screen>
  );
}
