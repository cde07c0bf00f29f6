import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../../../app/services.context';
import { queryKeys } from '../../../../config/query-keys';
import type {
  JourneyDetail,
  JourneySummary,
} from '../../../../core/api/api.types';
import type { RootStackParamList } from '../../../../navigation/navigation.types';
import {
  type Confirmation,
  useConfirmation,
} from '../../../../shared/hooks/use-confirmation.hook';
import { showToast } from '../../../../shared/utils/toast.util';

interface JourneyDetailViewModel {
  journeyQuery: UseQueryResult<JourneyDetail>;
  deletion: Confirmation;
  closeScreen(): void;
}

export function useJourneyDetailViewModel(): JourneyDetailViewModel {
  const navigation = useNavigation();
  const { journeyId } =
    useRoute<RouteProp<RootStackParamList, 'JourneyDetail'>>().params;
  const { repositories, queryClient } = useServices();
  const journeyQuery = useQuery({
    queryKey: queryKeys.getJourneyDetailKey(journeyId),
    queryFn: () => repositories.journeys.getJourney(journeyId),
    gcTime: 0,
  });
  const deletion = useConfirmation(async () => {
    await repositories.journeys.deleteJourney(journeyId);
    queryClient.setQueryData<JourneySummary[]>(
      queryKeys.journeyHistory,
      journeys => journeys?.filter(({ id }) => id !== journeyId),
    );
    void queryClient.invalidateQueries({ queryKey: queryKeys.journeyHistory });
    showToast('success', 'Journey deleted');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return { journeyQuery, deletion, closeScreen: navigation.goBack };
}
