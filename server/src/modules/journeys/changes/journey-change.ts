import { addMilliseconds } from '../../../clock.ts';
import {
  applyCommand,
  createDetectionState,
  type Decision,
  type EventEffect,
  getLaterTimestamp,
  type JourneyCommand,
  type JourneyEventType,
  type LatLng,
  type MessageEffect,
  restartDetection,
  SELFIE_WAIT_MS,
} from '../../../domain/index.ts';
import type { StoredJourney } from '../journey.repository.ts';
import type { JourneyEventDetails } from '../journey.schema.ts';

export const ALERT_EVENT_TYPES: JourneyEventType[] = [
  'manualAlert',
  'checkInMissed',
  'signalLost',
];

interface NewEvent {
  type: JourneyEventType;
  at: Date;
  position: LatLng | null;
  details: JourneyEventDetails;
}

/** A message for every recipient. */
export type JourneyMessage =
  | Exclude<MessageEffect, { kind: 'arrived' }>
  | { kind: 'start'; occurredAt: string }
  | { kind: 'arrived'; occurredAt: string; selfieUrl: string | null };

/** The new row of a journey, with the events and messages that commit with it. */
export interface JourneyChange {
  journey: StoredJourney;
  events: NewEvent[];
  messages: JourneyMessage[];
}

export function createChange(journey: StoredJourney): JourneyChange {
  return { journey, events: [], messages: [] };
}

/** Ends the wait for a selfie. Changes nothing unless the journey is waiting. */
export function releaseArrivalMessage(
  change: JourneyChange,
  selfieUrl: string | null = null,
): JourneyChange {
  const { journey, events, messages } = change;
  if (!journey.selfieDeadlineAt || !journey.endedAt) {
    return change;
  }
  return {
    journey: { ...journey, selfieDeadlineAt: null },
    events,
    messages: [
      ...messages,
      { kind: 'arrived', occurredAt: journey.endedAt.toISOString(), selfieUrl },
    ],
  };
}

/** Restarts every timer after "I'm OK" or "I'm safe", including the no-signal timer. */
function restartTimers(
  journey: StoredJourney,
  answeredAt: string,
  now: Date,
): StoredJourney {
  return {
    ...journey,
    detection: restartDetection(journey.detection, Date.parse(answeredAt)),
    lastSignalAt: now,
  };
}

/** The row of an ended journey keeps no position of the traveller. */
function endJourney(journey: StoredJourney, occurredAt: string): StoredJourney {
  return {
    ...journey,
    endedAt: new Date(
      getLaterTimestamp(occurredAt, journey.startedAt.toISOString()),
    ),
    detection: createDetectionState(null),
    rerouteOrigin: null,
  };
}

function applyEvent(
  journey: StoredJourney,
  { type, at, details }: NewEvent,
  now: Date,
): StoredJourney {
  const timestamp = at.toISOString();
  switch (type) {
    case 'checkInOk':
      return restartTimers(journey, timestamp, now);
    case 'alertResolved':
      return {
        ...restartTimers(journey, journey.safety.answeredAt ?? timestamp, now),
        alertResolvedAt: at,
      };
    case 'arrived':
      return {
        ...endJourney(journey, timestamp),
        isArrivalAutomatic: details.isAutomatic === true,
        selfieDeadlineAt: addMilliseconds(now, SELFIE_WAIT_MS),
      };
    case 'cancelled':
      return endJourney(journey, timestamp);
    default:
      return journey;
  }
}

function getEventDetails(
  { type }: EventEffect,
  command: JourneyCommand,
  { safety }: Decision,
): JourneyEventDetails {
  if (type === 'arrived' && command.type === 'arrive') {
    return { isAutomatic: command.isAutomatic };
  }
  return ALERT_EVENT_TYPES.includes(type) ? { cause: safety.alert?.cause } : {};
}

/** Without `awaitSelfie`, only an automatic arrival waits, and only if selfies are on by default. */
export function applyJourneyCommand(
  stored: StoredJourney,
  command: JourneyCommand,
  now: Date,
  awaitSelfie?: boolean,
): JourneyChange {
  const decision = applyCommand(stored.safety, command, now.getTime());
  const events = decision.events.map(event => ({
    type: event.type,
    at: new Date(event.at),
    position: stored.detection.latestPoint,
    details: getEventDetails(event, command, decision),
  }));
  let journey = { ...stored, safety: decision.safety };
  for (const event of events) {
    journey = applyEvent(journey, event, now);
  }
  const change = {
    journey,
    events,
    messages: decision.messages.filter(message => message.kind !== 'arrived'),
  };
  const shouldWait =
    awaitSelfie ?? (journey.isArrivalAutomatic && journey.selfieDefault);
  return shouldWait ? change : releaseArrivalMessage(change);
}
