import { findMinimum } from '../../src/region-import/find-minimum.ts';
import { listStreetNames } from './names.ts';
import {
  type Axis,
  CENTER,
  containsPoint,
  getAxis,
  getCenter,
  getChord,
  getDistance,
  getPoint,
  getRange,
  listEdges,
  type Point,
  type Polygon,
  type Segment,
  splitPolygon,
} from './plane-geometry.ts';
import { type Site, SITES } from './sites.ts';
import type { Street, TownPlan } from './town-plan.ts';

const OLD_TOWN_RADIUS_M = 620;

type Zone = 'oldTown' | 'suburb' | 'countryside';

const MAX_BLOCK_SIZES: Record<Zone, { lengthM: number; widthM: number }> = {
  oldTown: { lengthM: 190, widthM: 125 },
  suburb: { lengthM: 330, widthM: 140 },
  countryside: { lengthM: 480, widthM: 330 },
};

export interface Block {
  polygon: Polygon;
  zone: Zone;
  site?: Site;
}

export function getZone({ radiusM }: TownPlan, point: Point): Zone {
  const distanceM = getDistance(CENTER, point);
  if (distanceM < OLD_TOWN_RADIUS_M) {
    return 'oldTown';
  }
  const edgeDistanceM =
    radiusM * (1 + 0.09 * Math.sin(5 * Math.atan2(point.y, point.x)));
  return distanceM < edgeDistanceM ? 'suburb' : 'countryside';
}

/** Cuts each district in two until its parts are blocks. A cut that serves the town is a street. */
export function subdivideDistricts(
  plan: TownPlan,
  districts: Polygon[],
): { blocks: Block[]; streets: Street[] } {
  const blocks: Block[] = [];
  const cuts: Segment[] = [];
  const queue = [...districts];
  for (const polygon of queue) {
    const block = {
      polygon,
      zone: getZone(plan, getCenter(polygon)),
      site: SITES.find(({ position }) => containsPoint(polygon, position)),
    };
    const cutAxis = fitsSite(block) ? undefined : findCutAxis(plan, block);
    if (!cutAxis) {
      blocks.push(block);
      continue;
    }
    queue.push(...splitPolygon(polygon, cutAxis));
    if (
      [getCenter(polygon), ...polygon].some(
        point => getZone(plan, point) !== 'countryside',
      )
    ) {
      cuts.push(getChord(polygon, cutAxis));
    }
  }
  const names = plan.random.shuffleItems(listStreetNames());
  return {
    blocks,
    streets: cuts.map((cut, index) =>
      createStreet(plan, cut, names[index % names.length]!),
    ),
  };
}

function fitsSite({ polygon, site }: Block): boolean {
  const center = getCenter(polygon);
  return (
    site !== undefined &&
    polygon.every(point => getDistance(point, center) < site.radiusM)
  );
}

function findCutAxis(
  { random }: TownPlan,
  { polygon, zone }: Block,
): Axis | undefined {
  const lengthAxis = getAxis(
    findMinimum(
      listEdges(polygon),
      ({ start, end }) => -getDistance(start, end),
    ),
  );
  const limits: [Axis, number][] = [
    [lengthAxis, MAX_BLOCK_SIZES[zone].lengthM],
    [
      { ...lengthAxis, angle: lengthAxis.angle + Math.PI / 2 },
      MAX_BLOCK_SIZES[zone].widthM,
    ],
  ];
  const maxSkew = zone === 'oldTown' ? 0.16 : 0.04;
  for (const [axis, limitM] of limits) {
    const [startM, endM] = getRange(polygon, axis);
    if (endM - startM > limitM) {
      return {
        origin: getPoint(
          { ...axis, origin: getCenter(polygon) },
          (endM - startM) * random.getNumber(-0.08, 0.08),
        ),
        angle: axis.angle + Math.PI / 2 + random.getNumber(-maxSkew, maxSkew),
      };
    }
  }
  return undefined;
}

function createStreet(plan: TownPlan, cut: Segment, name: string): Street {
  const isInOldTown = [cut.start, cut.end].every(
    point => getZone(plan, point) === 'oldTown',
  );
  const isOneWay = isInOldTown && plan.random.getBoolean(0.4);
  return {
    ...cut,
    tags: {
      highway: 'residential',
      name,
      oneway: isOneWay ? 'yes' : undefined,
    },
  };
}
