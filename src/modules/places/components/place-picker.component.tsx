import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_SEARCH_QUERY_LENGTH, type Place } from '../../../core/domain';
import {
  AppBar,
  IconButton,
  Screen,
  TextField,
} from '../../../shared/components';
import { useAdapters } from '../../../shared/context/adapters.context';
import { spacing } from '../../../shared/theme';
import { useCurrentFix } from '../hooks/use-current-fix.hook';
import { usePlaceSearch } from '../hooks/use-place-search.hook';
import { pickCoordinates } from '../utils/place.util';
import { PinPicker } from './pin-picker.component';
import { PlaceResults } from './place-results.component';
import { PlaceSuggestions } from './place-suggestions.component';

interface PlacePickerProps {
  title: string;
  placeholder?: string;
  homePlace?: Place | null;
  recentPlaces?: Place[];
  onSelect(place: Place): void;
  onClose(): void;
}

/** A whole screen that selects a place by search, from suggestions or with a pin. */
export function PlacePicker({
  title,
  placeholder = 'Address or place',
  homePlace = null,
  recentPlaces = [],
  onSelect,
  onClose,
}: PlacePickerProps): ReactElement {
  const { MapView } = useAdapters();
  const [text, setText] = useState('');
  const [isMapOpen, setIsMapOpen] = useState(false);
  const fix = useCurrentFix().data;
  const location = fix && pickCoordinates(fix);
  const query = text.trim();
  const search = usePlaceSearch(query, location);

  function selectPlace({ label, formatted, lat, lng }: Place): void {
    onSelect({ label, formatted, lat, lng });
  }

  if (MapView && isMapOpen) {
    const knownLocation = fix ?? homePlace ?? recentPlaces[0];
    return (
      <PinPicker
        MapView={MapView}
        initialCenter={knownLocation && pickCoordinates(knownLocation)}
        onSelect={selectPlace}
        onBack={() => setIsMapOpen(false)}
      />
    );
  }

  const listProps = {
    search,
    onSelect: selectPlace,
    onOpenMap: MapView ? () => setIsMapOpen(true) : undefined,
  };
  return (
    <Screen
      header={
        <>
          <AppBar title={title} onClose={onClose} />
          <View style={styles.field}>
            <TextField
              label="Search for a place"
              isLabelHidden
              icon="search"
              placeholder={placeholder}
              value={text}
              maxLength={MAX_SEARCH_QUERY_LENGTH}
              autoFocus
              autoCorrect={false}
              returnKeyType="search"
              trailing={
                text !== '' && (
                  <IconButton
                    icon="close-circle"
                    label="Clear search"
                    color="textMuted"
                    onPress={() => setText('')}
                  />
                )
              }
              onChangeText={setText}
            />
          </View>
        </>
      }
    >
      {query ? (
        <PlaceResults {...listProps} />
      ) : (
        <PlaceSuggestions
          {...listProps}
          homePlace={homePlace}
          recentPlaces={recentPlaces}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
