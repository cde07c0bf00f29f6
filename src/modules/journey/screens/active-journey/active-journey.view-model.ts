import { useState } from 'react';
import { useServices } from '../../../../app/services.context';
import type { JourneyState } from '../../../../core/domain';
import { usePermissions } from '../../../../shared/hooks/use-permissions.hook';
import { useAppSelector } from '../../../../store/hooks';
import {
  useAlertStatus,
  type AlertStatus,
} from '../../hooks/use-alert-status.hook';
import type { JourneyDetails } from '../../store/journey-record.model';
import { selectJourneyState } from '../../store/journey.selector';
import { reportLaunchFailure } from '../../utils/launch-failure.util';

interface ActiveJourneyViewModel {
  journeyState: JourneyState | null;
  alert: AlertStatus | null;
  isConfirmingCancellation: boolean;
  setIsConfirmingCancellation(isConfirming: boolean): void;
  confirmArrival(): void;
  sendAlert(): void;
  resolveAlert(): void;
  cancelJourney(): void;
  shareLink(): void;
}

export function useActiveJourneyViewModel({
  destinationLabel,
  shareUrl,
}: JourneyDetails): ActiveJourneyViewModel {
  const { journey, adapters } = useServices();
  const { statuses } = usePermissions();
  const journeyState = useAppSelector(selectJourneyState);
  const alert = useAlertStatus();
  const [isConfirmingCancellation, setIsConfirmingCancellation] =
    useState(false);

  return {
    journeyState,
    alert,
    isConfirmingCancellation,
    setIsConfirmingCancellation,
    confirmArrival: () =>
      journey.confirmArrival({ awaitSelfie: statuses?.camera === 'granted' }),
    sendAlert() {
      adapters.haptics.playFeedback('warning');
      void journey.sendAlert();
    },
    resolveAlert() {
      adapters.haptics.playFeedback('selection');
      void journey.resolveAlert();
    },
    cancelJourney: journey.cancelJourney,
    shareLink: () =>
      adapters.shareSheet
        .shareText(`Follow my journey to ${destinationLabel}: ${shareUrl}`)
        .catch(reportLaunchFailure),
  };
}
