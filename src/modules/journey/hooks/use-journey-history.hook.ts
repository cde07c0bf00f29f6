import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../../app/services.context';
import { queryKeys } from '../../../config/query-keys';
import type { JourneySummary } from '../../../core/api/api.types';
import { isOpenState } from '../../../core/domain';

function selectEndedJourneys(journeys: JourneySummary[]): JourneySummary[] {
  return journeys.filter(journey => !isOpenState(journey.state));
}

/** The latest ended journeys, newest first. */
export function useJourneyHistory(): UseQueryResult<JourneySummary[]> {
  const { repositories } = useServices();
  return useQuery({
    queryKey: queryKeys.journeyHistory,
    queryFn: () => repositories.journeys.listJourneys(),
    select: selectEndedJourneys,
  });
}
