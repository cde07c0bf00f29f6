import { buildJourney } from '../../../../../test/factories/journey.factory';
import {
  buildTestApp,
  openJourneyOnServer,
} from '../../../../../test/factories/services.factory';
import {
  emitFix,
  relaunchApp,
  ROUTES,
  setOnline,
} from '../../../../../test/factories/simulation';
import {
  createFakeClock,
  START_TIME_MS,
} from '../../../../../test/fakes/fake-clock';
import type { RequestHandler } from '../../../../../test/fakes/fake-server';
import { DAY_MS, HOUR_MS, toTimestamp } from '../../../../core/domain';

jest.useFakeTimers();

async function buildJourneyWithClockError(clockErrorMs: number) {
  const app = await buildTestApp();
  const actualClock = createFakeClock();
  const api = openJourneyOnServer(app, buildJourney(), actualClock);
  app.adapters.clock.setTimeMs(START_TIME_MS + clockErrorMs);
  await app.services.journey.retrySync();
  return { ...app, api, actualClock };
}

describe.each([HOUR_MS, -HOUR_MS, 400 * DAY_MS])(
  'with a phone clock that is wrong by %i ms',
  clockErrorMs => {
    it('stamps points and commands in server time', async () => {
      const app = await buildJourneyWithClockError(clockErrorMs);
      await emitFix(app, 0);

      await app.services.journey.sendAlert();

      const serverTime = toTimestamp(START_TIME_MS);
      expect(app.server.getRequestBodies(ROUTES.alert)).toMatchObject([
        { occurredAt: serverTime, point: { recordedAt: serverTime } },
      ]);
    });

    it('keeps the offset across an offline restart', async () => {
      const previousApp = await buildJourneyWithClockError(clockErrorMs);
      await setOnline(previousApp, false);

      const app = await relaunchApp(previousApp);

      expect(app.services.serverClock.getTimeMs()).toBe(START_TIME_MS);
    });

    it('rings no check-in when the error appears during the journey', async () => {
      const app = await buildJourneyWithClockError(0);
      await emitFix(app, 0);

      await emitFix(app, clockErrorMs);

      expect(app.adapters.checkInNotifier.startedRings).toEqual([]);
    });

    it('keeps the journey active when the error appears while the app is closed', async () => {
      const previousApp = await buildJourneyWithClockError(0);
      previousApp.adapters.clock.setTimeMs(START_TIME_MS + clockErrorMs);

      const app = await relaunchApp(previousApp);

      expect(app.api.journey.state).toBe('active');
    });

    it('keeps sampling when the error appears during the journey', async () => {
      const app = await buildJourneyWithClockError(0);
      await emitFix(app, 0);
      await emitFix(app, clockErrorMs);

      await app.actualClock.advanceTime(15_000);
      await emitFix(app, 15_000);

      expect(app.api.receivedPoints.at(-1)?.recordedAt).toBe(
        toTimestamp(START_TIME_MS + 15_000),
      );
    });
  },
);

it('keeps the offset after a slow reply', async () => {
  const { server, services, adapters } = await buildJourneyWithClockError(0);
  const handler: RequestHandler = server.setReply(ROUTES.points, request => {
    adapters.clock.setTimeMs(START_TIME_MS + 8000);
    return handler(request);
  });

  await services.journey.retrySync();

  expect(services.serverClock.getTimeMs()).toBe(START_TIME_MS + 8000);
});
