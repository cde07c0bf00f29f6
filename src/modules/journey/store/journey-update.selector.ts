import type { AlertCause } from '../../../core/domain';
import type { NotificationContent } from '../../../core/interfaces/check-in-notifier.interface';
import type { RootState } from '../../../store';
import { createStableSelector } from '../../../store/stable-selector.util';
import { selectIsSessionExpired } from '../../auth/store/session.selector';
import { JOURNEY_UPDATES } from '../constants/notifications.constant';
import {
  type AlertView,
  type ArrivalView,
  selectAlert,
  selectArrival,
} from './delivery.selector';
import {
  selectHasEveryRecipientFailed,
  selectIsOpenOnServer,
  selectJourneyRecord,
} from './journey.selector';
import { selectIsAtDestinationDuringAlert } from './progress.selector';

type UpdateName = keyof typeof JOURNEY_UPDATES;

const CAUSE_UPDATES: Record<AlertCause, UpdateName> = {
  manual: 'alertSent',
  help: 'alertSent',
  stop: 'checkInMissed',
  offRoute: 'checkInMissed',
  overdue: 'checkInMissed',
  noSignal: 'signalLost',
};

interface JourneyUpdate {
  /** Identifies the event, so that it is notified once, also across restarts. */
  key: string;
  content: NotificationContent;
}

/** A "not sent yet" notification stays in the tray until another one replaces it. */
function isLatestUpdate(state: RootState, name: UpdateName): boolean {
  return (
    selectJourneyRecord(state)
      ?.shownUpdateKeys.at(-1)
      ?.startsWith(`${name}:`) ?? false
  );
}

function getAlertUpdateName(
  state: RootState,
  { cause, delivery, occurredAt }: AlertView,
): UpdateName | null {
  switch (delivery) {
    case 'sending':
      return null;
    case 'delayed':
      return 'alertDelayed';
    case 'failed':
      return 'alertFailed';
    case 'rejected':
      return 'alertRejected';
    case 'sent':
      // A traveller who asked for help may be hiding, so their own alert makes no sound.
      if (occurredAt === selectJourneyRecord(state)?.ownAlertAt) {
        return isLatestUpdate(state, 'alertDelayed') ? 'alertSent' : null;
      }
      return selectIsAtDestinationDuringAlert(state)
        ? 'atDestination'
        : CAUSE_UPDATES[cause];
  }
}

function getArrivalUpdateName(
  state: RootState,
  { delivery, isAutomatic }: ArrivalView,
): UpdateName | null {
  if (delivery !== 'sent') {
    // Tracking has stopped, so in the background no later event would mark it as delayed.
    return state.sync.isRetrying ? 'arrivalDelayed' : null;
  }
  if (!isAutomatic) {
    return isLatestUpdate(state, 'arrivalDelayed') ? 'arrived' : null;
  }
  return state.session.user?.selfieDefault ? 'selfieOffered' : 'arrived';
}

function getSharingUpdateName(state: RootState): UpdateName | null {
  if (!selectIsOpenOnServer(state)) {
    return null;
  }
  if (selectIsSessionExpired(state)) {
    return 'sessionExpired';
  }
  return selectHasEveryRecipientFailed(state) ? 'recipientsFailed' : null;
}

function selectUpdateName(state: RootState): UpdateName | null {
  const alert = selectAlert(state);
  const arrival = selectArrival(state);
  return (
    (alert && getAlertUpdateName(state, alert)) ??
    (arrival && getArrivalUpdateName(state, arrival)) ??
    getSharingUpdateName(state)
  );
}

/** The notification with sound that is due and has not been shown. */
export const selectNewJourneyUpdate = createStableSelector(
  [
    selectJourneyRecord,
    selectUpdateName,
    selectAlert,
    selectArrival,
    (state: RootState) => isLatestUpdate(state, 'alertDelayed'),
  ],
  (record, name, alert, arrival, isDelayShown): JourneyUpdate | null => {
    const key = `${name}:${(alert ?? arrival)?.occurredAt ?? ''}`;
    // A sent alert is notified again if its "not sent yet" notification is still the latest.
    const isDue =
      !record?.shownUpdateKeys.includes(key) ||
      (isDelayShown && alert?.delivery === 'sent');
    return name && isDue ? { key, content: JOURNEY_UPDATES[name] } : null;
  },
);
