import type { Bounds } from '../../src/modules/regions/region.types.ts';
import { getBounds } from '../../src/region-import/osm/geometry.ts';

/** Meters east and north of the town center. */
export interface Point {
  x: number;
  y: number;
}

/** A convex polygon, counterclockwise, with no repeated closing point. */
export type Polygon = Point[];

/** A directed line. `angle` is in radians, counterclockwise from east. */
export interface Axis {
  origin: Point;
  angle: number;
}

export interface Segment {
  start: Point;
  end: Point;
}

export type Range = [min: number, max: number];

export const CENTER: Point = { x: 0, y: 0 };

/** Absorbs rounding error where a street ends exactly on another. */
const TOLERANCE_M = 0.001;

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getAxis({ start, end }: Segment): Axis {
  return { origin: start, angle: Math.atan2(end.y - start.y, end.x - start.x) };
}

export function getPoint(
  { origin, angle }: Axis,
  alongM: number,
  leftM = 0,
): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return {
    x: origin.x + alongM * cos - leftM * sin,
    y: origin.y + alongM * sin + leftM * cos,
  };
}

/** The inverse of `getPoint`. */
export function projectPoint(
  { origin, angle }: Axis,
  point: Point,
): { alongM: number; leftM: number } {
  const { x, y } = getPoint(
    { origin: CENTER, angle: -angle },
    point.x - origin.x,
    point.y - origin.y,
  );
  return { alongM: x, leftM: y };
}

export function shiftAxis(axis: Axis, leftM: number): Axis {
  return { origin: getPoint(axis, 0, leftM), angle: axis.angle };
}

function reverseAxis({ origin, angle }: Axis): Axis {
  return { origin, angle: angle + Math.PI };
}

export function createRectangle(
  axis: Axis,
  [startM, endM]: Range,
  [rightM, leftM]: Range,
): Polygon {
  return [
    getPoint(axis, startM, rightM),
    getPoint(axis, endM, rightM),
    getPoint(axis, endM, leftM),
    getPoint(axis, startM, leftM),
  ];
}

export function interpolatePoint(
  { start, end }: Segment,
  fraction: number,
): Point {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
  };
}

export function listSegments(points: Point[]): Segment[] {
  return points.slice(1).map((end, index) => ({ start: points[index]!, end }));
}

export function listEdges(polygon: Polygon): Segment[] {
  return listSegments([...polygon, polygon[0]!]);
}

export function findCrossing(segment: Segment, axis: Axis): Point | undefined {
  const startM = projectPoint(axis, segment.start).leftM;
  const endM = projectPoint(axis, segment.end).leftM;
  const isParallel = Math.abs(startM - endM) < TOLERANCE_M;
  const isOnOneSide =
    Math.min(startM, endM) > TOLERANCE_M ||
    Math.max(startM, endM) < -TOLERANCE_M;
  return isParallel || isOnOneSide
    ? undefined
    : interpolatePoint(segment, startM / (startM - endM));
}

/** The part of `axis` inside `polygon`, which it must cross. */
export function getChord(polygon: Polygon, axis: Axis): Segment {
  const [startM, endM] = getRange(
    listEdges(polygon).flatMap(edge => findCrossing(edge, axis) ?? []),
    axis,
  );
  return { start: getPoint(axis, startM), end: getPoint(axis, endM) };
}

/** The extent of `points` along `axis`. */
export function getRange(points: Point[], axis: Axis): Range {
  const distances = points.map(point => projectPoint(axis, point).alongM);
  return [Math.min(...distances), Math.max(...distances)];
}

function isLeftOf(axis: Axis, point: Point): boolean {
  return projectPoint(axis, point).leftM > TOLERANCE_M;
}

/** The part of `polygon` to the left of `axis`; empty if there is none. */
export function clipPolygon(polygon: Polygon, axis: Axis): Polygon {
  const points = listEdges(polygon)
    .flatMap(edge => [
      isLeftOf(axis, edge.start) ? edge.start : undefined,
      findCrossing(edge, axis),
    ])
    .filter(point => point !== undefined);
  const edges = listEdges(points).filter(
    ({ start, end }) => getDistance(start, end) > TOLERANCE_M,
  );
  return edges.length >= 3 ? edges.map(({ start }) => start) : [];
}

/** The parts of `polygon` that are more than `marginM` from `axis`. */
export function splitPolygon(
  polygon: Polygon,
  axis: Axis,
  marginM = 0,
): Polygon[] {
  return [axis, reverseAxis(axis)]
    .map(side => clipPolygon(polygon, shiftAxis(side, marginM)))
    .filter(part => part.length > 0);
}

export function insetPolygon(polygon: Polygon, insetM: number): Polygon {
  return listEdges(polygon)
    .map(edge => shiftAxis(getAxis(edge), insetM))
    .reduce(clipPolygon, polygon);
}

export function containsPoint(polygon: Polygon, point: Point): boolean {
  return (
    polygon.length > 0 &&
    listEdges(polygon).every(edge => isLeftOf(getAxis(edge), point))
  );
}

/** The separating axis test. */
export function arePolygonsDisjoint(first: Polygon, second: Polygon): boolean {
  const hasSeparatingEdge = (polygon: Polygon, other: Polygon): boolean =>
    listEdges(polygon)
      .map(getAxis)
      .some(axis => !other.some(point => isLeftOf(axis, point)));
  return hasSeparatingEdge(first, second) || hasSeparatingEdge(second, first);
}

/** The mean of the vertices. */
export function getCenter(polygon: Polygon): Point {
  return polygon.reduce(
    (mean, { x, y }) => ({
      x: mean.x + x / polygon.length,
      y: mean.y + y / polygon.length,
    }),
    CENTER,
  );
}

/** The bounding box in meters, with a margin of `TOLERANCE_M`. */
export function getBoundingBox(points: Point[]): Bounds {
  const { west, south, east, north } = getBounds(
    points.map(({ x, y }) => [x, y]),
  );
  return {
    west: west - TOLERANCE_M,
    south: south - TOLERANCE_M,
    east: east + TOLERANCE_M,
    north: north + TOLERANCE_M,
  };
}
