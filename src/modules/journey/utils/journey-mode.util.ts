import type { JourneyMode, LatLng } from '../../../core/domain';
import type { IconName } from '../../../shared/components';

export const MODE_APPEARANCES: Record<
  JourneyMode,
  { label: string; icon: IconName; outlineIcon: IconName }
> = {
  walk: { label: 'Walk', icon: 'walk', outlineIcon: 'walk-outline' },
  rideHail: {
    label: 'Ride',
    icon: 'car-sport',
    outlineIcon: 'car-sport-outline',
  },
  taxi: { label: 'Taxi', icon: 'car', outlineIcon: 'car-outline' },
  transit: { label: 'Transit', icon: 'bus', outlineIcon: 'bus-outline' },
};

/** Transit has no timetable, and without a route the ETA follows a straight line. */
export function isEtaApproximate(
  mode: JourneyMode,
  routeGeometry: LatLng[],
): boolean {
  return mode === 'transit' || routeGeometry.length === 0;
}
