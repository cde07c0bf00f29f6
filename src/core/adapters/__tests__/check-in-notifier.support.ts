import {
  type PlatformName,
  setUpNativeEnvironment,
} from '../../../../test/native/native-environment';
import type { CheckInNotifier } from '../../interfaces/check-in-notifier.interface';

export const NOTIFICATION_EVENT = 'app.notifee.notification-event';
export const EVENT_TYPES = { dismissed: 0, press: 1, actionPress: 2 };

export function setUpNotifier(platform: PlatformName) {
  const environment = setUpNativeEnvironment(platform);
  const { notifee } = environment;
  const notifier: CheckInNotifier =
    require('../notifications/check-in-notifier.adapter').createCheckInNotifier();
  const listener = jest.fn();
  notifier.onAction(listener);

  /** The event of the button `title` on the first displayed notification. */
  function buildActionEvent(title: string) {
    const [notification] = notifee.listDisplayed();
    const pressAction =
      platform === 'android'
        ? notification?.android?.actions?.find(action => action.title === title)
            ?.pressAction
        : notifee.categories
            .get(notification?.ios?.categoryId)
            ?.actions?.find(action => action.title === title);
    return {
      type: EVENT_TYPES.actionPress,
      detail: { notification, pressAction },
    };
  }

  return { ...environment, notifier, listener, buildActionEvent };
}
