import {
  buildTestJourney,
  emitFix,
  setOnline,
  type TestJourney,
} from '../../../../../test/factories/simulation';
import { MINUTE_MS } from '../../../../core/domain';

jest.useFakeTimers();

function spyOnScheduling({ adapters }: TestJourney) {
  return jest.spyOn(adapters.checkInNotifier, 'scheduleNoSignalWarning');
}

describe('no-signal warning', () => {
  it('is scheduled 8 min after the start', async () => {
    const app = await buildTestJourney();

    expect(app.adapters.checkInNotifier.noSignalWarning?.delayMs).toBe(
      8 * MINUTE_MS,
    );
  });

  it('is postponed by an acknowledged point', async () => {
    const app = await buildTestJourney();
    const scheduleWarning = spyOnScheduling(app);

    await emitFix(app, 15_000);

    expect(scheduleWarning).toHaveBeenCalledWith(
      expect.anything(),
      8 * MINUTE_MS,
    );
  });

  it(`is postponed by "I'm safe", which restarts the server's timer`, async () => {
    const app = await buildTestJourney();
    await app.services.journey.sendAlert();
    await app.adapters.clock.advanceTime(MINUTE_MS);
    const scheduleWarning = spyOnScheduling(app);

    await app.services.journey.resolveAlert();

    expect(scheduleWarning).toHaveBeenCalledWith(
      expect.anything(),
      8 * MINUTE_MS,
    );
  });

  it('is postponed neither by an empty batch nor by an unsent point', async () => {
    const app = await buildTestJourney();
    const scheduleWarning = spyOnScheduling(app);

    await app.adapters.clock.advanceTime(15_000);
    await setOnline(app, false);
    await emitFix(app, 15_000);

    expect(scheduleWarning).not.toHaveBeenCalled();
  });
});
