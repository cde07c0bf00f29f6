import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { KindsByLayer, TileLayer } from '../tile.types.ts';

export const TILE_SOURCE = 'region';

export type ValuesByZoom = Record<number, number>;

interface FeatureSelection {
  source: string;
  'source-layer': TileLayer;
  filter: ExpressionSpecification;
}

export function selectFeatures<Layer extends TileLayer>(
  layer: Layer,
  kinds: KindsByLayer[Layer][],
  condition: ExpressionSpecification | true = true,
): FeatureSelection {
  return {
    source: TILE_SOURCE,
    'source-layer': layer,
    filter: ['all', ['in', ['get', 'kind'], ['literal', kinds]], condition],
  };
}

/** The keys of `valuesByZoom` must be integers, which objects keep in ascending order. */
export function interpolateByZoom(
  valuesByZoom: ValuesByZoom,
): ExpressionSpecification {
  const stops = Object.entries(valuesByZoom).flatMap(([zoom, value]) => [
    Number(zoom),
    value,
  ]);
  return ['interpolate', ['exponential', 1.5], ['zoom'], ...stops];
}
