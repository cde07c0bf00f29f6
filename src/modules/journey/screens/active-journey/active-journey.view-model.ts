import { useState } from 'react';
import { useServices } from '../../../../app/services.context';
import { usePermissions } from '../../../../shared/hooks/use-permissions.hook';
import {
  useAlertStatus,
  type AlertStatus,
} from '../../hooks/use-alert-status.hook';
import type { JourneyDetails } from '../../store/journey-record';
import { reportLaunchFailure } from '../../utils/launch-failure.util';

interface ActiveJourneyViewModel {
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
  const alert = useAlertStatus();
  const [isConfirmingCancellation, setIsConfirmingCancellation] =
    useState(false);

  return {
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
