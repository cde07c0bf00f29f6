import notifee, {
  type AndroidChannel,
  AndroidImportance,
} from '@notifee/react-native';

export const RINGTONE_NAME = 'check_in_ring';

// Android fixes a channel's sound and vibration at creation, so a change needs a new id.
export const CHANNELS = {
  checkIn: {
    id: 'check-in-1',
    name: 'Check-ins',
    description: 'Rings when Waylight asks if you are OK.',
    importance: AndroidImportance.HIGH,
    sound: RINGTONE_NAME,
    vibrationPattern: [100, 900, 300, 900],
  },
  journeyUpdate: {
    id: 'journey-update-1',
    name: 'Journey updates',
    description: 'Tells you about an alert, a lost signal and your arrival.',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  sharing: {
    id: 'sharing-1',
    name: 'Location sharing',
    description: 'Shows while your people can see your location.',
    // Android can hide a notification of lower importance from the status bar and the lock screen.
    importance: AndroidImportance.DEFAULT,
    vibration: false,
    badge: false,
  },
} satisfies Record<string, AndroidChannel>;

/** An Android user can turn off check-ins and leave the app's other notifications on. */
export function isCheckInChannelBlocked(): Promise<boolean> {
  return notifee.isChannelBlocked(CHANNELS.checkIn.id);
}
