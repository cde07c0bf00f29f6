import { useEffect } from 'react';
import { useServices } from '../../../../app/services.context';
import {
  CHECK_IN_TIMEOUT_MS,
  MINUTE_MS,
  SECOND_MS,
  STOP_DURATION_MS,
  type CheckInReason,
  type JourneyMode,
} from '../../../../core/domain';
import { useAppSelector } from '../../../../store/hooks';
import {
  selectActiveRecipients,
  selectJourney,
} from '../../../journey/store/journey.selector';
import { formatRecipientNames } from '../../../journey/utils/recipient.util';
import { useServerTime } from '../../../sync/hooks/use-server-time.hook';
import { selectIsOffline } from '../../../sync/store/sync.selector';
import type { RingingCheckIn } from '../../store/check-in.selector';

const URGENT_THRESHOLD_S = 10;

interface CheckInViewModel {
  remainingS: number;
  isUrgent: boolean;
  isOffline: boolean;
  reasonText: string;
  consequenceText: string;
  answerCheckIn(outcome: 'ok' | 'help'): void;
}

function describeReason(
  reason: CheckInReason,
  mode: JourneyMode = 'walk',
): string {
  return {
    stop: `You haven't moved for ${STOP_DURATION_MS[mode] / MINUTE_MS} minutes.`,
    offRoute: "You've left your route.",
    overdue: "You're taking longer than expected.",
  }[reason];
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
