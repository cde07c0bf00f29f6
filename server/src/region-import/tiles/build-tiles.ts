import { gzipSync } from 'node:zlib';
import Flatbush from 'flatbush';
import GeoJSONVT from 'geojson-vt';
import type { Bounds } from '../../modules/regions/region.types.ts';
import {
  MAX_TILE_ZOOM,
  type Tile,
  type TileAddress,
} from '../../modules/tiles/tile.types.ts';
import { getBounds, listPositions } from '../osm/geometry.ts';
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
  if (features.length === 0) {
    return;
  }
  const findTileFeatures = createFeatureFinder(features);
  const indexesByZoom: (GeoJSONVT | undefined)[] = [];

  const addresses = [...listTileAddresses(bounds)];
  for (const [addressIndex, address] of addresses.entries()) {
    const { zoom, x, y } = address;
    const band = ZOOM_BANDS.find(({ firstZoom }) => firstZoom === zoom);
    // The order is depth first, so the remaining indexes are those of the tile's ancestors.
    indexesByZoom.splice(zoom);
    indexesByZoom.push(
      band && createTileIndex(findTileFeatures(address), band),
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

function createFeatureFinder(
  features: MapFeature[],
): (address: TileAddress) => MapFeature[] {
  const spatialIndex = new Flatbush(features.length);
  for (const { geometry } of features) {
    const { west, south, east, north } = getBounds(listPositions(geometry));
    spatialIndex.add(west, south, east, north);
  }
  spatialIndex.finish();

  return address => {
    const { west, south, east, north } = getTileBounds(address);
    // A road just outside the tile is wide enough to be drawn inside it.
    const margin = (east - west) / 64;
    return spatialIndex
      .search(west - margin, south - margin, east + margin, north + margin)
      .map(index => features[index]!);
  };
}
