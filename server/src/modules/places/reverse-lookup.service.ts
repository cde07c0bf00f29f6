import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Database } from '../../database/connection.ts';
import {
  formatCoordinates,
  type LatLng,
  matchRoute,
  prepareRoute,
} from '../../domain/index.ts';
import {
  findNearestLocality,
  findPlacesAround,
  type ShapedPlace,
} from './place-location.repository.ts';
import type { PlaceResult } from './place.schema.ts';
import { formatSecondLine, limitPlaceText } from './place-text.ts';

const AT_PLACE_RADIUS_M = 50;
const NEAR_PLACE_RADIUS_M = 250;
const NEAR_LOCALITY_RADIUS_M = 50_000;
/** Inside an area, a place this close to the pin is preferred: a café wins over its park. */
const INSIDE_AREA_DISTANCE_M = 15;

type PlaceDescription = Pick<PlaceResult, 'label' | 'formatted' | 'category'>;

function getShapeDistanceM(
  location: LatLng,
  { shape, distanceM }: ShapedPlace,
): number {
  if (shape?.type === 'MultiLineString') {
    const lines = shape.coordinates.flatMap(
      line => prepareRoute(line.map(([lng, lat]) => ({ lat, lng }))) ?? [],
    );
    return Math.min(...lines.map(line => matchRoute(line, location).offsetM));
  }
  const isInside =
    shape && booleanPointInPolygon([location.lng, location.lat], shape);
  return isInside ? Math.min(distanceM, INSIDE_AREA_DISTANCE_M) : distanceM;
}

function describeVicinity(
  location: LatLng,
  { label, formatted }: PlaceDescription,
): PlaceDescription {
  return {
    label: `Near ${label}`,
    formatted: formatSecondLine(label, [
      formatted,
      formatCoordinates(location),
    ]),
    category: 'coordinates',
  };
}

async function findDescription(
  database: Database,
  location: LatLng,
): Promise<PlaceDescription> {
  const places = await findPlacesAround(
    database,
    location,
    NEAR_PLACE_RADIUS_M,
  );
  const [nearest] = places
    .map(place => ({ ...place, distanceM: getShapeDistanceM(location, place) }))
    .sort((first, second) => first.distanceM - second.distanceM);
  if (nearest && nearest.distanceM <= NEAR_PLACE_RADIUS_M) {
    return nearest.distanceM <= AT_PLACE_RADIUS_M
      ? nearest
      : describeVicinity(location, nearest);
  }
  const locality = await findNearestLocality(
    database,
    location,
    NEAR_LOCALITY_RADIUS_M,
  );
  return locality
    ? describeVicinity(location, locality)
    : {
        label: 'Dropped pin',
        formatted: formatCoordinates(location),
        category: 'coordinates',
      };
}

/** Names `location` after what is at or near it. The result keeps the given coordinates. */
export async function describeLocation(
  database: Database,
  location: LatLng,
): Promise<PlaceResult> {
  const description = await findDescription(database, location);
  return {
    ...limitPlaceText(description),
    category: description.category,
    lat: location.lat,
    lng: location.lng,
    distanceM: null,
  };
}
