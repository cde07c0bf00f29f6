import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView from 'react-native-maps';
import { themes } from '../../../shared/theme';
import type { MapViewProps } from '../../interfaces/map-view.interface';
import { useIsForeground } from '../use-is-foreground.hook';
import { buildGoogleMapStyle } from './google-map-style.util';
import {
  DestinationMarker,
  PositionMarker,
  RouteLine,
} from './map-overlays.component';
import { getFittingRegion } from './map-region.util';
import { useCameraFit } from './use-camera-fit.hook';
import { usePanDetection } from './use-pan-detection.hook';

export function NativeMapView({
  colorScheme,
  visibleCoordinates,
  insets = { top: 0, bottom: 0 },
  position,
  isAlerting = false,
  destination,
  destinationIcon = 'flag',
  remainingRoute,
  travelledRoute,
  isInteractive = false,
  onPanStart,
  onPanEnd,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [height, setHeight] = useState(0);
  const isForeground = useIsForeground();
  const region = getFittingRegion(visibleCoordinates ?? []);
  const [initialRegion] = useState(region);
  const panDetection = usePanDetection({ onPanStart, onPanEnd });
  useCameraFit(mapRef, {
    region,
    visibleHeight: height - insets.top - insets.bottom,
    isEnabled: isReady && isForeground,
    onCameraMove: panDetection.handleCameraMove,
  });

  return (
    <View
      collapsable={false}
      style={StyleSheet.absoluteFill}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      onTouchStart={panDetection.handleTouch}
      onTouchMove={panDetection.handleTouch}
    >
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        mapPadding={{ ...insets, left: 0, right: 0 }}
        userInterfaceStyle={colorScheme}
        customMapStyle={buildGoogleMapStyle(themes[colorScheme])}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsIndoors={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeStart={panDetection.handleRegionChangeStart}
        onRegionChangeComplete={panDetection.handleRegionChangeComplete}
      >
        <RouteLine route={travelledRoute} color="travelledLine" />
        <RouteLine route={remainingRoute} color="routeLine" />
        {destination && (
          <DestinationMarker location={destination} icon={destinationIcon} />
        )}
        {position && (
          <PositionMarker position={position} isAlerting={isAlerting} />
        )}
      </MapView>
    </View>
  );
}
