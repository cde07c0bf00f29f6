import { beforeAll, describe, expect, it } from 'vitest';
import type { LatLng } from '../../../domain/index.ts';
import { searchPlaces } from '../place-search.service.ts';
import {
  createAddressTags,
  createLine,
  createPoint,
  createRectangle,
  getLocation,
  importFeatures,
} from '../../../../test/support/place.factory.ts';
import { createFileDatabase } from '../../../../test/support/test-database.ts';

const database = await createFileDatabase();

beforeAll(async () => {
  await importFeatures(database, [
    createPoint({ place: 'town', name: 'Eastwick' }),
    createPoint(
      {
        amenity: 'theatre',
        name: 'Teatro Pérez Muñoz',
        'name:en': 'Grand Playhouse',
      },
      [300, 400],
    ),
    createRectangle(
      { leisure: 'park', name: 'Victoria Park' },
      [500, 500],
      [800, 800],
    ),
    createPoint({ highway: 'bus_stop', name: 'Victoria' }, [480, 500]),
    createPoint({ amenity: 'pharmacy', name: 'Wellings' }, [-3000, 0]),
    createPoint({ amenity: 'pharmacy', name: 'Wellings' }, [3000, 0]),
    createPoint(
      { amenity: 'place_of_worship', name: "St Mary's Church" },
      [0, 5000],
    ),
    createPoint({ railway: 'station', name: 'Northgate' }, [0, 7000]),
    createLine(
      { highway: 'primary', name: 'Kölner Straße' },
      [0, 450],
      [200, 450],
    ),
    createPoint({ amenity: 'cafe', name: 'Кофейня' }, [0, 6000]),
    createLine(
      { highway: 'residential', name: 'Orchard Road' },
      [0, 100],
      [400, 100],
    ),
    createLine(
      { highway: 'primary', name: 'Orchard Street' },
      [0, 200],
      [400, 200],
    ),
    createLine(
      { highway: 'residential', name: 'Mühlenstraße' },
      [0, 300],
      [400, 300],
    ),
    createLine(
      { highway: 'residential', name: 'Calle Mayor' },
      [0, 350],
      [400, 350],
    ),
    ...['1', '12', '12A', '120'].map(number =>
      createPoint(createAddressTags('Orchard Road', number), [50, 110]),
    ),
  ]);
});

async function searchLabels(query: string, referenceLocation?: LatLng) {
  return (await searchPlaces(database, { query, referenceLocation })).map(
    place => place.label,
  );
}

