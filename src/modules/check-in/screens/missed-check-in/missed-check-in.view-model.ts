import { useServices } from '../../../../app/services.context';
import { useAppSelector } from '../../../../store/hooks';
import {
  type AlertStatus,
  useAlertStatus,
} from '../../../journey/hooks/use-alert-status.hook';
import { selectActiveRecipients } from '../../../journey/store/journey.selector';
import {
  type DeliverySummary,
  formatRecipientNames,
  summarizeDelivery,
} from '../../../journey/utils/recipient.util';

interface MissedCheckInViewModel {
  alert: AlertStatus | null;
  recipientNames: string;
  delivery: DeliverySummary;
  resolveAlert(): void;
  closeScreen(): void;
}

export function useMissedCheckInViewModel(): MissedCheckInViewModel {
  const { journey, checkIn } = useServices();
  const recipients = useAppSelector(selectActiveRecipients);

  return {
    alert: useAlertStatus(),
    recipientNames: formatRecipientNames(recipients),
    delivery: summarizeDelivery(recipients),
    resolveAlert: journey.resolveAlert,
    closeScreen: checkIn.dismissMissedCheckIn,
  };
}
