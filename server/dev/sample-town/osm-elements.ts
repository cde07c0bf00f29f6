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
import { getCoordinates } from './projection.ts';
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

  for (const { type, points, tags } of shapes.filter(
    shape => shape.points.length > 0,
  )) {
    if (type === 'point') {
      getNode(points[0]!).tags = tags;
      continue;
    }
    const segments = type === 'area' ? listEdges(points) : listSegments(points);
    const nodeIds = [points[0]!, ...segments.flatMap(subdivideSegment)].map(
      point => getNode(point).id,
    );
    const refs = nodeIds.filter((id, index) => id !== nodeIds[index - 1]);
    ways.push({ type: 'way', id: ways.length + 1, refs, tags });
  }
  return [...nodesByKey.values(), ...ways];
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
