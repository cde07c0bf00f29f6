import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Screen } from '../../../../shared/components';
import { useIsNarrow } from '../../../../shared/hooks/use-is-narrow.hook';
import type { ArrivalView } from '../../store/delivery.selector';
import type { JourneyDetails } from '../../store/journey-record.model';
import { styles } from './arrival.style';
import { useArrivalViewModel } from './arrival.view-model';
import { ArrivalDelivery } from './components/arrival-delivery.component';
import { ArrivalMark } from './components/arrival-mark.component';
import { SelfieStep } from './components/selfie-step.component';

interface ArrivalScreenProps {
  journey: JourneyDetails;
  arrival: ArrivalView;
  onDone(): void;
}

export function ArrivalScreen({
  journey,
  arrival,
  onDone,
}: ArrivalScreenProps): ReactElement {
  const { summary, isSelfieOffered } = useArrivalViewModel(journey, arrival);
  const isNarrow = useIsNarrow();

  return (
    <Screen>
      <View style={[styles.heading, !isNarrow && styles.spaciousHeading]}>
        <ArrivalMark size={isNarrow ? 48 : 76} />
        <AppText role="heading" variant="display" align="center">
          You made it
        </AppText>
        <AppText color="textSecondary" align="center">
          {`${summary}\nLocation sharing has stopped.`}
        </AppText>
      </View>
      {isSelfieOffered ? (
        <SelfieStep />
      ) : (
        <ArrivalDelivery delivery={arrival.delivery} onDone={onDone} />
      )}
    </Screen>
  );
}
