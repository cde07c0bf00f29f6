import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../../core/domain';
import {
  Button,
  EmptyState,
  ErrorState,
  ListSkeleton,
} from '../../../shared/components';
import { spacing } from '../../../shared/theme';
import type { PlaceSearchResult } from '../hooks/use-place-search.hook';
import { PlaceList } from './place-list.component';

export interface PlaceResultsProps {
  search: UseQueryResult<PlaceSearchResult>;
  onSelect(place: Place): void;
  /** Undefined in a build without a map. */
  onOpenMap?(): void;
}

function SearchOutcome({ search, onSelect }: PlaceResultsProps): ReactElement {
  if (search.isError) {
    return (
      <ErrorState
        isCompact
        title="Search isn't working"
        error={search.error}
        onRetry={search.refetch}
      />
    );
  }
  if (!search.data?.query) {
    return <ListSkeleton label="Searching" />;
  }
  if (search.data.places.length === 0) {
    return (
      <EmptyState
        isCompact
        illustration="search"
        title="No places found"
        message="Check the spelling, try a street nearby, or paste coordinates."
      />
    );
  }
  return <PlaceList places={search.data.places} onSelect={onSelect} />;
}

export function PlaceResults({
  search,
  onSelect,
  onOpenMap,
}: PlaceResultsProps): ReactElement {
  return (
    <View style={styles.results}>
      <SearchOutcome search={search} onSelect={onSelect} />
      {onOpenMap && (
        <Button
          label="Choose on the map"
          variant="secondary"
          icon="map-outline"
          onPress={onOpenMap}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ results: { gap: spacing.lg } });
