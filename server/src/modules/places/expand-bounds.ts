import { EARTH_RADIUS_M, type LatLng } from '../../domain/index.ts';
import type { Bounds } from '../regions/region.types.ts';

const RADIANS_PER_DEGREE = Math.PI / 180;

export function expandBounds(
  { west, south, east, north }: Bounds,
  marginM: number,
): Bounds {
  const latMargin = marginM / EARTH_RADIUS_M / RADIANS_PER_DEGREE;
  const lngMargin = latMargin / Math.cos(north * RADIANS_PER_DEGREE);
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
