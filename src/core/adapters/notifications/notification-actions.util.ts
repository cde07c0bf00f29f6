import { type Event, EventType } from '@notifee/react-native';
import type { NotificationAction } from '../../interfaces/check-in-notifier.interface';

/** A set of buttons. iOS registers it as a category. */
export interface ActionGroup {
  id: string;
  actions: { id: string; title: string }[];
}

export const CHECK_IN_ACTIONS: ActionGroup = {
  id: 'check-in',
  actions: [
    { id: 'ok', title: "I'm OK" },
    { id: 'help', title: 'I need help' },
  ],
};

export const SHARING_ACTIONS: ActionGroup = {
  id: 'sharing',
  actions: [{ id: 'alert', title: 'Alert my people' }],
};

/** Null for every other event: opening or dismissing a notification is no answer. */
export function convertToAction({
  type,
  detail,
}: Event): NotificationAction | null {
  if (type !== EventType.ACTION_PRESS) {
    return null;
  }
  const actionId = detail.pressAction?.id;
  if (actionId === 'ok' || actionId === 'help') {
    return {
      type: 'checkInAnswer',
      outcome: actionId,
      sequenceNumber: Number(detail.notification?.data?.sequenceNumber),
    };
  }
  return actionId === 'alert' ? { type: 'manualAlert' } : null;
}
