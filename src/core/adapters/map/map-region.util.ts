import type { LatLng as MapCoordinate, Region } from 'react-native-maps';
import type { LatLng } from '../../domain';

/** About 450 m of latitude, which is street zoom on a phone. */
const MIN_SPAN_DEG = 0.004;
/** Leaves room for the markers at the edges. */
const SPAN_FACTOR = 1.45;
const MAX_LATITUDE_DEG = 90;
const MAX_LONGITUDE_SPAN_DEG = 359;

export function convertToMapCoordinate({ lat, lng }: LatLng): MapCoordinate {
  return { latitude: lat, longitude: lng };
}

/** Returns the equivalent of `lng` within 180° of `referenceLng`. */
function wrapLongitude(lng: number, referenceLng = 0): number {
  return lng + 360 * Math.round((referenceLng - lng) / 360);
}

function getRange(values: number[]): { center: number; span: number } {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  return {
    center: (min + max) / 2,
    span: Math.max(MIN_SPAN_DEG, (max - min) * SPAN_FACTOR),
  };
}

/** The region that shows all `coordinates`, also across the antimeridian. */
export function getFittingRegion(coordinates: LatLng[]): Region | undefined {
  const [firstCoordinate] = coordinates;
  if (!firstCoordinate) {
    return undefined;
  }
  const latitudes = getRange(coordinates.map(({ lat }) => lat));
  const longitudes = getRange(
    coordinates.map(({ lng }) => wrapLongitude(lng, firstCoordinate.lng)),
  );
  return {
    latitude: latitudes.center,
    longitude: wrapLongitude(longitudes.center),
    // Apple Maps raises an exception for a region that exceeds the globe.
    latitudeDelta: Math.min(
      latitudes.span,
      2 * (MAX_LATITUDE_DEG - Math.abs(latitudes.center)),
    ),
    longitudeDelta: Math.min(longitudes.span, MAX_LONGITUDE_SPAN_DEG),
  };
}
