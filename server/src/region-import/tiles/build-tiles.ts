import { gzipSync } from 'node:zlib';
import GeoJSONVT from 'geojson-vt';
import type { Bounds } from '../../modules/regions/region.types.ts';
import {
  MAX_TILE_ZOOM,
  type Tile,
  type TileAddress,
} from '../../modules/tiles/tile.types.ts';
import { getBounds, listPositions } from '../osm/geometry.ts';
import { createSpatialIndex } from '../spatial-index.ts';
import { encodeTile, TILE_EXTENT } from './encode-tile.ts';
import type { MapFeature } from './map-features.ts';
import { getTileBounds, listTileAddresses } from './tile-grid.ts';

/**
 * A GeoJSONVT index retains every tile that it has cut. To bound memory, each tile at the first
 * level of a band gets a temporary index of its features that appear within that band.
 */
const ZOOM_BANDS = [
  { firstZoom: 0, lastZoom: 11 },
  { firstZoom: 12, lastZoom: 13 },
  { firstZoom: 14, lastZoom: MAX_TILE_ZOOM },
];

/** Yields each tile within `bounds` that has content. */
export function* buildTiles(
  features: MapFeature[],
  bounds: Bounds,
  onProgress: (completedFraction: number) => void,
): Generator<Tile> {
  const findFeatures = createSpatialIndex(features, ({ geometry }) =>
    getBounds(listPositions(geometry)),
  );
  const indexesByZoom: (GeoJSONVT | undefined)[] = [];

  const addresses = [...listTileAddresses(bounds)];
  for (const [addressIndex, address] of addresses.entries()) {
    const { zoom, x, y } = address;
    const band = ZOOM_BANDS.find(({ firstZoom }) => firstZoom === zoom);
    // The order is depth first, so the remaining indexes are those of the tile's ancestors.
    indexesByZoom.splice(zoom);
    indexesByZoom.push(
      band && createTileIndex(findFeatures(getBufferedBounds(address)), band),
    );

    const tileFeatures = indexesByZoom.flatMap(
      index => index?.getTileRaw(zoom, x, y)?.features ?? [],
    );
    const tileData = encodeTile(tileFeatures, zoom);
    if (tileData.length > 0) {
      yield { ...address, gzipData: gzipSync(tileData) };
    }
    onProgress((addressIndex + 1) / addresses.length);
  }
}

function createTileIndex(
  features: MapFeature[],
  { firstZoom, lastZoom }: (typeof ZOOM_BANDS)[number],
): GeoJSONVT {
  const bandFeatures = features.filter(
    ({ properties: { minZoom } }) =>
      minZoom >= firstZoom && minZoom <= lastZoom,
  );
  return new GeoJSONVT(
    { type: 'FeatureCollection', features: bandFeatures },
    { maxZoom: MAX_TILE_ZOOM, indexMaxZoom: 0, extent: TILE_EXTENT },
  );
}

/** A road just outside a tile is wide enough to be drawn inside it. */
function getBufferedBounds(address: TileAddress): Bounds {
  const { west, south, east, north } = getTileBounds(address);
  const margin = (east - west) / 64;
  return {
    west: west - margin,
    south: south - margin,
    east: east + margin,
    north: north + margin,
  };
}
