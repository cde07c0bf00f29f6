import type { Bounds } from './region.types.ts';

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
