import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  it,
  onTestFinished,
  vi,
} from 'vitest';
import { encodeOsmPbf } from '../../../../dev/sample-town/osm-pbf-encoder.ts';
import { createFakeClock } from '../../../../test/support/fake-clock.ts';
import { buildTestApp } from '../../../../test/support/test-app.ts';
import {
  cloneTemplateDatabase,
  createTestContext,
} from '../../../../test/support/test-database.ts';
import { createUser } from '../../../../test/support/user.factory.ts';
import {
  estimateWithoutRoute,
  getDistanceM,
  JOURNEY_MODES,
} from '../../../domain/index.ts';
import { withDatabase } from '../../../database/connection.ts';
import { importRegion } from '../../../region-import/import-region.ts';
import type { OsmElement } from '../../../region-import/osm/osm.types.ts';
import { getLocation } from '../../../../test/support/place.factory.ts';
import { getRegionDirectory } from '../../regions/region-directory.ts';
import type { RouteRequest } from '../route-planner.ts';
import { buildValhallaQuery, getActor } from '../valhalla-actor.ts';
import { createValhallaRoutePlanner } from '../valhalla-route-planner.ts';

// A square block with sides of 1 km, and 2 km to its east a street that connects to nothing.
const NODE_OFFSETS = [
  [0, 0],
  [1000, 0],
  [1000, 1000],
  [0, 1000],
  [3000, 0],
  [3000, 1000],
];
const WEST_TO_EAST = {
  origin: getLocation(0, 100),
  destination: getLocation(1000, 100),
};

const rootDirectory = await mkdtemp(path.join(tmpdir(), 'waylight-routing-'));
const clone = await cloneTemplateDatabase();
const settings = {
  DATABASE_URL: clone.url,
  DATA_DIRECTORY: path.join(rootDirectory, 'shared'),
};
let regionId: string;

/** `southSideOneway` of "-1" allows driving only westwards on the block's south side. */
async function importBlock(
  { DATABASE_URL, DATA_DIRECTORY }: typeof settings,
  southSideOneway: string,
) {
  const tags = { highway: 'residential' };
  const elements: OsmElement[] = [
    ...NODE_OFFSETS.map(([eastM, northM], index) => {
      const { lat, lng } = getLocation(eastM, northM);
      return { type: 'node' as const, id: index + 1, lat, lon: lng };
    }),
    {
      type: 'way',
      id: 1,
      refs: [1, 2],
      tags: { ...tags, oneway: southSideOneway },
    },
    { type: 'way', id: 2, refs: [2, 3], tags },
    { type: 'way', id: 3, refs: [3, 4, 1], tags },
    { type: 'way', id: 4, refs: [5, 6], tags },
  ];
  const filePath = path.join(rootDirectory, 'block extract');
  await writeFile(filePath, encodeOsmPbf(elements));
  const { region } = await withDatabase(DATABASE_URL, database =>
    importRegion(
      { database, clock: createFakeClock(), dataDirectory: DATA_DIRECTORY },
      filePath,
    ),
  );
  return region.id;
}

async function planRoute(request: RouteRequest) {
  return createValhallaRoutePlanner(
    await createTestContext({ settings }),
  ).planRoute(request);
}

beforeAll(async () => {
  regionId = await importBlock(settings, '-1');
});

afterAll(async () => {
  await clone.drop();
  await rm(rootDirectory, { recursive: true });
});

