import { buildTestApp } from '../../../../../test/factories/services.factory';
import {
  buildRingingJourney,
  buildTestJourney,
} from '../../../../../test/factories/simulation';

jest.useFakeTimers();

describe('test ring', () => {
  it.each([
    [9999, true],
    [10_000, false],
  ])('after %i ms is sounding: %s', async (elapsedMs, expected) => {
    const { services, adapters } = await buildTestApp();
    await services.checkIn.startTestRing();

    await adapters.clock.advanceTime(elapsedMs);

    expect(adapters.checkInNotifier.activeRing !== null).toBe(expected);
  });

  it('alerts nobody on "I need help"', async () => {
    const app = await buildTestJourney();
    await app.services.checkIn.startTestRing();

    await app.adapters.checkInNotifier.emitAction({
      type: 'checkInAnswer',
      outcome: 'help',
      sequenceNumber: 0,
    });

    expect(app.server.requests).toEqual([]);
  });

  it('neither replaces nor stops a real ring', async () => {
    const app = await buildRingingJourney();

    await app.services.checkIn.startTestRing();
    await app.services.checkIn.stopTestRing();

    expect(app.adapters.checkInNotifier.activeRing?.sequenceNumber).toBe(1);
  });
});
