import {
  isOpenState,
  type OpenJourneyState,
  toTimestamp,
} from '../../domain/index.ts';
import type { SharedJourney } from './share-link.repository.ts';
import type { OpenShareState, ShareState } from './share-link.schema.ts';

function buildOpenState(
  journey: SharedJourney,
  state: OpenJourneyState,
  now: Date,
): OpenShareState {
  const { progress, travellerPhoneE164 } = journey;
  const { pendingCheckIn, alert } = journey.safety;
  const point = journey.detection.latestPoint;
  return {
    state,
    travellerName: journey.travellerName,
    mode: journey.mode,
    destination: journey.destination,
    vehicle: journey.vehicle,
    timeZone: journey.timeZone,
    position: point && {
      lat: point.lat,
      lng: point.lng,
      accuracyM: point.accuracyM,
      recordedAt: point.recordedAt,
    },
    batteryLevel: journey.batteryLevel,
    etaAt: toTimestamp(progress.etaAtMs),
    remainingDistanceM: progress.remainingDistanceM,
    travelledM: progress.travelledM,
    progressFraction: progress.fraction,
    routeVersion: journey.routeVersion,
    pendingCheckIn: pendingCheckIn && {
      reason: pendingCheckIn.reason,
      deadlineAt: pendingCheckIn.deadlineAt,
    },
    alert: alert && {
      cause: alert.cause,
      occurredAt: alert.occurredAt,
      travellerPhoneE164,
    },
    alertResolvedAt: alert
      ? null
      : (journey.alertResolvedAt?.toISOString() ?? null),
    serverTime: now.toISOString(),
  };
}

/** Everything that a link discloses. No reply schema filters it, so each field is named here. */
export function buildShareState(
  journey: SharedJourney | undefined,
  now: Date,
): ShareState {
  if (journey && isOpenState(journey.safety.state)) {
    return buildOpenState(journey, journey.safety.state, now);
  }
  if (!journey?.endedAt) {
    return { state: 'ended' };
  }
  return {
    state: 'arrived',
    travellerName: journey.travellerName,
    destinationLabel: journey.destination.label,
    timeZone: journey.timeZone,
    arrivedAt: journey.endedAt.toISOString(),
    isAutomatic: journey.isArrivalAutomatic,
  };
}
