import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { isolateName } from '../../../../core/domain';
import { AppText, Screen } from '../../../../shared/components';
import { useAdapters } from '../../../../shared/context/adapters.context';
import { useIsNarrow } from '../../../../shared/hooks/use-is-narrow.hook';
import type { ArrivalView } from '../../store/delivery.selector';
import type { JourneyDetails } from '../../store/journey-record.model';
import { formatElapsedTime } from '../../utils/elapsed-time.util';
import { styles } from './arrival.style';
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
  const { haptics } = useAdapters();
  const isNarrow = useIsNarrow();

  useEffect(() => {
    haptics.playFeedback('success');
  }, [haptics]);

  return (
    <Screen>
      <View style={[styles.heading, !isNarrow && styles.spaciousHeading]}>
        <ArrivalMark size={isNarrow ? 48 : 76} />
        <AppText role="heading" variant="display" align="center">
          You made it
        </AppText>
        <AppText color="textSecondary" align="center">
          {`${isolateName(journey.destinationLabel)} · ${formatElapsedTime(journey.startedAt, arrival.occurredAt)}\nLocation sharing has stopped.`}
        </AppText>
      </View>
      {arrival.isAwaitingSelfie && arrival.delivery !== 'delayed' ? (
        <SelfieStep />
      ) : (
        <ArrivalDelivery
          journeyId={journey.id}
          delivery={arrival.delivery}
          onDone={onDone}
        />
      )}
    </Screen>
  );
}
