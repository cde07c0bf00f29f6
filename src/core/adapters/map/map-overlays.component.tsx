import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Marker, Polyline } from 'react-native-maps';
import { Icon } from '../../../shared/components';
import {
  type ColorName,
  createThemedStyles,
  radii,
  shadows,
  useTheme,
} from '../../../shared/theme';
import type { LatLng } from '../../domain';
import type { MapPosition } from '../../interfaces/map-view.interface';
import { convertToMapCoordinate } from './map-region.util';
import { useAnimatedPosition } from './use-animated-position.hook';

const ROUTE_WIDTH = 5;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** The alpha channel of a `#RRGGBBAA` colour, for 20% opacity. */
const HALO_ALPHA = '33';

/** Android draws `children` into a bitmap of the frame's size, once. A new `key` redraws it. */
function CenteredMarker({
  location,
  zIndex,
  children,
}: PropsWithChildren<{ location: LatLng; zIndex: number }>): ReactElement {
  const styles = useStyles();
  return (
    <Marker
      coordinate={convertToMapCoordinate(location)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
    >
      <View collapsable={false} style={styles.frame}>
        {children}
      </View>
    </Marker>
  );
}

export function RouteLine({
  route = [],
  color,
}: {
  route: LatLng[] | undefined;
  color: ColorName;
}): ReactElement | null {
  const { colors } = useTheme();
  if (route.length < 2) {
    return null;
  }
  return (
    <Polyline
      coordinates={route.map(convertToMapCoordinate)}
      strokeColor={colors[color]}
      strokeWidth={ROUTE_WIDTH}
      lineCap="round"
      lineJoin="round"
    />
  );
}

export function DestinationMarker({
  location,
  icon,
}: {
  location: LatLng;
  icon: 'flag' | 'home';
}): ReactElement {
  const styles = useStyles();
  return (
    <CenteredMarker key={icon} location={location} zIndex={1}>
      <View style={[styles.disc, styles.destination]}>
        <Icon name={icon} size={16} color="onAccent" />
      </View>
    </CenteredMarker>
  );
}

function PositionDot({
  position,
  color,
}: {
  position: LatLng;
  color: string;
}): ReactElement {
  const styles = useStyles();
  const location = useAnimatedPosition(position);
  return (
    <CenteredMarker key={color} location={location} zIndex={2}>
      <View style={[styles.halo, { backgroundColor: color + HALO_ALPHA }]}>
        <View
          style={[styles.disc, styles.position, { backgroundColor: color }]}
        />
      </View>
    </CenteredMarker>
  );
}

export function PositionMarker({
  position,
  isAlerting,
}: {
  position: MapPosition;
  isAlerting: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const color = isAlerting ? colors.danger : colors.primary;
  return (
    <>
      {position.accuracyM !== undefined && (
        <Circle
          center={convertToMapCoordinate(position)}
          radius={position.accuracyM}
          fillColor={color + HALO_ALPHA}
          strokeColor={color + HALO_ALPHA}
        />
      )}
      <PositionDot position={position} color={color} />
    </>
  );
}

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { ...CENTERED, width: 60, height: 60 },
  halo: { ...CENTERED, width: 44, height: 44, borderRadius: radii.pill },
  disc: {
    ...CENTERED,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.onFill,
    boxShadow: shadows.floating,
  },
  position: { width: 22, height: 22 },
  destination: { width: 34, height: 34, backgroundColor: colors.accent },
}));
