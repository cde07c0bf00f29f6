import { getDistanceM, type LatLng } from '../../domain/index.ts';
import type { Bounds } from './region.types.ts';

export const METERS_PER_DEGREE = getDistanceM(
  { lat: 0, lng: 0 },
  { lat: 1, lng: 0 },
);

export function expandBounds(
  { west, south, east, north }: Bounds,
  marginM: number,
): Bounds {
  const latMargin = marginM / METERS_PER_DEGREE;
  const lngMargin = latMargin / Math.cos((north * Math.PI) / 180);
  return {
    west: west - lngMargin,
    south: south - latMargin,
    east: east + lngMargin,
    north: north + latMargin,
  };
}

export function getBoundsAround({ lat, lng }: LatLng, radiusM: number): Bounds {
  return expandBounds(
    { west: lng, south: lat, east: lng, north: lat },
    radiusM,
  );
}

export function hasOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first.west <= second.east &&
    second.west <= first.east &&
    first.south <= second.north &&
    second.south <= first.north
  );
}

/** The closed outline of `bounds`, clockwise from the north-west corner. */
export function getBoundsRing({
  west,
  south,
  east,
  north,
}: Bounds): [lng: number, lat: number][] {
  return [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
    [west, north],
  ];
}
