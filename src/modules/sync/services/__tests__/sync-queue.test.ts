import { buildRecipient } from '../../../../../test/factories/journey.factory';
import {
  blockNextRequest,
  buildTestJourney,
  emitFix,
  getRequestedRoutes,
  repeatFix,
  ROUTES,
  selectState,
  setOnline,
  type TestJourney,
} from '../../../../../test/factories/simulation';
import {
  buildErrorReply,
  LOST_REPLY,
  StatusReply,
} from '../../../../../test/fakes/fake-server';
import type { UploadRequest } from '../../../../core/api/api.types';
import { MINUTE_MS } from '../../../../core/domain';
import {
  selectIsOffline,
  selectRejectionMessage,
  selectUnsentWork,
} from '../../store/sync.selector';

jest.useFakeTimers();

function getBatchSizes({ server }: TestJourney) {
  return server
    .getRequestBodies(ROUTES.points)
    .map(body => (body as UploadRequest).points.length);
}

/** Coarse fixes on transit start no rule, however long they last. */
async function buildBacklog(pointCount: number) {
  const app = await buildTestJourney({ mode: 'transit' });
  await setOnline(app, false);
  await repeatFix(app, (pointCount - 1) * 15_000, { accuracyM: 500 });
  return app;
}

describe('upload interval', () => {
  it.each([
    [4999, []],
    [5000, [1]],
  ])(
    '%i ms after the last upload, a new point gives the batches %j',
    async (elapsedMs, expectedSizes) => {
      const app = await buildTestJourney();

      await emitFix(app, elapsedMs);

      expect(getBatchSizes(app)).toEqual(expectedSizes);
    },
  );

  it.each([
    [14_999, []],
    [15_000, [0]],
  ])(
    '%i ms without a point gives the batches %j',
    async (elapsedMs, expectedSizes) => {
      const app = await buildTestJourney();

      await app.adapters.clock.advanceTime(elapsedMs);

      expect(getBatchSizes(app)).toEqual(expectedSizes);
    },
  );

  it('is 5 s while a message is queued, so that its status shows soon', async () => {
    const app = await buildTestJourney({
      recipients: [buildRecipient({ lastMessageStatus: 'queued' })],
    });

    await app.adapters.clock.advanceTime(5000);

    expect(getBatchSizes(app)).toEqual([0]);
  });
});

describe('order', () => {
  it('uploads the points of 3 min offline oldest first', async () => {
    const app = await buildBacklog(13);

    await setOnline(app, true);

    const times = app.api.receivedPoints.map(point => point.recordedAt);
    expect(new Set(times).size).toBe(13);
    expect(times).toEqual([...times].sort());
  });

  it.each([
    [500, [500]],
    [501, [500, 1]],
  ])(
    'sends a backlog of %i points at once, as the batches %j',
    async (pointCount, expectedSizes) => {
      const app = await buildBacklog(pointCount);

      await setOnline(app, true);

      expect(getBatchSizes(app)).toEqual(expectedSizes);
    },
  );

  it('sends commands in order ahead of the points, and the arrival last', async () => {
    const app = await buildBacklog(3);
    await app.services.journey.sendAlert();
    await app.services.journey.resolveAlert();
    await app.services.journey.confirmArrival({ awaitSelfie: false });

    await setOnline(app, true);

    expect(getRequestedRoutes(app).slice(0, 4)).toEqual([
      ROUTES.alert,
      ROUTES.resolve,
      ROUTES.points,
      ROUTES.arrive,
    ]);
  });

  it('sends one request at a time', async () => {
    const app = await buildTestJourney();
    const blockedRequest = blockNextRequest(app, ROUTES.alert);
    void app.services.journey.sendAlert();
    await blockedRequest;

    void app.services.journey.resolveAlert();
    void emitFix(app, 15_000);
    await jest.advanceTimersByTimeAsync(0);

    expect(getRequestedRoutes(app)).toEqual([ROUTES.alert]);
  });

  it('aborts a stalled upload for an alert, and repeats it afterwards', async () => {
    const app = await buildTestJourney();
    const blockedRequest = blockNextRequest(app, ROUTES.points);
    void emitFix(app, 5000);
    await blockedRequest;

    await app.services.journey.sendAlert();

    expect(getRequestedRoutes(app)).toEqual([
      ROUTES.points,
      ROUTES.alert,
      ROUTES.points,
    ]);
  });
});

