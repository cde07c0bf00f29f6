import { CHECK_IN_TIMEOUT_MS, type CheckInReason } from '../../../core/domain';
import type { RootState } from '../../../store';
import { createStableSelector } from '../../../store/stable-selector.util';
import {
  selectJourneyRecord,
  selectSafety,
} from '../../journey/store/journey.selector';

export interface RingingCheckIn {
  sequenceNumber: number;
  reason: CheckInReason;
  /** In server time. */
  deadlineAtMs: number;
}

export const selectRingingCheckIn = createStableSelector(
  [selectJourneyRecord, selectSafety],
  (record, safety): RingingCheckIn | null => {
    if (!record || !safety?.pendingCheckIn) {
      return null;
    }
    const { sequenceNumber, reason, openedAt } = safety.pendingCheckIn;
    return sequenceNumber > record.closedSequenceNumber
      ? {
          sequenceNumber,
          reason,
          deadlineAtMs: Date.parse(openedAt) + CHECK_IN_TIMEOUT_MS,
        }
      : null;
  },
);

/** True from a check-in's timeout until its alert is resolved or `dismissMissedCheckIn` is called. */
export function selectHasMissedCheckIn(state: RootState): boolean {
  const missedSequenceNumber =
    selectSafety(state)?.alert?.missedSequenceNumber ?? 0;
  return (
    missedSequenceNumber >
    (selectJourneyRecord(state)?.dismissedSequenceNumber ?? 0)
  );
}

export function selectIsTestRinging({ testRing }: RootState): boolean {
  return testRing.deadlineAtMs !== null;
}
