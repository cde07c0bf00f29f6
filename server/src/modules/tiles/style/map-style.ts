import type {
  SourceSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { getBoundsRing } from '../../regions/bounds.ts';
import type { Bounds, Region } from '../../regions/region.types.ts';
import { MAX_TILE_ZOOM } from '../tile.types.ts';
import { TILE_SOURCE } from './expressions.ts';
import { FONT_FILES } from './fonts.ts';
import { createLabelLayers } from './label-layers.ts';
import { type MapTheme, PALETTES } from './palettes.ts';
import { createRoadLayers } from './road-layers.ts';
import { createTerrainLayers } from './terrain-layers.ts';

export const WORLD_BOUNDS: Bounds = {
  west: -180,
  south: -90,
  east: 180,
  north: 90,
};

const ATTRIBUTION =
  '<a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noreferrer">© OpenStreetMap contributors</a>';

/** Without a region, the style is valid and draws only its background. */
export function createMapStyle(
  theme: MapTheme,
  publicUrl: string,
  region?: Region,
): StyleSpecification {
  const palette = PALETTES[theme];
  const emptyStyle: StyleSpecification = {
    version: 8,
    name: `Waylight ${theme}`,
    sources: {},
    layers: [
      {
        id: 'land',
        type: 'background',
        paint: { 'background-color': palette.land },
      },
    ],
  };
  if (!region) {
    return emptyStyle;
  }
  return {
    ...emptyStyle,
    'font-faces': Object.fromEntries(
      Object.keys(FONT_FILES).map(name => [
        name,
        `${publicUrl}/map/fonts/${name}`,
      ]),
    ),
    sources: {
      [TILE_SOURCE]: createTileSource(publicUrl, region),
      'outside-region': createMaskSource(region.bounds),
    },
    layers: [
      ...emptyStyle.layers,
      ...createTerrainLayers(palette),
      ...createRoadLayers(palette),
      {
        id: 'outside-region',
        type: 'fill',
        source: 'outside-region',
        paint: { 'fill-color': palette.outsideRegion },
      },
      ...createLabelLayers(palette),
    ],
  };
}

function createTileSource(
  publicUrl: string,
  { id, bounds }: Region,
): SourceSpecification {
  return {
    type: 'vector',
    // The server ignores `region`. It changes the URL, so that caches miss after an import.
    tiles: [`${publicUrl}/map/tiles/{z}/{x}/{y}?region=${id}`],
    maxzoom: MAX_TILE_ZOOM,
    bounds: [bounds.west, bounds.south, bounds.east, bounds.north],
    attribution: ATTRIBUTION,
  };
}

/** Covers everything outside `bounds`, so that the lack of data does not look like land. */
function createMaskSource(bounds: Bounds): SourceSpecification {
  return {
    type: 'geojson',
    data: {
      type: 'Polygon',
      coordinates: [getBoundsRing(WORLD_BOUNDS), getBoundsRing(bounds)],
    },
  };
}
