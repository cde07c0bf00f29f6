import type { Bounds } from '../../src/modules/regions/region.types.ts';
import {
  CENTER,
  createRectangle,
  getAxis,
  getDistance,
  type Point,
  type Polygon,
  projectPoint,
} from './plane-geometry.ts';
import { RIVER } from './town-plan.ts';

/** On the Dogger Bank in the North Sea, over 150 km from any real town. */
export const SAMPLE_TOWN_CENTER = { lat: 54.75, lng: 2.25 };

const METERS_PER_DEGREE_LAT = 111_320;
const METERS_PER_DEGREE_LNG =
  METERS_PER_DEGREE_LAT * Math.cos((SAMPLE_TOWN_CENTER.lat * Math.PI) / 180);

const WARPED_CENTER = warpPoint(CENTER);

/** Converts a warped point to coordinates. The town center maps to `SAMPLE_TOWN_CENTER`. */
export function getCoordinates({ x, y }: Point): { lat: number; lon: number } {
  return {
    lat: SAMPLE_TOWN_CENTER.lat + (y - WARPED_CENTER.y) / METERS_PER_DEGREE_LAT,
    lon: SAMPLE_TOWN_CENTER.lng + (x - WARPED_CENTER.x) / METERS_PER_DEGREE_LNG,
  };
}

export function getTownBounds(halfWidthM: number): Bounds {
  const { lat, lng } = SAMPLE_TOWN_CENTER;
  return {
    west: lng - halfWidthM / METERS_PER_DEGREE_LNG,
    south: lat - halfWidthM / METERS_PER_DEGREE_LAT,
    east: lng + halfWidthM / METERS_PER_DEGREE_LNG,
    north: lat + halfWidthM / METERS_PER_DEGREE_LAT,
  };
}

/** A smooth displacement that curves the streets and the coast, and makes the river meander. */
export function warpPoint(point: Point): Point {
  const { x, y } = point;
  const { alongM, leftM } = projectPoint(RIVER, point);
  const meanderM =
    105 * Math.sin(alongM / 270 + 4) * Math.exp(-((leftM / 520) ** 2));
  return {
    x: x + 95 * Math.sin(y / 480 + 0.4) + 14 * Math.sin((x + y * 1.4) / 230),
    y:
      y +
      45 * Math.sin(x / 430 + 2) +
      13 * Math.sin((x * 1.3 - y) / 210) +
      meanderM,
  };
}

/** Warps a rectangle and restores its right angles. */
export function warpRectangle(rectangle: Polygon): Polygon {
  const [start, end, opposite] = rectangle.map(warpPoint) as [
    Point,
    Point,
    Point,
  ];
  const axis = getAxis({ start, end });
  return createRectangle(
    axis,
    [0, getDistance(start, end)],
    [0, projectPoint(axis, opposite).leftM],
  );
}
