import { PLATFORMS } from '../../../../test/native/native-environment';
import {
  EVENT_TYPES,
  NOTIFICATION_EVENT,
  setUpNotifier,
} from './check-in-notifier.support';

const RING = {
  sequenceNumber: 3,
  title: 'Are you OK?',
  body: 'Please answer.',
  timeoutMs: 60_000,
};
const TEST_RING = { ...RING, sequenceNumber: 0, timeoutMs: 10_000 };

describe.each(PLATFORMS)('ring on %s', platform => {
  it.each([
    ["I'm OK", 'ok'],
    ['I need help', 'help'],
  ])('answers the check-in with "%s"', async (title, outcome) => {
    const { notifier, listener, emitNativeEvent, buildActionEvent } =
      setUpNotifier(platform);
    await notifier.startRing(RING);

    await emitNativeEvent(NOTIFICATION_EVENT, buildActionEvent(title));

    expect(listener.mock.calls).toEqual([
      [{ type: 'checkInAnswer', outcome, sequenceNumber: 3 }],
    ]);
  });

  it.each(['dismissed', 'press'] as const)(
    'takes a %s event as no answer',
    async type => {
      const { notifier, listener, emitNativeEvent, buildActionEvent } =
        setUpNotifier(platform);
      await notifier.startRing(RING);

      await emitNativeEvent(NOTIFICATION_EVENT, {
        ...buildActionEvent("I'm OK"),
        type: EVENT_TYPES[type],
      });

      expect(listener).not.toHaveBeenCalled();
    },
  );

  it('leaves only the sharing notice when it stops', async () => {
    const { notifier, notifee } = setUpNotifier(platform);
    await notifier.showSharingNotice({ title: 'Sharing', body: 'On the way' });
    await notifier.startRing(RING);

    await notifier.stopRing();

    expect([
      ...notifee.listDisplayed(),
      ...notifee.listScheduled(),
    ]).toMatchObject([{ title: 'Sharing' }]);
  });

  it('replaces every notification of the previous ring', async () => {
    const { notifier, notifee } = setUpNotifier(platform);
    await notifier.startRing(TEST_RING);

    await notifier.startRing({ ...RING, timeoutMs: 1 });

    expect([
      ...notifee.listDisplayed(),
      ...notifee.listScheduled(),
    ]).toMatchObject([{ data: { sequenceNumber: '3' } }]);
  });
});

describe('ring on Android', () => {
  it('loops until its timeout, with a full-screen intent', async () => {
    const { notifier, notifee } = setUpNotifier('android');

    await notifier.startRing(RING);

    expect(notifee.listDisplayed()[0]?.android).toMatchObject({
      loopSound: true,
      ongoing: true,
      timeoutAfter: 60_000,
      fullScreenAction: { launchActivity: 'default' },
    });
  });

  it('uses a channel with the ringtone and vibration', async () => {
    const { notifier, notifee } = setUpNotifier('android');

    await notifier.startRing(RING);

    const channelId = notifee.listDisplayed()[0]?.android?.channelId;
    expect(notifee.channels.get(channelId)).toMatchObject({
      sound: 'check_in_ring',
      vibration: true,
      importance: 4,
    });
  });

  it('shows over the lock screen only until it stops', async () => {
    const { notifier, lockScreen } = setUpNotifier('android');

    await notifier.startRing(RING);
    await notifier.stopRing();

    expect(lockScreen.setShowWhenLocked.mock.calls).toEqual([[true], [false]]);
  });

  it('keeps the app behind the lock screen during the test ring', async () => {
    const { notifier, notifee, lockScreen } = setUpNotifier('android');

    await notifier.startRing(TEST_RING);

    expect(lockScreen.setShowWhenLocked).not.toHaveBeenCalledWith(true);
    expect(notifee.listDisplayed()[0]?.android).not.toHaveProperty(
      'fullScreenAction',
    );
  });

  it('keeps the headless task alive until the answer is handled', async () => {
    const { notifier, listener, runHeadlessTask, buildActionEvent } =
      setUpNotifier('android');
    const onTaskEnd = jest.fn();
    listener.mockReturnValue(new Promise(resolve => setTimeout(resolve, 1000)));
    await notifier.startRing(RING);

    void runHeadlessTask(NOTIFICATION_EVENT, buildActionEvent("I'm OK")).then(
      onTaskEnd,
    );

    await jest.advanceTimersByTimeAsync(999);
    expect(onTaskEnd).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onTaskEnd).toHaveBeenCalled();
  });
});

describe('ring on iOS', () => {
  it('is time-sensitive and plays the ringtone', async () => {
    const { notifier, notifee } = setUpNotifier('ios');

    await notifier.startRing(RING);

    expect(notifee.listDisplayed()[0]?.ios).toMatchObject({
      interruptionLevel: 'timeSensitive',
      sound: 'check_in_ring.wav',
    });
  });

  it('repeats every 6 s until its timeout', async () => {
    const { notifier, notifee } = setUpNotifier('ios');

    await notifier.startRing(RING);

    const delaysS = notifee
      .listScheduled()
      .map(({ trigger }) => (trigger.timestamp - Date.now()) / 1000);
    expect(delaysS).toEqual([6, 12, 18, 24, 30, 36, 42, 48, 54]);
  });

  it('receives an answer in the background', async () => {
    const { notifier, listener, emitNativeEvent, buildActionEvent } =
      setUpNotifier('ios');
    await notifier.startRing(RING);

    await emitNativeEvent(
      `${NOTIFICATION_EVENT}-background`,
      buildActionEvent('I need help'),
    );

    expect(listener.mock.calls).toMatchObject([[{ outcome: 'help' }]]);
  });
});
