import { describe, expect, it } from 'vitest';
import {
  buildAppWithJourney,
  createJourney,
  getShareState,
  ORIGIN,
} from '../../../../test/support/journey.factory.ts';
import { buildSelfieForm } from '../../../../test/support/selfie.factory.ts';
import {
  findTablesContaining,
  listNonEmptyTables,
} from '../../../../test/support/table-reader.ts';
import { buildPeerApp } from '../../../../test/support/test-app.ts';
import { DAY_MS, MINUTE_MS } from '../../../domain/index.ts';
import { ROWS_PER_BATCH } from '../retention.service.ts';

function runRetentionAfter({ clock, services }, durationMs) {
  clock.advanceTime(durationMs);
  return services.retention.deleteExpiredData();
}

async function buildAppAfterArrival() {
  const testApp = await buildAppWithJourney();
  const { journey } = testApp;
  const { sendRequest, phoneE164 } = journey.user;
  await journey.sendCommand('arrive', {
    awaitSelfie: true,
    point: journey.buildPoint(),
  });
  await sendRequest('PUT', `${journey.url}/selfie`, buildSelfieForm());
  await sendRequest('POST', '/auth/code', { phoneNumber: phoneE164 });
  await testApp.processDueWork();
  return testApp;
}

function insertPoints({ pool, journey }, pointCount) {
  return pool.query(
    'insert into location_points select $1, to_timestamp(generate_series(1, $2)), 1, 1, 1',
    [journey.id, pointCount],
  );
}

it.each([
  ['sign_in_codes', 10 * MINUTE_MS],
  ['selfies', DAY_MS],
  ['rate_limits', DAY_MS],
  ['outbound_messages', 7 * DAY_MS],
  ['location_points', 30 * DAY_MS],
])('keeps %s for exactly %i ms', async (table, retentionMs) => {
  const testApp = await buildAppAfterArrival();

  await runRetentionAfter(testApp, retentionMs - 1);
  expect(await listNonEmptyTables(testApp.pool)).toContain(table);

  await runRetentionAfter(testApp, 1);
  expect(await listNonEmptyTables(testApp.pool)).not.toContain(table);
});

it('keeps the label and the timeline of an expired journey', async () => {
  const testApp = await buildAppAfterArrival();

  await runRetentionAfter(testApp, 30 * DAY_MS);

  expect(await testApp.journey.getDetail()).toMatchObject({
    destinationLabel: 'Harbour Park',
    isPositionDataExpired: true,
    routeGeometry: [],
    events: [{ type: 'started' }, { type: 'arrived' }],
  });
});

it('leaves a newer journey unchanged', async () => {
  const testApp = await buildAppAfterArrival();
  testApp.clock.advanceTime(30 * DAY_MS);
  const newerJourney = await createJourney(testApp);
  await newerJourney.uploadPoint();
  const readJourney = () =>
    Promise.all([newerJourney.getDetail(), newerJourney.listStoredPoints()]);
  const storedJourney = await readJourney();

  await runRetentionAfter(testApp, 0);

  expect(await readJourney()).toEqual(storedJourney);
});

describe('a journey whose alert is still open after 30 days', () => {
  async function buildAppAfterExpiry() {
    const testApp = await buildAppWithJourney();
    testApp.clock.advanceTime(29 * DAY_MS);
    await testApp.journey.sendCommand('alert', {
      point: testApp.journey.buildPoint(),
    });
    await testApp.processDueWork();
    await runRetentionAfter(testApp, DAY_MS);
    return testApp;
  }

  it('leaves no coordinate in any table, not even in a recent message', async () => {
    const { pool } = await buildAppAfterExpiry();

    expect(await findTablesContaining(pool, [String(ORIGIN.lng)])).toEqual([]);
  });

  it('shows as ended on its link', async () => {
    const testApp = await buildAppAfterExpiry();

    expect(await getShareState(testApp, testApp.journey.shareToken)).toEqual({
      state: 'ended',
    });
  });

  it('sends no further message', async () => {
    const { journey } = await buildAppAfterExpiry();

    expect(await journey.listMessages()).toMatchObject([{ kind: 'alert' }]);
  });

  it('still sends an alert that was queued at that time', async () => {
    const testApp = await buildAppWithJourney();
    testApp.clock.advanceTime(30 * DAY_MS);
    await testApp.journey.sendCommand('alert');

    await runRetentionAfter(testApp, 0);

    expect(await testApp.journey.listMessages()).toMatchObject([
      { kind: 'alert' },
    ]);
  });
});

describe('a backlog', () => {
  it('is deleted one bounded batch a run', async () => {
    const testApp = await buildAppWithJourney();
    await insertPoints(testApp, ROWS_PER_BATCH + 1);
    testApp.clock.advanceTime(30 * DAY_MS);

    testApp.services.retention.start();
    await testApp.services.retention.stop();

    expect(await testApp.journey.listStoredPoints()).toHaveLength(1);
  });

  it('is cleared by two workers without waiting for their interval', async () => {
    const testApp = await buildAppWithJourney();
    const peerApp = await buildPeerApp(testApp);
    await insertPoints(testApp, 3 * ROWS_PER_BATCH);
    testApp.clock.advanceTime(30 * DAY_MS);

    testApp.services.retention.start();
    peerApp.services.retention.start();

    await expect
      .poll(testApp.journey.getDetail)
      .toMatchObject({ isPositionDataExpired: true });
    expect(await testApp.journey.listStoredPoints()).toEqual([]);
  });
});
