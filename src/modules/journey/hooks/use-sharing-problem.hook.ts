import type { IconName } from '../../../shared/components';
import { usePermissions } from '../../../shared/hooks/use-permissions.hook';
import { useAppSelector } from '../../../store/hooks';
import {
  selectIsOffline,
  selectUnsentWork,
} from '../../sync/store/sync.selector';
import { selectIsTrackedElsewhere } from '../store/journey.selector';

interface SharingProblem {
  icon: IconName;
  text: string;
}

/** Why this phone's position does not reach the recipients, or null when it does. */
export function useSharingProblem(): SharingProblem | null {
  const { statuses } = usePermissions();
  const isTrackedElsewhere = useAppSelector(selectIsTrackedElsewhere);
  const isOffline = useAppSelector(selectIsOffline);
  const hasUnsentWork = useAppSelector(state =>
    Boolean(selectUnsentWork(state)),
  );

  if (isTrackedElsewhere) {
    return { icon: 'phone-portrait-outline', text: 'Not from this phone' };
  }
  if (statuses && statuses.location !== 'granted') {
    return {
      icon: 'pause-circle-outline',
      text: 'Paused until location is on',
    };
  }
  if (isOffline || hasUnsentWork) {
    return {
      icon: 'cloud-offline-outline',
      text: `${isOffline ? 'Offline' : 'Reconnecting'} · your route is being saved`,
    };
  }
  return null;
}
