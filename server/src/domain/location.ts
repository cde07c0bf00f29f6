/** The decimal places of a stored or shared encoded polyline. */
export const POLYLINE_PRECISION = 6;

export interface LatLng {
  lat: number;
  lng: number;
}

export interface Place extends LatLng {
  label: string;
  formatted: string;
}

export interface LocationPoint extends LatLng {
  accuracyM: number;
  /** Null when unknown. */
  speedMps: number | null;
  /** ISO 8601, in server time. */
  recordedAt: string;
}

export interface PlannedRoute {
  /** Empty when there is no route. */
  routeGeometry: LatLng[];
  distanceM: number;
  durationS: number;
}
