import Point from '@mapbox/point-geometry';
import {
  fromVectorTileJs,
  type VectorTileFeatureLike,
  type VectorTileLayerLike,
} from '@maplibre/vt-pbf';
import type { RawFeature } from 'geojson-vt';
import type { TileLayer } from '../../modules/tiles/tile.types.ts';
import type { MapProperties } from './map-features.ts';

export const TILE_EXTENT = 4096;

const LAYER_NAMES: TileLayer[] = ['areas', 'lines', 'labels'];

const POINT_TYPE = 1;
/** geojson-vt's own type for a point whose coordinates are `x` and `y`. */
const SINGLE_POINT_TYPE = 4;

/** Encodes the features that are visible at `zoom`. The result is empty if there are none. */
export function encodeTile(features: RawFeature[], zoom: number): Uint8Array {
  const layers: Record<string, VectorTileLayerLike> = {};
  for (const name of LAYER_NAMES) {
    const layerFeatures = features.filter(({ tags }) => {
      const { layer, minZoom } = tags as MapProperties;
      return layer === name && zoom >= minZoom;
    });
    if (layerFeatures.length > 0) {
      layers[name] = {
        name,
        version: 2,
        extent: TILE_EXTENT,
        length: layerFeatures.length,
        // Converting one feature at a time keeps its points out of the old generation of the heap.
        feature: index => convertFeature(layerFeatures[index]!),
      };
    }
  }
  return fromVectorTileJs({ layers });
}

function convertFeature(feature: RawFeature): VectorTileFeatureLike {
  return {
    id: undefined,
    extent: TILE_EXTENT,
    type: feature.type === SINGLE_POINT_TYPE ? POINT_TYPE : feature.type,
    properties: (feature.tags as MapProperties).attributes,
    loadGeometry: () =>
      feature.type === SINGLE_POINT_TYPE
        ? [[new Point(feature.x, feature.y)]]
        : [feature.geometry].flat().map(convertRing),
  };
}

function convertRing(coordinates: Int16Array | Int32Array): Point[] {
  const points: Point[] = [];
  for (let index = 0; index < coordinates.length; index += 2) {
    points.push(new Point(coordinates[index]!, coordinates[index + 1]!));
  }
  return points;
}
