import {
  MINUTE_MS,
  NO_SIGNAL_TIMEOUT_MS,
  NO_SIGNAL_WARNING_MS,
} from '../../../core/domain';
import type { NotificationContent } from '../../../core/interfaces/check-in-notifier.interface';
import type { AlertView } from '../store/delivery.selector';

export const ALERT_TITLES: Record<AlertView['delivery'], string> = {
  sending: 'Sending your alert…',
  delayed: 'Alert not sent yet',
  sent: 'Your people were alerted',
  failed: 'Your alert reached nobody',
  rejected: 'Your alert was not sent',
};

/** The body of the sharing notice during an alert. */
export const ALERT_NOTICE_TEXTS = {
  ...ALERT_TITLES,
  delayed: `${ALERT_TITLES.delayed}. We keep trying.`,
};

export const NO_SIGNAL_WARNING: NotificationContent = {
  title: "Your location isn't getting through",
  body: `Your people will be alerted in ${(NO_SIGNAL_TIMEOUT_MS - NO_SIGNAL_WARNING_MS) / MINUTE_MS} minutes. Find a signal and open Waylight, or tell them you're OK.`,
};

export const JOURNEY_UPDATES = {
  alertDelayed: {
    title: ALERT_TITLES.delayed,
    body: 'We keep trying. Open Waylight to text or call your people.',
  },
  alertFailed: {
    title: ALERT_TITLES.failed,
    body: 'Open Waylight to text or call your people.',
  },
  alertRejected: {
    title: ALERT_TITLES.rejected,
    body: 'Open Waylight to text or call your people.',
  },
  alertSent: {
    title: ALERT_TITLES.sent,
    body: "If you're safe, open Waylight and tell them.",
  },
  checkInMissed: {
    title: ALERT_TITLES.sent,
    body: "You missed a check-in. If you're safe, open Waylight and tell them.",
  },
  signalLost: {
    title: ALERT_TITLES.sent,
    body: "We lost your signal. If you're safe, open Waylight and tell them.",
  },
  atDestination: {
    title: 'Have you arrived?',
    body: "Your people still think you may need help. Open Waylight and tell them you're safe.",
  },
  arrivalDelayed: {
    title: 'Arrival not sent yet',
    body: "Your people don't know you've arrived. Open Waylight to text them.",
  },
  arrived: { title: "You've arrived", body: 'Location sharing has stopped.' },
  selfieOffered: {
    title: "You've arrived",
    body: 'Location sharing has stopped. Open Waylight to add a selfie.',
  },
  recipientsFailed: {
    title: "We couldn't reach your people",
    body: 'Contact them directly, so that someone knows where you are.',
  },
  sessionExpired: {
    title: 'Sign in again',
    body: "Your people can't see your journey until you do.",
  },
} satisfies Record<string, NotificationContent>;
