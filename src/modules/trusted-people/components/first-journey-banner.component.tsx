import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../../shared/components';
import { useAppSelector } from '../../../store/hooks';
import { useJourneyHistory } from '../../journey/hooks/use-journey-history.hook';
import { selectIsJourneyOpen } from '../../journey/store/journey.selector';

/** The next step for a traveller who has added someone but has made no journey. */
export function FirstJourneyBanner(): ReactElement | null {
  const navigation = useNavigation();
  const isJourneyOpen = useAppSelector(selectIsJourneyOpen);
  const { data: journeys } = useJourneyHistory();
  if (isJourneyOpen || journeys?.length !== 0) {
    return null;
  }
  return (
    <Banner
      tone="success"
      icon="checkmark-circle"
      title="You're ready to go"
      message="Nothing is sent until you start a journey."
      action={{
        label: 'Plan a journey',
        onPress: () => navigation.navigate('NewJourney'),
      }}
    />
  );
}
