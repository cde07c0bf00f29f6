import {
  getBounds,
  getRingAreaM2,
  isInsideBounds,
  isInsideRing,
  isRing,
} from './geometry.ts';
import { joinLines } from './join-lines.ts';
import type { Position, Ring } from './osm.types.ts';

/** Joins member ways into rings. A ring that the extract cuts open is dropped, because its interior is unknown. */
export function assembleRings(lines: Position[][]): Ring[] {
  return joinLines(lines, { isDirected: false }).filter(isRing);
}

/** Makes each inner ring a hole of the smallest outer ring that contains it. */
export function assemblePolygons(
  outerRings: Ring[],
  innerRings: Ring[],
): Ring[][] {
  const polygons = outerRings
    .map(outerRing => ({
      outerRing,
      holes: [] as Ring[],
      bounds: getBounds(outerRing),
      areaM2: getRingAreaM2(outerRing),
    }))
    .sort((first, second) => first.areaM2 - second.areaM2);
  for (const innerRing of innerRings) {
    const position = innerRing[0]!;
    polygons
      .find(
        ({ outerRing, bounds }) =>
          isInsideBounds(position, bounds) && isInsideRing(position, outerRing),
      )
      ?.holes.push(innerRing);
  }
  return polygons.map(({ outerRing, holes }) => [outerRing, ...holes]);
}
