import type { ReactElement } from 'react';
import type { Place } from '../../../core/domain';
import {
  IconCircle,
  ListCard,
  ListRow,
  ListSkeleton,
  Section,
} from '../../../shared/components';
import { PlaceList } from './place-list.component';
import type { PlaceResultsProps } from './place-results.component';

interface PlaceSuggestionsProps extends PlaceResultsProps {
  homePlace: Place | null;
  recentPlaces: Place[];
}

export function PlaceSuggestions({
  search,
  homePlace,
  recentPlaces,
  onSelect,
  onOpenMap,
}: PlaceSuggestionsProps): ReactElement {
  const nearbyPlaces =
    search.data?.query === ''
      ? [...search.data.places].sort(
          (first, second) => (first.distanceM ?? 0) - (second.distanceM ?? 0),
        )
      : [];

  return (
    <>
      {(homePlace || onOpenMap) && (
        <ListCard>
          {homePlace && (
            <ListRow
              title={homePlace.label}
              subtitle={homePlace.formatted}
              leading={<IconCircle icon="home" tone="warning" />}
              onPress={() => onSelect(homePlace)}
            />
          )}
          {onOpenMap && (
            <ListRow
              title="Choose on the map"
              leading={<IconCircle icon="map" />}
              hasChevron
              onPress={onOpenMap}
            />
          )}
        </ListCard>
      )}
      {recentPlaces.length > 0 && (
        <Section label="Recent">
          <ListCard>
            {recentPlaces.map(place => (
              <ListRow
                key={`${place.lat} ${place.lng}`}
                title={place.label}
                subtitle={place.formatted || undefined}
                leading={<IconCircle icon="time-outline" tone="neutral" />}
                onPress={() => onSelect(place)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {(search.isLoading || nearbyPlaces.length > 0) && (
        <Section label="Nearby">
          {search.isLoading ? (
            <ListSkeleton label="Loading nearby places" />
          ) : (
            <PlaceList places={nearbyPlaces} onSelect={onSelect} />
          )}
        </Section>
      )}
    </>
  );
}
