import {
  type PreparedRoute,
  splitRoute,
} from '../../../src/domain/geometry/route.ts';
import { movePosition } from '../../../src/domain/geometry/sphere.ts';
import type { LatLng } from '../../../src/domain/location.ts';
import type { OpenShareState } from '../api/api.types.ts';
import type { MapScene } from './map-scene.ts';

const CARDINAL_BEARINGS_DEG = [0, 90, 180, 270];

/** The rest of the journey; during a check-in or an alert, only the position's accuracy circle. */
function getVisibleCoordinates(
  { state, position, destination }: OpenShareState,
  remainingRoute: LatLng[],
): LatLng[] {
  if (!position) {
    return [...remainingRoute, destination];
  }
  return state === 'active'
    ? [position, ...remainingRoute, destination]
    : CARDINAL_BEARINGS_DEG.map(bearingDeg =>
        movePosition(position, bearingDeg, position.accuracyM),
      );
}

export function buildJourneyScene(
  journey: OpenShareState,
  route: PreparedRoute | null,
): Omit<MapScene, 'styleUrl'> {
  const { travelled, remaining } = route
    ? splitRoute(route, journey.travelledM)
    : { travelled: [], remaining: [] };
  return {
    visibleCoordinates: getVisibleCoordinates(journey, remaining),
    position: journey.position ?? undefined,
    isAlerting: journey.state === 'escalated',
    destination: journey.destination,
    travelledRoute: travelled,
    remainingRoute: remaining,
  };
}
