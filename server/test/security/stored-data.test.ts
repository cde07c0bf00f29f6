import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/domain/index.ts';
import { hashToken } from '../../src/tokens.ts';
import {
  COORDINATE_PREFIXES,
  RECIPIENTS,
  TRAVELLER,
} from '../support/journey-scenario.ts';
import { buildAppWithJourney } from '../support/journey.factory.ts';
import {
  findTablesContaining,
  listNonEmptyTables,
  listTableNames,
} from '../support/table-reader.ts';
import { startAppAfterJourney } from './provider-app.ts';

const MAP_DATA_TABLES = ['place_terms', 'places', 'regions', 'tiles'];

async function startAppWithUserData() {
  const testApp = await startAppAfterJourney();
  await testApp.sendRequest('POST', '/auth/code', {
    phoneNumber: TRAVELLER.phoneNumber,
  });
  return testApp;
}

// Fails for a new table until the scenario fills it, so that the tests below cover it.
it('fills every table but the map data in the scenario', async () => {
  const { pool } = await startAppWithUserData();

  const nonEmptyTables = await listNonEmptyTables(pool);

  expect(new Set([...nonEmptyTables, ...MAP_DATA_TABLES])).toEqual(
    new Set(await listTableNames(pool)),
  );
});

describe('after account deletion', () => {
  it("no table holds the user's identifiers or their hashes", async () => {
    const { pool, user, journey, token, sendRequest } =
      await startAppWithUserData();
    const identifiers = [
      user.id,
      TRAVELLER.phoneNumber,
      TRAVELLER.name,
      token,
      journey.id,
      RECIPIENTS[0].phoneNumber,
    ];

    await sendRequest('DELETE', '/me');

    expect(
      await findTablesContaining(pool, [
        ...identifiers,
        ...identifiers.map(hashToken),
      ]),
    ).toEqual([]);
  });

  it('only opt-outs and the counters of other subjects remain', async () => {
    const { pool, sendRequest } = await startAppWithUserData();

    await sendRequest('DELETE', '/me');

    expect(await listNonEmptyTables(pool)).toEqual(['opt_outs', 'rate_limits']);
  });

  it('a queued message remains only until it is sent', async () => {
    const { pool, journey } = await buildAppWithJourney();
    await journey.sendCommand('cancel');

    await journey.user.sendRequest('DELETE', '/me');

    expect(await listNonEmptyTables(pool)).toEqual(['outbound_messages']);
    expect(await journey.listMessages()).toMatchObject([{ kind: 'ended' }]);
    expect(await listNonEmptyTables(pool)).toEqual([]);
  });
});

describe('no table holds a coordinate of a journey', () => {
  it('after its deletion', async () => {
    const { pool, journey, polyline, sendRequest } =
      await startAppAfterJourney();

    await sendRequest('DELETE', `/journeys/${journey.id}`);

    expect(
      await findTablesContaining(pool, [...COORDINATE_PREFIXES, polyline]),
    ).toEqual([]);
  });

  it('after 30 days', async () => {
    const { pool, clock, services, polyline } = await startAppAfterJourney();
    const findTablesWithCoordinates = () =>
      findTablesContaining(pool, [...COORDINATE_PREFIXES, polyline]);
    expect(await findTablesWithCoordinates()).toEqual([
      'journey_events',
      'journey_routes',
      'journeys',
      'location_points',
      'outbound_messages',
    ]);

    clock.advanceTime(30 * DAY_MS);
    await services.retention.deleteExpiredData();

    expect(await findTablesWithCoordinates()).toEqual([]);
  });
});
