import type { Bounds } from '../../src/modules/regions/region.types.ts';
import { CENTRE, type Point, projectPoint } from './plane-geometry.ts';
import { RIVER } from './town-plan.ts';

/** On the Dogger Bank in the North Sea, over 150 km from any real town. */
export const SAMPLE_TOWN_CENTRE = { lat: 54.75, lng: 2.25 };

const METRES_PER_DEGREE_LAT = 111_320;
const METRES_PER_DEGREE_LNG =
  METRES_PER_DEGREE_LAT * Math.cos((SAMPLE_TOWN_CENTRE.lat * Math.PI) / 180);

const WARPED_CENTRE = warpPoint(CENTRE);

/** Converts a point of the plan to coordinates. `CENTRE` maps to `SAMPLE_TOWN_CENTRE`. */
export function getCoordinates(point: Point): { lat: number; lon: number } {
  const { x, y } = warpPoint(point);
  return {
    lat: SAMPLE_TOWN_CENTRE.lat + (y - WARPED_CENTRE.y) / METRES_PER_DEGREE_LAT,
    lon: SAMPLE_TOWN_CENTRE.lng + (x - WARPED_CENTRE.x) / METRES_PER_DEGREE_LNG,
  };
}

export function getTownBounds(halfWidthM: number): Bounds {
  const { lat, lng } = SAMPLE_TOWN_CENTRE;
  return {
    west: lng - halfWidthM / METRES_PER_DEGREE_LNG,
    south: lat - halfWidthM / METRES_PER_DEGREE_LAT,
    east: lng + halfWidthM / METRES_PER_DEGREE_LNG,
    north: lat + halfWidthM / METRES_PER_DEGREE_LAT,
  };
}

/** A smooth displacement that curves the streets and the coast, and makes the river meander. */
function warpPoint(point: Point): Point {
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
