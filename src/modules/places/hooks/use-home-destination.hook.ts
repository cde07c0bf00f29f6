import type { Place } from '../../../core/domain';
import { useCurrentUser } from '../../auth/hooks/use-current-user.hook';

const HOME_LABEL = 'Home';

/** The saved Home place, labelled "Home" so that no message carries the address. */
export function useHomeDestination(): Place | null {
  const { homePlace } = useCurrentUser();
  if (!homePlace || homePlace.label === HOME_LABEL) {
    return homePlace;
  }
  return { ...homePlace, label: HOME_LABEL, formatted: homePlace.label };
}
