import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapView } from '../../../../../core/interfaces/map-view.interface';
import { IconButton } from '../../../../../shared/components';
import { spacing, useTheme } from '../../../../../shared/theme';
import { useAppSelector } from '../../../../../store/hooks';
import {
  selectPosition,
  selectRoute,
  selectRouteSections,
} from '../../../store/progress.selector';

interface JourneyMapProps {
  MapView: MapView;
  insets: { top: number; bottom: number };
  isAlerting: boolean;
}

/** Subscribes to the position itself, so that its parent does not rerender. */
export function JourneyMap({
  MapView,
  insets,
  isAlerting,
}: JourneyMapProps): ReactElement {
  const { colorScheme } = useTheme();
  const [isFollowing, setIsFollowing] = useState(true);
  const position = useAppSelector(selectPosition) ?? undefined;
  const destination = useAppSelector(selectRoute)?.destination;
  const { travelled, remaining = [] } =
    useAppSelector(selectRouteSections) ?? {};
  const followedCoordinates =
    isAlerting && position
      ? [position]
      : [position, ...remaining, destination].filter(
          coordinates => coordinates !== undefined,
        );

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        isInteractive
        colorScheme={colorScheme}
        visibleCoordinates={isFollowing ? followedCoordinates : null}
        insets={insets}
        position={position}
        isAlerting={isAlerting}
        destination={destination}
        remainingRoute={remaining}
        travelledRoute={travelled}
        onPanStart={() => setIsFollowing(false)}
      />
      {!isFollowing && (
        <IconButton
          isFloating
          icon="locate"
          label="Recentre the map"
          color="primaryText"
          style={[
            styles.recenterButton,
            { bottom: insets.bottom + spacing.xxl },
          ]}
          onPress={() => setIsFollowing(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  recenterButton: { position: 'absolute', right: spacing.lg },
});
