import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createPosition } from '../../__tests__/detection.factory.ts';
import { getPositionAlongRoute, prepareRoute, splitRoute } from '../route.ts';
import { getDistanceM } from '../sphere.ts';
import {
  createNumberArbitrary,
  routeGeometryArbitrary,
} from './geometry.arbitrary.ts';

describe('prepareRoute', () => {
  it.each([0, 1])('gives no route for %d vertices', vertexCount => {
    expect(prepareRoute(Array(vertexCount).fill(createPosition(0)))).toBeNull();
  });
});

describe('getPositionAlongRoute', () => {
  const route = prepareRoute([
    createPosition(0),
    createPosition(100),
    createPosition(100),
    createPosition(100, 50),
  ]);

  it.each([
    [-10, 0, 0],
    [40, 40, 0],
    [100, 100, 0],
    [120, 100, 20],
    [999, 100, 50],
  ])('after %d m is %d m north and %d m east', (travelledM, northM, eastM) => {
    expect(
      getDistanceM(
        getPositionAlongRoute(route, travelledM),
        createPosition(northM, eastM),
      ),
    ).toBeCloseTo(0);
  });
});

describe('splitRoute', () => {
  it('gives parts of the travelled and the remaining length', () => {
    fc.assert(
      fc.property(
        routeGeometryArbitrary,
        createNumberArbitrary(0, 1),
        (routeGeometry, fraction) => {
          const route = prepareRoute(routeGeometry);
          const { travelled, remaining } = splitRoute(
            route,
            route.lengthM * fraction,
          );

          expect(prepareRoute(travelled).lengthM).toBeCloseTo(
            route.lengthM * fraction,
          );
          expect(prepareRoute(remaining).lengthM).toBeCloseTo(
            route.lengthM * (1 - fraction),
          );
        },
      ),
      { seed: 1 },
    );
  });
});
