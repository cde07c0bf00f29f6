import type {
  AndroidChannel,
  IOSNotificationCategory,
  Notification,
  TimestampTrigger,
} from '@notifee/react-native';

type Id = string | undefined;

/** The native half of notifee. It receives what the library's own validators let through. */
export function createFakeNotifeeModule() {
  const channels = new Map<Id, AndroidChannel>();
  const categories = new Map<Id, IOSNotificationCategory>();
  const displayed = new Map<Id, Notification>();
  const scheduled = new Map<Id, Notification & { trigger: TimestampTrigger }>();

  async function cancelNotification(id: string) {
    displayed.delete(id);
    scheduled.delete(id);
  }

  return {
    channels,
    categories,
    listDisplayed: () => [...displayed.values()],
    listScheduled: () => [...scheduled.values()],
    fireTriggers() {
      scheduled.forEach((notification, id) => displayed.set(id, notification));
      scheduled.clear();
    },
    ANDROID_API_LEVEL: 36,
    cancelNotification,
    cancelDisplayedNotification: async (id: string) => displayed.delete(id),
    cancelAllNotificationsWithIds: (ids: string[]) =>
      Promise.all(ids.map(cancelNotification)),
    createChannels: async (list: AndroidChannel[]) =>
      list.forEach(channel => channels.set(channel.id, channel)),
    setNotificationCategories: async (list: IOSNotificationCategory[]) =>
      list.forEach(category => categories.set(category.id, category)),
    displayNotification: async (notification: Notification) =>
      displayed.set(notification.id, notification),
    createTriggerNotification: async (
      notification: Notification,
      trigger: TimestampTrigger,
    ) => scheduled.set(notification.id, { ...notification, trigger }),
    isChannelBlocked: jest.fn(async () => false),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
}
