import type { StoredJourney } from './journey.repository.ts';
import type { JourneyRecipient, JourneyStatus } from './journey.schema.ts';

export interface StatusSource extends Pick<
  StoredJourney,
  | 'safety'
  | 'detection'
  | 'progress'
  | 'routeVersion'
  | 'endedAt'
  | 'selfieDeadlineAt'
  | 'isArrivalAutomatic'
> {
  recipients: JourneyRecipient[];
}

export function buildJourneyStatus(
  journey: StatusSource,
  now: Date,
): JourneyStatus {
  const { detection, progress, endedAt } = journey;
  return {
    etaAt: endedAt ? null : new Date(progress.etaAtMs),
    remainingDistanceM: progress.remainingDistanceM,
    overdueAt:
      detection.overdueAtMs === null ? null : new Date(detection.overdueAtMs),
    routeVersion: journey.routeVersion,
    recipients: journey.recipients,
    endedAt,
    selfieDeadlineAt: journey.selfieDeadlineAt,
    isArrivalAutomatic: journey.isArrivalAutomatic,
    serverTime: now,
    ...journey.safety,
  };
}
