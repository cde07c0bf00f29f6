import {
  getPositionAlongRoute,
  type JourneyMode,
  type LatLng,
  matchRoute,
  movePosition,
  type PreparedRoute,
  prepareRoute,
} from '../../src/core/domain';
import type { LocationFix } from '../../src/core/interfaces/location-tracker.interface';
import type { SimulatorState } from './simulator.store';

const SPEEDS_MPS: Record<JourneyMode, number> = {
  walk: 1.4,
  rideHail: 8,
  taxi: 8,
  transit: 6,
};
const BEARINGS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];
const PRECISE_ACCURACY_M = 12;
const APPROXIMATE_ACCURACY_M = 2000;

export interface SimulatedJourney {
  mode: JourneyMode;
  destination: LatLng;
  routeGeometry: LatLng[];
}

function moveTowards(
  position: LatLng,
  target: LatLng,
  distanceM: number,
): LatLng {
  const line = prepareRoute([position, target]);
  return line ? getPositionAlongRoute(line, distanceM) : position;
}

function moveAlongRoute(
  position: LatLng,
  route: PreparedRoute,
  distanceM: number,
  travelledM: number,
): Pick<SimulatorState, 'position' | 'travelledM'> {
  const targetM =
    matchRoute(route, position, travelledM).travelledM + distanceM;
  return {
    position: moveTowards(
      position,
      getPositionAlongRoute(route, targetM),
      distanceM,
    ),
    travelledM: targetM,
  };
}

function moveAwayFromRoute(
  position: LatLng,
  route: PreparedRoute,
  distanceM: number,
): LatLng {
  return BEARINGS_DEG.map(bearingDeg =>
    movePosition(position, bearingDeg, distanceM),
  ).reduce((farthest, candidate) =>
    matchRoute(route, candidate).offsetM > matchRoute(route, farthest).offsetM
      ? candidate
      : farthest,
  );
}

/** Returns the changes to `state` after `durationS` of its movement. */
export function simulateMovement(
  state: SimulatorState,
  journey: SimulatedJourney,
  durationS: number,
): Partial<SimulatorState> {
  const { position, movement, travelledM } = state;
  const distanceM = SPEEDS_MPS[journey.mode] * durationS;
  const path =
    journey.routeGeometry.length > 0 ? journey.routeGeometry : [position];
  const route = prepareRoute([...path, journey.destination]);
  if (!route || movement === 'standStill') {
    return {};
  }
  return movement === 'followRoute'
    ? moveAlongRoute(position, route, distanceM, travelledM)
    : { position: moveAwayFromRoute(position, route, distanceM) };
}

/** Returns null without GPS or without the location permission. */
export function createFix(
  { position, hasGps, permissions, batteryLevel }: SimulatorState,
  speedMps: number,
): LocationFix | null {
  if (!hasGps || permissions.location !== 'granted') {
    return null;
  }
  const accuracyM =
    permissions.preciseLocation === 'granted'
      ? PRECISE_ACCURACY_M
      : APPROXIMATE_ACCURACY_M;
  return { ...position, accuracyM, speedMps, ageMs: 0, batteryLevel };
}
