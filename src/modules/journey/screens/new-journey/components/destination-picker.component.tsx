import type { ReactElement } from 'react';
import type { Place } from '../../../../../core/domain';
import { PlacePicker } from '../../../../places/components/place-picker.component';
import { useHomeDestination } from '../../../../places/hooks/use-home-destination.hook';
import { isSamePlace } from '../../../../places/utils/place.util';
import { useJourneyHistory } from '../../../hooks/use-journey-history.hook';

const MAX_RECENT_COUNT = 3;

interface DestinationPickerProps {
  onSelect(place: Place): void;
  onClose(): void;
}

export function DestinationPicker({
  onSelect,
  onClose,
}: DestinationPickerProps): ReactElement {
  const homePlace = useHomeDestination();
  const { data: journeys = [] } = useJourneyHistory();
  const recentPlaces = journeys
    .flatMap(journey => journey.destination ?? [])
    .filter(
      (place, index, places) =>
        places.findIndex(otherPlace => isSamePlace(place, otherPlace)) ===
        index,
    )
    .filter(place => !homePlace || !isSamePlace(place, homePlace))
    .slice(0, MAX_RECENT_COUNT);

  return (
    <PlacePicker
      title="New journey"
      placeholder="Where to?"
      homePlace={homePlace}
      recentPlaces={recentPlaces}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
