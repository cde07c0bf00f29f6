import { area } from '@turf/area';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import polylabel from 'polylabel';
import type { Bounds } from '../../modules/regions/region.types.ts';
import { findMinimum } from '../find-minimum.ts';
import type { OsmGeometry, Position, Ring } from './osm.types.ts';

/** About 5 m. */
const LABEL_PRECISION_DEGREES = 0.00005;

export function getBounds(positions: Iterable<Position>): Bounds {
  const bounds = {
    west: Infinity,
    south: Infinity,
    east: -Infinity,
    north: -Infinity,
  };
  for (const [lng, lat] of positions) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lng);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export function isInsideBounds(
  [lng, lat]: Position,
  { west, south, east, north }: Bounds,
): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

export function isInsideRing(position: Position, ring: Ring): boolean {
  return booleanPointInPolygon(position, {
    type: 'Polygon',
    coordinates: [ring],
  });
}

export function getRingAreaM2(ring: Ring): number {
  return area({ type: 'Polygon', coordinates: [ring] });
}

/** By the shoelace formula. An open `line` is closed from its end to its start. */
export function isClockwise(line: Position[]): boolean {
  const signedArea = line.reduce((sum, [lng, lat], index) => {
    const [nextLng, nextLat] = line[(index + 1) % line.length]!;
    return sum + (nextLng - lng) * (nextLat + lat);
  }, 0);
  return signedArea > 0;
}

export function isRing(line: Position[]): boolean {
  const [first, last] = [line[0]!, line.at(-1)!];
  return line.length >= 4 && first[0] === last[0] && first[1] === last[1];
}

export function listPositions(geometry: OsmGeometry): Position[] {
  switch (geometry.type) {
    case 'Point':
      return [geometry.coordinates];
    case 'LineString':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat(2);
  }
}

/** The middle vertex of a line, or the innermost position of an area's largest polygon. */
export function getRepresentativePosition(geometry: OsmGeometry): Position {
  if (geometry.type !== 'MultiPolygon') {
    const positions = listPositions(geometry);
    return positions[Math.floor(positions.length / 2)]!;
  }
  const largestPolygon = findMinimum(
    geometry.coordinates,
    ([outerRing]) => -getRingAreaM2(outerRing!),
  );
  const [lng, lat] = polylabel(largestPolygon, LABEL_PRECISION_DEGREES);
  return [lng!, lat!];
}
