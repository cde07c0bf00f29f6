import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  selectAlert,
  selectArrival,
} from '../modules/journey/store/delivery.selector';
import { selectIsJourneyOpen } from '../modules/journey/store/journey.selector';
import type { RootState } from '../store';
import { useAppSelector } from '../store/hooks';
import type { RootNavigation } from './navigation.types';

/** Changes with each arrival, alert and rejection of an alert. */
function selectJourneyEventKey(state: RootState): string | null {
  const alert = selectAlert(state);
  if (alert) {
    return alert.delivery === 'rejected' ? 'rejection' : alert.occurredAt;
  }
  return selectArrival(state) && 'arrival';
}

function useRedirectOn(eventKey: string | null): void {
  const navigation = useNavigation<RootNavigation>();
  useEffect(() => {
    if (eventKey) {
      navigation.navigate('CurrentJourney', undefined, { pop: true });
    }
  }, [eventKey, navigation]);
}

/** Opens the current journey at launch, and when an arrival or an alert needs the traveller. */
export function useJourneyRedirect(): void {
  const [wasOpenAtLaunch] = useState(useAppSelector(selectIsJourneyOpen));
  useRedirectOn(wasOpenAtLaunch ? 'launch' : null);
  useRedirectOn(useAppSelector(selectJourneyEventKey));
}
