import {
  applyPoints,
  createDetectionState,
  getFinding,
  movePosition,
  prepareJourneyPlan,
  toTimestamp,
} from '../index.ts';

export const START_MS = Date.parse('2027-01-08T22:00:00.000Z');
const ORIGIN = { lat: 28.1, lng: -15.4 };

export const getTimeMs = elapsedS => START_MS + Math.round(elapsedS * 1000);

export const getTimestamp = elapsedS => toTimestamp(getTimeMs(elapsedS));

export const createPosition = (northM, eastM = 0) =>
  movePosition(movePosition(ORIGIN, 0, northM), 90, eastM);

/** By default a walk of 2,000 m due north, planned at 1 m/s. */
export function createPlan(overrides = {}) {
  return prepareJourneyPlan({
    mode: 'walk',
    destination: createPosition(2000),
    routeGeometry: [createPosition(0), createPosition(2000)],
    distanceM: 2000,
    durationS: 2000,
    startedAtMs: START_MS,
    routeVersion: 1,
    ...overrides,
  });
}

export function createPoint(
  elapsedS,
  { northM = 0, eastM = 0, ...overrides } = {},
) {
  return {
    ...createPosition(northM, eastM),
    accuracyM: 5,
    speedMps: 0,
    recordedAt: getTimestamp(elapsedS),
    ...overrides,
  };
}

/** One point every 15 s from `fromS`, and one at `toS`. `fields` may be a function of the time. */
export function createPoints(fromS, toS, fields = {}) {
  const timesS = Array.from(
    { length: Math.ceil((toS - fromS) / 15) },
    (_, index) => fromS + index * 15,
  );
  return [...timesS, toS].map(timeS =>
    createPoint(timeS, typeof fields === 'function' ? fields(timeS) : fields),
  );
}

export function createDetection(points, plan = createPlan()) {
  return applyPoints(createDetectionState(null), points, plan);
}

export function detectFinding(points, plan = createPlan()) {
  return getFinding(
    createDetection(points, plan),
    plan,
    Date.parse(points.at(-1).recordedAt),
  );
}
