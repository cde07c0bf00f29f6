import type {
  Place,
  PlaceResult,
  PlannedRoute,
} from '../../src/core/api/api.types';
import { type LatLng, movePosition } from '../../src/core/domain';
import type { LocationFix } from '../../src/core/interfaces/location-tracker.interface';

export const ORIGIN: LatLng = { lat: 28.13, lng: -15.44 };
/** The default route runs this far north from `ORIGIN`. */
export const ROUTE_LENGTH_M = 1400;

export function getPosition(northM: number, eastM = 0): LatLng {
  return movePosition(movePosition(ORIGIN, 0, northM), 90, eastM);
}

export function buildFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return {
    ...ORIGIN,
    accuracyM: 10,
    speedMps: 0,
    ageMs: 0,
    batteryLevel: 0.8,
    ...overrides,
  };
}

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    ...getPosition(ROUTE_LENGTH_M),
    label: 'Central Station',
    formatted: 'Station Road',
    ...overrides,
  };
}

export function buildPlaceResult(
  overrides: Partial<PlaceResult> = {},
): PlaceResult {
  return {
    ...buildPlace(),
    category: 'street',
    distanceM: ROUTE_LENGTH_M,
    ...overrides,
  };
}

export function buildPlannedRoute(
  overrides: Partial<PlannedRoute> = {},
): PlannedRoute {
  return {
    routeGeometry: [ORIGIN, getPosition(ROUTE_LENGTH_M)],
    distanceM: ROUTE_LENGTH_M,
    durationS: 1020,
    ...overrides,
  };
}
