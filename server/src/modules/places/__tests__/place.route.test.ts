import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildTestApp } from '../../../../test/support/test-app.ts';
import { createUser } from '../../../../test/support/user.factory.ts';
import {
  createAddressTags,
  createPoint,
  getLocation,
  importFeatures,
} from '../../../../test/support/place.factory.ts';

const BOUNDARY_LOCATIONS = [
  { lat: 90, lng: 180 },
  { lat: -90, lng: -180 },
  { lat: 5e-324, lng: -5e-324 },
  { lat: -45, lng: 150 },
  getLocation(0, 0),
];

async function createUserInRegion() {
  const testApp = await buildTestApp();
  await importFeatures(testApp.database, [
    createPoint({
      amenity: 'cafe',
      name: 'Blue Door',
      ...createAddressTags('Mill Lane', '4'),
    }),
  ]);
  return createUser(testApp);
}

describe('POST /places/search', () => {
  it('returns only the public fields of a place', async () => {
    const user = await createUserInRegion();

    const response = await user.sendRequest('POST', '/places/search', {
      query: 'blue',
    });

    expect(response.json()).toEqual({
      places: [
        {
          label: 'Blue Door',
          formatted: '4 Mill Lane',
          category: 'cafe',
          distanceM: null,
          ...getLocation(0, 0),
        },
      ],
    });
  });

  it('ignores symbols and control characters in the query', async () => {
    const user = await createUserInRegion();

    for (const symbol of [
      "'",
      '"',
      '%',
      '_',
      '\\',
      '🙂',
      '\0',
      '\ud800',
      ':*',
      '&|!()',
      '<->',
      ',',
    ]) {
      const response = await user.sendRequest('POST', '/places/search', {
        query: `${symbol}blue ${symbol} door${symbol}`,
      });

      expect(response.json(), JSON.stringify(symbol)).toMatchObject({
        places: [{ label: 'Blue Door' }],
      });
    }
  });

  it('answers 200 to any text', async () => {
    const user = await createUserInRegion();
    const examples = [
      '\0',
      '%',
      'a'.repeat(1000),
      '响'.repeat(1000),
      '\ufdfa'.repeat(1000),
      'abc,'.repeat(250),
      '1 '.repeat(500),
    ];

    await fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.string(), fc.string({ unit: 'binary' })),
        async query => {
          expect(
            (await user.sendRequest('POST', '/places/search', { query }))
              .statusCode,
          ).toBe(200);
        },
      ),
      {
        seed: 1,
        numRuns: 100,
        endOnFailure: true,
        examples: examples.map(query => [query]),
      },
    );
  });

  it('refuses a query of more than 1,000 characters', async () => {
    const user = await createUserInRegion();

    const response = await user.sendRequest('POST', '/places/search', {
      query: 'a'.repeat(1001),
    });

    expect(response.json()).toMatchObject({ code: 'invalidRequest' });
  });

  it.each(['', 'blue'])(
    'answers %j from the boundaries of the coordinate ranges',
    async query => {
      const user = await createUserInRegion();

      for (const referenceLocation of BOUNDARY_LOCATIONS) {
        const response = await user.sendRequest('POST', '/places/search', {
          query,
          referenceLocation,
        });

        expect(response.statusCode).toBe(200);
      }
    },
  );
});

describe('POST /places/reverse', () => {
  it('gives a place that can be saved, at the boundaries of the coordinate ranges too', async () => {
    const user = await createUserInRegion();

    for (const location of BOUNDARY_LOCATIONS) {
      const homePlace = (
        await user.sendRequest('POST', '/places/reverse', location)
      ).json();

      expect(
        (await user.sendRequest('PATCH', '/me', { homePlace })).statusCode,
      ).toBe(200);
    }
  });
});
