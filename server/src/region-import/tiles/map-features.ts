import { area } from '@turf/area';
import type { Feature } from 'geojson';
import {
  type KindsByLayer,
  MAX_TILE_ZOOM,
  type TileLayer,
} from '../../modules/tiles/tile.types.ts';
import { getRepresentativePosition } from '../osm/geometry.ts';
import type {
  OsmExtract,
  OsmFeature,
  OsmGeometry,
  OsmTags,
} from '../osm/osm.types.ts';
import { findRule } from './feature-rules.ts';
import { buildSeaPolygons } from './sea.ts';

/** The width of a pixel of a 512-pixel tile at zoom 0, at 40 degrees of latitude. */
const PIXEL_SIZE_AT_ZOOM_0_M = 60_000;
const MIN_AREA_WIDTH_PX = 2;
const MIN_LABELLED_AREA_WIDTH_PX = 28;

/** For sidings, yard tracks and driveways. */
const SERVICE_LINE_MIN_ZOOM = 14;

export type MapProperties = {
  layer: TileLayer;
  minZoom: number;
  /** What the tile stores for the styles. */
  attributes: {
    kind: KindsByLayer[TileLayer];
    name?: string;
    houseNumber?: string;
    isOneWay?: true;
    isTunnel?: true;
  };
};

export type MapFeature = Feature<OsmGeometry, MapProperties>;

/** Selects what the map draws, and the zoom level from which it is drawn. */
export function createMapFeatures(extract: OsmExtract): MapFeature[] {
  const seaFeatures = buildSeaPolygons(extract).map(polygon =>
    createFeature(
      { type: 'MultiPolygon', coordinates: [polygon] },
      { layer: 'areas', minZoom: 0, attributes: { kind: 'sea' } },
    ),
  );
  const osmFeatures = extract.features
    .flatMap(feature => [
      createArea(feature) ?? createLine(feature),
      createLabel(feature),
    ])
    .filter(feature => feature !== undefined);
  return [...seaFeatures, ...osmFeatures];
}

function createArea({ tags, geometry }: OsmFeature): MapFeature | undefined {
  const rule = geometry.type === 'MultiPolygon' && findRule('areas', tags);
  if (!rule || isUnderground(tags)) {
    return undefined;
  }
  const minZoom = Math.max(
    rule.minZoom,
    getZoomForWidth(geometry, MIN_AREA_WIDTH_PX),
  );
  return createFeature(geometry, {
    layer: 'areas',
    minZoom,
    attributes: { kind: rule.kind, houseNumber: tags['addr:housenumber'] },
  });
}

function createLine({ tags, geometry }: OsmFeature): MapFeature | undefined {
  const rule = geometry.type === 'LineString' && findRule('lines', tags);
  const isPartOfStreet =
    tags.footway === 'sidewalk' || tags.footway === 'crossing';
  if (!rule || isPartOfStreet || (isUnderground(tags) && !tags.highway)) {
    return undefined;
  }
  return createFeature(geometry, {
    layer: 'lines',
    minZoom: tags.service ? SERVICE_LINE_MIN_ZOOM : rule.minZoom,
    attributes: {
      kind: rule.kind,
      name: tags.name,
      isOneWay: tags.oneway === 'yes' || undefined,
      isTunnel: isUnderground(tags) || undefined,
    },
  });
}

function createLabel({ tags, geometry }: OsmFeature): MapFeature | undefined {
  const rule =
    tags.name && geometry.type !== 'LineString' && findRule('labels', tags);
  // A river is labelled along its centre line.
  if (!rule || tags.water === 'river') {
    return undefined;
  }
  const dependsOnSize = rule.kind === 'park' || tags.natural === 'water';
  const minZoom = Math.max(
    rule.minZoom,
    dependsOnSize ? getZoomForWidth(geometry, MIN_LABELLED_AREA_WIDTH_PX) : 0,
  );
  return createFeature(
    { type: 'Point', coordinates: getRepresentativePosition(geometry) },
    {
      layer: 'labels',
      minZoom,
      attributes: { kind: rule.kind, name: tags.name },
    },
  );
}

function isUnderground(tags: OsmTags): boolean {
  return (
    tags.tunnel === 'yes' ||
    tags.tunnel === 'culvert' ||
    tags.location === 'underground'
  );
}

/** The first zoom level at which a square with the area of `geometry` is `widthPx` wide. */
function getZoomForWidth(geometry: OsmGeometry, widthPx: number): number {
  const zoom = Math.log2(
    (widthPx * PIXEL_SIZE_AT_ZOOM_0_M) / Math.sqrt(Math.abs(area(geometry))),
  );
  return Math.min(Math.floor(zoom), MAX_TILE_ZOOM);
}

function createFeature(
  geometry: OsmGeometry,
  properties: MapProperties,
): MapFeature {
  return { type: 'Feature', geometry, properties };
}
