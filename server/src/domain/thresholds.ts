import type { JourneyMode } from './enums.ts';
import { DAY_MS, MINUTE_MS, SECOND_MS } from './time.ts';

export const SAMPLING_INTERVAL_MS = 15 * SECOND_MS;
export const SAMPLING_DISTANCE_M = 25;

export const MAX_POINT_AHEAD_MS = MINUTE_MS;
export const MAX_POINT_BEFORE_START_MS = 10 * MINUTE_MS;
export const MAX_CACHED_FIX_GAP_MS = MINUTE_MS;
export const MAX_RULE_ACCURACY_M = 100;
/** Above a high-speed train in every mode: a walker can be put in a car. */
export const MAX_PLAUSIBLE_SPEED_MPS = 100;
/** This many consecutive points that agree are not outliers. */
export const CONFIRMATION_POINT_COUNT = 3;

export const STOP_SPEED_MPS = 0.5;
export const STOP_RADIUS_M = 40;
export const STOP_EXEMPT_RADIUS_M = 150;
export const STOP_DURATION_MS: Record<JourneyMode, number> = {
  walk: 5 * MINUTE_MS,
  rideHail: 8 * MINUTE_MS,
  taxi: 8 * MINUTE_MS,
  transit: 8 * MINUTE_MS,
};
/** Movement that is shorter than this does not end a stop. */
export const MOVEMENT_DURATION_MS = 30 * SECOND_MS;

/** Null for a mode without the off-route rule. */
export const OFF_ROUTE_DISTANCE_M: Record<JourneyMode, number | null> = {
  walk: 300,
  rideHail: 800,
  taxi: 800,
  transit: null,
};
export const OFF_ROUTE_DURATION_MS = 2 * MINUTE_MS;

export const ARRIVAL_RADIUS_M = 75;
export const ARRIVAL_ACCURACY_M = 75;
export const ARRIVAL_DURATION_MS = MINUTE_MS;

export const MIN_OVERDUE_MARGIN_MS = 15 * MINUTE_MS;
export const CHECK_IN_TIMEOUT_MS = MINUTE_MS;
export const NO_SIGNAL_TIMEOUT_MS = 10 * MINUTE_MS;
export const NO_SIGNAL_WARNING_MS = 8 * MINUTE_MS;
/** A process skips the no-signal rule for this long after its start or a failed poll. */
export const NO_SIGNAL_SUSPENSION_MS = MINUTE_MS;

export const LOW_BATTERY_LEVEL = 0.2;
export const ALERT_HOLD_DURATION_MS = SECOND_MS;
export const SELFIE_WAIT_MS = 2 * MINUTE_MS;
export const SELFIE_RETENTION_MS = DAY_MS;
export const POSITION_RETENTION_MS = 30 * DAY_MS;
