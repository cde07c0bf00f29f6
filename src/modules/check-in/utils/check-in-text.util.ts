import {
  type CheckInReason,
  type JourneyMode,
  MINUTE_MS,
  STOP_DURATION_MS,
} from '../../../core/domain';

export const CHECK_IN_QUESTION = 'Are you OK?';

export function describeReason(
  reason: CheckInReason,
  mode: JourneyMode = 'walk',
): string {
  return {
    stop: `You haven't moved for ${STOP_DURATION_MS[mode] / MINUTE_MS} minutes.`,
    offRoute: "You've left your route.",
    overdue: "You're taking longer than expected.",
  }[reason];
}
