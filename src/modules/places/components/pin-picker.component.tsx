import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LatLng, Place } from '../../../core/domain';
import type { MapView } from '../../../core/interfaces/map-view.interface';
import { AppBar, AppText, Button, Skeleton } from '../../../shared/components';
import { useHardwareBack } from '../../../shared/hooks/use-hardware-back.hook';
import {
  createThemedStyles,
  sizes,
  spacing,
  useTheme,
} from '../../../shared/theme';
import { usePinPicker } from '../hooks/use-pin-picker.hook';
import { MapPin } from './map-pin.component';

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
        <ScrollView contentContainerStyle={styles.description}>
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
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.lg,
  },
  description: {
    minHeight: sizes.control,
    justifyContent: 'center',
    gap: spacing.sm,
  },
}));
