import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LatLng, Place } from '../../../core/domain';
import type { MapView } from '../../../core/interfaces/map-view.interface';
import { AppBar, AppText, Button, Skeleton } from '../../../shared/components';
import { useHardwareBack } from '../../../shared/hooks/use-hardware-back.hook';
import { createThemedStyles, spacing, useTheme } from '../../../shared/theme';
import { usePinPicker } from '../hooks/use-pin-picker.hook';
import { MapPin } from './map-pin.component';

/** Fixed at three lines, because a change of height would resize the map during a drag. */
const DESCRIPTION_HEIGHT = 66;

interface PinPickerProps {
  MapView: MapView;
  initialCenter: LatLng | undefined;
  onSelect(place: Place): void;
  onBack(): void;
}

export function PinPicker({
  MapView,
  initialCenter,
  onSelect,
  onBack,
}: PinPickerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const descriptionHeight =
    DESCRIPTION_HEIGHT * useWindowDimensions().fontScale;
  const { colorScheme } = useTheme();
  const { place, ...picker } = usePinPicker(initialCenter);
  useHardwareBack(true, onBack);

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <AppBar title="Choose on the map" onBack={onBack} />
      <View style={styles.map}>
        <MapView
          isInteractive
          colorScheme={colorScheme}
          visibleCoordinates={picker.visibleCoordinates}
          onPanStart={picker.handlePanStart}
          onPanEnd={picker.handlePanEnd}
        />
        <MapPin isRaised={picker.isPanning} />
      </View>
      <View style={styles.footer}>
        <ScrollView
          style={{ height: descriptionHeight }}
          contentContainerStyle={styles.description}
        >
          {picker.isLoading ? (
            <>
              <Skeleton width="55%" height={20} />
              <Skeleton width="75%" height={14} />
            </>
          ) : (
            <View accessible aria-live="polite">
              <AppText variant="subtitle">
                {place?.label ?? 'Move the map'}
              </AppText>
              <AppText color="textSecondary">
                {place?.formatted ??
                  'Zoom in until the pin is on the right spot.'}
              </AppText>
            </View>
          )}
        </ScrollView>
        <Button
          label="Use this place"
          isDisabled={!place}
          onPress={() => place && onSelect(place)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  map: { flex: 1, backgroundColor: colors.mapLand },
  footer: {
    maxHeight: '50%',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  description: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
  },
}));
