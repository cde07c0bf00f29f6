import {
  applyJourneyCommand,
  createChange,
  type JourneyChange,
  releaseArrivalMessage,
} from '../journeys/changes/journey-change.ts';
import {
  getSignalDeadline,
  type StoredJourney,
} from '../journeys/journey.repository.ts';

export interface DeadlinePoll {
  now: Date;
  /** False while this process skips the no-signal rule. */
  includesNoSignal: boolean;
}

interface Deadline {
  type: 'checkInTimeout' | 'noSignal' | 'selfieWait';
  dueAt: Date;
}

interface DeadlineChange extends JourneyChange {
  firedDeadline?: Deadline;
}

/** Each state has at most one deadline. */
function findDeadline(journey: StoredJourney): Deadline | null {
  const { pendingCheckIn } = journey.safety;
  if (pendingCheckIn) {
    return {
      type: 'checkInTimeout',
      dueAt: new Date(pendingCheckIn.deadlineAt),
    };
  }
  if (journey.selfieDeadlineAt) {
    return { type: 'selfieWait', dueAt: journey.selfieDeadlineAt };
  }
  const dueAt = getSignalDeadline(journey);
  return dueAt && { type: 'noSignal', dueAt };
}

export function applyDeadline(
  journey: StoredJourney,
  now: Date,
): DeadlineChange {
  const deadline = findDeadline(journey);
  if (!deadline || deadline.dueAt > now) {
    // Points arrived after signal_deadline_at was set. Saving the row extends it.
    return createChange(journey);
  }
  const change =
    deadline.type === 'selfieWait'
      ? releaseArrivalMessage(createChange(journey))
      : applyJourneyCommand(journey, { type: deadline.type }, now);
  return { ...change, firedDeadline: deadline };
}
