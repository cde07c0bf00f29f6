import type { Database } from '../../database/connection.ts';
import {
  formatCoordinates,
  getDistanceM,
  type LatLng,
} from '../../domain/index.ts';
import { insertPlaces } from '../../modules/places/place-import.repository.ts';
import type { NewPlace, PlaceShape } from '../../modules/places/place.types.ts';
import { formatSecondLine } from '../../modules/places/place-text.ts';
import { findMinimum } from '../find-minimum.ts';
import {
  getBounds,
  getRepresentativePosition,
  listPositions,
} from '../osm/geometry.ts';
import type { OsmExtract, Position } from '../osm/osm.types.ts';
import { readTagText } from './feature-names.ts';
import { createLocalityIndex, type LocalityIndex } from './locality-index.ts';
import { groupSourcePlaces } from './merge-places.ts';
import { readSourcePlaces, type SourcePlace } from './source-place.ts';

/** The vertex nearest to the middle of `positions`, so that a curved street's marker is on it. */
function findCentralVertex(positions: Position[]): LatLng {
  const { west, south, east, north } = getBounds(positions);
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  return findMinimum(
    positions.map(([lng, lat]) => ({ lat, lng })),
    vertex => getDistanceM(vertex, center),
  );
}

function locateGroup(
  primary: SourcePlace,
  group: SourcePlace[],
): LatLng & { shape?: PlaceShape } {
  const { geometry } = primary;
  if (geometry.type === 'LineString') {
    const lines = group.flatMap(member =>
      member.geometry.type === 'LineString'
        ? [member.geometry.coordinates]
        : [],
    );
    return {
      ...findCentralVertex(lines.flat()),
      shape: { type: 'MultiLineString', coordinates: lines },
    };
  }
  const [lng, lat] = getRepresentativePosition(geometry);
  // Inside a district or an estate, the nearest street names a pin better than the area does.
  const isDistrict =
    primary.category === 'locality' ||
    (primary.category === 'other' && primary.tags.landuse);
  return {
    lat,
    lng,
    shape:
      geometry.type === 'MultiPolygon' && !isDistrict ? geometry : undefined,
  };
}

function describeSurroundings(
  { label, tags, category, streetAddress }: SourcePlace,
  location: LatLng,
  localities: LocalityIndex,
): string {
  const town = readTagText(tags, 'addr:city') || localities.findTown(location);
  if (category === 'locality') {
    const kind = readTagText(tags, 'place').replace(/^./, initial =>
      initial.toUpperCase(),
    );
    return formatSecondLine(label, [town]) || kind;
  }
  return (
    formatSecondLine(label, [
      streetAddress,
      localities.findDistrict(location),
      town,
    ]) || formatCoordinates(location)
  );
}

function createPlace(
  group: SourcePlace[],
  localities: LocalityIndex,
): NewPlace {
  const primary = group[0]!;
  const location = locateGroup(primary, group);
  return {
    ...location,
    label: primary.label,
    formatted: describeSurroundings(primary, location, localities),
    category: primary.category,
    importance: primary.importance,
    alternativeNames: [...new Set(group.flatMap(member => member.names))],
    keywords: [...new Set(group.flatMap(member => member.keywords))],
    bounds: getBounds(group.flatMap(member => listPositions(member.geometry))),
  };
}

/** Stores the extract's named places, streets, addresses and localities. Returns their count. */
export async function importPlaces(
  transaction: Database,
  regionId: string,
  { features }: OsmExtract,
): Promise<number> {
  const localities = createLocalityIndex(features);
  const places = groupSourcePlaces(readSourcePlaces(features)).map(group =>
    createPlace(group, localities),
  );
  await insertPlaces(transaction, regionId, places);
  return places.length;
}
