import type {
  Journey,
  JourneyDetail,
  JourneyEvent,
  JourneyRecipient,
  JourneySummary,
} from '../../src/core/api/api.types';
import {
  getOverdueAtMs,
  INITIAL_SAFETY_STATE,
  MINUTE_MS,
  toTimestamp,
} from '../../src/core/domain';
import { START_TIME_MS } from '../fakes/fake-clock';
import { buildPlace, buildPlannedRoute } from './location.factory';

const STARTED_AT = toTimestamp(START_TIME_MS);
const ENDED_AT = toTimestamp(START_TIME_MS + 18 * MINUTE_MS);

export function buildRecipient(
  overrides: Partial<JourneyRecipient> = {},
): JourneyRecipient {
  const name = overrides.name ?? 'Mum';
  return {
    id: `recipient-${name}`,
    trustedPersonId: `person-${name}`,
    name,
    phoneE164: '+447700900201',
    channel: 'whatsapp',
    lastMessageKind: 'start',
    lastMessageStatus: 'delivered',
    hasSmsFallback: false,
    optedOut: false,
    revoked: false,
    ...overrides,
  };
}

/** An arrived walk. */
export function buildJourneySummary(
  overrides: Partial<JourneySummary> = {},
): JourneySummary {
  const destination = overrides.destination ?? buildPlace();
  return {
    id: 'journey-1',
    mode: 'walk',
    state: 'arrived',
    destination,
    destinationLabel: destination.label,
    startedAt: STARTED_AT,
    endedAt: ENDED_AT,
    hadAlert: false,
    ...overrides,
  };
}

/** A walk that has just started, shared with Mum and Jo. */
export function buildJourney(overrides: Partial<Journey> = {}): Journey {
  const { id, mode, destination, destinationLabel, startedAt } =
    buildJourneySummary(overrides);
  const route = buildPlannedRoute(overrides);
  const overdueAtMs = getOverdueAtMs(
    mode,
    Date.parse(startedAt),
    route.durationS,
  );
  return {
    ...INITIAL_SAFETY_STATE,
    ...route,
    id,
    mode,
    destination,
    destinationLabel,
    startedAt,
    userId: 'user-1',
    timeZone: 'Europe/London',
    vehicle: null,
    recipients: [
      buildRecipient(),
      buildRecipient({
        name: 'Jo',
        phoneE164: '+447700900202',
        channel: 'sms',
      }),
    ],
    routeVersion: 1,
    totalDistanceM: 1400,
    remainingDistanceM: 1400,
    etaAt: null,
    overdueAt: overdueAtMs === null ? null : toTimestamp(overdueAtMs),
    endedAt: null,
    selfieDeadlineAt: null,
    selfieUrl: null,
    isArrivalAutomatic: false,
    hasPosition: false,
    isPositionDataExpired: false,
    shareToken: 'share-token',
    shareUrl: 'https://api.waylight.test/t/share-token',
    serverTime: STARTED_AT,
    ...overrides,
  };
}

export function buildJourneyEvent(
  overrides: Partial<JourneyEvent> = {},
): JourneyEvent {
  const type = overrides.type ?? 'started';
  return {
    id: `event-${type}`,
    type,
    at: STARTED_AT,
    lat: null,
    lng: null,
    details: {},
    ...overrides,
  };
}

/** An arrived walk. */
export function buildJourneyDetail(
  overrides: Partial<JourneyDetail> = {},
): JourneyDetail {
  return {
    events: [
      buildJourneyEvent(),
      buildJourneyEvent({ type: 'arrived', at: ENDED_AT }),
    ],
    ...buildJourney({ state: 'arrived', endedAt: ENDED_AT, ...overrides }),
  };
}
