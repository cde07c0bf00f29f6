import { beforeAll, describe, expect, it } from 'vitest';
import { loadWorldTowns } from '../load-world-towns.ts';
import { searchPlaces } from '../place-search.service.ts';
import { describeLocation } from '../reverse-lookup.service.ts';
import {
  createPoint,
  importFeatures,
} from '../../../../test/support/place.factory.ts';
import { createFileDatabase } from '../../../../test/support/test-database.ts';

const database = await createFileDatabase();

beforeAll(async () => {
  await Promise.all([loadWorldTowns(database), loadWorldTowns(database)]);
});

describe('world towns', () => {
  it('are stored once by two concurrent loads', async () => {
    const rows = await database
      .selectFrom('places')
      .select('label')
      .where('label', '=', 'Ouagadougou')
      .execute();

    expect(rows).toHaveLength(1);
  });

  it.each(['Ouagadougou', 'ouagadogou', 'ouagad'])(
    'are found by %j',
    async query => {
      const [first] = await searchPlaces(database, { query });

      expect(first).toMatchObject({
        label: 'Ouagadougou',
        formatted: expect.stringMatching(/Burkina Faso$/),
        category: 'locality',
      });
    },
  );

  it('rank the seat of a division above its namesakes', async () => {
    const [first] = await searchPlaces(database, { query: 'paris' });

    expect(first.formatted).toMatch(/France$/);
  });

  it.each(['paris texas', 'Paris, TX'])(
    'are told apart by the province in %j',
    async query => {
      const [first] = await searchPlaces(database, { query });

      expect(first.formatted).toBe('Texas, United States');
    },
  );

  it('rank below an important namesake in the region', async () => {
    await importFeatures(database, [
      createPoint({ railway: 'station', name: 'Victoria' }),
    ]);

    const [first] = await searchPlaces(database, { query: 'victoria' });

    expect(first.category).toBe('station');
  });

  it('do not repeat a town of the region', async () => {
    await importFeatures(database, [
      {
        tags: { place: 'city', name: 'Ouagadougou' },
        geometry: { type: 'Point', coordinates: [-1.527, 12.368] },
      },
    ]);

    expect(await searchPlaces(database, { query: 'ouagadougou' })).toHaveLength(
      1,
    );
  });

  it('name a pin outside the region', async () => {
    const place = await describeLocation(database, { lat: 78.2, lng: 15.7 });

    expect(place.label).toBe('Near Longyearbyen');
  });

  it('name a pin across the antimeridian', async () => {
    const place = await describeLocation(database, { lat: 66.32, lng: 179.99 });

    expect(place.label).toBe('Near Egvekinot');
  });
});
