import type { Journey, JourneyStatus } from '../../../core/api/api.types';
import type { Alert, SafetyState } from '../../../core/domain';
import type { QueuedCommand } from './queued-command.model';

export interface JourneyDetails extends Pick<
  Journey,
  'id' | 'mode' | 'vehicle' | 'shareUrl' | 'startedAt' | 'timeZone'
> {
  destinationLabel: string;
}

export interface Arrival {
  occurredAt: string;
  isAutomatic: boolean;
  /** The arrival message waits for a selfie, a skip or the server's deadline. */
  isAwaitingSelfie: boolean;
}

interface ConfirmedStatus extends Pick<
  JourneyStatus,
  'recipients' | 'routeVersion' | 'overdueAt'
> {
  safety: SafetyState;
  arrival: Arrival | null;
  /** The time for which statuses have shown an alert that no provider has accepted. */
  alertQueueInterval: { startMs: number; durationMs: number } | null;
}

/** The phone's current journey. Its only coordinates are those of unsent answers. Times are server time. */
export interface JourneyRecord {
  details: JourneyDetails;
  /** The last status from the server. */
  confirmed: ConfirmedStatus;
  /** Another phone reports the position, so this one neither tracks nor runs the rules. */
  isTrackedElsewhere: boolean;
  /** Recipients whom this phone revoked. A status that was in flight still lists them. */
  revokedRecipientIds: string[];
  /** Oldest first. */
  commands: QueuedCommand[];
  /** A check-in that the server refused to open. It still rings. */
  rejectedCheckIn: QueuedCommand | null;
  /** An alert that the server refused, or received after the journey's end. */
  rejectedAlert: Pick<Alert, 'cause' | 'occurredAt'> | null;
  /** `occurredAt` of the last confirmed alert that the traveller raised on this phone. */
  ownAlertAt: string | null;
  /** The highest check-in that was answered or missed here. It never rings again. */
  closedSequenceNumber: number;
  /** The highest missed check-in whose screen the traveller closed. */
  dismissedSequenceNumber: number;
  /** The traveller left the screen of the ended journey. */
  isDismissed: boolean;
  shownUpdateKeys: string[];
  /** When the server's no-signal timer last restarted: on a new point, "I'm OK" or "I'm safe". */
  lastSignalAtMs: number;
  storedAtMs: number;
}

function extendAlertQueueInterval(
  { alert, recipients, serverTime }: JourneyStatus,
  previous?: ConfirmedStatus,
): ConfirmedStatus['alertQueueInterval'] {
  const isAccepted = recipients.some(
    ({ revoked, lastMessageStatus }) =>
      !revoked &&
      (lastMessageStatus === 'sent' || lastMessageStatus === 'delivered'),
  );
  if (!alert || isAccepted) {
    return null;
  }
  const serverTimeMs = Date.parse(serverTime);
  const startMs = previous?.alertQueueInterval?.startMs ?? serverTimeMs;
  return { startMs, durationMs: serverTimeMs - startMs };
}

export function extractConfirmedStatus(
  status: JourneyStatus,
  previous?: ConfirmedStatus,
): ConfirmedStatus {
  return {
    safety: {
      state: status.state,
      pendingCheckIn: status.pendingCheckIn,
      alert: status.alert,
      lastSequenceNumber: status.lastSequenceNumber,
      answeredSequenceNumber: status.answeredSequenceNumber,
      answeredAt: status.answeredAt,
      commandKeys: status.commandKeys,
    },
    recipients: status.recipients.filter(recipient => !recipient.revoked),
    routeVersion: status.routeVersion,
    overdueAt: status.overdueAt,
    alertQueueInterval: extendAlertQueueInterval(status, previous),
    arrival:
      status.state === 'arrived' && status.endedAt
        ? {
            occurredAt: status.endedAt,
            isAutomatic: status.isArrivalAutomatic,
            isAwaitingSelfie: status.selfieDeadlineAt !== null,
          }
        : null,
  };
}

export function createJourneyRecord(journey: Journey): JourneyRecord {
  const { id, mode, vehicle, shareUrl, startedAt, timeZone, destinationLabel } =
    journey;
  const serverTimeMs = Date.parse(journey.serverTime);
  return {
    details: {
      id,
      mode,
      vehicle,
      shareUrl,
      startedAt,
      timeZone,
      destinationLabel,
    },
    confirmed: extractConfirmedStatus(journey),
    isTrackedElsewhere: journey.hasPosition,
    revokedRecipientIds: [],
    commands: [],
    rejectedCheckIn: null,
    rejectedAlert: null,
    ownAlertAt: null,
    closedSequenceNumber: 0,
    dismissedSequenceNumber: 0,
    isDismissed: false,
    shownUpdateKeys: [],
    lastSignalAtMs: serverTimeMs,
    storedAtMs: serverTimeMs,
  };
}
