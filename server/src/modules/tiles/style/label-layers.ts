import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { KindsByLayer } from '../tile.types.ts';
import { interpolateByZoom, selectFeatures } from './expressions.ts';
import { BOLD_FONT, REGULAR_FONT } from './fonts.ts';
import type { Palette } from './palettes.ts';

type Layout = SymbolLayerSpecification['layout'];

interface LabelClass extends Omit<SymbolLayerSpecification, 'type' | 'paint'> {
  color: keyof Palette;
}

const LINE_LAYOUT: Layout = {
  'symbol-placement': 'line',
  'symbol-spacing': 220,
  'text-max-angle': 32,
  'text-padding': 2,
  'text-size': interpolateByZoom({ 13: 10, 16: 11.5, 19: 15 }),
};

const DISTRICT_LAYOUT: Layout = {
  'text-font': [BOLD_FONT],
  'text-transform': 'uppercase',
  'text-letter-spacing': 0.08,
  'text-padding': 12,
};

/** In ascending priority: where two labels collide, MapLibre keeps the one of the later layer. */
const LABEL_CLASSES: LabelClass[] = [
  {
    id: 'one-way-arrow',
    ...selectFeatures(
      'lines',
      ['street', 'secondary', 'primary'],
      ['has', 'isOneWay'],
    ),
    minzoom: 16,
    color: 'arrow',
    layout: {
      ...LINE_LAYOUT,
      'text-field': '→',
      'text-keep-upright': false,
      'symbol-spacing': 160,
    },
  },
  {
    id: 'house-number',
    ...selectFeatures('areas', ['building']),
    minzoom: 17,
    color: 'label',
    layout: { 'text-field': ['get', 'houseNumber'], 'text-size': 10 },
  },
  { ...selectLabels('venue'), minzoom: 16.5, color: 'venueLabel' },
  {
    ...selectLabels('landmark'),
    color: 'venueLabel',
    layout: { 'text-padding': interpolateByZoom({ 15: 14, 17: 4 }) },
  },
  {
    id: 'river-label',
    ...selectFeatures('lines', ['river']),
    minzoom: 12,
    color: 'waterLabel',
    layout: { ...LINE_LAYOUT, 'text-letter-spacing': 0.12 },
  },
  {
    id: 'path-label',
    ...selectFeatures('lines', ['service', 'path']),
    minzoom: 16,
    color: 'label',
    layout: LINE_LAYOUT,
  },
  {
    id: 'street-label',
    ...selectFeatures('lines', ['street']),
    minzoom: 14.3,
    color: 'label',
    layout: LINE_LAYOUT,
  },
  {
    id: 'main-road-label',
    ...selectFeatures('lines', ['secondary', 'primary', 'motorway']),
    minzoom: 13.3,
    color: 'label',
    layout: LINE_LAYOUT,
  },
  { ...selectLabels('water'), color: 'waterLabel' },
  { ...selectLabels('park'), color: 'parkLabel' },
  {
    ...selectLabels('neighbourhood'),
    maxzoom: 16,
    color: 'label',
    layout: { ...DISTRICT_LAYOUT, 'text-size': 10 },
  },
  {
    ...selectLabels('station'),
    minzoom: 13,
    color: 'stationLabel',
    layout: { 'text-font': [BOLD_FONT] },
  },
  {
    ...selectLabels('district'),
    maxzoom: 15.5,
    color: 'label',
    layout: {
      ...DISTRICT_LAYOUT,
      'text-size': interpolateByZoom({ 11: 9.5, 15: 12 }),
    },
  },
  {
    ...selectLabels('town'),
    maxzoom: 13.3,
    color: 'strongLabel',
    layout: {
      'text-font': [BOLD_FONT],
      'text-size': interpolateByZoom({ 6: 12, 12: 17 }),
    },
  },
];

export function createLabelLayers(
  palette: Palette,
): SymbolLayerSpecification[] {
  return LABEL_CLASSES.map(({ color, layout, ...layer }) => ({
    ...layer,
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [REGULAR_FONT],
      'text-size': interpolateByZoom({ 13: 10.5, 18: 13 }),
      'text-max-width': 8,
      'text-padding': 5,
      ...layout,
    },
    paint: {
      'text-color': palette[color],
      'text-halo-color': palette.labelHalo,
      'text-halo-width': color === 'arrow' ? 0 : 1.2,
    },
  }));
}

function selectLabels(kind: KindsByLayer['labels']): Omit<LabelClass, 'color'> {
  return { id: `${kind}-label`, ...selectFeatures('labels', [kind]) };
}
