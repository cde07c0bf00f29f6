import {
  buildTestApp,
  openJourneyOnServer,
  type TestApp,
} from '../../../test/factories/services.factory';
import {
  buildTestJourney,
  emitFix,
  relaunchApp,
  repeatFix,
  ROUTES,
  selectState,
  setOnline,
} from '../../../test/factories/simulation';
import { createFakeAdapters } from '../../../test/fakes/fake-adapters';
import { createFakeKeyValueStorage } from '../../../test/fakes/fake-storage';
import { MINUTE_MS, toTimestamp } from '../../core/domain';
import { selectUser } from '../../modules/auth/store/session.selector';
import { selectRingingCheckIn } from '../../modules/check-in/store/check-in.selector';
import {
  selectJourney,
  selectRecipients,
} from '../../modules/journey/store/journey.selector';
import {
  selectPosition,
  selectRoute,
} from '../../modules/journey/store/progress.selector';
// What storage version 1 wrote 45 s into an offline taxi journey: three points
// at one position, an alert and "I'm safe", all unsent. Never edit this file:
// if a test fails on it, the stored data needs a migration.
import storedEntries from './storage-v1.json';

jest.useFakeTimers();

const DEVICE_TIME_MS = Date.parse('2027-01-08T23:30:43.000Z');
const POSITION = { lat: 28.13, lng: -15.44 };

async function launchOffline() {
  const adapters = {
    ...createFakeAdapters(),
    keyValueStorage: createFakeKeyValueStorage(Object.entries(storedEntries)),
  };
  adapters.clock.setTimeMs(DEVICE_TIME_MS);
  adapters.server.isReachable = false;
  const app = await buildTestApp({ user: null, adapters });
  return { ...app, api: openJourneyOnServer(app) };
}

function listFieldPaths(value: unknown, prefix = ''): string[] {
  return Object.entries(value instanceof Object ? value : {}).flatMap(
    ([key, child]) => [
      prefix + key,
      ...listFieldPaths(child, `${prefix}${key}.`),
    ],
  );
}

const listStatePaths = (app: TestApp) => selectState(app, listFieldPaths);

it('restores the session', async () => {
  expect(selectState(await launchOffline(), selectUser)).toMatchObject({
    id: 'user-1',
    phoneE164: '+447700900123',
    displayName: 'Maya',
  });
});

it('restores the clock offset', async () => {
  const { services } = await launchOffline();

  expect(toTimestamp(services.serverClock.getTimeMs())).toBe(
    '2027-01-08T23:30:45.000Z',
  );
});

it('restores the journey', async () => {
  expect(selectState(await launchOffline(), selectJourney)).toMatchObject({
    id: 'journey-1',
    mode: 'taxi',
    vehicle: {
      plate: 'AB12 CDE',
      description: 'Blue Prius',
      driverName: 'Luis',
    },
    shareUrl: 'https://api.waylight.test/t/share-token',
    startedAt: '2027-01-08T23:30:00.000Z',
    timeZone: 'Europe/London',
    destinationLabel: 'Central Station',
  });
});

it('restores the recipients', async () => {
  expect(selectState(await launchOffline(), selectRecipients)).toMatchObject([
    { name: 'Mum', phoneE164: '+447700900201' },
    { name: 'Jo', phoneE164: '+447700900202' },
  ]);
});

it('restores the route', async () => {
  const destination = { lat: 28.1426, lng: -15.44 };

  expect(selectState(await launchOffline(), selectRoute)).toMatchObject({
    destination,
    routeGeometry: [POSITION, destination],
    distanceM: 1400,
    durationS: 1020,
    routeVersion: 1,
  });
});

it('restores the position', async () => {
  expect(selectState(await launchOffline(), selectPosition)).toMatchObject({
    ...POSITION,
    recordedAt: '2027-01-08T23:30:45.000Z',
  });
});

it('resumes tracking', async () => {
  const { adapters } = await launchOffline();

  expect(adapters.locationTracker.isTracking).toBe(true);
});

it('continues the stop timer from its stored 15 s', async () => {
  const app = await launchOffline();

  await repeatFix(app, 8 * MINUTE_MS - 15_000, POSITION);

  expect(selectState(app, selectRingingCheckIn)?.reason).toBe('stop');
});

it('sends the unsent commands with their stored ids and times', async () => {
  const app = await launchOffline();

  await setOnline(app, true);

  const occurredAt = '2027-01-08T23:30:15.000Z';
  expect(app.server.requests.slice(0, 2)).toMatchObject([
    {
      route: ROUTES.alert,
      body: { id: 'f50f854c-b0e8-42bb-8146-49b45de7d9df', occurredAt },
    },
    {
      route: ROUTES.resolve,
      body: {
        id: '47c72983-9355-4780-9df2-b746327cc1d4',
        occurredAt,
        point: { ...POSITION, recordedAt: occurredAt },
      },
    },
  ]);
});

it('uploads the queued points', async () => {
  const app = await launchOffline();

  await setOnline(app, true);

  const point = { ...POSITION, accuracyM: 10, speedMps: 0 };
  expect(app.api.receivedPoints).toEqual([
    { ...point, recordedAt: '2027-01-08T23:30:15.000Z' },
    { ...point, recordedAt: '2027-01-08T23:30:30.000Z' },
    { ...point, recordedAt: '2027-01-08T23:30:45.000Z' },
  ]);
});

it('lacks no field that the current version stores', async () => {
  const currentApp = await buildTestJourney();
  await setOnline(currentApp, false);
  await emitFix(currentApp, 0);
  await currentApp.services.journey.sendAlert();
  await currentApp.services.journey.resolveAlert();
  const expectedPaths = listStatePaths(await relaunchApp(currentApp));

  const restoredPaths = listStatePaths(await launchOffline());

  expect(expectedPaths).toContain('journey.record.commands.1.answerPoint.lat');
  expect(expectedPaths.filter(path => !restoredPaths.includes(path))).toEqual(
    [],
  );
});
