import {
  formatTime,
  MINUTE_MS,
  NO_SIGNAL_TIMEOUT_MS,
} from '../../../core/domain';
import type { IconName } from '../../../shared/components';
import { useAppSelector } from '../../../store/hooks';
import { ALERT_TITLES } from '../constants/notifications.constant';
import { type AlertView, selectAlert } from '../store/delivery.selector';

export interface AlertStatus {
  /** `undelivered`: nobody is known to have the alert, so offer the phone's own SMS and a call. */
  phase: 'sending' | 'sent' | 'undelivered';
  icon: IconName;
  title: string;
  detail: string;
}

/** The phone knows neither which position the messages held nor when an offline alert was sent. */
function describeCause({ cause, occurredAt }: AlertView): string {
  const time = formatTime(occurredAt);
  switch (cause) {
    case 'manual':
    case 'help':
      return `You asked for help at ${time}`;
    case 'noSignal':
      return `At ${time}, after ${NO_SIGNAL_TIMEOUT_MS / MINUTE_MS} minutes without signal`;
    default:
      return `You missed a check-in at ${time}`;
  }
}

function describeDelivery(alert: AlertView): Omit<AlertStatus, 'title'> {
  switch (alert.delivery) {
    case 'sent':
      return { phase: 'sent', icon: 'megaphone', detail: describeCause(alert) };
    case 'sending':
      return {
        phase: 'sending',
        icon: 'radio',
        detail: 'This usually takes a second',
      };
    case 'delayed':
      return {
        phase: 'undelivered',
        icon: 'time',
        detail: 'We keep trying until it goes through',
      };
    case 'rejected':
    case 'failed':
      return {
        phase: 'undelivered',
        icon: 'warning',
        detail: 'Contact your people directly',
      };
  }
}

/** Null without an alert. */
export function useAlertStatus(): AlertStatus | null {
  const alert = useAppSelector(selectAlert);
  return (
    alert && { title: ALERT_TITLES[alert.delivery], ...describeDelivery(alert) }
  );
}
