import { useServices } from '../../../app/services.context';
import {
  useConfirmation,
  type Confirmation,
} from '../../../shared/hooks/use-confirmation.hook';
import { showToast } from '../../../shared/utils/toast.util';
import { useAppSelector } from '../../../store/hooks';
import {
  selectIsJourneyOpen,
  selectJourneyState,
} from '../../journey/store/journey.selector';

export type SessionExit = 'signOut' | 'deleteAccount';

interface SessionExitState extends Confirmation {
  hasOpenJourney: boolean;
  hasAlert: boolean;
}

/** After a confirmation, cancels the open journey, if any, and then performs `exit`. */
export function useSessionExit(exit: SessionExit): SessionExitState {
  const { journey, session } = useServices();
  const hasOpenJourney = useAppSelector(selectIsJourneyOpen);
  const hasAlert = useAppSelector(selectJourneyState) === 'escalated';
  const confirmation = useConfirmation(async () => {
    if (hasOpenJourney) {
      await journey.cancelJourney();
    }
    await session[exit]();
    if (exit === 'deleteAccount') {
      showToast('success', 'Your account was deleted');
    }
  });
  return { ...confirmation, hasOpenJourney, hasAlert };
}
