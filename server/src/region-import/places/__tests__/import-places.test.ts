import { Value } from 'typebox/value';
import { describe, expect, it } from 'vitest';
import {
  createAddressTags,
  createLine,
  createPoint,
  createRectangle,
  getLocation,
  importFeatures,
} from '../../../../test/support/place.factory.ts';
import { createFileDatabase } from '../../../../test/support/test-database.ts';
import { placeSchema } from '../../../schemas/common.schema.ts';
import type { OsmFeature } from '../../osm/osm.types.ts';

const database = await createFileDatabase();

const MILL_LANE = { highway: 'residential', name: 'Mill Lane' };

async function importAndList(...features: OsmFeature[]) {
  await importFeatures(database, features);
  return database.selectFrom('places').selectAll().orderBy('id').execute();
}

describe('importPlaces', () => {
  it('merges the ways of a street in any order', async () => {
    const places = await importAndList(
      createLine(MILL_LANE, [0, 0], [1000, 0]),
      createLine(MILL_LANE, [2000, 0], [3000, 0]),
      createLine(MILL_LANE, [1000, 0], [1950, 0]),
    );

    expect(places).toMatchObject([{ label: 'Mill Lane', category: 'street' }]);
  });

  it('keeps streets of the same name apart across a gap of more than 500 m', async () => {
    const places = await importAndList(
      createLine(MILL_LANE, [0, 0], [100, 0]),
      createLine(MILL_LANE, [610, 0], [700, 0]),
    );

    expect(places).toHaveLength(2);
  });

  it('locates a bent street on the street', async () => {
    const places = await importAndList(
      createLine(MILL_LANE, [0, 0], [500, 400], [1000, 0]),
    );

    expect(places).toMatchObject([getLocation(500, 400)]);
  });

  it('merges a building into its occupant of the same name', async () => {
    const places = await importAndList(
      createRectangle({ building: 'yes', name: 'Roxy' }, [0, 0], [30, 30]),
      createPoint({ amenity: 'cinema', name: 'Roxy' }, [10, 10]),
    );

    expect(places).toMatchObject([{ category: 'culture' }]);
  });

  it('keeps neighbouring namesakes of different categories apart', async () => {
    const places = await importAndList(
      createPoint({ amenity: 'cinema', name: 'Roxy' }),
      createPoint({ highway: 'bus_stop', name: 'Roxy' }),
    );

    expect(places.map(place => place.category)).toEqual(['culture', 'busStop']);
  });

  it('stores an address once when two shops share it', async () => {
    const address = createAddressTags('Mill Lane', '4');

    const places = await importAndList(
      createPoint({ shop: 'books', name: 'Folio', ...address }),
      createPoint({ shop: 'bakery', name: 'Crust', ...address }),
    );

    expect(places.map(place => place.label)).toEqual([
      'Folio',
      '4 Mill Lane',
      'Crust',
    ]);
  });

  it.each([
    ['Mill Lane', '4 Mill Lane'],
    ['Rue du Moulin', '4 Rue du Moulin'],
    ['Calle del Molino', 'Calle del Molino 4'],
    ['Mühlenweg', 'Mühlenweg 4'],
  ])('labels a house on %s as %j', async (street, expectedLabel) => {
    expect(
      await importAndList(createPoint(createAddressTags(street, '4'))),
    ).toMatchObject([{ label: expectedLabel }]);
  });

  it('writes the address, the nearest district and the town in the second line', async () => {
    const [shop] = await importAndList(
      createPoint({
        shop: 'books',
        name: 'Folio',
        ...createAddressTags('Mill Lane', '4'),
      }),
      createPoint({ place: 'suburb', name: 'Northgate' }, [0, 900]),
      createPoint({ place: 'suburb', name: 'Southgate' }, [0, -400]),
      createPoint({ place: 'town', name: 'Eastwick' }, [3000, 0]),
    );

    expect(shop.formatted).toBe('4 Mill Lane, Southgate, Eastwick');
  });

  it('gives a city its kind as the second line', async () => {
    expect(
      await importAndList(createPoint({ place: 'city', name: 'Eastwick' })),
    ).toMatchObject([{ formatted: 'City' }]);
  });

  it('rates a place with an encyclopedia article as more important', async () => {
    const [ordinary, notable] = await importAndList(
      createPoint({ tourism: 'museum', name: 'Toy Museum' }),
      createPoint({
        tourism: 'museum',
        name: 'Art Museum',
        wikipedia: 'en:Art Museum',
      }),
    );

    expect(notable.importance).toBeGreaterThan(ordinary.importance);
  });

  it('skips features that are not destinations', async () => {
    const places = await importAndList(
      createLine({ power: 'line', name: 'North Feeder' }, [0, 0], [900, 0]),
      createPoint({ amenity: 'bench' }),
    );

    expect(places).toEqual([]);
  });

  it.each([
    ['a NUL', 'Blue\0 Door'],
    ['only symbols', '???'],
    ['3,000 characters', 'x'.repeat(3000)],
    ['an emoji at the length limit', `${'x'.repeat(94)}🙂`],
  ])('makes valid places from tags with %s', async (_description, text) => {
    const places = await importAndList(
      createPoint({
        amenity: 'cafe',
        name: text,
        'addr:city': text,
        ...createAddressTags(text, text),
      }),
    );

    expect(places.map(place => Value.Check(placeSchema, place))).toEqual([
      true,
      true,
    ]);
  });

  it('leaves no search term of a replaced region', async () => {
    await importFeatures(database, [
      createPoint({ amenity: 'cinema', name: 'Roxy' }),
    ]);
    await importFeatures(database, [
      createPoint({ amenity: 'cinema', name: 'Odeon' }),
    ]);

    const terms = await database
      .selectFrom('placeTerms')
      .select('term')
      .where('term', 'in', ['roxy', 'odeon'])
      .execute();

    expect(terms).toEqual([{ term: 'odeon' }]);
  });
});
