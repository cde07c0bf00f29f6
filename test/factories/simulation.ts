import { createServices } from '../../src/app/create-services';
import type { Journey } from '../../src/core/api/api.types';
import {
  type CheckInReason,
  SAMPLING_INTERVAL_MS,
  STOP_DURATION_MS,
  toTimestamp,
} from '../../src/core/domain';
import type { LocationFix } from '../../src/core/interfaces/location-tracker.interface';
import type { RootState } from '../../src/store';
import { createFakeAdapters } from '../fakes/fake-adapters';
import type { FakeJourneyApi } from '../fakes/fake-journey-api';
import type { RequestHandler } from '../fakes/fake-server';
import { createFakeKeyValueStorage } from '../fakes/fake-storage';
import { buildJourney } from './journey.factory';
import { buildFix, getPosition, ROUTE_LENGTH_M } from './location.factory';
import {
  buildTestApp,
  openJourneyOnServer,
  startTestJourney,
  type TestApp,
} from './services.factory';

export const ROUTES = {
  points: 'POST /journeys/journey-1/points',
  checkIn: 'POST /journeys/journey-1/checkin',
  alert: 'POST /journeys/journey-1/alert',
  resolve: 'POST /journeys/journey-1/alert/resolve',
  arrive: 'POST /journeys/journey-1/arrive',
  cancel: 'POST /journeys/journey-1/cancel',
  selfie: 'PUT /journeys/journey-1/selfie',
  journey: 'GET /journeys/journey-1',
};

export const DESTINATION = getPosition(ROUTE_LENGTH_M);

export interface TestJourney extends TestApp {
  api: FakeJourneyApi;
}

export async function buildTestJourney(
  overrides: Partial<Journey> = {},
): Promise<TestJourney> {
  const app = await buildTestApp();
  return { ...app, api: await startTestJourney(app, buildJourney(overrides)) };
}

/** An app that has found an open journey for which another phone has uploaded a position. */
export async function buildSecondPhone(): Promise<TestJourney> {
  const app = await buildTestApp();
  const api = openJourneyOnServer(app, buildJourney({ hasPosition: true }));
  await app.services.journey.retrySync();
  return { ...app, api };
}

export function selectState<Value>(
  { services }: Pick<TestApp, 'services'>,
  selector: (state: RootState) => Value,
): Value {
  return selector(services.store.getState());
}

export function getRequestedRoutes({ server }: TestApp): string[] {
  return server.requests.map(request => request.route);
}

export function getStoredText({ adapters }: Pick<TestApp, 'adapters'>): string {
  return [...adapters.keyValueStorage.entries.values()].join('\n');
}

export function getUpdateTitles({ adapters }: TestApp): string[] {
  return adapters.checkInNotifier.journeyUpdates.map(update => update.title);
}

/** Delivers one fix after `delayMs`, with no tick, as in the background on Android. */
export async function emitFix(
  { adapters }: Pick<TestApp, 'adapters'>,
  delayMs: number,
  fix: Partial<LocationFix> = {},
): Promise<void> {
  adapters.clock.setTimeMs(adapters.clock.getTimeMs() + delayMs);
  await adapters.locationTracker.emitFix(buildFix(fix));
}

/** Delivers `fix` now and at each sampling interval up to `durationMs`. */
export async function repeatFix(
  app: TestApp,
  durationMs: number,
  fix: Partial<LocationFix> = {},
): Promise<void> {
  await emitFix(app, 0, fix);
  for (
    let elapsedMs = SAMPLING_INTERVAL_MS;
    elapsedMs <= durationMs;
    elapsedMs += SAMPLING_INTERVAL_MS
  ) {
    await emitFix(app, SAMPLING_INTERVAL_MS, fix);
  }
}

export function triggerStopCheckIn(app: TestApp): Promise<void> {
  return repeatFix(app, STOP_DURATION_MS.walk);
}

export function openCheckInOnServer(
  { api, adapters }: TestJourney,
  reason?: CheckInReason,
): void {
  api.applyCommand({
    type: 'checkIn',
    outcome: 'pending',
    sequenceNumber: 1,
    reason,
    occurredAt: toTimestamp(adapters.clock.getTimeMs()),
  });
}

export function cancelJourneyOnServer({ api, adapters }: TestJourney): void {
  api.applyCommand({
    type: 'cancel',
    occurredAt: toTimestamp(adapters.clock.getTimeMs()),
  });
}

/** Also empties the request log, so that it holds only what follows the change. */
export async function setOnline(
  { server, adapters }: TestApp,
  isOnline: boolean,
): Promise<void> {
  server.isReachable = isOnline;
  server.requests.length = 0;
  await adapters.networkMonitor.setConnected(isOnline);
}

/** Leaves the next request to `route` unanswered. Resolves when it has been made. */
export function blockNextRequest(
  { server }: TestApp,
  route: string,
): Promise<void> {
  return new Promise(resolve => {
    const handler: RequestHandler = server.setReply(route, () => {
      server.setReply(route, handler);
      resolve();
      return new Promise(() => {});
    });
  });
}

/** A new process on the same device: only storage and the tracker's state survive. It is not launched. */
export function restartProcess<
  App extends Pick<TestApp, 'adapters' | 'services'>,
>(app: App): App {
  const {
    server,
    serverConnection,
    clock,
    secureStorage,
    keyValueStorage,
    locationTracker,
    networkMonitor,
  } = app.adapters;
  clock.removeTickListeners();
  const adapters = {
    ...createFakeAdapters(server),
    serverConnection,
    clock,
    secureStorage,
    keyValueStorage: createFakeKeyValueStorage(
      keyValueStorage.entries,
      keyValueStorage.isReadable,
    ),
  };
  adapters.locationTracker.isTracking = locationTracker.isTracking;
  adapters.networkMonitor.isConnected = networkMonitor.isConnected;
  return { ...app, adapters, services: createServices(adapters) };
}

export async function relaunchApp<
  App extends Pick<TestApp, 'adapters' | 'services'>,
>(app: App): Promise<App> {
  const restartedApp = restartProcess(app);
  await restartedApp.services.launch();
  return restartedApp;
}

export async function buildRingingJourney({
  isOnline = true,
} = {}): Promise<TestJourney> {
  const app = await buildTestJourney();
  await setOnline(app, isOnline);
  await triggerStopCheckIn(app);
  return app;
}

/** Coarse fixes on transit start no rule, however long they last. */
export async function buildBacklog(pointCount: number): Promise<TestJourney> {
  const app = await buildTestJourney({ mode: 'transit' });
  await setOnline(app, false);
  await repeatFix(app, (pointCount - 1) * SAMPLING_INTERVAL_MS, {
    accuracyM: 500,
  });
  return app;
}
