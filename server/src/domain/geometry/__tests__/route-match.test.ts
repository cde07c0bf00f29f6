import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createPosition } from '../../__tests__/detection.factory.ts';
import { matchRoute } from '../route-match.ts';
import { getPositionAlongRoute, prepareRoute } from '../route.ts';
import { movePosition } from '../sphere.ts';
import {
  createNumberArbitrary,
  routeGeometryArbitrary,
} from './geometry.arbitrary.ts';

const createRoute = (...offsets) =>
  prepareRoute(offsets.map(offset => createPosition(...offset)));

const LOOP = createRoute([0, 0], [500, 0], [500, 500], [0, 500], [0, 0]);
const OUT_AND_BACK = createRoute([0], [1010], [0]);
const CROSSING = createRoute(
  [0, 0],
  [600, 0],
  [600, 300],
  [300, 300],
  [300, -300],
);

/** Follows `route` in steps of 25 m, each displaced by `noiseM`. */
function getMaxTrackingErrorM(route, noiseM) {
  let travelledM = 0;
  let maxErrorM = 0;
  for (let expectedM = 0; expectedM <= route.lengthM; expectedM += 25) {
    const position = movePosition(
      getPositionAlongRoute(route, expectedM),
      expectedM * 5.5,
      noiseM,
    );
    ({ travelledM } = matchRoute(route, position, travelledM));
    maxErrorM = Math.max(maxErrorM, Math.abs(travelledM - expectedM));
  }
  return maxErrorM;
}

function countValueReads(vertexCount) {
  const route = prepareRoute(
    Array.from({ length: vertexCount }, (_, index) =>
      createPosition(index * 20, 30 * Math.sin(index / 3)),
    ),
  );
  let readCount = 0;
  const values = new Proxy(route.values, {
    get(target, key) {
      readCount += 1;
      return target[key];
    },
  });
  const middleM = route.lengthM / 2;
  matchRoute(
    { ...route, values },
    getPositionAlongRoute(route, middleM),
    middleM - 25,
  );
  return readCount;
}

describe('matchRoute', () => {
  it('measures to a segment rather than its vertices', () => {
    expect(
      matchRoute(createRoute([0], [200_000]), createPosition(50_000, 30)),
    ).toEqual({
      travelledM: expect.closeTo(50_000),
      offsetM: expect.closeTo(30),
    });
  });

  it('measures to the last vertex beyond the end', () => {
    expect(
      matchRoute(createRoute([0], [100]), createPosition(130, 40)).offsetM,
    ).toBeCloseTo(50);
  });

  it.each([
    [
      'the antimeridian',
      { lat: 0, lng: 179.99 },
      { lat: 0, lng: -179.99 },
      { lat: 0, lng: 180 },
    ],
    [
      'the pole',
      { lat: 89.99, lng: 10 },
      { lat: 89.99, lng: -170 },
      { lat: 90, lng: 0 },
    ],
  ])('matches a segment across %s', (_name, start, end, middle) => {
    expect(matchRoute(prepareRoute([start, end]), middle)).toEqual({
      travelledM: expect.closeTo(1111.95),
      offsetM: expect.closeTo(0),
    });
  });

  it.each([
    ['a loop', LOOP],
    ['an out-and-back route', OUT_AND_BACK],
    ['a route that crosses itself', CROSSING],
  ])('stays on the right pass of %s with 10 m of noise', (_name, route) => {
    expect(getMaxTrackingErrorM(route, 10)).toBeLessThan(50);
  });

  it('stays on the outbound pass when the position drifts backwards', () => {
    expect(
      matchRoute(OUT_AND_BACK, createPosition(470), 500).travelledM,
    ).toBeCloseTo(470);
  });

  it('stays on the return pass after a gap', () => {
    expect(
      matchRoute(OUT_AND_BACK, createPosition(100), 1100).travelledM,
    ).toBeCloseTo(1920);
  });

  it('rejoins the route after a shortcut', () => {
    expect(
      matchRoute(LOOP, createPosition(250, 500), 250).travelledM,
    ).toBeCloseTo(1250, 0);
  });

  it('reads fewer values than a tenth of the vertices of a long route', () => {
    expect(countValueReads(50_000)).toBeLessThan(5000);
  });

  it('gives the same offset as a scan of every segment', () => {
    const fractionArbitrary = createNumberArbitrary(0, 1);
    fc.assert(
      fc.property(
        routeGeometryArbitrary,
        fractionArbitrary,
        fractionArbitrary,
        fc.constantFrom(0, 20, 400, 30_000),
        (routeGeometry, fraction, previousFraction, distanceM) => {
          const route = prepareRoute(routeGeometry);
          const position = movePosition(
            getPositionAlongRoute(route, route.lengthM * fraction),
            70,
            distanceM,
          );
          const offsetsM = routeGeometry
            .slice(1)
            .map(
              (end, index) =>
                matchRoute(prepareRoute([routeGeometry[index], end]), position)
                  .offsetM,
            );

          expect(
            matchRoute(route, position, route.lengthM * previousFraction)
              .offsetM,
          ).toBeCloseTo(Math.min(...offsetsM));
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
