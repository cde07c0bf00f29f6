import {
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../../../../app/services.context';
import type { LocationFix } from '../../../../core/interfaces/location-tracker.interface';
import { pickCoordinates } from '../../../places/utils/place.util';
import type { StartJourneyInput } from '../../services/journey-start.service';

/** Starts a journey from the traveller's current location. */
export function useJourneyStart(
  fixQuery: UseQueryResult<LocationFix>,
): UseMutationResult<void, Error, Omit<StartJourneyInput, 'origin'>> {
  const { journey, adapters } = useServices();
  // A query rerenders only for the properties that were read during render.
  const { isStale } = fixQuery;

  return useMutation({
    async mutationFn(input) {
      // The traveller may have moved while the form was open. A failed read keeps the last fix.
      const { data: fix } = isStale ? await fixQuery.refetch() : fixQuery;
      if (!fix) {
        throw new Error('useJourneyStart requires fixQuery.data');
      }
      await journey.startJourney({ ...input, origin: pickCoordinates(fix) });
    },
    onSettled: (_, error) =>
      adapters.haptics.playFeedback(error ? 'error' : 'success'),
  });
}
