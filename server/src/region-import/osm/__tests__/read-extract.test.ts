import { describe, expect, it } from 'vitest';
import { encodeOsmPbf } from '../../../../dev/sample-town/osm-pbf-encoder.ts';
import {
  createNodes,
  createStreetElements,
  createWay,
  parsePositions,
  writeExtractFile,
} from '../../../../test/support/extract.factory.ts';
import type { Bounds } from '../../../modules/regions/region.types.ts';
import type { OsmElement, OsmRelation } from '../osm.types.ts';
import { readExtract } from '../read-extract.ts';

const SQUARE_NODES = createNodes(10, parsePositions('0 0, 4 0, 4 4, 0 4'));
const TRIANGLE_NODES = createNodes(20, parsePositions('1 1, 2 1, 2 2'));
const SQUARE_RING = parsePositions('0 0, 4 0, 4 4, 0 4, 0 0');
const TRIANGLE_RING = parsePositions('1 1, 2 1, 2 2, 1 1');
const MISSING_ID = 99;

async function readElements(elements: OsmElement[], bounds?: Bounds) {
  return readExtract(
    await writeExtractFile(
      encodeOsmPbf([...createStreetElements(), ...elements], bounds),
    ),
  );
}

async function readGeometries(...elements: OsmElement[]) {
  const { features } = await readElements([
    ...SQUARE_NODES,
    ...TRIANGLE_NODES,
    ...elements,
  ]);
  return features.slice(1).map(({ geometry }) => geometry);
}

function createLake(rolesByWayId: Record<number, string>): OsmRelation {
  return {
    type: 'relation',
    id: 1,
    members: Object.entries(rolesByWayId).map(([id, role]) => ({
      type: 'way',
      ref: Number(id),
      role,
    })),
    tags: { type: 'multipolygon', natural: 'water' },
  };
}

describe('nodes', () => {
  it('reads a named node as a point', async () => {
    const { features } = await readElements([
      {
        type: 'node',
        id: 2 ** 34,
        lon: -1.5,
        lat: 2.25,
        tags: { name: 'Café' },
      },
    ]);

    expect(features[0]).toEqual({
      tags: { name: 'Café' },
      geometry: { type: 'Point', coordinates: [-1.5, 2.25] },
    });
  });

  it('skips a node with no name or house number', async () => {
    expect(
      await readGeometries({
        type: 'node',
        id: 30,
        lon: 1,
        lat: 1,
        tags: { natural: 'tree' },
      }),
    ).toEqual([]);
  });
});

describe('ways', () => {
  it('reads a closed way as an area', async () => {
    expect(
      await readGeometries(
        createWay(2, [10, 11, 12, 13, 10], { leisure: 'park' }),
      ),
    ).toEqual([{ type: 'MultiPolygon', coordinates: [[SQUARE_RING]] }]);
  });

  it.each([
    [{ highway: 'primary', junction: 'roundabout' }, 'LineString'],
    [{ natural: 'coastline', place: 'island' }, 'LineString'],
    [{ highway: 'pedestrian', area: 'yes' }, 'MultiPolygon'],
    [{ railway: 'station', building: 'yes' }, 'MultiPolygon'],
  ])('reads a closed way with %o as a %s', async (tags, type) => {
    expect(
      await readGeometries(createWay(2, [10, 11, 12, 10], tags)),
    ).toMatchObject([{ type }]);
  });

  it('splits a way at a missing node', async () => {
    expect(
      await readGeometries(
        createWay(2, [10, 11, MISSING_ID, 12, 13], { highway: 'path' }),
      ),
    ).toEqual([
      { type: 'LineString', coordinates: parsePositions('0 0, 4 0') },
      { type: 'LineString', coordinates: parsePositions('4 4, 0 4') },
    ]);
  });

  it('skips a way with one remaining node', async () => {
    expect(
      await readGeometries(createWay(2, [10, MISSING_ID], { highway: 'path' })),
    ).toEqual([]);
  });
});

describe('multipolygons', () => {
  it('joins member ways of opposite directions', async () => {
    const geometries = await readGeometries(
      createWay(2, [10, 11, 12]),
      createWay(3, [10, 13, 12]),
      createLake({ 2: 'outer', 3: 'outer' }),
    );

    expect(geometries).toEqual([
      { type: 'MultiPolygon', coordinates: [[SQUARE_RING]] },
    ]);
  });

  it('makes an inner ring a hole', async () => {
    const geometries = await readGeometries(
      createWay(2, [10, 11, 12, 13, 10]),
      createWay(3, [20, 21, 22, 20]),
      createLake({ 2: 'outer', 3: 'inner' }),
    );

    expect(geometries).toEqual([
      { type: 'MultiPolygon', coordinates: [[SQUARE_RING, TRIANGLE_RING]] },
    ]);
  });

  it('keeps the complete rings of an incomplete relation', async () => {
    const geometries = await readGeometries(
      createWay(2, [10, 11, 12]),
      createWay(3, [20, 21, 22, 20]),
      createLake({ 2: 'outer', 3: 'outer', [MISSING_ID]: 'outer' }),
    );

    expect(geometries).toEqual([
      { type: 'MultiPolygon', coordinates: [[TRIANGLE_RING]] },
    ]);
  });

  it('skips a relation with no complete ring', async () => {
    expect(
      await readGeometries(
        createWay(2, [10, 11, 12]),
        createLake({ 2: 'outer', [MISSING_ID]: 'outer' }),
      ),
    ).toEqual([]);
  });
});

describe('bounds', () => {
  it("uses the header's box", async () => {
    const headerBox = { west: -0.5, south: 0.5, east: 3, north: 4.5 };

    expect((await readElements(SQUARE_NODES, headerBox)).bounds).toEqual(
      headerBox,
    );
  });

  it("shrinks a header's box that is far larger than the data", async () => {
    const { bounds } = await readElements(SQUARE_NODES, {
      west: -180,
      south: -90,
      east: 180,
      north: 90,
    });

    expect(bounds).toEqual({ west: -1, south: -1, east: 5, north: 5 });
  });

  it('ignores distant nodes when the header has no box', async () => {
    const { bounds } = await readElements(
      createNodes(10, [...Array(300).fill([2, 2]), [40, 40]]),
    );

    expect(bounds).toMatchObject({ east: 2, north: 2 });
  });
});

describe('unusable data', () => {
  it('rejects an extract that spans more than 6 degrees', async () => {
    await expect(readElements(createNodes(10, [[7.1, 1]]))).rejects.toThrow(
      'spans 6.1 degrees, and the limit is 6',
    );
  });

  it('rejects unsorted nodes', async () => {
    await expect(
      readElements([...TRIANGLE_NODES, ...SQUARE_NODES]),
    ).rejects.toThrow('not sorted: node 10 follows node 22');
  });

  it('rejects an extract with no streets', async () => {
    await expect(
      readExtract(await writeExtractFile(encodeOsmPbf(SQUARE_NODES))),
    ).rejects.toThrow('contains no streets');
  });

  it('rejects a corrupt block', async () => {
    const content = encodeOsmPbf(createStreetElements());
    content.fill(0, content.length - 8);

    await expect(readExtract(await writeExtractFile(content))).rejects.toThrow(
      'is corrupt',
    );
  });
});
