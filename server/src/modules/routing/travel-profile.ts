import type { JourneyMode } from '../../domain/index.ts';

interface TravelProfile {
  /** Must be a key of `service_limits` in the Valhalla configuration. */
  costing: 'pedestrian' | 'auto' | 'taxi' | 'bus';
  urbanFactor: number;
  intercityFactor: number;
  /** Boarding, and for transit the wait at the stop. */
  overheadS: number;
}

/** The first `URBAN_DURATION_S` of free-flow travel are assumed to be in town traffic. */
const URBAN_DURATION_S = 20 * 60;

// Valhalla assumes empty roads, and 5.1 km/h on foot. Transit has no timetable and follows roads.
export const TRAVEL_PROFILES: Record<JourneyMode, TravelProfile> = {
  walk: {
    costing: 'pedestrian',
    urbanFactor: 1.08,
    intercityFactor: 1.08,
    overheadS: 0,
  },
  rideHail: {
    costing: 'auto',
    urbanFactor: 1.6,
    intercityFactor: 1.15,
    overheadS: 60,
  },
  taxi: {
    costing: 'taxi',
    urbanFactor: 1.6,
    intercityFactor: 1.15,
    overheadS: 60,
  },
  transit: {
    costing: 'bus',
    urbanFactor: 2.4,
    intercityFactor: 1.4,
    overheadS: 300,
  },
};

export function getExpectedDurationS(
  mode: JourneyMode,
  freeFlowDurationS: number,
): number {
  const { urbanFactor, intercityFactor, overheadS } = TRAVEL_PROFILES[mode];
  const urbanS = Math.min(freeFlowDurationS, URBAN_DURATION_S);
  return Math.round(
    overheadS +
      urbanS * urbanFactor +
      (freeFlowDurationS - urbanS) * intercityFactor,
  );
}