describe('retry', () => {
  it.each([408, 429, 500, 503])('follows status %i', async statusCode => {
    const app = await buildTestJourney();
    const handler = app.server.setReply(
      ROUTES.points,
      new StatusReply(statusCode),
    );
    await emitFix(app, 5000);
    app.server.setReply(ROUTES.points, handler);

    await app.adapters.clock.advanceTime(1000);

    expect(app.api.receivedPoints).toHaveLength(1);
  });

  it('doubles its delay up to 30 s', async () => {
    const app = await buildTestJourney();
    await setOnline(app, false);
    await emitFix(app, 5000);

    for (const delayMs of [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]) {
      app.server.requests.length = 0;
      await app.adapters.clock.advanceTime(delayMs - 1);
      expect(app.server.requests).toHaveLength(0);
      await app.adapters.clock.advanceTime(1);
      expect(app.server.requests).toHaveLength(1);
    }
  });

  it('succeeds although the network monitor still reports no connection', async () => {
    const app = await buildBacklog(3);
    app.server.isReachable = true;

    await app.adapters.clock.advanceTime(30_000);

    expect(app.api.receivedPoints).toHaveLength(3);
    expect(selectState(app, selectIsOffline)).toBe(false);
  });

  it('does not delay a new alert', async () => {
    const app = await buildBacklog(10);
    app.server.isReachable = true;

    await app.services.journey.sendAlert();

    expect(app.api.journey.state).toBe('escalated');
  });

  it('repeats an unsent alert every second, unchanged', async () => {
    const app = await buildTestJourney();
    app.server.setReply(ROUTES.alert, LOST_REPLY);
    await app.services.journey.sendAlert();

    await app.adapters.clock.advanceTime(1000);
    await app.adapters.clock.advanceTime(1000);

    const [firstBody, ...retryBodies] = app.server.getRequestBodies(
      ROUTES.alert,
    );
    expect(retryBodies).toEqual([firstBody, firstBody]);
  });
});

describe('4xx reply', () => {
  it('is shown', async () => {
    const app = await buildTestJourney();
    app.server.setReply(
      ROUTES.points,
      buildErrorReply(413, 'bodyTooLarge', 'That request was too large.'),
    );

    await emitFix(app, 5000);

    expect(selectState(app, selectRejectionMessage)).toBe(
      'That request was too large.',
    );
  });

  it.each([ROUTES.alert, ROUTES.points])(
    'to %s does not block the items behind it',
    async route => {
      const app = await buildBacklog(3);
      app.server.setReply(route, buildErrorReply(400, 'invalidRequest'));
      await app.services.journey.sendAlert();
      await app.services.journey.cancelJourney();

      await setOnline(app, true);

      expect(app.api.journey.state).toBe('cancelled');
    },
  );
});

describe('unsent work', () => {
  it('lists the points and commands that failed', async () => {
    const app = await buildBacklog(3);

    await app.services.journey.sendAlert();

    expect(selectState(app, selectUnsentWork)).toEqual({
      pointCount: 3,
      commandTypes: ['alert'],
    });
  });

  it('is cleared once the queue is empty', async () => {
    const app = await buildBacklog(3);

    await setOnline(app, true);

    expect(selectState(app, selectUnsentWork)).toBeNull();
  });
});

describe('no-signal warning', () => {
  it('is scheduled 8 min after the start', async () => {
    const app = await buildTestJourney();

    expect(app.adapters.checkInNotifier.noSignalWarning?.delayMs).toBe(
      8 * MINUTE_MS,
    );
  });

  it('is postponed by an acknowledged point', async () => {
    const app = await buildTestJourney();
    const scheduleWarning = jest.spyOn(
      app.adapters.checkInNotifier,
      'scheduleNoSignalWarning',
    );

    await emitFix(app, 15_000);

    expect(scheduleWarning).toHaveBeenCalledWith(
      expect.anything(),
      8 * MINUTE_MS,
    );
  });

  it('is postponed neither by an empty batch nor by an unsent point', async () => {
    const app = await buildTestJourney();
    const scheduleWarning = jest.spyOn(
      app.adapters.checkInNotifier,
      'scheduleNoSignalWarning',
    );

    await app.adapters.clock.advanceTime(15_000);
    await setOnline(app, false);
    await emitFix(app, 15_000);

    expect(scheduleWarning).not.toHaveBeenCalled();
  });
});
