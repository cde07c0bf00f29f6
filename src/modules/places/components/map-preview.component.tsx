import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LatLng } from '../../../core/domain';
import { StreetScene } from '../../../shared/components';
import { useAdapters } from '../../../shared/context/adapters.context';
import { useTheme } from '../../../shared/theme';

interface MapPreviewProps {
  height: number;
  origin?: LatLng;
  destination?: LatLng | null;
  isHome?: boolean;
  routeGeometry?: LatLng[];
}

/** A static map for the top of a card. Without a map or a destination it is an illustration. */
export function MapPreview({
  height,
  origin,
  destination,
  isHome,
  routeGeometry = [],
}: MapPreviewProps): ReactElement {
  const { MapView } = useAdapters();
  const { colorScheme } = useTheme();

  if (!MapView || !destination) {
    return <StreetScene height={height} />;
  }
  return (
    <View aria-hidden style={[styles.map, { height }]}>
      <MapView
        colorScheme={colorScheme}
        visibleCoordinates={[
          origin ?? destination,
          ...routeGeometry,
          destination,
        ]}
        position={origin}
        destination={destination}
        destinationIcon={isHome ? 'home' : 'flag'}
        remainingRoute={routeGeometry}
        isInteractive={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({ map: { pointerEvents: 'none' } });
