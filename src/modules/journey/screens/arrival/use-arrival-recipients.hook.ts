import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../../app/services.context';
import { queryKeys } from '../../../../config/query-keys';
import type { JourneyRecipient } from '../../../../core/api/api.types';
import { useAppSelector } from '../../../../store/hooks';
import { selectRecipients } from '../../store/journey.selector';

const POLL_INTERVAL_MS = 2000;
const MAX_POLL_COUNT = 20;

/** Uploads, whose replies carry the delivery statuses, end with the journey, so this polls for them. */
export function useArrivalRecipients(journeyId: string): JourneyRecipient[] {
  const { repositories } = useServices();
  const recipients = useAppSelector(selectRecipients);
  const { data: journey } = useQuery({
    queryKey: queryKeys.getJourneyDetailKey(journeyId),
    queryFn: () => repositories.journeys.getJourney(journeyId),
    gcTime: 0,
    refetchInterval: ({ state }) =>
      state.dataUpdateCount + state.errorUpdateCount < MAX_POLL_COUNT &&
      POLL_INTERVAL_MS,
  });

  return recipients.map(
    recipient =>
      journey?.recipients.find(({ id }) => id === recipient.id) ?? recipient,
  );
}
