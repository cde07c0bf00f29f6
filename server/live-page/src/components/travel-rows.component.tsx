import type { VNode } from 'preact';
import type { JourneyMode } from '../../../src/domain/enums.ts';
import { isolateName } from '../../../src/domain/format/text-direction.ts';
import type { OpenShareState } from '../api/api.types.ts';
import { DetailRow } from './detail-row.component.tsx';
import type { IconName } from './icon.component.tsx';

const MODE_APPEARANCES: Record<JourneyMode, { label: string; icon: IconName }> =
  {
    walk: { label: 'Walking', icon: 'walk' },
    rideHail: { label: 'Booked ride', icon: 'carSport' },
    taxi: { label: 'Taxi', icon: 'car' },
    transit: { label: 'Public transport', icon: 'bus' },
  };

function getModeCaption({
  mode,
  vehicle,
  state,
  destination,
}: OpenShareState): string {
  const parts = [
    vehicle?.description && MODE_APPEARANCES[mode].label,
    vehicle?.driverName && `Driver ${isolateName(vehicle.driverName)}`,
  ].filter(Boolean);
  if (parts.length === 0 && state === 'active' && destination.formatted) {
    return `To ${isolateName(destination.formatted)}`;
  }
  return parts.join(' · ');
}

/** The mode and vehicle, and the destination in the states whose heading does not name it. */
export function TravelRows({ journey }: { journey: OpenShareState }): VNode {
  const { vehicle, destination } = journey;
  const { label, icon } = MODE_APPEARANCES[journey.mode];
  return (
    <>
      <DetailRow
        icon={icon}
        title={<bdi>{vehicle?.description || label}</bdi>}
        caption={getModeCaption(journey)}
        accessory={
          vehicle?.plate && (
            <p class="plate">
              <span class="visually-hidden">Number plate </span>
              <bdi>{vehicle.plate}</bdi>
            </p>
          )
        }
      />
      {journey.state !== 'active' && (
        <DetailRow
          icon="flag"
          title={`To ${isolateName(destination.label)}`}
          caption={<bdi>{destination.formatted}</bdi>}
        />
      )}
    </>
  );
}
