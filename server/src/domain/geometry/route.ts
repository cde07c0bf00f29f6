import type { LatLng } from '../location.ts';
import {
  getArcLengthM,
  getTangent,
  moveAlongArc,
  toLatLng,
  toVector,
  type Vector,
} from './sphere.ts';

/** x, y, z and the distance from the start of the route. */
const VALUES_PER_VERTEX = 4;

/** Not serializable. One flat array, since a server process caches thousands. */
export interface PreparedRoute {
  values: Float64Array;
  segmentCount: number;
  lengthM: number;
}

/** Returns null when `routeGeometry` has fewer than two vertices. */
export function prepareRoute(
  routeGeometry: readonly LatLng[],
): PreparedRoute | null {
  if (routeGeometry.length < 2) {
    return null;
  }
  const values = new Float64Array(routeGeometry.length * VALUES_PER_VERTEX);
  let lengthM = 0;
  routeGeometry.map(toVector).forEach((vertex, index, vertices) => {
    lengthM += getArcLengthM(vertices[index - 1] ?? vertex, vertex);
    values.set(
      [vertex.x, vertex.y, vertex.z, lengthM],
      index * VALUES_PER_VERTEX,
    );
  });
  return { values, segmentCount: routeGeometry.length - 1, lengthM };
}

function readValue(
  route: PreparedRoute,
  vertexIndex: number,
  offset: number,
): number {
  return route.values[vertexIndex * VALUES_PER_VERTEX + offset] ?? NaN;
}

export function getVertex(route: PreparedRoute, index: number): Vector {
  return {
    x: readValue(route, index, 0),
    y: readValue(route, index, 1),
    z: readValue(route, index, 2),
  };
}

export function getVertexDistanceM(
  route: PreparedRoute,
  index: number,
): number {
  return readValue(route, index, 3);
}

/** Returns the last segment that starts at or before `travelledM`. */
export function findSegmentIndex(
  route: PreparedRoute,
  travelledM: number,
): number {
  let low = 0;
  let high = route.segmentCount - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (getVertexDistanceM(route, middle) <= travelledM) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/** `travelledM` is clamped to the route. */
export function getPositionAlongRoute(
  route: PreparedRoute,
  travelledM: number,
): LatLng {
  const clampedM = Math.min(Math.max(travelledM, 0), route.lengthM);
  const index = findSegmentIndex(route, clampedM);
  const start = getVertex(route, index);
  const tangent = getTangent(start, getVertex(route, index + 1));
  return toLatLng(
    moveAlongArc(start, tangent, clampedM - getVertexDistanceM(route, index)),
  );
}

/** Returns two polylines that meet `travelledM` along the route. */
export function splitRoute(
  route: PreparedRoute,
  travelledM: number,
): { travelled: LatLng[]; remaining: LatLng[] } {
  const vertices = Array.from({ length: route.segmentCount + 1 }, (_, index) =>
    toLatLng(getVertex(route, index)),
  );
  const splitIndex = findSegmentIndex(route, travelledM) + 1;
  const position = getPositionAlongRoute(route, travelledM);
  return {
    travelled: [...vertices.slice(0, splitIndex), position],
    remaining: [position, ...vertices.slice(splitIndex)],
  };
}
