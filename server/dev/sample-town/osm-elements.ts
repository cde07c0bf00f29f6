import type {
  OsmElement,
  OsmNode,
  OsmWay,
} from '../../src/region-import/osm/osm.types.ts';
import {
  getDistance,
  interpolatePoint,
  listEdges,
  listSegments,
  type Point,
  type Segment,
} from './plane-geometry.ts';
import { getCoordinates, warpPoint, warpRectangle } from './projection.ts';
import type { Shape } from './town-plan.ts';

/** Short enough for a line to look smooth after the projection has bent it. */
const MAX_SEGMENT_LENGTH_M = 40;

/** Converts shapes to nodes and ways. Points that round to the same decimetre share a node. */
export function createOsmElements(shapes: Shape[]): OsmElement[] {
  const nodesByKey = new Map<string, OsmNode>();
  const ways: OsmWay[] = [];

  function getNode(point: Point): OsmNode {
    const key = `${Math.round(point.x * 10)},${Math.round(point.y * 10)}`;
    const node = nodesByKey.get(key) ?? {
      type: 'node',
      id: nodesByKey.size + 1,
      ...getCoordinates(point),
    };
    nodesByKey.set(key, node);
    return node;
  }

  for (const shape of shapes.filter(({ points }) => points.length > 0)) {
    const nodes = traceShape(shape).map(getNode);
    if (shape.type === 'point') {
      nodes[0]!.tags = shape.tags;
    } else {
      const refs = nodes
        .filter((node, index) => node !== nodes[index - 1])
        .map(({ id }) => id);
      ways.push({ type: 'way', id: ways.length + 1, refs, tags: shape.tags });
    }
  }
  return [...nodesByKey.values(), ...ways];
}

/** The warped vertices of `shape`. An area ends with its first vertex. */
function traceShape({ type, points }: Shape): Point[] {
  if (type === 'rectangle') {
    const corners = warpRectangle(points);
    return [...corners, corners[0]!];
  }
  const segments = type === 'area' ? listEdges(points) : listSegments(points);
  return [points[0]!, ...segments.flatMap(subdivideSegment)].map(warpPoint);
}

/** The points after the start of `segment`, up to and including its end. */
function subdivideSegment(segment: Segment): Point[] {
  const stepCount = Math.ceil(
    getDistance(segment.start, segment.end) / MAX_SEGMENT_LENGTH_M,
  );
  return Array.from({ length: stepCount }, (_, step) =>
    interpolatePoint(segment, (step + 1) / stepCount),
  );
}
