import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { KindsByLayer } from '../tile.types.ts';
import {
  interpolateByZoom,
  selectFeatures,
  type ValuesByZoom,
} from './expressions.ts';
import type { Palette } from './palettes.ts';

/** Land use, water and buildings, from the bottom up. */
export function createTerrainLayers(palette: Palette): LayerSpecification[] {
  const landUses = [
    'field',
    'campus',
    'hospital',
    'park',
    'wood',
    'pitch',
  ] as const;
  return [
    // Buildings take over from built-up areas at zoom 14.
    { ...createFillLayer('urban', palette.urban), maxzoom: 14 },
    ...landUses.map(kind => createFillLayer(kind, palette[kind])),
    createFillLayer('sea', palette.water),
    createFillLayer('sand', palette.sand),
    createFillLayer('plaza', palette.plaza),
    createLineLayer('stream', palette.water, { 13: 0.5, 18: 4 }),
    createLineLayer('river', palette.water, { 9: 0.8, 14: 3, 18: 14 }),
    createFillLayer('water', palette.water),
    createFillLayer('pier', palette.land),
    createLineLayer('pier', palette.land, { 13: 0.6, 18: 10 }),
    createLineLayer('runway', palette.road, { 10: 1.5, 18: 160 }),
    {
      id: 'building-fill',
      type: 'fill',
      ...selectFeatures('areas', ['building']),
      paint: {
        'fill-color': palette.building,
        'fill-opacity': interpolateByZoom({ 14: 0.7, 15: 1 }),
      },
    },
    {
      id: 'building-outline',
      type: 'line',
      minzoom: 15,
      ...selectFeatures('areas', ['building']),
      paint: {
        'line-color': palette.buildingOutline,
        'line-width': 0.75,
        'line-opacity': interpolateByZoom({ 15: 0, 17: 1 }),
      },
    },
  ];
}

function createFillLayer(
  kind: KindsByLayer['areas'],
  color: string,
): LayerSpecification {
  return {
    id: `${kind}-fill`,
    type: 'fill',
    ...selectFeatures('areas', [kind]),
    paint: { 'fill-color': color },
  };
}

function createLineLayer(
  kind: KindsByLayer['lines'],
  color: string,
  widths: ValuesByZoom,
): LayerSpecification {
  return {
    id: `${kind}-line`,
    type: 'line',
    ...selectFeatures('lines', [kind]),
    layout: { 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': interpolateByZoom(widths) },
  };
}
