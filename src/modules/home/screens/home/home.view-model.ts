import { useNavigation } from '@react-navigation/native';
import type { TrustedPerson } from '../../../../core/api/api.types';
import { HOUR_MS, type Place } from '../../../../core/domain';
import { useAppSelector } from '../../../../store/hooks';
import { useCurrentUser } from '../../../auth/hooks/use-current-user.hook';
import type { JourneyDetails } from '../../../journey/store/journey-record.model';
import {
  selectIsJourneyOpen,
  selectJourney,
} from '../../../journey/store/journey.selector';
import { useHomeDestination } from '../../../places/hooks/use-home-destination.hook';
import { useServerTime } from '../../../sync/hooks/use-server-time.hook';
import { useTrustedPeople } from '../../../trusted-people/hooks/use-trusted-people.hook';

interface HomeViewModel {
  nowMs: number;
  greeting: string;
  displayName: string;
  homePlace: Place | null;
  /** Undefined until the list has loaded. */
  activePeople: TrustedPerson[] | undefined;
  openJourney: JourneyDetails | null;
  planJourney(destination?: Place): void;
  editHomePlace(): void;
  showCurrentJourney(): void;
  showJourneyDetail(journeyId: string): void;
}

function getGreeting(nowMs: number): string {
  const hour = new Date(nowMs).getHours();
  if (hour < 5 || hour >= 18) {
    return 'Good evening';
  }
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

export function useHomeViewModel(): HomeViewModel {
  const navigation = useNavigation();
  const nowMs = useServerTime(HOUR_MS);
  const { displayName } = useCurrentUser();
  const homePlace = useHomeDestination();
  const { data: people } = useTrustedPeople();
  const openJourney = useAppSelector(state =>
    selectIsJourneyOpen(state) ? selectJourney(state) : null,
  );

  return {
    nowMs,
    greeting: getGreeting(nowMs),
    displayName,
    homePlace,
    activePeople: people?.filter(person => !person.optedOut),
    openJourney,
    planJourney: destination =>
      navigation.navigate('NewJourney', { destination }),
    editHomePlace: () => navigation.navigate('HomePlace'),
    showCurrentJourney: () => navigation.navigate('CurrentJourney'),
    showJourneyDetail: journeyId =>
      navigation.navigate('JourneyDetail', { journeyId }),
  };
}
