import type { CheckInReason } from '../enums.ts';
import type {
  ArriveCommand,
  CheckInCommand,
  SafetyState,
} from '../safety/safety-state.ts';
import { ARRIVAL_DURATION_MS, OFF_ROUTE_DURATION_MS } from '../thresholds.ts';
import { toTimestamp } from '../time.ts';
import type { DetectionState } from './detection.ts';
import { hasLasted } from './interval.ts';
import type { JourneyPlan } from './journey-plan.ts';
import { isStopDetected } from './stop-rule.ts';

export type Finding = CheckInReason | 'arrival';

/** Returns the rule that holds after the latest point, whatever the journey's state. */
export function getFinding(
  detection: DetectionState,
  plan: JourneyPlan,
  nowMs: number,
): Finding | null {
  if (hasLasted(detection.arrival, ARRIVAL_DURATION_MS)) {
    return 'arrival';
  }
  if (hasLasted(detection.offRoute, OFF_ROUTE_DURATION_MS)) {
    return 'offRoute';
  }
  if (isStopDetected(detection.stop, plan)) {
    return 'stop';
  }
  if (detection.overdueAtMs !== null && nowMs >= detection.overdueAtMs) {
    return 'overdue';
  }
  return null;
}

/** Returns the check-in or automatic arrival that is due. Null unless `safety.state` is `active`. */
export function getDetectedCommand(
  safety: SafetyState,
  detection: DetectionState,
  plan: JourneyPlan,
  nowMs: number,
): CheckInCommand | ArriveCommand | null {
  const finding =
    safety.state === 'active' ? getFinding(detection, plan, nowMs) : null;
  if (finding === null) {
    return null;
  }
  const occurredAt = toTimestamp(nowMs);
  if (finding === 'arrival') {
    return { type: 'arrive', isAutomatic: true, occurredAt };
  }
  return {
    type: 'checkIn',
    outcome: 'pending',
    sequenceNumber: safety.lastSequenceNumber + 1,
    reason: finding,
    occurredAt,
  };
}
