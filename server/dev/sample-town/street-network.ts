import { createSpatialIndex } from '../../src/region-import/spatial-index.ts';
import {
  findCrossing,
  getAxis,
  getBoundingBox,
  getDistance,
  interpolatePoint,
  listSegments,
  type Point,
  projectPoint,
  type Segment,
  shiftAxis,
} from './plane-geometry.ts';
import { RIVER, RIVER_MARGIN_M, type Shape, type Street } from './town-plan.ts';

const BRIDGE_HALF_LENGTH_M = RIVER_MARGIN_M - 15;

/** Turns streets into lines that share a point wherever they meet, with bridges over the river. */
export function connectStreets(streets: Street[]): Shape[] {
  const sections = streets.flatMap(splitAtRiver);
  const findNearbySections = createSpatialIndex(sections, ({ start, end }) =>
    getBoundingBox([start, end]),
  );
  return sections.map(section => {
    const junctions = findNearbySections(
      getBoundingBox([section.start, section.end]),
    )
      .filter(other => findCrossing(other, getAxis(section)))
      .flatMap(other => findCrossing(section, getAxis(other)) ?? []);
    return {
      type: 'line',
      points: insertPoints(section, junctions),
      tags: section.tags,
    };
  });
}

function splitAtRiver(street: Street): Street[] {
  const abutments = [BRIDGE_HALF_LENGTH_M, -BRIDGE_HALF_LENGTH_M].flatMap(
    leftM => findCrossing(street, shiftAxis(RIVER, leftM)) ?? [],
  );
  return listSegments(insertPoints(street, abutments)).map(section => {
    const isBridge =
      Math.abs(projectPoint(RIVER, interpolatePoint(section, 0.5)).leftM) <
      BRIDGE_HALF_LENGTH_M;
    return {
      ...section,
      tags: isBridge
        ? { ...street.tags, bridge: 'yes', layer: '1' }
        : street.tags,
    };
  });
}

function insertPoints({ start, end }: Segment, points: Point[]): Point[] {
  return [
    start,
    ...points.toSorted(
      (first, second) => getDistance(start, first) - getDistance(start, second),
    ),
    end,
  ];
}
