import { findMinimum } from '../../src/region-import/find-minimum.ts';
import type { Block } from './blocks.ts';
import {
  type Axis,
  getAxis,
  getCenter,
  getDistance,
  getPoint,
  insetPolygon,
  interpolatePoint,
  listEdges,
  type Point,
  type Polygon,
  projectPoint,
} from './plane-geometry.ts';
import type { Shape, Street, TownPlan } from './town-plan.ts';

const LOOP_VERTEX_COUNT = 28;

/** The ground of a block, with the pond of a park or the building of an institution. */
export function createLandUse(
  { random }: TownPlan,
  { polygon, zone, site }: Block,
): Shape[] {
  if (site) {
    const centralShape: Shape =
      site.tags.leisure === 'park'
        ? {
            type: 'area',
            points: createLoop(polygon, 0.36),
            tags: { natural: 'water', water: 'pond' },
          }
        : {
            type: 'area',
            points: createHallFootprint(polygon),
            tags: { building: 'yes' },
          };
    return [
      { type: 'area', points: insetPolygon(polygon, 7), tags: site.tags },
      centralShape,
    ];
  }
  if (zone === 'countryside') {
    return [
      {
        type: 'area',
        points: insetPolygon(polygon, 5),
        tags: { landuse: random.getBoolean(0.2) ? 'forest' : 'farmland' },
      },
    ];
  }
  return [{ type: 'area', points: polygon, tags: { landuse: 'residential' } }];
}

/** A loop around the center of a site, with a path to the middle of each side. */
export function createSitePaths({ polygon, site }: Block): Street[] {
  if (!site) {
    return [];
  }
  const isPark = site.tags.leisure === 'park';
  const targets = isPark ? createLoop(polygon, 0.62) : [getCenter(polygon)];
  const entrances = listEdges(polygon).map(edge => {
    const start = interpolatePoint(edge, 0.5);
    return {
      start,
      end: findMinimum(targets, target => getDistance(start, target)),
    };
  });
  return [...entrances, ...(isPark ? listEdges(targets) : [])].map(segment => ({
    ...segment,
    tags: { highway: 'footway' },
  }));
}

/** An axis through the center of `polygon`, parallel to the nearest edge, and the distance to that edge. */
function measureInterior(polygon: Polygon): { axis: Axis; clearanceM: number } {
  const origin = getCenter(polygon);
  const nearestEdge = findMinimum(
    listEdges(polygon).map(getAxis),
    edge => projectPoint(edge, origin).leftM,
  );
  return {
    axis: { origin, angle: nearestEdge.angle },
    clearanceM: projectPoint(nearestEdge, origin).leftM,
  };
}

function createLoop(polygon: Polygon, scale: number): Point[] {
  const { axis, clearanceM } = measureInterior(polygon);
  return Array.from({ length: LOOP_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / LOOP_VERTEX_COUNT;
    const radiusM =
      clearanceM * scale * (1 + 0.12 * Math.sin(3 * angle + axis.angle));
    return getPoint(
      axis,
      1.3 * radiusM * Math.cos(angle),
      radiusM * Math.sin(angle),
    );
  });
}

/** A U-shaped building. */
function createHallFootprint(polygon: Polygon): Point[] {
  const { axis, clearanceM } = measureInterior(polygon);
  const unitM = clearanceM / 6;
  const corners = [
    [-5, -3],
    [-2, -3],
    [-2, -1],
    [2, -1],
    [2, -3],
    [5, -3],
    [5, 3],
    [-5, 3],
  ] as const;
  return corners.map(([along, left]) =>
    getPoint(axis, along * unitM, left * unitM),
  );
}
