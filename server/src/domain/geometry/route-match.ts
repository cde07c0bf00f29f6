import type { LatLng } from '../location.ts';
import {
  findSegmentIndex,
  getVertex,
  getVertexDistanceM,
  type PreparedRoute,
} from './route.ts';
import {
  getAlongTrackDistanceM,
  getArcLengthM,
  getTangent,
  moveAlongArc,
  toVector,
  type Vector,
} from './sphere.ts';

// Where a route passes a position twice, the penalty selects the pass just
// ahead of the previous match. Its cap lets a shortcut or a gap rejoin anywhere.
const FORWARD_PENALTY_RATIO = 0.1;
const BACKWARD_PENALTY_RATIO = 0.5;
const MAX_PENALTY_M = 100;

interface RouteMatch {
  /** Distance along the route from its start. */
  travelledM: number;
  /** Distance from the position to the route. */
  offsetM: number;
}

function projectOnSegment(
  route: PreparedRoute,
  index: number,
  target: Vector,
): RouteMatch {
  const start = getVertex(route, index);
  const tangent = getTangent(start, getVertex(route, index + 1));
  const startM = getVertexDistanceM(route, index);
  const alongM = Math.min(
    Math.max(getAlongTrackDistanceM(start, tangent, target), 0),
    getVertexDistanceM(route, index + 1) - startM,
  );
  return {
    travelledM: startM + alongM,
    offsetM: getArcLengthM(moveAlongArc(start, tangent, alongM), target),
  };
}

function getMatchCostM(match: RouteMatch, previousTravelledM: number): number {
  const advanceM = match.travelledM - previousTravelledM;
  const ratio = advanceM < 0 ? BACKWARD_PENALTY_RATIO : FORWARD_PENALTY_RATIO;
  const penaltyM = Math.abs(advanceM) * ratio;
  // The penalty approaches MAX_PENALTY_M without reaching it, so two distant passes never tie.
  return (
    match.offsetM + (MAX_PENALTY_M * penaltyM) / (MAX_PENALTY_M + penaltyM)
  );
}

/**
 * Gives the result of testing every segment, but visits only those near
 * `position`: the previous match bounds the cost, and the scan skips each part
 * of the route that is too short to come back within that bound.
 */
export function matchRoute(
  route: PreparedRoute,
  position: LatLng,
  previousTravelledM = 0,
): RouteMatch {
  const target = toVector(position);
  let best = projectOnSegment(
    route,
    findSegmentIndex(route, previousTravelledM),
    target,
  );
  let bestCostM = getMatchCostM(best, previousTravelledM);
  let offsetM = best.offsetM;

  let index = 0;
  while (index < route.segmentCount) {
    const match = projectOnSegment(route, index, target);
    const costM = getMatchCostM(match, previousTravelledM);
    offsetM = Math.min(offsetM, match.offsetM);
    if (costM < bestCostM) {
      best = match;
      bestCostM = costM;
    }
    const skipToM =
      getVertexDistanceM(route, index + 1) + match.offsetM - bestCostM;
    index = Math.max(index + 1, findSegmentIndex(route, skipToM));
  }
  return { travelledM: best.travelledM, offsetM };
}
