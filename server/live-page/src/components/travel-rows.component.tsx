import type { VNode } from 'preact';
import type { JourneyMode } from '../../../src/domain/enums.ts';
import { isolateName } from '../../../src/domain/format/text-direction.ts';
import type { OpenShareState } from '../api/api.types.ts';
import { formatDestination } from '../status/format.ts';
import { DetailRow } from './detail-row.component.tsx';
import type { IconName } from './icon.component.tsx';

const MODE_APPEARANCES: Record<JourneyMode, { label: string; icon: IconName }> =
  {
    walk: { label: 'Walking', icon: 'walk' },
    rideHail: { label: 'Booked ride', icon: 'carSport' },
    taxi: { label: 'Taxi', icon: 'car' },
    transit: { label: 'Public transport', icon: 'bus' },
  };

interface VehicleRowProps {
  mode: JourneyMode;
  vehicle: NonNullable<OpenShareState['vehicle']>;
}

function VehicleRow({ mode, vehicle }: VehicleRowProps): VNode {
  const { label, icon } = MODE_APPEARANCES[mode];
  const { plate, description, driverName } = vehicle;
  const captionParts = [
    description && label,
    driverName && `Driver ${isolateName(driverName)}`,
  ];
  return (
    <DetailRow
      icon={icon}
      title={<bdi>{description || label}</bdi>}
      caption={captionParts.filter(Boolean).join(' · ')}
      accessory={
        plate && (
          <p class="plate">
            <span class="visually-hidden">Number plate </span>
            <bdi>{plate}</bdi>
          </p>
        )
      }
    />
  );
}

export function TravelRows({ journey }: { journey: OpenShareState }): VNode {
  const { state, mode, vehicle, destination } = journey;
  const { label, icon } = MODE_APPEARANCES[mode];
  const vehicleRow = vehicle && <VehicleRow mode={mode} vehicle={vehicle} />;

  // On the way, the heading already names the destination.
  if (state === 'active' && vehicleRow) {
    return vehicleRow;
  }
  return (
    <>
      {vehicleRow}
      <DetailRow
        icon={vehicle ? 'flag' : icon}
        title={`${label} ${formatDestination(destination.label)}`}
        caption={isolateName(destination.formatted)}
      />
    </>
  );
}
