import { randomUUID } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import type { FastifyInstance } from 'fastify';
import { describe, expect, it } from 'vitest';
import { buildTestApp } from '../../../../test/support/test-app.ts';
import { replaceActiveRegion } from '../../regions/region.repository.ts';
import { insertTiles } from '../tiles.repository.ts';

const TILE = { zoom: 12, x: 2059, y: 2036, gzipData: gzipSync('tile content') };
const TILE_PATH = '/map/tiles/12/2059/2036';
const DAY_STYLE_URL = 'https://maps.example/day.json';
const NIGHT_STYLE_URL = 'https://maps.example/night.json';

async function buildAppWithRegion() {
  const { app, database, clock } = await buildTestApp();
  const region = {
    id: randomUUID(),
    fileName: 'test.osm.pbf',
    fileSha256: '',
    formatVersion: 1,
    bounds: { west: 1, south: 1, east: 1.005, north: 1.001 },
    importedAt: clock.getCurrentTime(),
  };
  await replaceActiveRegion(database, region);
  await insertTiles(database, region.id, [TILE]);
  return { app, region };
}

async function getMapConfig(settings = {}) {
  const { app } = await buildTestApp({ settings });
  return (await app.inject('/map/config')).json();
}

async function getStyle(app: FastifyInstance, theme = 'light') {
  const { rawPayload } = await app.inject(`/map/styles/${theme}`);
  return JSON.parse(gunzipSync(rawPayload).toString());
}

describe('GET /map/config', () => {
  it('names the built-in styles and no bounds before the first import', async () => {
    expect(await getMapConfig()).toEqual({
      styleUrls: {
        light: 'https://waylight.test/map/styles/light',
        dark: 'https://waylight.test/map/styles/dark',
      },
      bounds: null,
    });
  });

  it('returns the bounds of the active region', async () => {
    const { app } = await buildAppWithRegion();

    expect((await app.inject('/map/config')).json().bounds).toEqual({
      west: 1,
      south: 1,
      east: 1.005,
      north: 1.001,
    });
  });

  it("names an operator's styles with the bounds of the world", async () => {
    expect(
      await getMapConfig({
        MAP_STYLE_URL_LIGHT: DAY_STYLE_URL,
        MAP_STYLE_URL_DARK: NIGHT_STYLE_URL,
      }),
    ).toEqual({
      styleUrls: { light: DAY_STYLE_URL, dark: NIGHT_STYLE_URL },
      bounds: { west: -180, south: -90, east: 180, north: 90 },
    });
  });

  it.each(['MAP_STYLE_URL_LIGHT', 'MAP_STYLE_URL_DARK'])(
    'uses %s for both themes when it is the only one set',
    async setting => {
      const { styleUrls } = await getMapConfig({ [setting]: DAY_STYLE_URL });

      expect(styleUrls).toEqual({ light: DAY_STYLE_URL, dark: DAY_STYLE_URL });
    },
  );
});

describe('GET /map/styles/:theme', () => {
  it.each(['light', 'dark'])('returns a valid %s style', async theme => {
    const { app } = await buildAppWithRegion();

    expect(validateStyleMin(await getStyle(app, theme))).toEqual([]);
  });

  it('returns a valid style before the first import', async () => {
    const { app } = await buildTestApp();

    expect(validateStyleMin(await getStyle(app))).toEqual([]);
  });

  it('credits OpenStreetMap', async () => {
    const { app } = await buildAppWithRegion();

    const { sources } = await getStyle(app);

    expect(sources.region.attribution).toContain(
      '© OpenStreetMap contributors',
    );
  });

  it('gives each import its own tile URLs', async () => {
    const { app, region } = await buildAppWithRegion();

    const { sources } = await getStyle(app);

    expect(sources.region.tiles).toEqual([
      `https://waylight.test/map/tiles/{z}/{x}/{y}?region=${region.id}`,
    ]);
  });

  it('names fonts that the server serves', async () => {
    const { app } = await buildAppWithRegion();
    const fontUrls = Object.values<string>((await getStyle(app))['font-faces']);

    const responses = await Promise.all(
      fontUrls.map(url => app.inject(new URL(url).pathname)),
    );

    expect(responses.map(({ headers }) => headers['content-type'])).toEqual([
      'font/ttf',
      'font/ttf',
    ]);
  });
});

describe('GET /map/tiles/:zoom/:x/:y', () => {
  it('returns the stored bytes', async () => {
    const { app } = await buildAppWithRegion();

    expect((await app.inject(TILE_PATH)).rawPayload).toEqual(TILE.gzipData);
  });

  it.each([
    ['content-type', 'application/vnd.mapbox-vector-tile'],
    ['content-encoding', 'gzip'],
    ['cache-control', 'public, max-age=2592000, immutable'],
    ['access-control-allow-origin', '*'],
  ])('sets %s to %s', async (header, expected) => {
    const { app } = await buildAppWithRegion();

    expect((await app.inject(TILE_PATH)).headers[header]).toBe(expected);
  });

  it('answers 204 for a tile with no content', async () => {
    const { app } = await buildAppWithRegion();

    expect((await app.inject('/map/tiles/12/0/0')).statusCode).toBe(204);
  });
});

it.each([
  '/map/tiles/16/0/0',
  '/map/tiles/12/-1/0',
  '/map/tiles/12/0/99999999999',
  '/map/tiles/a/b/c',
  '/map/styles/sepia',
  '/map/fonts/Arial',
])('answers 400 for %s', async url => {
  const { app } = await buildTestApp();

  expect((await app.inject(url)).statusCode).toBe(400);
});
