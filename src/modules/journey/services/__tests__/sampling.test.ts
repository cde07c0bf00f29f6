import {
  getPosition,
  ORIGIN,
} from '../../../../../test/factories/location.factory';
import {
  buildTestJourney,
  emitFix,
  ROUTES,
  selectState,
  type TestJourney,
} from '../../../../../test/factories/simulation';
import { START_TIME_MS } from '../../../../../test/fakes/fake-clock';
import { toTimestamp } from '../../../../core/domain';
import { selectUser } from '../../../auth/store/session.selector';
import { selectUnsentWork } from '../../../sync/store/sync.selector';
import { selectAlert } from '../../store/delivery.selector';
import {
  selectActiveRecipients,
  selectJourney,
  selectRecipients,
} from '../../store/journey.selector';
import {
  selectPosition,
  selectProgress,
  selectRoute,
} from '../../store/progress.selector';

jest.useFakeTimers();

async function getUploadedPoints({ services, api }: TestJourney) {
  await services.journey.retrySync();
  return api.receivedPoints;
}

it.each([
  [14_999, 0, 1],
  [15_000, 0, 2],
  [5000, 24.99, 1],
  [5000, 25.01, 2],
])(
  'a second fix after %i ms and %d m makes %i samples',
  async (delayMs, distanceM, expectedCount) => {
    const app = await buildTestJourney();
    await emitFix(app, 0);

    await emitFix(app, delayMs, getPosition(distanceM));

    expect(await getUploadedPoints(app)).toHaveLength(expectedCount);
  },
);

it('dates a point by the age of its fix', async () => {
  const app = await buildTestJourney();

  await emitFix(app, 10_000, { ageMs: 4000 });

  expect(await getUploadedPoints(app)).toMatchObject([
    { recordedAt: toTimestamp(START_TIME_MS + 6000) },
  ]);
});

it.each([
  ['at (0, 0)', { lat: 0, lng: 0 }],
  ['with a negative accuracy', { accuracyM: -1 }],
  ['cached over 10 min before the start', { ageMs: 600_001 }],
])('skips a fix %s', async (_name, fix) => {
  const app = await buildTestJourney();

  await emitFix(app, 0, fix);

  expect(await getUploadedPoints(app)).toEqual([]);
});

it('uploads the battery level', async () => {
  const app = await buildTestJourney();

  await emitFix(app, 5000, { batteryLevel: 0.12 });

  expect(app.server.getRequestBodies(ROUTES.points)).toMatchObject([
    { batteryLevel: 0.12 },
  ]);
});

it('moves the position on a fix that is not sampled', async () => {
  const app = await buildTestJourney();
  await emitFix(app, 0);

  await emitFix(app, 5000, getPosition(7));

  expect(selectState(app, selectPosition)).toMatchObject(getPosition(7));
});

it('keeps the position on an older fix', async () => {
  const app = await buildTestJourney();
  await emitFix(app, 10_000);

  await emitFix(app, 1000, { ...getPosition(100), ageMs: 5000 });

  expect(selectState(app, selectPosition)).toMatchObject(ORIGIN);
});

it('keeps the position on an impossible jump', async () => {
  const app = await buildTestJourney();
  await emitFix(app, 0);

  await emitFix(app, 5000, getPosition(50_000));
  await emitFix(app, 5000, getPosition(50_001));

  expect(selectState(app, selectPosition)).toMatchObject(ORIGIN);
});

it('reduces the remaining time with progress along the route', async () => {
  const app = await buildTestJourney({ durationS: 1000 });

  await emitFix(app, 0, getPosition(700));

  expect(selectState(app, selectProgress)).toMatchObject({
    remainingDistanceM: 700,
    remainingDurationMs: 500_000,
  });
});

it('keeps every selector but the position and the progress stable across an uploaded point', async () => {
  const app = await buildTestJourney();
  await app.services.journey.sendAlert();
  const { store } = app.services;
  const selectors = [
    selectUser,
    selectJourney,
    selectRoute,
    selectRecipients,
    selectActiveRecipients,
    selectAlert,
    selectUnsentWork,
  ];
  const values = new Set(selectors.map(selector => selector(store.getState())));
  store.subscribe(() =>
    selectors.forEach(selector => values.add(selector(store.getState()))),
  );

  await emitFix(app, 15_000, getPosition(20));

  expect(values.size).toBe(selectors.length);
});
