import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import { createValhallaRoutePlanner } from '../../../src/modules/routing/valhalla-route-planner.ts';
import { importRegion } from '../../../src/region-import/import-region.ts';
import { listPositions } from '../../../src/region-import/osm/geometry.ts';
import type { OsmExtract } from '../../../src/region-import/osm/osm.types.ts';
import { readExtract } from '../../../src/region-import/osm/read-extract.ts';
import { buildSeaPolygons } from '../../../src/region-import/tiles/sea.ts';
import { buildRegionTestApp } from '../../../test/support/region-app.ts';
import { SAMPLE_TOWN_CENTER } from '../projection.ts';
import { writeSampleTown } from '../sample-town.ts';
import { SITES } from '../sites.ts';

let filePath: string;
let extract: OsmExtract;

beforeAll(async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'waylight-test-'));
  filePath = path.join(directory, 'larkhaven.osm.pbf');
  await writeSampleTown(filePath);
  extract = await readExtract(filePath);
  return () => rm(directory, { recursive: true });
});

function countFeatures(key: string) {
  return extract.features.filter(({ tags }) => key in tags).length;
}

function buildStreetGraph() {
  const neighbours = new Map<string, string[]>();
  for (const { geometry } of extract.features.filter(
    ({ tags }) => tags.highway,
  )) {
    const vertices = listPositions(geometry).map(String);
    vertices.forEach(vertex =>
      neighbours.set(vertex, [...(neighbours.get(vertex) ?? []), ...vertices]),
    );
  }
  return neighbours;
}

describe('the sample town', () => {
  it('has the same bytes on every run', async () => {
    await writeSampleTown(`${filePath}.second`);

    expect(
      Buffer.compare(
        await readFile(filePath),
        await readFile(`${filePath}.second`),
      ),
    ).toBe(0);
  });

  it('has its center in the middle of its bounds', () => {
    const { west, south, east, north } = extract.bounds;

    expect(SAMPLE_TOWN_CENTER).toEqual({
      lat: expect.closeTo((south + north) / 2, 6),
      lng: expect.closeTo((west + east) / 2, 6),
    });
  });

  it.each([
    [5, 'bridge'],
    [20, 'oneway'],
    [60, 'amenity'],
    [20, 'shop'],
    [5000, 'addr:housenumber'],
  ])('has at least %i features tagged %s', (minimumCount, key) => {
    expect(countFeatures(key)).toBeGreaterThanOrEqual(minimumCount);
  });

  it('has every park and institution', () => {
    const names = new Set(extract.features.map(({ tags }) => tags.name));

    expect(SITES.filter(({ tags }) => !names.has(tags.name))).toEqual([]);
  });

  it('has a sea', () => {
    expect(buildSeaPolygons(extract)).toHaveLength(1);
  });

  it('has one connected street network', () => {
    const neighbours = buildStreetGraph();
    const reachedVertices = new Set([...neighbours.keys()].slice(0, 1));

    for (const vertex of reachedVertices) {
      neighbours
        .get(vertex)!
        .forEach(neighbour => reachedVertices.add(neighbour));
    }

    expect(reachedVertices.size).toBe(neighbours.size);
  });

  it("has the browser tests' destinations 1 to 1.5 km on foot from its center", async () => {
    const labels = [
      'Corn Exchange',
      'Larkhaven Library',
      'Larkhaven Station',
      'Riverside Park',
    ];
    const testApp = await buildRegionTestApp();
    await importRegion(testApp, filePath);
    const { planRoute } = createValhallaRoutePlanner(testApp);

    for (const label of labels) {
      const destination = await testApp.database
        .selectFrom('places')
        .select(['lat', 'lng'])
        .where('label', '=', label)
        .executeTakeFirstOrThrow();
      const route = await planRoute({
        mode: 'walk',
        origin: SAMPLE_TOWN_CENTER,
        destination,
      });

      expect(route.routeGeometry, label).not.toEqual([]);
      expect(route.distanceM, label).toBeGreaterThanOrEqual(1000);
      expect(route.distanceM, label).toBeLessThanOrEqual(1500);
    }
  });
});
