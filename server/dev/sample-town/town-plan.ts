// The town is planned with straight lines and convex blocks. `projection.ts` then bends the plane.
import type { OsmTags } from '../../src/region-import/osm/osm.types.ts';
import {
  type Axis,
  CENTER,
  clipPolygon,
  createRectangle,
  type Point,
  type Polygon,
  type Range,
  type Segment,
} from './plane-geometry.ts';
import { createRandom, type Random } from './random.ts';

const SEED = 7;
const RADIUS_M = 1800;

export const RIVER: Axis = { origin: { x: 0, y: -680 }, angle: 0.1 };
export const RAILWAY: Axis = { origin: { x: -790, y: 590 }, angle: 0.93 };

/** The distance from each center line to the nearest blocks. */
export const RIVER_MARGIN_M = 75;
export const RAILWAY_MARGIN_M = 36;

export interface TownPlan {
  random: Random;
  /** The mean radius of the built-up area. */
  radiusM: number;
  /** The seafront road, with the land on its left. */
  seafront: Axis;
  /** All land, which extends beyond the extract's bounds. */
  outline: Polygon;
}

export interface Street extends Segment {
  tags: OsmTags;
}

export interface Shape {
  type: 'point' | 'line' | 'area' | 'rectangle';
  points: Point[];
  tags: OsmTags;
}

export function createTownPlan(areaScale: number): TownPlan {
  const radiusM = RADIUS_M * Math.sqrt(areaScale);
  const seafront = { origin: { x: radiusM * 0.88, y: 0 }, angle: 1.45 };
  const range: Range = [-radiusM * 1.4, radiusM * 1.4];
  return {
    random: createRandom(SEED),
    radiusM,
    seafront,
    outline: clipPolygon(
      createRectangle({ origin: CENTER, angle: 0 }, range, range),
      seafront,
    ),
  };
}
