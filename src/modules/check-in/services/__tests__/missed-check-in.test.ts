import {
  buildRingingJourney,
  buildTestJourney,
  emitFix,
  getUpdateTitles,
  selectState,
  setOnline,
  triggerStopCheckIn,
} from '../../../../../test/factories/simulation';
import { selectJourneyState } from '../../../journey/store/journey.selector';
import { selectHasMissedCheckIn } from '../../store/check-in.selector';

jest.useFakeTimers();

describe('no answer', () => {
  it.each([
    [59_999, 'checkInPending'],
    [60_000, 'escalated'],
  ])(
    'after %i ms leaves the server in %s',
    async (elapsedMs, expectedState) => {
      const app = await buildRingingJourney();

      await emitFix(app, elapsedMs);

      expect(app.api.journey.state).toBe(expectedState);
    },
  );

  it('stops the ring at 60 s, also offline', async () => {
    const app = await buildRingingJourney({ isOnline: false });

    await app.adapters.clock.advanceTime(60_000);

    expect(app.adapters.checkInNotifier.activeRing).toBeNull();
  });

  it('shows the missed check-in at 60 s, also offline', async () => {
    const app = await buildRingingJourney({ isOnline: false });

    await app.adapters.clock.advanceTime(60_000);

    expect(selectState(app, selectHasMissedCheckIn)).toBe(true);
  });

  it('offline becomes an alert on reconnection', async () => {
    const app = await buildRingingJourney({ isOnline: false });
    await app.adapters.clock.advanceTime(60_000);

    await setOnline(app, true);

    expect(app.api.journey.alert).toMatchObject({
      cause: 'stop',
      missedSequenceNumber: 1,
    });
  });

  it('becomes an alert although the ring failed', async () => {
    const app = await buildTestJourney();
    jest
      .spyOn(app.adapters.checkInNotifier, 'startRing')
      .mockRejectedValue(new Error('Channel not found'));
    await triggerStopCheckIn(app);

    await app.adapters.clock.advanceTime(60_000);

    expect(app.api.journey.state).toBe('escalated');
  });

  it('notifies the traveller of the alert', async () => {
    const app = await buildRingingJourney();

    await app.adapters.clock.advanceTime(60_000);

    expect(getUpdateTitles(app)).toEqual(['Your people were alerted']);
  });

  it('keeps the alert when its screen is dismissed', async () => {
    const app = await buildRingingJourney();
    await app.adapters.clock.advanceTime(60_000);

    app.services.checkIn.dismissMissedCheckIn();

    expect(selectState(app, selectHasMissedCheckIn)).toBe(false);
    expect(selectState(app, selectJourneyState)).toBe('escalated');
  });

  it('is resolved by a late "ok"', async () => {
    const app = await buildRingingJourney();
    await app.adapters.clock.advanceTime(61_000);

    await app.services.checkIn.answerCheckIn(1, 'ok');

    expect(app.api.journey.state).toBe('active');
  });
});
