import {
  buildSecondPhone,
  DESTINATION,
  emitFix,
  repeatFix,
  setOnline,
} from '../../../../../test/factories/simulation';
import { HOUR_MS, MINUTE_MS } from '../../../../core/domain';

jest.useFakeTimers();

describe('phone that finds a journey which another phone tracks', () => {
  it('does not end the journey by lying at the destination', async () => {
    const app = await buildSecondPhone();

    await repeatFix(app, 2 * MINUTE_MS, DESTINATION);

    expect(app.api.journey.state).toBe('active');
  });

  it('uploads no position, not even a single fix', async () => {
    const app = await buildSecondPhone();
    app.adapters.locationTracker.isTracking = true;

    await emitFix(app, 15_000);

    expect(app.api.receivedPoints).toEqual([]);
  });

  it('opens no check-in of its own', async () => {
    const app = await buildSecondPhone();
    await setOnline(app, false);

    await app.adapters.clock.advanceTime(HOUR_MS);

    expect(app.adapters.checkInNotifier.startedRings).toEqual([]);
  });

  it('schedules no no-signal warning', async () => {
    const app = await buildSecondPhone();

    expect(app.adapters.checkInNotifier.noSignalWarning).toBeNull();
  });

  it('can raise an alert', async () => {
    const app = await buildSecondPhone();

    await app.services.journey.sendAlert();

    expect(app.api.journey.state).toBe('escalated');
  });

  it('uploads its position once the traveller moves tracking to it', async () => {
    const app = await buildSecondPhone();

    await app.services.journey.claimTracking();
    await emitFix(app, 15_000);

    expect(app.api.receivedPoints).toHaveLength(1);
  });
});
