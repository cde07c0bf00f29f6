import { gzipSync } from 'node:zlib';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import Flatbush from 'flatbush';
import GeoJSONVT, { type LegacyTile } from 'geojson-vt';
import type { Bounds } from '../../modules/regions/region.types.ts';
import {
  MAX_TILE_ZOOM,
  type Tile,
  type TileAddress,
} from '../../modules/tiles/tile.types.ts';
import { getBounds, listPositions } from '../osm/geometry.ts';
import type { MapFeature, MapProperties } from './map-features.ts';
import { getTileBounds, listTileAddresses } from './tile-grid.ts';

/**
 * A GeoJSONVT index retains every tile that it has cut. Features that appear at this zoom level or
 * later, which are most, therefore get a temporary index for each tile of this level.
 */
const DETAIL_ZOOM = 12;
const TILE_EXTENT = 4096;

/** Yields each tile within `bounds` that has content. */
export function* buildTiles(
  features: MapFeature[],
  bounds: Bounds,
  onProgress: (completedFraction: number) => void,
): Generator<Tile> {
  const overviewIndex = createTileIndex(
    features.filter(({ properties }) => properties.minZoom < DETAIL_ZOOM),
  );
  const spatialIndex = createSpatialIndex(features);
  let detailIndex = createTileIndex([]);

  const addresses = [...listTileAddresses(bounds)];
  for (const [addressIndex, address] of addresses.entries()) {
    if (address.zoom === DETAIL_ZOOM) {
      detailIndex = createTileIndex(
        findDetailFeatures(features, spatialIndex, address),
      );
    }
    const tileData = encodeTile(
      address.zoom < DETAIL_ZOOM
        ? [overviewIndex]
        : [overviewIndex, detailIndex],
      address,
    );
    if (tileData.length > 0) {
      yield { ...address, gzipData: gzipSync(tileData) };
    }
    onProgress((addressIndex + 1) / addresses.length);
  }
}

function createTileIndex(features: MapFeature[]): GeoJSONVT {
  return new GeoJSONVT(
    { type: 'FeatureCollection', features },
    { maxZoom: MAX_TILE_ZOOM, indexMaxZoom: 0, extent: TILE_EXTENT },
  );
}

function createSpatialIndex(features: MapFeature[]): Flatbush {
  const index = new Flatbush(features.length);
  for (const { geometry } of features) {
    const { west, south, east, north } = getBounds(listPositions(geometry));
    index.add(west, south, east, north);
  }
  index.finish();
  return index;
}

function findDetailFeatures(
  features: MapFeature[],
  spatialIndex: Flatbush,
  address: TileAddress,
): MapFeature[] {
  const { west, south, east, north } = getTileBounds(address);
  // A road just outside the tile is wide enough to be drawn inside it.
  const margin = (east - west) / 64;
  return spatialIndex
    .search(west - margin, south - margin, east + margin, north + margin)
    .map(index => features[index]!)
    .filter(({ properties }) => properties.minZoom >= DETAIL_ZOOM);
}

function encodeTile(
  indexes: GeoJSONVT[],
  { zoom, x, y }: TileAddress,
): Uint8Array {
  const layers: Record<string, LegacyTile> = {};
  for (const feature of indexes.flatMap(
    index => index.getTile(zoom, x, y)?.features ?? [],
  )) {
    const { layer, minZoom, ...tags } = feature.tags as MapProperties;
    if (zoom >= minZoom) {
      (layers[layer] ??= { features: [] }).features.push({ ...feature, tags });
    }
  }
  return fromGeojsonVt(layers, { version: 2, extent: TILE_EXTENT });
}
