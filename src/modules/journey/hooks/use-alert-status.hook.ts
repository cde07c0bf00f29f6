import {
  type AlertCause,
  formatTime,
  MAX_RULE_ACCURACY_M,
  MINUTE_MS,
  NO_SIGNAL_TIMEOUT_MS,
} from '../../../core/domain';
import type { IconName } from '../../../shared/components';
import { useAppSelector } from '../../../store/hooks';
import { selectAlert } from '../store/delivery.selector';
import { selectPosition } from '../store/progress.selector';

export interface AlertStatus {
  /** `undelivered`: nobody is known to have the alert, so offer the phone's own SMS and a call. */
  phase: 'sending' | 'sent' | 'undelivered';
  icon: IconName;
  title: string;
  detail: string;
}

const UNSENT_STATUSES = {
  sending: {
    phase: 'sending',
    icon: 'radio',
    title: 'Sending your alert…',
    detail: 'This usually takes a second',
  },
  delayed: {
    phase: 'undelivered',
    icon: 'time',
    title: 'Alert not sent yet',
    detail: 'We keep trying until it goes through',
  },
  rejected: {
    phase: 'undelivered',
    icon: 'warning',
    title: 'Your alert was not sent',
    detail: 'Contact your people directly',
  },
  failed: {
    phase: 'undelivered',
    icon: 'warning',
    title: 'Your alert reached nobody',
    detail: 'Contact your people directly',
  },
} satisfies Record<string, AlertStatus>;

function describeSentAlert(
  cause: AlertCause,
  time: string,
  hasExactPosition: boolean,
): string {
  if (cause === 'noSignal') {
    return `Sent at ${time}, after ${NO_SIGNAL_TIMEOUT_MS / MINUTE_MS} minutes without signal`;
  }
  if (cause !== 'manual' && cause !== 'help') {
    return `Sent at ${time}, after a missed check-in`;
  }
  return hasExactPosition
    ? `Your exact location was sent at ${time}`
    : `You asked for help at ${time}`;
}

/** Null without an alert. */
export function useAlertStatus(): AlertStatus | null {
  const alert = useAppSelector(selectAlert);
  const hasExactPosition = useAppSelector(
    state =>
      alert !== null &&
      (selectPosition(state)?.accuracyM ?? Infinity) <= MAX_RULE_ACCURACY_M,
  );

  if (!alert) {
    return null;
  }
  if (alert.delivery !== 'sent') {
    return UNSENT_STATUSES[alert.delivery];
  }

  return {
    phase: 'sent',
    icon: 'megaphone',
    title: 'Your people were alerted',
    detail: describeSentAlert(
      alert.cause,
      formatTime(alert.occurredAt),
      hasExactPosition,
    ),
  };
}
