import {
  AndroidCategory,
  type AndroidChannel,
  AndroidStyle,
  AndroidVisibility,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import { themes } from '../../../shared/theme';
import type {
  CheckInRing,
  NotificationContent,
} from '../../interfaces/check-in-notifier.interface';
import {
  type ActionGroup,
  CHECK_IN_ACTIONS,
  SHARING_ACTIONS,
} from './notification-actions.util';
import { CHANNELS, RINGTONE_NAME } from './notification-channels.config';

const OPEN_APP_ACTION = { id: 'default' };

/** On Android the library parses the text as HTML, and it can contain a name or a place. */
function escapeContent({
  title,
  body,
}: NotificationContent): NotificationContent {
  return Platform.OS === 'android'
    ? { title: escapeHtml(title), body: escapeHtml(body) }
    : { title, body };
}

function buildAndroidOptions(
  content: NotificationContent,
  { id, importance, sound, vibrationPattern }: AndroidChannel,
  actions: ActionGroup['actions'] = [],
): NotificationAndroid {
  return {
    channelId: id,
    // Android 7 has no channels, and reads these three from the notification.
    importance,
    sound,
    vibrationPattern,
    smallIcon: 'ic_notification',
    color: themes.light.colors.primary,
    style: { type: AndroidStyle.BIGTEXT, text: escapeContent(content).body },
    pressAction: OPEN_APP_ACTION,
    actions: actions.map(action => ({
      title: action.title,
      pressAction: { id: action.id },
    })),
  };
}

export function buildRing(
  ring: CheckInRing,
  isFullScreen: boolean,
): Notification {
  return {
    ...escapeContent(ring),
    data: { sequenceNumber: String(ring.sequenceNumber) },
    android: {
      ...buildAndroidOptions(ring, CHANNELS.checkIn, CHECK_IN_ACTIONS.actions),
      // By default Do Not Disturb allows alarms, and calls only from chosen contacts.
      category: AndroidCategory.ALARM,
      visibility: AndroidVisibility.PUBLIC,
      loopSound: true,
      ongoing: true,
      autoCancel: false,
      timeoutAfter: Math.ceil(ring.timeoutMs),
      // The activity turns the screen on. `lightUpScreen` would acquire wake locks that notifee never releases.
      ...(isFullScreen && { fullScreenAction: OPEN_APP_ACTION }),
    },
    ios: {
      categoryId: CHECK_IN_ACTIONS.id,
      threadId: CHECK_IN_ACTIONS.id,
      sound: `${RINGTONE_NAME}.wav`,
      interruptionLevel: 'timeSensitive',
    },
  };
}

export function buildSharingNotice(content: NotificationContent): Notification {
  return {
    ...escapeContent(content),
    android: {
      ...buildAndroidOptions(
        content,
        CHANNELS.sharing,
        SHARING_ACTIONS.actions,
      ),
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
    },
    ios: {
      categoryId: SHARING_ACTIONS.id,
      interruptionLevel: 'passive',
      foregroundPresentationOptions: { banner: false, list: true },
    },
  };
}

export function buildJourneyUpdate(content: NotificationContent): Notification {
  return {
    ...escapeContent(content),
    android: buildAndroidOptions(content, CHANNELS.journeyUpdate),
    ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
  };
}
