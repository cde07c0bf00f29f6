import fc from 'fast-check';
import { movePosition } from '../sphere.ts';

export const createNumberArbitrary = (min, max) =>
  fc
    .integer({ min: 0, max: 1e9 })
    .map(step => min + ((max - min) * step) / 1e9);

/** Anywhere, with extra weight on the antimeridian and the poles. */
export const positionArbitrary = fc.record({
  lat: fc.oneof(
    createNumberArbitrary(-90, 90),
    fc.constantFrom(-89.999, 78, 90),
  ),
  lng: fc.oneof(
    createNumberArbitrary(-180, 180),
    fc.constantFrom(-180, 179.999),
  ),
});

/** A random walk that crosses itself and repeats vertices. */
export const routeGeometryArbitrary = fc
  .tuple(
    positionArbitrary,
    fc.array(
      fc.tuple(
        createNumberArbitrary(0, 360),
        fc.constantFrom(0, 3, 40, 150, 900),
      ),
      {
        minLength: 1,
        maxLength: 80,
        size: 'max',
      },
    ),
  )
  .map(([start, steps]) =>
    steps.reduce(
      (vertices, [bearingDeg, distanceM]) => [
        ...vertices,
        movePosition(vertices.at(-1), bearingDeg, distanceM),
      ],
      [start],
    ),
  );
