import type { ReactElement } from 'react';
import type { PlaceResult } from '../../../core/api/api.types';
import { formatDistance, type Place } from '../../../core/domain';
import {
  AppText,
  IconCircle,
  ListCard,
  ListRow,
} from '../../../shared/components';
import { PLACE_CATEGORY_ICONS } from '../utils/place-category.util';

interface PlaceListProps {
  places: PlaceResult[];
  onSelect(place: Place): void;
}

export function PlaceList({ places, onSelect }: PlaceListProps): ReactElement {
  return (
    <ListCard>
      {places.map(place => (
        <ListRow
          key={`${place.label} ${place.lat} ${place.lng}`}
          title={place.label}
          subtitle={place.formatted || undefined}
          leading={<IconCircle icon={PLACE_CATEGORY_ICONS[place.category]} />}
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
