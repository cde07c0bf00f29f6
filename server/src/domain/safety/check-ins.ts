import type { CheckInReason, JourneyEventType } from '../enums.ts';
import { CHECK_IN_TIMEOUT_MS } from '../thresholds.ts';
import { addMilliseconds, getLaterTimestamp, isBefore } from '../time.ts';
import { escalateJourney, resolveAlert } from './alerts.ts';
import { addChange, addTransition, type Decision } from './decision.ts';
import type {
  CheckInCommand,
  PendingCheckIn,
  SafetyState,
} from './safety-state.ts';

type CheckIn = Omit<PendingCheckIn, 'deadlineAt'>;

const DETECTION_EVENT_TYPES: Record<CheckInReason, JourneyEventType> = {
  stop: 'stopDetected',
  offRoute: 'offRoute',
  overdue: 'overdueDetected',
};

/** Tells whether `safety` has no record of `checkIn`. */
function isNewCheckIn(
  safety: SafetyState,
  { sequenceNumber, openedAt }: CheckIn,
): boolean {
  if (sequenceNumber > safety.lastSequenceNumber) {
    return true;
  }
  // An offline phone can reuse the number of a check-in that only the server
  // saw. If "I'm safe" closed that one, the phone's later one still counts.
  return (
    safety.state === 'active' &&
    sequenceNumber > safety.answeredSequenceNumber &&
    safety.answeredAt !== null &&
    isBefore(safety.answeredAt, openedAt)
  );
}

function recordCheckIn(
  decision: Decision,
  { sequenceNumber, reason, openedAt }: CheckIn,
): Decision {
  return addChange(decision, {
    safety: {
      lastSequenceNumber: Math.max(
        sequenceNumber,
        decision.safety.lastSequenceNumber,
      ),
    },
    events: [
      { type: DETECTION_EVENT_TYPES[reason], at: openedAt },
      { type: 'checkInSent', at: openedAt },
    ],
  });
}

function answerOk(
  decision: Decision,
  { sequenceNumber, occurredAt }: CheckInCommand,
): Decision {
  const { alert, pendingCheckIn, answeredSequenceNumber, answeredAt } =
    decision.safety;
  if (sequenceNumber <= answeredSequenceNumber) {
    return decision;
  }

  const answered = addChange(decision, {
    safety: {
      answeredSequenceNumber: sequenceNumber,
      answeredAt: getLaterTimestamp(occurredAt, answeredAt),
    },
    events: [{ type: 'checkInOk', at: occurredAt }],
  });
  if (alert?.missedSequenceNumber === sequenceNumber) {
    return resolveAlert(answered, occurredAt);
  }
  return pendingCheckIn && pendingCheckIn.sequenceNumber <= sequenceNumber
    ? addTransition(answered, 'answerOk')
    : answered;
}

function answerHelp(
  decision: Decision,
  { sequenceNumber, occurredAt }: CheckInCommand,
): Decision {
  const answeredSequenceNumber = Math.max(
    sequenceNumber,
    decision.safety.answeredSequenceNumber,
  );
  return escalateJourney(
    addChange(decision, { safety: { answeredSequenceNumber } }),
    'help',
    occurredAt,
  );
}

export function applyCheckInCommand(
  decision: Decision,
  command: CheckInCommand,
  now: string,
): Decision {
  const { outcome, sequenceNumber, occurredAt } = command;
  const { pendingCheckIn } = decision.safety;
  const isPending = pendingCheckIn?.sequenceNumber === sequenceNumber;
  const checkIn = {
    sequenceNumber,
    reason: isPending ? pendingCheckIn.reason : (command.reason ?? 'stop'),
    openedAt:
      outcome === 'missed'
        ? addMilliseconds(occurredAt, -CHECK_IN_TIMEOUT_MS)
        : occurredAt,
  };
  const isNew = isNewCheckIn(decision.safety, checkIn);
  const recorded = isNew ? recordCheckIn(decision, checkIn) : decision;

  switch (outcome) {
    case 'pending': {
      const deadlineAt = addMilliseconds(now, CHECK_IN_TIMEOUT_MS);
      const safety = { pendingCheckIn: { ...checkIn, deadlineAt } };
      return isNew
        ? addTransition(recorded, 'openCheckIn', { safety })
        : decision;
    }
    case 'ok':
      return answerOk(recorded, command);
    case 'help':
      return answerHelp(recorded, command);
    case 'missed':
      return isNew || isPending
        ? escalateJourney(recorded, checkIn.reason, occurredAt, sequenceNumber)
        : decision;
  }
}

export function expireCheckIn(decision: Decision, now: string): Decision {
  const { pendingCheckIn } = decision.safety;
  if (!pendingCheckIn || isBefore(now, pendingCheckIn.deadlineAt)) {
    return decision;
  }
  const { reason, deadlineAt, sequenceNumber } = pendingCheckIn;
  return escalateJourney(decision, reason, deadlineAt, sequenceNumber);
}
