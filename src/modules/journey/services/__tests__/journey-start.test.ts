import {
  buildJourney,
  buildRecipient,
} from '../../../../../test/factories/journey.factory';
import {
  buildPlace,
  ORIGIN,
} from '../../../../../test/factories/location.factory';
import {
  buildTestApp,
  openJourneyOnServer,
  startTestJourney,
  type TestApp,
} from '../../../../../test/factories/services.factory';
import {
  buildTestJourney,
  getRequestedRoutes,
  ROUTES,
  selectState,
  setOnline,
} from '../../../../../test/factories/simulation';
import { LOST_REPLY, StatusReply } from '../../../../../test/fakes/fake-server';
import { queryKeys } from '../../../../config/query-keys';
import { selectIsJourneyOpen } from '../../store/journey.selector';
import type { StartJourneyInput } from '../journey-start.service';

jest.useFakeTimers();

const INPUT: StartJourneyInput = {
  mode: 'walk',
  origin: ORIGIN,
  destination: buildPlace(),
  trustedPersonIds: ['person-Mum'],
};

async function startWithLostReply(
  { server, services }: TestApp,
  input = INPUT,
) {
  server.setReply('POST /journeys', LOST_REPLY);
  await Promise.allSettled([services.journey.startJourney(input)]);
  return (server.getRequestBodies('POST /journeys').at(-1) as { id: string })
    .id;
}

it('does not track before a journey', async () => {
  const app = await buildTestApp();

  expect(app.adapters.locationTracker.isTracking).toBe(false);
});

it('starts tracking with the journey', async () => {
  const app = await buildTestJourney();

  expect(app.adapters.locationTracker.isTracking).toBe(true);
});

it('retries a tracker that failed to start', async () => {
  const app = await buildTestApp();
  jest
    .spyOn(app.adapters.locationTracker, 'startTracking')
    .mockRejectedValueOnce(new Error('Permission denied'));
  await startTestJourney(app);

  await app.adapters.clock.advanceTime(1000);

  expect(app.adapters.locationTracker.isTracking).toBe(true);
});

it('counts only people who can follow in the sharing notice', async () => {
  const app = await buildTestJourney({
    recipients: [
      buildRecipient(),
      buildRecipient({ name: 'Jo', optedOut: true }),
      buildRecipient({ name: 'Sam', revoked: true }),
    ],
  });

  expect(app.adapters.checkInNotifier.sharingNotice?.title).toBe(
    'Sharing location with 1 person',
  );
});

it('invalidates the journey history', async () => {
  const app = await buildTestApp();
  app.services.queryClient.setQueryData(queryKeys.journeyHistory, []);

  await startTestJourney(app);

  expect(
    app.services.queryClient.getQueryState(queryKeys.journeyHistory)
      ?.isInvalidated,
  ).toBe(true);
});

it('rejects with the code offline after a failed request', async () => {
  const app = await buildTestApp();
  app.server.isReachable = false;

  await expect(app.services.journey.startJourney(INPUT)).rejects.toMatchObject({
    code: 'offline',
  });
});

it('starts although the network monitor reports no connection', async () => {
  const app = await buildTestApp();
  await app.adapters.networkMonitor.setConnected(false);

  await startTestJourney(app);

  expect(selectState(app, selectIsJourneyOpen)).toBe(true);
});

it('reuses the id when a start is retried from a new position', async () => {
  const app = await buildTestApp();
  const firstId = await startWithLostReply(app);

  expect(
    await startWithLostReply(app, { ...INPUT, origin: { lat: 28, lng: -15 } }),
  ).toBe(firstId);
});

it('uses a new id when the traveller picks other people', async () => {
  const app = await buildTestApp();
  const firstId = await startWithLostReply(app);

  expect(
    await startWithLostReply(app, {
      ...INPUT,
      trustedPersonIds: ['person-Jo'],
    }),
  ).not.toBe(firstId);
});

it('tracks a journey that started although its reply was lost', async () => {
  const app = await buildTestApp();
  openJourneyOnServer(app);

  await startWithLostReply(app);
  await app.adapters.clock.advanceTime(0);

  expect(app.adapters.locationTracker.isTracking).toBe(true);
});

it('does not reuse the id of a journey that has ended', async () => {
  const app = await buildTestApp();
  const id = await startWithLostReply(app);
  openJourneyOnServer(app, buildJourney({ id }));
  await app.services.journey.retrySync();
  app.server.setReply('GET /journeys/current', new StatusReply(204));
  await app.services.journey.cancelJourney();

  expect(await startWithLostReply(app)).not.toBe(id);
});

it("sends the previous journey's end before the next start", async () => {
  const app = await buildTestJourney();
  await setOnline(app, false);
  await app.services.journey.cancelJourney();
  app.server.isReachable = true;

  await app.services.journey.startJourney(INPUT);

  const routes = getRequestedRoutes(app);
  expect(routes.lastIndexOf(ROUTES.cancel)).toBeLessThan(
    routes.indexOf('POST /journeys'),
  );
  expect(app.api.journey.state).toBe('cancelled');
});
