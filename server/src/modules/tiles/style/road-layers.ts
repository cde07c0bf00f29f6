import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { KindsByLayer } from '../tile.types.ts';
import {
  interpolateByZoom,
  selectFeatures,
  type ValuesByZoom,
} from './expressions.ts';
import type { Palette } from './palettes.ts';

interface RoadClass {
  kind: KindsByLayer['lines'];
  isMain?: true;
  widths: ValuesByZoom;
}

/** In drawing order. */
const ROAD_CLASSES: RoadClass[] = [
  { kind: 'service', widths: { 14: 0.8, 16: 3, 19: 18 } },
  { kind: 'street', widths: { 12: 0.6, 14: 2.8, 16: 8, 19: 44 } },
  { kind: 'ramp', isMain: true, widths: { 12: 0.8, 14: 2.4, 16: 6, 19: 36 } },
  { kind: 'secondary', widths: { 10: 0.7, 12: 1.8, 14: 4.6, 16: 11, 19: 56 } },
  {
    kind: 'primary',
    isMain: true,
    widths: { 8: 0.6, 12: 2.2, 14: 5.2, 16: 12, 19: 60 },
  },
  {
    kind: 'motorway',
    isMain: true,
    widths: { 6: 0.6, 12: 2.8, 14: 5.6, 16: 14, 19: 68 },
  },
];

export function createRoadLayers(palette: Palette): LayerSpecification[] {
  return [
    ...ROAD_CLASSES.map(roadClass => createTunnelLayer(roadClass, palette)),
    {
      id: 'path',
      type: 'line',
      ...selectFeatures('lines', ['path']),
      paint: {
        'line-color': palette.path,
        'line-width': interpolateByZoom({ 14: 0.7, 16: 1.6, 19: 7 }),
      },
    },
    ...createRailLayers(palette),
    ...ROAD_CLASSES.map(roadClass => createCasingLayer(roadClass, palette)),
    ...ROAD_CLASSES.map(roadClass => createSurfaceLayer(roadClass, palette)),
  ];
}

function createRailLayers(palette: Palette): LayerSpecification[] {
  const selection = selectFeatures('lines', ['rail']);
  return [
    {
      id: 'rail',
      type: 'line',
      ...selection,
      paint: {
        'line-color': palette.rail,
        'line-width': interpolateByZoom({ 10: 0.6, 14: 1, 19: 3 }),
      },
    },
    {
      id: 'rail-sleepers',
      type: 'line',
      minzoom: 14,
      ...selection,
      paint: {
        'line-color': palette.rail,
        'line-width': interpolateByZoom({ 14: 3.5, 19: 10 }),
        'line-dasharray': [0.2, 3],
      },
    },
  ];
}

function createTunnelLayer(
  { kind, isMain, widths }: RoadClass,
  palette: Palette,
): LayerSpecification {
  return {
    id: `${kind}-tunnel`,
    type: 'line',
    ...selectFeatures('lines', [kind], ['has', 'isTunnel']),
    paint: {
      'line-color': isMain ? palette.mainRoad : palette.road,
      'line-width': interpolateByZoom(widths),
      'line-opacity': 0.5,
    },
  };
}

function createCasingLayer(
  { kind, isMain, widths }: RoadClass,
  palette: Palette,
): LayerSpecification {
  return {
    id: `${kind}-casing`,
    type: 'line',
    ...selectFeatures('lines', [kind], ['!', ['has', 'isTunnel']]),
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': isMain ? palette.mainRoadCasing : palette.roadCasing,
      'line-gap-width': interpolateByZoom(widths),
      'line-width': interpolateByZoom({ 10: 0.3, 14: 0.6, 18: 1.2 }),
    },
  };
}

function createSurfaceLayer(
  { kind, isMain, widths }: RoadClass,
  palette: Palette,
): LayerSpecification {
  return {
    id: `${kind}-surface`,
    type: 'line',
    ...selectFeatures('lines', [kind], ['!', ['has', 'isTunnel']]),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': isMain ? palette.mainRoad : palette.road,
      'line-width': interpolateByZoom(widths),
    },
  };
}
