import type { LatLng } from '../location.ts';

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/**
 * A position as a unit vector from the Earth's centre. Unlike latitude and
 * longitude, it has no discontinuity at the antimeridian or the poles.
 */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export function toVector({ lat, lng }: LatLng): Vector {
  const cosLat = Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: cosLat * Math.cos(lng * RADIANS_PER_DEGREE),
    y: cosLat * Math.sin(lng * RADIANS_PER_DEGREE),
    z: Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

export function toLatLng({ x, y, z }: Vector): LatLng {
  return {
    lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE,
    lng: Math.atan2(y, x) / RADIANS_PER_DEGREE,
  };
}

function getDotProduct(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

function getWeightedSum(
  a: Vector,
  aWeight: number,
  b: Vector,
  bWeight: number,
): Vector {
  return {
    x: a.x * aWeight + b.x * bWeight,
    y: a.y * aWeight + b.y * bWeight,
    z: a.z * aWeight + b.z * bWeight,
  };
}

export function getArcLengthM(start: Vector, end: Vector): number {
  const chord = getWeightedSum(end, 1, start, -1);
  const halfChord = Math.sqrt(getDotProduct(chord, chord)) / 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, halfChord));
}

/** Returns the unit tangent at `start` towards `end`; zero when they coincide. */
export function getTangent(start: Vector, end: Vector): Vector {
  const chord = getWeightedSum(end, 1, start, -1);
  const { x, y, z } = getWeightedSum(
    chord,
    1,
    start,
    -getDotProduct(chord, start),
  );
  const length = Math.sqrt(x * x + y * y + z * z) || 1;
  return { x: x / length, y: y / length, z: z / length };
}

export function moveAlongArc(
  start: Vector,
  tangent: Vector,
  distanceM: number,
): Vector {
  const angle = distanceM / EARTH_RADIUS_M;
  return getWeightedSum(start, Math.cos(angle), tangent, Math.sin(angle));
}

/** Returns the signed distance from `start` to the projection of `target` on the great circle. */
export function getAlongTrackDistanceM(
  start: Vector,
  tangent: Vector,
  target: Vector,
): number {
  return (
    EARTH_RADIUS_M *
    Math.atan2(getDotProduct(target, tangent), getDotProduct(target, start))
  );
}

export function getDistanceM(from: LatLng, to: LatLng): number {
  return getArcLengthM(toVector(from), toVector(to));
}

export function interpolatePosition(
  from: LatLng,
  to: LatLng,
  fraction: number,
): LatLng {
  const start = toVector(from);
  const end = toVector(to);
  return toLatLng(
    moveAlongArc(
      start,
      getTangent(start, end),
      getArcLengthM(start, end) * fraction,
    ),
  );
}

/** `bearingDeg` is clockwise from north. */
export function movePosition(
  origin: LatLng,
  bearingDeg: number,
  distanceM: number,
): LatLng {
  const north = toVector({ lat: origin.lat + 90, lng: origin.lng });
  const east = toVector({ lat: 0, lng: origin.lng + 90 });
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const tangent = getWeightedSum(
    north,
    Math.cos(bearing),
    east,
    Math.sin(bearing),
  );
  return toLatLng(moveAlongArc(toVector(origin), tangent, distanceM));
}
