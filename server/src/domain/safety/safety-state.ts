import type {
  AlertCause,
  CheckInOutcome,
  CheckInReason,
  JourneyState,
} from '../enums.ts';

export interface PendingCheckIn {
  sequenceNumber: number;
  reason: CheckInReason;
  /** When either side first opened it. The phone rings for 60 s from here. */
  openedAt: string;
  /** When the server escalates: 60 s after it learned of the check-in. */
  deadlineAt: string;
}

export interface Alert {
  cause: AlertCause;
  occurredAt: string;
  /** The check-in whose timeout caused the alert. A late `ok` for it resolves the alert. */
  missedSequenceNumber: number | null;
}

/** Plain JSON with ISO 8601 times, so the server's status can carry it unchanged. */
export interface SafetyState {
  state: JourneyState;
  /** Set exactly in `checkInPending`. */
  pendingCheckIn: PendingCheckIn | null;
  /** The latest alert. Set exactly in `escalated`. */
  alert: Alert | null;
  /** The highest check-in number in use; 0 before the first. */
  lastSequenceNumber: number;
  /** The highest check-in number that the traveller answered; 0 before the first. */
  answeredSequenceNumber: number;
  /** The time of the latest "I'm OK" or "I'm safe". */
  answeredAt: string | null;
  /** Idempotency keys of the most recent commands that changed the state. */
  commandKeys: string[];
}

export interface CheckInCommand {
  type: 'checkIn';
  outcome: CheckInOutcome;
  sequenceNumber: number;
  /** Ignored when the check-in is already pending. Defaults to `stop`. */
  reason?: CheckInReason;
  occurredAt: string;
}

export interface ArriveCommand {
  type: 'arrive';
  isAutomatic: boolean;
  occurredAt: string;
}

/** A command that the phone queues and sends. */
export type TravellerCommand =
  | CheckInCommand
  | { type: 'alert'; id: string; occurredAt: string }
  | { type: 'resolve'; id: string; occurredAt: string }
  | ArriveCommand
  | { type: 'cancel'; occurredAt: string };

/** The server's monitor issues `checkInTimeout` and `noSignal`. */
export type JourneyCommand =
  TravellerCommand | { type: 'checkInTimeout' } | { type: 'noSignal' };

export const INITIAL_SAFETY_STATE: SafetyState = {
  state: 'active',
  pendingCheckIn: null,
  alert: null,
  lastSequenceNumber: 0,
  answeredSequenceNumber: 0,
  answeredAt: null,
  commandKeys: [],
};
