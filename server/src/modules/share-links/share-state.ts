import {
  isOpenState,
  type OpenJourneyState,
  type Place,
  toTimestamp,
} from '../../domain/index.ts';
import type { StoredJourney } from '../journeys/journey.repository.ts';
import type { OpenShareState, ShareState } from './share-link.schema.ts';

export type ShareSource = Pick<
  StoredJourney,
  | 'mode'
  | 'destination'
  | 'vehicle'
  | 'timeZone'
  | 'routeVersion'
  | 'safety'
  | 'detection'
  | 'progress'
  | 'batteryLevel'
  | 'alertResolvedAt'
  | 'endedAt'
  | 'selfieDeadlineAt'
  | 'isArrivalAutomatic'
  | 'travellerName'
  | 'travellerPhoneE164'
>;

/** A poll adds `serverTime`. */
export type StoredShareState =
  Omit<OpenShareState, 'serverTime'> | Exclude<ShareState, OpenShareState>;

export const ENDED_SHARE_STATE = { state: 'ended' } as const;

function buildOpenState(
  journey: ShareSource,
  state: OpenJourneyState,
  destination: Place,
): StoredShareState {
  const { progress, travellerPhoneE164 } = journey;
  const { pendingCheckIn, alert } = journey.safety;
  const point = journey.detection.latestPoint;
  return {
    state,
    travellerName: journey.travellerName,
    mode: journey.mode,
    destination,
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
  };
}

/** Everything that a link discloses. No reply schema filters it, so each field is named here. */
export function buildShareState(journey: ShareSource): StoredShareState {
  const { safety, destination, endedAt, selfieDeadlineAt } = journey;
  if (destination && isOpenState(safety.state)) {
    return buildOpenState(journey, safety.state, destination);
  }
  if (destination && endedAt && selfieDeadlineAt) {
    return {
      state: 'arrived',
      travellerName: journey.travellerName,
      destinationLabel: destination.label,
      timeZone: journey.timeZone,
      arrivedAt: endedAt.toISOString(),
      isAutomatic: journey.isArrivalAutomatic,
    };
  }
  return ENDED_SHARE_STATE;
}
