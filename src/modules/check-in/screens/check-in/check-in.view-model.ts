import { useEffect } from 'react';
import { useServices } from '../../../../app/services.context';
import { CHECK_IN_TIMEOUT_MS, SECOND_MS } from '../../../../core/domain';
import { useAppSelector } from '../../../../store/hooks';
import {
  selectActiveRecipients,
  selectJourney,
} from '../../../journey/store/journey.selector';
import { formatRecipientNames } from '../../../journey/utils/recipient.util';
import { useServerTime } from '../../../sync/hooks/use-server-time.hook';
import { selectIsOffline } from '../../../sync/store/sync.selector';
import type { RingingCheckIn } from '../../store/check-in.selector';
import { describeReason } from '../../utils/check-in-text.util';

const URGENT_THRESHOLD_S = 10;

interface CheckInViewModel {
  remainingS: number;
  isUrgent: boolean;
  isOffline: boolean;
  reasonText: string;
  consequenceText: string;
  answerCheckIn(outcome: 'ok' | 'help'): void;
}

export function useCheckInViewModel({
  sequenceNumber,
  reason,
  deadlineAtMs,
}: RingingCheckIn): CheckInViewModel {
  const { checkIn, adapters } = useServices();
  const mode = useAppSelector(selectJourney)?.mode;
  const names = formatRecipientNames(useAppSelector(selectActiveRecipients));
  const isOffline = useAppSelector(selectIsOffline);
  const remainingMs = Math.min(
    deadlineAtMs - useServerTime(SECOND_MS),
    CHECK_IN_TIMEOUT_MS,
  );
  const remainingS = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  const isUrgent = remainingS <= URGENT_THRESHOLD_S;

  useEffect(() => {
    if (isUrgent) {
      adapters.haptics.playFeedback('warning');
    }
  }, [isUrgent, adapters]);

  return {
    remainingS,
    isUrgent,
    isOffline,
    reasonText: describeReason(reason, mode),
    consequenceText: isUrgent
      ? `We're about to send your location\nto ${names}.`
      : `If you don't answer, we'll send your location to ${names}.`,
    answerCheckIn(outcome) {
      adapters.haptics.playFeedback(outcome === 'ok' ? 'success' : 'warning');
      void checkIn.answerCheckIn(sequenceNumber, outcome);
    },
  };
}
