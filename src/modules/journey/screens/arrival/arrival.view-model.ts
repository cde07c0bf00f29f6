import { useEffect } from 'react';
import { isolateName } from '../../../../core/domain';
import { useAdapters } from '../../../../shared/context/adapters.context';
import type { ArrivalView } from '../../store/delivery.selector';
import type { JourneyDetails } from '../../store/journey-record.model';
import { formatElapsedTime } from '../../utils/elapsed-time.util';

interface ArrivalViewModel {
  /** The destination and the journey's duration. */
  summary: string;
  isSelfieOffered: boolean;
}

export function useArrivalViewModel(
  { destinationLabel, startedAt }: JourneyDetails,
  { occurredAt, isAwaitingSelfie, delivery }: ArrivalView,
): ArrivalViewModel {
  const { haptics } = useAdapters();

  useEffect(() => {
    haptics.playFeedback('success');
  }, [haptics]);

  return {
    summary: `${isolateName(destinationLabel)} · ${formatElapsedTime(startedAt, occurredAt)}`,
    isSelfieOffered: isAwaitingSelfie && delivery !== 'delayed',
  };
}
