import type { ReactElement } from 'react';
import type { PlaceResult } from '../../../core/api/api.types';
import { formatDistance, type Place } from '../../../core/domain';
import {
  AppText,
  IconCircle,
  ListCard,
  ListRow,
} from '../../../shared/components';
import { CATEGORY_APPEARANCES } from '../utils/place-category.util';

interface PlaceListProps {
  places: PlaceResult[];
  onSelect(place: Place): void;
}

/** The address of `place`, after its category if another of `places` has the same label. */
function describePlace(place: PlaceResult, places: PlaceResult[]): string {
  const isAmbiguous = places.some(
    otherPlace => otherPlace !== place && otherPlace.label === place.label,
  );
  return [
    isAmbiguous && CATEGORY_APPEARANCES[place.category].label,
    place.formatted,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function PlaceList({ places, onSelect }: PlaceListProps): ReactElement {
  return (
    <ListCard>
      {places.map(place => (
        <ListRow
          key={`${place.label} ${place.lat} ${place.lng}`}
          title={place.label}
          subtitle={describePlace(place, places) || undefined}
          leading={
            <IconCircle icon={CATEGORY_APPEARANCES[place.category].icon} />
          }
          badge={
            place.distanceM !== null && (
              <AppText variant="captionStrong" color="textSecondary">
                {formatDistance(place.distanceM)}
              </AppText>
            )
          }
          onPress={() => onSelect(place)}
        />
      ))}
    </ListCard>
  );
}
