import { buildRecipient } from '../../../../../test/factories/journey.factory';
import {
  blockNextRequest,
  buildBacklog,
  buildTestJourney,
  emitFix,
  getRequestedRoutes,
  ROUTES,
  setOnline,
  type TestJourney,
} from '../../../../../test/factories/simulation';
import type { UploadRequest } from '../../../../core/api/api.types';

jest.useFakeTimers();

function getBatchSizes({ server }: TestJourney) {
  return server
    .getRequestBodies(ROUTES.points)
    .map(body => (body as UploadRequest).points.length);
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
