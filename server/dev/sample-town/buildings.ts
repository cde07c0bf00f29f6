import type { OsmTags } from '../../src/region-import/osm/osm.types.ts';
import { createSpatialIndex } from '../../src/region-import/spatial-index.ts';
import { type Block, getZone } from './blocks.ts';
import {
  arePolygonsDisjoint,
  containsPoint,
  createRectangle,
  getAxis,
  getBoundingBox,
  getDistance,
  getPoint,
  insetPolygon,
  type Polygon,
  type Range,
} from './plane-geometry.ts';
import type { Shape, Street, TownPlan } from './town-plan.ts';
import { listVenueTags } from './venues.ts';

const MIN_SETBACK_M = 7;
const RETRY_STEP_M = 7;

type LotSize = Record<'widthM' | 'depthM' | 'gapM' | 'setbackM', Range>;

const OLD_TOWN_LOT: LotSize = {
  widthM: [14, 30],
  depthM: [15, 24],
  gapM: [0.2, 0.6],
  setbackM: [8, 9],
};
const SUBURBAN_LOT: LotSize = {
  widthM: [16, 38],
  depthM: [12, 15],
  gapM: [4, 8],
  setbackM: [12, 14],
};

/** Lines both sides of each street with numbered buildings, and puts the venues into some of them. */
export function createBuildings(
  plan: TownPlan,
  streets: Street[],
  blocks: Block[],
): Shape[] {
  const reserveFootprint = createFootprintAllocator(blocks);
  const lastHouseNumbers = new Map<string, number>();
  const buildings: Shape[] = [];
  const shopBuildings: Shape[] = [];

  for (const street of streets) {
    for (const side of ['left', 'right'] as const) {
      for (const points of reserveLots(plan, street, side, reserveFootprint)) {
        const key = `${street.tags.name} ${side}`;
        const houseNumber =
          (lastHouseNumbers.get(key) ?? (side === 'left' ? -1 : 0)) + 2;
        lastHouseNumbers.set(key, houseNumber);
        const building: Shape = {
          type: 'rectangle',
          points,
          tags: createAddressTags(street, houseNumber),
        };
        buildings.push(building);
        if (
          street.tags.highway !== 'residential' ||
          getZone(plan, points[0]!) === 'oldTown'
        ) {
          shopBuildings.push(building);
        }
      }
    }
  }
  assignVenues(plan.random.shuffleItems(shopBuildings));
  return buildings;
}

function reserveLots(
  plan: TownPlan,
  street: Street,
  side: 'left' | 'right',
  reserveFootprint: (footprint: Polygon) => boolean,
): Polygon[] {
  const { getNumber } = plan.random;
  const axis = getAxis(street);
  const footprints: Polygon[] = [];
  for (
    let startM = MIN_SETBACK_M + 1;
    startM < getDistance(street.start, street.end);
  ) {
    const lot =
      getZone(plan, getPoint(axis, startM)) === 'oldTown'
        ? OLD_TOWN_LOT
        : SUBURBAN_LOT;
    const endM = startM + getNumber(...lot.widthM);
    const frontM = getNumber(...lot.setbackM);
    const backM = frontM + getNumber(...lot.depthM);
    const footprint = createRectangle(
      axis,
      [startM, endM],
      side === 'left' ? [frontM, backM] : [-backM, -frontM],
    );
    if (reserveFootprint(footprint)) {
      footprints.push(footprint);
      startM = endM + getNumber(...lot.gapM);
    } else {
      startM += RETRY_STEP_M;
    }
  }
  return footprints;
}

/** Returns a function that reserves a footprint if it lies on free building land, and says whether it did. */
function createFootprintAllocator(
  blocks: Block[],
): (footprint: Polygon) => boolean {
  const plots = blocks
    .filter(({ zone, site }) => zone !== 'countryside' && !site)
    .map(({ polygon }) => ({
      outline: insetPolygon(polygon, MIN_SETBACK_M),
      footprints: [] as Polygon[],
    }))
    .filter(({ outline }) => outline.length > 0);
  const findNearbyPlots = createSpatialIndex(plots, ({ outline }) =>
    getBoundingBox(outline),
  );

  return footprint => {
    const plot = findNearbyPlots(getBoundingBox(footprint)).find(
      ({ outline }) => footprint.every(point => containsPoint(outline, point)),
    );
    if (
      !plot?.footprints.every(other => arePolygonsDisjoint(footprint, other))
    ) {
      return false;
    }
    plot.footprints.push(footprint);
    return true;
  };
}

function createAddressTags(street: Street, houseNumber: number): OsmTags {
  return {
    building: 'yes',
    'addr:housenumber': String(houseNumber),
    'addr:street': street.tags.name,
    'addr:city': 'Larkhaven',
  };
}

function assignVenues(buildings: Shape[]): void {
  for (const [index, venueTags] of listVenueTags().entries()) {
    const building = buildings[index]!;
    building.tags = { ...building.tags, ...venueTags };
  }
}
