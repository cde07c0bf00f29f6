import notifee, {
  AlarmType,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { CHECK_IN_TIMEOUT_MS } from '../../domain';
import {
  type CheckInNotifier,
  type CheckInRing,
  type NotificationAction,
  TEST_RING_SEQUENCE_NUMBER,
} from '../../interfaces/check-in-notifier.interface';
import { createListenerSet } from '../../utils/listener-set.util';
import LockScreen from '../specs/NativeLockScreen';
import {
  CHECK_IN_ACTIONS,
  convertToAction,
  SHARING_ACTIONS,
} from './notification-actions.util';
import {
  buildJourneyUpdate,
  buildRing,
  buildSharingNotice,
} from './notification-builders.util';
import { CHANNELS } from './notification-channels.config';

const RING_ID = 'check-in';
const SHARING_NOTICE_ID = 'sharing';
const JOURNEY_UPDATE_ID = 'journey-update';
const NO_SIGNAL_WARNING_ID = 'no-signal';

/** iOS truncates a trigger to whole seconds, and never fires one in the past. */
const MIN_TRIGGER_DELAY_MS = 2000;

// iOS cannot loop a sound, and a muted iPhone vibrates once per notification,
// so there the ring is a chain of notifications. The ringtone is shorter than this interval.
const RING_REPEAT_INTERVAL_MS = 6000;
const RING_REPEATS = Array.from(
  { length: CHECK_IN_TIMEOUT_MS / RING_REPEAT_INTERVAL_MS },
  (_, index) => ({
    id: `${RING_ID}-repeat-${index + 1}`,
    delayMs: (index + 1) * RING_REPEAT_INTERVAL_MS,
  }),
);

/** Idempotent. Each call does nothing on the other platform. */
async function registerNotificationTypes(): Promise<void> {
  await notifee.createChannels(Object.values(CHANNELS));
  await notifee.setNotificationCategories([CHECK_IN_ACTIONS, SHARING_ACTIONS]);
}

async function showNotification(
  id: string,
  notification: Notification,
): Promise<void> {
  await registerNotificationTypes();
  await notifee.displayNotification({ ...notification, id });
}

async function scheduleNotification(
  id: string,
  notification: Notification,
  delayMs: number,
): Promise<void> {
  await notifee.createTriggerNotification(
    { ...notification, id },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Date.now() + Math.max(delayMs, MIN_TRIGGER_DELAY_MS),
      // An exact alarm needs a permission that Android 14 denies by default.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

function cancelRingNotifications(): Promise<void> {
  return notifee.cancelAllNotifications([
    RING_ID,
    ...RING_REPEATS.map(({ id }) => id),
  ]);
}

async function startRing(ring: CheckInRing): Promise<void> {
  // The app may show over the lock screen only while the check-in screen covers it.
  const isFullScreen = ring.sequenceNumber !== TEST_RING_SEQUENCE_NUMBER;
  const notification = buildRing(ring, isFullScreen);
  LockScreen?.setShowWhenLocked(isFullScreen);
  // Android launches the full-screen intent of a new notification, not of an updated one.
  await cancelRingNotifications();
  await showNotification(RING_ID, notification);
  if (Platform.OS === 'ios') {
    await Promise.all(
      RING_REPEATS.filter(({ delayMs }) => delayMs < ring.timeoutMs).map(
        ({ id, delayMs }) => scheduleNotification(id, notification, delayMs),
      ),
    );
  }
}

function stopRing(): Promise<void> {
  LockScreen?.setShowWhenLocked(false);
  return cancelRingNotifications();
}

function isSharingNoticePress({ type, detail }: Event): boolean {
  return (
    type === EventType.PRESS && detail.notification?.id === SHARING_NOTICE_ID
  );
}

export function createCheckInNotifier(): CheckInNotifier {
  const actionListeners = createListenerSet<NotificationAction>();
  let sharingNotice: Notification | null = null;

  async function handleEvent(event: Event): Promise<void> {
    const action = convertToAction(event);
    if (action) {
      await actionListeners.emitEvent(action);
    } else if (sharingNotice && isSharingNoticePress(event)) {
      // iOS removes a notification that the user opens, and with it "Alert my people".
      await showNotification(SHARING_NOTICE_ID, sharingNotice);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    startRing,
    stopRing,
    onAction: actionListeners.subscribe,
    showSharingNotice(content) {
      sharingNotice = buildSharingNotice(content);
      return showNotification(SHARING_NOTICE_ID, sharingNotice);
    },
    hideSharingNotice() {
      sharingNotice = null;
      return notifee.cancelNotification(SHARING_NOTICE_ID);
    },
    showJourneyUpdate: content =>
      showNotification(JOURNEY_UPDATE_ID, buildJourneyUpdate(content)),
    async scheduleNoSignalWarning(content, delayMs) {
      await registerNotificationTypes();
      // A new deadline means that the signal is back, so a displayed warning is out of date.
      await notifee.cancelDisplayedNotification(NO_SIGNAL_WARNING_ID);
      await scheduleNotification(
        NO_SIGNAL_WARNING_ID,
        buildJourneyUpdate(content),
        delayMs,
      );
    },
    cancelNoSignalWarning: () =>
      notifee.cancelNotification(NO_SIGNAL_WARNING_ID),
  };
}