describe('a route', () => {
  it('runs against a one-way street on foot', async () => {
    const { routeGeometry } = await planRoute({
      mode: 'walk',
      ...WEST_TO_EAST,
    });

    const expected = [
      WEST_TO_EAST.origin,
      getLocation(0, 0),
      getLocation(1000, 0),
      WEST_TO_EAST.destination,
    ];
    expect(
      routeGeometry.map((vertex, index) =>
        Math.round(getDistanceM(vertex, expected[index])),
      ),
    ).toEqual([0, 0, 0, 0]);
  });

  it.each(['rideHail', 'taxi', 'transit'] as const)(
    'goes around a one-way street by %s',
    async mode => {
      const { distanceM } = await planRoute({ mode, ...WEST_TO_EAST });

      expect(distanceM).toBeCloseTo(2800, -2);
    },
  );

  it('assumes 1.3 m/s on foot', async () => {
    const { distanceM, durationS } = await planRoute({
      mode: 'walk',
      ...WEST_TO_EAST,
    });

    expect(distanceM / durationS).toBeCloseTo(1.3, 1);
  });

  it('exists from 240 m beside a road', async () => {
    const { routeGeometry } = await planRoute({
      mode: 'walk',
      ...WEST_TO_EAST,
      origin: getLocation(-240, 100),
    });

    expect(getDistanceM(routeGeometry[0], WEST_TO_EAST.origin)).toBeLessThan(1);
  });

  it('has no length between equal endpoints', async () => {
    const { distanceM } = await planRoute({
      mode: 'walk',
      ...WEST_TO_EAST,
      origin: WEST_TO_EAST.destination,
    });

    expect(distanceM).toBe(0);
  });

  it('keeps to the right in an extract without a country boundary', async () => {
    const actor = getActor(
      getRegionDirectory(settings.DATA_DIRECTORY, regionId),
    );

    const reply = await actor.route({
      ...buildValhallaQuery({ mode: 'taxi', ...WEST_TO_EAST }),
      format: 'osrm',
      directions_type: 'maneuvers',
    });

    expect(reply.routes[0].legs[0].steps[0].driving_side).toBe('right');
  });

  it('is computed once for each request while the region is unchanged', async () => {
    const routePlanner = createValhallaRoutePlanner(
      await createTestContext({ settings }),
    );
    const routeSpy = vi.spyOn(
      getActor(getRegionDirectory(settings.DATA_DIRECTORY, regionId)),
      'route',
    );
    onTestFinished(() => routeSpy.mockRestore());

    await routePlanner.planRoute({ mode: 'taxi', ...WEST_TO_EAST });
    await routePlanner.planRoute({ mode: 'walk', ...WEST_TO_EAST });

    expect(routeSpy).toHaveBeenCalledTimes(2);
  });

  it('does not use a graph that remains on disk after its region is deleted', async () => {
    const context = await createTestContext({
      settings: { DATA_DIRECTORY: path.join(rootDirectory, 'deleted') },
    });
    const routePlanner = createValhallaRoutePlanner(context);
    await importBlock(context.config, '-1');
    await routePlanner.planRoute({ mode: 'taxi', ...WEST_TO_EAST });

    await context.database.deleteFrom('regions').execute();

    expect(
      await routePlanner.planRoute({ mode: 'taxi', ...WEST_TO_EAST }),
    ).toMatchObject({ routeGeometry: [] });
  });

  it('follows a replacement of the region without a restart', async () => {
    const context = await createTestContext({
      settings: { DATA_DIRECTORY: path.join(rootDirectory, 'replaced') },
    });
    const routePlanner = createValhallaRoutePlanner(context);
    await importBlock(context.config, '-1');
    await routePlanner.planRoute({ mode: 'taxi', ...WEST_TO_EAST });

    await importBlock(context.config, 'no');

    expect(
      (await routePlanner.planRoute({ mode: 'taxi', ...WEST_TO_EAST }))
        .distanceM,
    ).toBeCloseTo(1200, -2);
  });
});

describe('the straight-line estimate', () => {
  const { origin } = WEST_TO_EAST;

  it.each([
    ['260 m from any road', getLocation(1260, 100)],
    ['on an unconnected street', getLocation(3000, 500)],
    ['beyond the distance limit', { lat: -33.86, lng: 151.2 }],
  ])('is given for a destination %s', async (_description, destination) => {
    for (const mode of JOURNEY_MODES) {
      expect(await planRoute({ mode, origin, destination })).toEqual(
        estimateWithoutRoute(mode, origin, destination),
      );
    }
  });

  it.each([
    [
      { lat: 90, lng: 180 },
      { lat: 90, lng: -180 },
    ],
    [
      { lat: -90, lng: 0 },
      { lat: -89.999, lng: 90 },
    ],
    [
      { lat: 0, lng: 179.999 },
      { lat: 0, lng: -179.999 },
    ],
    [
      { lat: 5e-324, lng: 0 },
      { lat: 0, lng: -5e-324 },
    ],
  ])('is given from %j to %j', async (origin, destination) => {
    expect(await planRoute({ mode: 'walk', origin, destination })).toEqual(
      estimateWithoutRoute('walk', origin, destination),
    );
  });

  it('is given when no region is imported', async () => {
    const routePlanner = createValhallaRoutePlanner(await createTestContext());

    expect(
      await routePlanner.planRoute({ mode: 'walk', ...WEST_TO_EAST }),
    ).toMatchObject({ routeGeometry: [], distanceM: 1000 });
  });

  it('comes with a logged error when DATA_DIRECTORY lacks the graph', async () => {
    const context = await createTestContext({
      settings: {
        ...settings,
        DATA_DIRECTORY: path.join(rootDirectory, 'absent'),
      },
    });

    const { routeGeometry } = await createValhallaRoutePlanner(
      context,
    ).planRoute({ mode: 'walk', ...WEST_TO_EAST });

    expect(routeGeometry).toEqual([]);
    expect(context.logLines.join()).toContain(
      'DATA_DIRECTORY has no routing graph',
    );
  });
});

describe('POST /routes', () => {
  async function postRoute(body: object) {
    const routePlanner = createValhallaRoutePlanner(
      await createTestContext({ settings }),
    );
    const user = await createUser(
      await buildTestApp({ settings, routePlanner }),
    );
    return (await user.sendRequest('POST', '/routes', body)).json();
  }

  it('returns the planned route', async () => {
    const request = { mode: 'taxi', ...WEST_TO_EAST } as const;

    expect(await postRoute(request)).toEqual(await planRoute(request));
  });

  it('refuses a Valhalla costing that is not a journey mode', async () => {
    expect(await postRoute({ mode: 'bicycle', ...WEST_TO_EAST })).toMatchObject(
      { code: 'invalidRequest' },
    );
  });
});
