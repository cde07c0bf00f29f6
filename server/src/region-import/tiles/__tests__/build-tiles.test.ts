import { gunzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { describe, expect, it } from 'vitest';
import { parsePositions } from '../../../../test/support/extract.factory.ts';
import { getBoundsRing } from '../../../modules/regions/bounds.ts';
import type { OsmGeometry, OsmTags } from '../../osm/osm.types.ts';
import { buildTiles } from '../build-tiles.ts';
import { createMapFeatures } from '../map-features.ts';

/** Inside one tile of every zoom level. */
const BOUNDS = { west: 0.001, south: 0.001, east: 0.009, north: 0.009 };
const SMALL_RING = getBoundsRing({
  west: 0.004,
  south: 0.004,
  east: 0.0042,
  north: 0.0042,
});

const POINT: OsmGeometry = { type: 'Point', coordinates: [0.005, 0.005] };
const LINE: OsmGeometry = {
  type: 'LineString',
  coordinates: parsePositions('0.002 0.003, 0.008 0.007'),
};
const AREA: OsmGeometry = {
  type: 'MultiPolygon',
  coordinates: [[getBoundsRing(BOUNDS)]],
};

/** Builds and decodes the tiles of one OSM feature. */
function listTileFeatures(
  tags: OsmTags,
  geometry: OsmGeometry,
  { zoom = 15, bounds = BOUNDS } = {},
) {
  const mapFeatures = createMapFeatures({
    bounds,
    features: [{ tags, geometry }],
  });
  return [...buildTiles(mapFeatures, bounds, () => {})]
    .filter(tile => tile.zoom === zoom)
    .flatMap(({ x, y, gzipData }) =>
      Object.values(
        new VectorTile(new PbfReader(gunzipSync(gzipData))).layers,
      ).flatMap(layer =>
        Array.from({ length: layer.length }, (_, index) => ({
          layer: layer.name,
          ...layer.feature(index).toGeoJSON(x, y, zoom),
        })),
      ),
    );
}

describe('buildTiles', () => {
  it.each([
    [{ natural: 'beach' }, 'areas', 'sand', AREA],
    [{ building: 'house' }, 'areas', 'building', AREA],
    [{ highway: 'trunk' }, 'lines', 'motorway', LINE],
    [{ railway: 'rail' }, 'lines', 'rail', LINE],
    [{ waterway: 'river' }, 'lines', 'river', LINE],
    [{ place: 'suburb', name: 'Eastcliff' }, 'labels', 'district', POINT],
  ])('puts %o into the layer %s as %s', (tags, layer, kind, geometry) => {
    expect(listTileFeatures(tags, geometry)).toMatchObject([
      { layer, properties: { kind } },
    ]);
  });

  it('stores only the attributes that the styles use', () => {
    const [street] = listTileFeatures(
      {
        highway: 'residential',
        name: 'Großstraße',
        oneway: 'yes',
        surface: 'sett',
      },
      LINE,
    );

    expect(street.properties).toEqual({
      kind: 'street',
      name: 'Großstraße',
      isOneWay: true,
    });
  });

  it('keeps positions to within a metre', () => {
    const [street] = listTileFeatures({ highway: 'residential' }, LINE);

    expect(street.geometry.coordinates[0]).toEqual([
      expect.closeTo(0.002, 5),
      expect.closeTo(0.003, 5),
    ]);
  });

  it('keeps the hole of a polygon', () => {
    const [lake] = listTileFeatures(
      { natural: 'water' },
      {
        type: 'MultiPolygon',
        coordinates: [[getBoundsRing(BOUNDS), SMALL_RING]],
      },
    );

    expect(lake.geometry).toEqual({
      type: 'Polygon',
      coordinates: [expect.any(Array), expect.any(Array)],
    });
  });

  it('labels a named park', () => {
    expect(
      listTileFeatures({ leisure: 'park', name: 'Abbey Green' }, AREA),
    ).toMatchObject([
      { layer: 'areas' },
      { layer: 'labels', properties: { name: 'Abbey Green' } },
    ]);
  });

  it('includes a residential street once at each zoom from 12', () => {
    const counts = [11, 12, 13, 14, 15].map(
      zoom =>
        listTileFeatures({ highway: 'residential' }, LINE, { zoom }).length,
    );

    expect(counts).toEqual([0, 1, 1, 1, 1]);
  });

  it('omits an area that is too small to see', () => {
    expect(
      listTileFeatures(
        { natural: 'water' },
        { type: 'MultiPolygon', coordinates: [[SMALL_RING]] },
        { zoom: 11 },
      ),
    ).toEqual([]);
  });

  it.each([
    { railway: 'subway', tunnel: 'yes' },
    { highway: 'footway', footway: 'sidewalk' },
    { power: 'line' },
  ])('does not draw %o', tags => {
    expect(listTileFeatures(tags, LINE)).toEqual([]);
  });

  it('puts a street into each tile that it crosses', () => {
    const parts = listTileFeatures(
      { highway: 'residential' },
      {
        type: 'LineString',
        coordinates: parsePositions('-0.005 0.005, 0.005 0.005'),
      },
      { bounds: { ...BOUNDS, west: -0.009 } },
    );

    expect(parts).toHaveLength(2);
  });
});
