import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { describe, expect, it } from 'vitest';
import { parsePositions } from '../../../../test/support/extract.factory.ts';
import type { OsmFeature, OsmTags } from '../../osm/osm.types.ts';
import { buildSeaPolygons } from '../sea.ts';

function createLine(tags: OsmTags, positions: string): OsmFeature {
  return {
    tags,
    geometry: { type: 'LineString', coordinates: parsePositions(positions) },
  };
}

/** Rasterizes a 4 by 4 degree region, north first, with `~` for sea and `#` for land. */
function renderSea(coastlines: string[], streets: string[] = []) {
  const coordinates = buildSeaPolygons({
    bounds: { west: 0, south: 0, east: 4, north: 4 },
    features: [
      ...coastlines.map(line => createLine({ natural: 'coastline' }, line)),
      ...streets.map(line => createLine({ highway: 'residential' }, line)),
    ],
  });
  const cellCenters = [0.5, 1.5, 2.5, 3.5];
  const renderCell = (lng: number, lat: number) =>
    booleanPointInPolygon([lng, lat], { type: 'MultiPolygon', coordinates })
      ? '~'
      : '#';
  return cellCenters
    .toReversed()
    .map(lat => cellCenters.map(lng => renderCell(lng, lat)).join(''))
    .join(' ');
}

describe('buildSeaPolygons', () => {
  it('builds no sea without a coastline', () => {
    expect(renderSea([])).toBe('#### #### #### ####');
  });

  it.each([
    ['north', '3 -1, 3 5', '###~ ###~ ###~ ###~'],
    ['south', '1 5, 1 -1', '~### ~### ~### ~###'],
    ['east', '-1 1, 5 1', '#### #### #### ~~~~'],
    ['west', '5 3, -1 3', '~~~~ #### #### ####'],
  ])(
    'puts the sea to the right of a coastline that runs %s',
    (_direction, coastline, expected) => {
      expect(renderSea([coastline])).toBe(expected);
    },
  );

  it('joins coastline ways in any order', () => {
    expect(renderSea(['2 2, -1 2', '2 -1, 2 1', '2 1, 2 2'])).toBe(
      '~~~~ ~~~~ ##~~ ##~~',
    );
  });

  it('extends a chain that ends inside the bounds', () => {
    expect(renderSea(['2 1, 2 3'])).toBe('##~~ ##~~ ##~~ ##~~');
  });

  it('closes a gap between two chains', () => {
    expect(renderSea(['1 -1, 1 1.4', '1 2.6, 1 5'])).toBe(
      '#~~~ #~~~ #~~~ #~~~',
    );
  });

  it('fills a strait between two shores', () => {
    expect(renderSea(['1 -1, 1 5', '3 5, 3 -1'])).toBe('#~~# #~~# #~~# #~~#');
  });

  it('keeps an isthmus between two seas', () => {
    expect(renderSea(['1 5, 1 -1', '3 -1, 3 5'])).toBe('~##~ ~##~ ~##~ ~##~');
  });

  it('surrounds an island when there is no other coast', () => {
    expect(renderSea(['1 1, 3 1, 3 3, 1 3, 1 1'])).toBe('~~~~ ~##~ ~##~ ~~~~');
  });

  it('cuts an offshore island out of the sea', () => {
    expect(renderSea(['1 -1, 1 5', '2 2, 3 2, 3 3, 2 3, 2 2'])).toBe(
      '#~~~ #~#~ #~~~ #~~~',
    );
  });

  it('keeps an island that crosses the bounds', () => {
    expect(renderSea(['3 1, 5 1, 5 3, 3 3, 3 1'])).toBe('~~~~ ~~~# ~~~# ~~~~');
  });

  it('ignores a coastline outside the bounds', () => {
    expect(renderSea(['6 5, 6 -1'])).toBe('#### #### #### ####');
  });

  it('drops a sea that would cover residential streets', () => {
    expect(renderSea(['3 5, 3 -1'], ['1 1, 2 2'])).toBe('#### #### #### ####');
  });
});
