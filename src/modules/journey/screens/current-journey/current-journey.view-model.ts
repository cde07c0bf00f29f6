import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../../../app/services.context';
import type { RootNavigation } from '../../../../navigation/navigation.types';
import { showToast } from '../../../../shared/utils/toast.util';
import { useAppSelector } from '../../../../store/hooks';
import {
  selectAlert,
  selectArrival,
  type ArrivalView,
} from '../../store/delivery.selector';
import type { JourneyDetails } from '../../store/journey-record.model';
import {
  selectIsJourneyOpen,
  selectJourney,
  selectJourneyState,
} from '../../store/journey.selector';

interface CurrentJourneyViewModel {
  journey: JourneyDetails | null;
  arrival: ArrivalView | null;
  isOpen: boolean;
  isAlertRejected: boolean;
  returnHome(): void;
}

export function useCurrentJourneyViewModel(): CurrentJourneyViewModel {
  const navigation = useNavigation<RootNavigation>();
  const isFocused = useIsFocused();
  const { store, journey: journeyService } = useServices();
  const journey = useAppSelector(selectJourney);
  const arrival = useAppSelector(selectArrival);
  const isOpen = useAppSelector(selectIsJourneyOpen);
  const isAlertRejected = useAppSelector(
    state => selectAlert(state)?.delivery === 'rejected',
  );
  const hasContent = isOpen || arrival !== null || isAlertRejected;

  // Any way of leaving an ended journey, Android's Back included, releases its arrival message.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (selectJourneyState(store.getState()) === 'cancelled') {
          showToast(
            'success',
            'Journey cancelled. Location sharing has stopped.',
          );
        }
        if (!selectIsJourneyOpen(store.getState())) {
          void journeyService.skipSelfie();
          void journeyService.dismissJourney();
        }
      }),
    [navigation, store, journeyService],
  );

  useEffect(() => {
    if (isFocused && !hasContent) {
      navigation.goBack();
    }
  }, [isFocused, hasContent, navigation]);

  return {
    journey,
    arrival,
    isOpen,
    isAlertRejected,
    returnHome: () => navigation.popTo('Tabs', { screen: 'Home' }),
  };
}