describe('matching', () => {
  it.each([
    ['uppercase without accents', 'TEATRO PEREZ MUNOZ', 'Teatro Pérez Muñoz'],
    ['a wrong letter', 'teatro peres', 'Teatro Pérez Muñoz'],
    ['a missing letter', 'munz', 'Teatro Pérez Muñoz'],
    ['an extra letter', 'pexrez', 'Teatro Pérez Muñoz'],
    ['transposed letters', 'preez', 'Teatro Pérez Muñoz'],
    ['a missing space', 'perezmunoz', 'Teatro Pérez Muñoz'],
    ['two typos in one word', 'wellinkz', 'Wellings'],
    ['a partial last word', 'orchard ro', 'Orchard Road'],
    ['words in another order', 'munoz teatro', 'Teatro Pérez Muñoz'],
    ['an alternative name', 'grand playhouse', 'Teatro Pérez Muñoz'],
    ['an abbreviation in the query', 'orchard rd', 'Orchard Road'],
    ['an abbreviation in the name', 'saint marys', "St Mary's Church"],
    ['an abbreviation with a slash', 'C/Mayor', 'Calle Mayor'],
    ['an article that the name lacks', 'the victoria park', 'Victoria Park'],
    [
      'an abbreviated compound with a spelled umlaut',
      'Muehlenstr.',
      'Mühlenstraße',
    ],
    ['a separated compound', 'Mühlen Str', 'Mühlenstraße'],
    ['non-Latin letters', 'кофей', 'Кофейня'],
    ['the kind of place', 'pharmacy', 'Wellings'],
    ['a name with its town', 'wellings eastwick', 'Wellings'],
    ['the house number first', '12 orchard road', '12 Orchard Road'],
    ['the house number last', 'Orchard Road, 12', '12 Orchard Road'],
    [
      'a house number with a separate letter',
      'orchard road 12 a',
      '12A Orchard Road',
    ],
    [
      'a postal address',
      '120 Orchard Rd, Eastwick EW9 4XY, United Kingdom',
      '120 Orchard Road',
    ],
    ['a joined compound with a spelled umlaut', 'koelnerstr', 'Kölner Straße'],
    ['a common term for the kind of place', 'train station', 'Northgate'],
    ['"near me"', 'pharmacy near me', 'Wellings'],
    [
      'a name with a shortened link',
      'Wellings https://maps.example/AbC12dE?g_st=share',
      'Wellings',
    ],
    ['a flat before the address', 'Flat 1, 12 Orchard Road', '12 Orchard Road'],
    ['a flat after the address', '12 Orchard Road Apt 1', '12 Orchard Road'],
    ['a floor and door', 'Orchard Road 12 1º izq', '12 Orchard Road'],
    [
      'semicolons between the parts',
      '12 Orchard Road; Eastwick; England',
      '12 Orchard Road',
    ],
    [
      'an addressee',
      'Jo Bloggs\r\n12 Orchard Road\r\nEastwick',
      '12 Orchard Road',
    ],
    ['an unmapped house name', 'Rose Cottage, Orchard Road', 'Orchard Road'],
    ['two typos before the town', 'wellinkz, Eastwick', 'Wellings'],
  ])('accepts %s', async (_description, query, expectedLabel) => {
    expect((await searchLabels(query))[0]).toBe(expectedLabel);
  });

  it('offers the street when the house number is not mapped', async () => {
    expect((await searchLabels('77 orchard road'))[0]).toBe('Orchard Road');
  });

  it('does not read a digit of a postcode as the house number', async () => {
    expect((await searchLabels('Orchard Road EW12 1XY'))[0]).toBe(
      'Orchard Road',
    );
  });

  it('does not list the streets of a town for an unknown name in that town', async () => {
    expect(await searchLabels('zzyzx, Eastwick')).toEqual([]);
  });

  it('lists no addresses for a query without a number', async () => {
    expect(await searchLabels('orchard')).toEqual([
      'Orchard Street',
      'Orchard Road',
    ]);
  });

  it('returns nothing when no name is similar', async () => {
    expect(await searchLabels('zzyzx')).toEqual([]);
  });
});

describe('ranking', () => {
  it('puts a park above the bus stop that has exactly the typed name', async () => {
    expect(await searchLabels('victoria')).toEqual([
      'Victoria Park',
      'Victoria',
    ]);
  });

  it.each([-2500, 2500])(
    'puts the nearer of two namesakes first, from %i m east',
    async eastM => {
      const places = await searchPlaces(database, {
        query: 'wellings',
        referenceLocation: getLocation(eastM, 0),
      });

      expect(places.map(place => place.distanceM)).toEqual([500, 5500]);
    },
  );
});

describe('an empty query', () => {
  it('suggests the named places near referenceLocation', async () => {
    expect(await searchLabels(' ', getLocation(650, 650))).toEqual([
      'Victoria Park',
      'Teatro Pérez Muñoz',
      'Victoria',
    ]);
  });

  it('returns nothing without referenceLocation', async () => {
    expect(await searchLabels('')).toEqual([]);
  });
});

describe('pasted coordinates', () => {
  it('give one result at those coordinates, named after what is there', async () => {
    const { lat, lng } = getLocation(600, 750);

    const places = await searchPlaces(database, {
      query: `${lat}, ${lng}`,
      referenceLocation: getLocation(600, 0),
    });

    expect(places).toEqual([
      {
        label: 'Victoria Park',
        formatted: 'Eastwick',
        category: 'park',
        lat,
        lng,
        distanceM: 750,
      },
    ]);
  });
});
