import { PLATFORMS } from '../../../../test/native/native-environment';
import {
  EVENT_TYPES,
  NOTIFICATION_EVENT,
  setUpNotifier,
} from './check-in-notifier.support';

const CONTENT = { title: 'Sharing location with 2 people', body: 'On the way' };

describe.each(PLATFORMS)('notices on %s', platform => {
  it('updates the sharing notice in place', async () => {
    const { notifier, notifee } = setUpNotifier(platform);
    await notifier.showSharingNotice(CONTENT);

    await notifier.showSharingNotice({ ...CONTENT, body: 'Alerted' });

    expect(notifee.listDisplayed()).toMatchObject([{ body: 'Alerted' }]);
  });

  it('hides the sharing notice', async () => {
    const { notifier, notifee } = setUpNotifier(platform);
    await notifier.showSharingNotice(CONTENT);

    await notifier.hideSharingNotice();

    expect(notifee.listDisplayed()).toEqual([]);
  });

  it('raises an alert from the sharing notice', async () => {
    const { notifier, listener, emitNativeEvent, buildActionEvent } =
      setUpNotifier(platform);
    await notifier.showSharingNotice(CONTENT);

    await emitNativeEvent(
      NOTIFICATION_EVENT,
      buildActionEvent('Alert my people'),
    );

    expect(listener).toHaveBeenCalledWith({ type: 'manualAlert' });
  });

  it('shows a journey update with sound', async () => {
    const { notifier, notifee } = setUpNotifier(platform);

    await notifier.showJourneyUpdate(CONTENT);

    expect(notifee.listDisplayed()[0]?.[platform]?.sound).toBe('default');
  });

  it('keeps only the latest no-signal warning scheduled', async () => {
    const { notifier, notifee } = setUpNotifier(platform);
    await notifier.scheduleNoSignalWarning(CONTENT, 60_000);

    await notifier.scheduleNoSignalWarning(CONTENT, 480_000);

    expect(notifee.listScheduled()).toMatchObject([
      { trigger: { timestamp: Date.now() + 480_000 } },
    ]);
  });

  it('schedules a warning that is almost due 2 s ahead', async () => {
    const { notifier, notifee } = setUpNotifier(platform);

    await notifier.scheduleNoSignalWarning(CONTENT, 1);

    expect(notifee.listScheduled()[0]?.trigger.timestamp).toBe(
      Date.now() + 2000,
    );
  });

  it('removes a displayed warning when the signal returns', async () => {
    const { notifier, notifee } = setUpNotifier(platform);
    await notifier.scheduleNoSignalWarning(CONTENT, 480_000);
    notifee.fireTriggers();

    await notifier.scheduleNoSignalWarning(CONTENT, 480_000);

    expect(notifee.listDisplayed()).toEqual([]);
  });

  it('cancels the no-signal warning', async () => {
    const { notifier, notifee } = setUpNotifier(platform);
    await notifier.scheduleNoSignalWarning(CONTENT, 480_000);

    await notifier.cancelNoSignalWarning();

    expect(notifee.listScheduled()).toEqual([]);
  });
});

describe('an opened sharing notice on iOS', () => {
  async function openSharingNotice() {
    const { notifier, notifee, emitNativeEvent } = setUpNotifier('ios');
    await notifier.showSharingNotice(CONTENT);
    const [notification] = notifee.listDisplayed();
    await notifee.cancelDisplayedNotification(notification!.id!);
    const emitPressEvent = () =>
      emitNativeEvent(NOTIFICATION_EVENT, {
        type: EVENT_TYPES.press,
        detail: { notification },
      });
    return { notifier, notifee, emitPressEvent };
  }

  it('is displayed again', async () => {
    const { notifee, emitPressEvent } = await openSharingNotice();

    await emitPressEvent();

    expect(notifee.listDisplayed()).toMatchObject([CONTENT]);
  });

  it('stays removed once sharing has ended', async () => {
    const { notifier, notifee, emitPressEvent } = await openSharingNotice();
    await notifier.hideSharingNotice();

    await emitPressEvent();

    expect(notifee.listDisplayed()).toEqual([]);
  });
});

it('makes the sharing notice ongoing and silent on Android', async () => {
  const { notifier, notifee } = setUpNotifier('android');

  await notifier.showSharingNotice(CONTENT);

  const { ongoing, channelId } = notifee.listDisplayed()[0]!.android!;
  expect(ongoing).toBe(true);
  expect(notifee.channels.get(channelId)).not.toHaveProperty('sound');
});

it('schedules the warning with an alarm that needs no permission on Android', async () => {
  const { notifier, notifee } = setUpNotifier('android');
  const { AlarmType } = require('@notifee/react-native');

  await notifier.scheduleNoSignalWarning(CONTENT, 480_000);

  expect(notifee.listScheduled()[0]?.trigger.alarmManager).toEqual({
    type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  });
});

it.each([
  ['android', 'To &lt;b&gt;B&amp;B'],
  ['ios', 'To <b>B&B'],
] as const)(
  'shows markup in a place name as text on %s',
  async (platform, expectedBody) => {
    const { notifier, notifee } = setUpNotifier(platform);

    await notifier.showSharingNotice({ ...CONTENT, body: 'To <b>B&B' });

    expect(notifee.listDisplayed()[0]?.body).toBe(expectedBody);
  },
);
