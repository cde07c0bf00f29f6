import {
  buildBacklog,
  buildTestJourney,
  emitFix,
  ROUTES,
  selectState,
  setOnline,
} from '../../../../../test/factories/simulation';
import {
  buildErrorReply,
  LOST_REPLY,
  StatusReply,
} from '../../../../../test/fakes/fake-server';
import {
  selectIsOffline,
  selectRejectionMessage,
  selectUnsentWork,
} from '../../store/sync.selector';

jest.useFakeTimers();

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
  });

  it('clears the offline state when it succeeds', async () => {
    const app = await buildBacklog(3);
    app.server.isReachable = true;

    await app.adapters.clock.advanceTime(30_000);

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
