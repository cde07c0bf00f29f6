import { randomUUID } from 'node:crypto';
import type { Database } from '../../src/database/connection.ts';
import { movePosition } from '../../src/domain/index.ts';
import {
  getBounds,
  listPositions,
} from '../../src/region-import/osm/geometry.ts';
import type {
  OsmFeature,
  OsmTags,
  Position,
} from '../../src/region-import/osm/osm.types.ts';
import { importPlaces } from '../../src/region-import/places/import-places.ts';
import { replaceActiveRegion } from '../../src/modules/regions/region.repository.ts';

type Offset = [eastM: number, northM: number];

/** A location relative to the origin of the test region, which is at sea and far from any town. */
export function getLocation(eastM: number, northM: number) {
  return movePosition(
    movePosition({ lat: 45, lng: -30 }, 90, eastM),
    0,
    northM,
  );
}

export function convertToPosition(offset: Offset): Position {
  const { lat, lng } = getLocation(...offset);
  return [lng, lat];
}

export function createPoint(
  tags: OsmTags,
  offset: Offset = [0, 0],
): OsmFeature {
  return {
    tags,
    geometry: { type: 'Point', coordinates: convertToPosition(offset) },
  };
}

export function createLine(tags: OsmTags, ...offsets: Offset[]): OsmFeature {
  return {
    tags,
    geometry: {
      type: 'LineString',
      coordinates: offsets.map(convertToPosition),
    },
  };
}

export function createRectangle(
  tags: OsmTags,
  [west, south]: Offset,
  [east, north]: Offset,
): OsmFeature {
  const ring: Offset[] = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return {
    tags,
    geometry: {
      type: 'MultiPolygon',
      coordinates: [[ring.map(convertToPosition)]],
    },
  };
}

export function createAddressTags(street: string, houseNumber: string) {
  return { 'addr:street': street, 'addr:housenumber': houseNumber };
}

/** Replaces the active region with one that holds the places of `features`. */
export async function importFeatures(
  database: Database,
  features: OsmFeature[],
) {
  const id = randomUUID();
  const bounds = getBounds(
    features.flatMap(feature => listPositions(feature.geometry)),
  );
  await replaceActiveRegion(database, {
    id,
    bounds,
    fileName: 'test.osm.pbf',
    fileSha256: '',
    formatVersion: 1,
    importedAt: new Date(0),
  });
  return importPlaces(database, id, { bounds, features });
}
