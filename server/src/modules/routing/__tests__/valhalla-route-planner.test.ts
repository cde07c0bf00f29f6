import { mkdtemp, rm } from 'node:fs/promises';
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
import { importBlock } from '../../../../test/support/block-region.ts';
import { getLocation } from '../../../../test/support/place.factory.ts';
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
import { getRegionDirectory } from '../../regions/region-directory.ts';
import type { RouteRequest } from '../route-planner.ts';
import { buildValhallaQuery, getActor } from '../valhalla-actor.ts';
import { createValhallaRoutePlanner } from '../valhalla-route-planner.ts';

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
