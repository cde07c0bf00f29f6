import { isOpenState } from '../enums.ts';
import { isBefore, toTimestamp } from '../time.ts';
import { escalateJourney, resolveAlert } from './alerts.ts';
import { applyCheckInCommand, expireCheckIn } from './check-ins.ts';
import { addChange, addTransition, type Decision } from './decision.ts';
import type {
  ArriveCommand,
  JourneyCommand,
  SafetyState,
  TravellerCommand,
} from './safety-state.ts';

/** The phone sends one command at a time, so the key of a retry is among the most recent. */
const MAX_COMMAND_KEYS = 32;

function getCommandKey(command: TravellerCommand): string {
  if (command.type === 'checkIn') {
    return `${command.outcome}:${command.sequenceNumber}`;
  }
  return command.type === 'alert' || command.type === 'resolve'
    ? `${command.type}:${command.id}`
    : command.type;
}

function completeJourney(
  decision: Decision,
  { isAutomatic, occurredAt }: ArriveCommand,
): Decision {
  return addTransition(
    isAutomatic ? decision : resolveAlert(decision, occurredAt),
    isAutomatic ? 'detectArrival' : 'confirmArrival',
    {
      events: [{ type: 'arrived', at: occurredAt }],
      messages: [{ kind: 'arrived', isAutomatic, occurredAt }],
    },
  );
}

function applyTravellerCommand(
  decision: Decision,
  command: TravellerCommand,
  now: string,
): Decision {
  const { alert } = decision.safety;
  const { occurredAt } = command;
  switch (command.type) {
    case 'checkIn':
      return applyCheckInCommand(decision, command, now);
    case 'alert':
      return escalateJourney(decision, 'manual', occurredAt);
    case 'resolve':
      return alert && isBefore(occurredAt, alert.occurredAt)
        ? decision
        : resolveAlert(decision, occurredAt);
    case 'arrive':
      return completeJourney(decision, command);
    case 'cancel':
      return addTransition(decision, 'cancel', {
        events: [{ type: 'cancelled', at: occurredAt }],
        messages: [
          { kind: 'ended', hasUnresolvedAlert: alert !== null, occurredAt },
        ],
      });
  }
}

/**
 * The journey state machine. The server applies each command under the row
 * lock; the phone applies its unsent commands to the last state from the server.
 */
export function applyCommand(
  safety: SafetyState,
  command: JourneyCommand,
  nowMs: number,
): Decision {
  const unchanged: Decision = { safety, events: [], messages: [] };
  if (!isOpenState(safety.state)) {
    return unchanged;
  }

  const now = toTimestamp(nowMs);
  if (command.type === 'checkInTimeout') {
    return expireCheckIn(unchanged, now);
  }
  if (command.type === 'noSignal') {
    return escalateJourney(unchanged, 'noSignal', now);
  }

  const key = getCommandKey(command);
  if (safety.commandKeys.includes(key)) {
    return unchanged;
  }

  // A future occurredAt would make an alert unresolvable or suspend detection.
  const occurredAt = toTimestamp(
    Math.min(Date.parse(command.occurredAt), nowMs),
  );
  const decision = applyTravellerCommand(
    unchanged,
    { ...command, occurredAt },
    now,
  );
  if (decision === unchanged) {
    return unchanged;
  }
  const commandKeys = [...safety.commandKeys, key].slice(-MAX_COMMAND_KEYS);
  return addChange(decision, { safety: { commandKeys } });
}
