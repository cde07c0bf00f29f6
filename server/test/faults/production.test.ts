import { once } from 'node:events';
import { connect } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../dev/database-admin.ts';
import { systemClock } from '../../src/clock.ts';
import { findFreePort } from '../support/free-port.ts';
import { getStatusCode } from '../support/http-client.ts';
import { runJourneyScenario } from '../support/journey-scenario.ts';
import { startProviderStubs } from '../support/provider-stubs.ts';
import { startCluster } from './cluster.ts';
import { spawnServer, startServer } from './server-process.ts';
import { startTraveller } from './traveller.ts';

const UNFINISHED_REQUESTS = [
  'POST /auth/code HTTP/1.1\nHost: test\nContent-Type: application/json\nContent-Length: 9\nExpect: 100-continue\n\n',
  'GET /push HTTP/1.1\nHost: test\nConnection: Upgrade\nUpgrade: websocket\nSec-WebSocket-Version: 13\nSec-WebSocket-Key: AAAAAAAAAAAAAAAAAAAAAA==\n\n',
];

async function prepareEmptyDeployment() {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const providers = await startProviderStubs();
  onTestFinished(providers.close);
  return {
    providers,
    settings: { ...providers.settings, DATABASE_URL: database.url },
  };
}

/** Sends `request` and, like a phone that lost its signal, nothing more after the server's first reply. */
async function openStalledConnection(origin, request) {
  const socket = connect(new URL(origin).port, '127.0.0.1').on(
    'error',
    () => {},
  );
  socket.write(request.replaceAll('\n', '\r\n'));
  await once(socket, 'data');
}

it('serves a whole journey after two processes start together on an empty database', async () => {
  const { providers, settings } = await prepareEmptyDeployment();
  const [{ origin }, peer] = await Promise.all([
    startServer(settings),
    startServer(settings),
  ]);

  const { alertShareState, linkPath, selfiePath, sendRequest } =
    await runJourneyScenario({ origin, providers, clock: systemClock });

  expect(alertShareState).toMatchObject({
    state: 'escalated',
    position: { accuracyM: 8 },
  });
  expect(await sendRequest('GET', `${linkPath}/state`)).toEqual({
    state: 'ended',
  });
  const livePage = await (await fetch(peer.origin + linkPath)).text();
  const [scriptPath] = livePage.match(/\/assets\/[\w.-]+\.js/);
  const statuses = [scriptPath, selfiePath, '/health'].map(path =>
    getStatusCode(peer.origin + path),
  );
  expect(await Promise.all(statuses)).toEqual([200, 200, 200]);
});

it('answers 404 for the development routes', async () => {
  const [{ origin }] = (await startCluster(1)).servers;

  const responses = await Promise.all([
    fetch(`${origin}/dev/messages`),
    fetch(`${origin}/dev/inbound`, { method: 'POST' }),
    fetch(`${origin}/dev/clock/advance`, { method: 'POST' }),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
});

it('serves the metrics on METRICS_PORT only', async () => {
  const METRICS_PORT = await findFreePort();
  const [{ origin }] = (await startCluster(1, { METRICS_PORT })).servers;

  const metrics = await (
    await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)
  ).text();

  expect(metrics).toContain('waylight_deadline_lateness_seconds');
  expect(metrics).toContain('waylight_oldest_unsent_alert_age_seconds 0');
  expect(metrics).toContain('waylight_worker_healthy{worker="retention"} 1');
  expect(await getStatusCode(`${origin}/metrics`)).toBe(404);
});

describe('on SIGTERM', () => {
  it('stores the result of a message in progress', async () => {
    const cluster = await startCluster(1, { MESSAGE_TIMEOUT_MS: 60_000 });
    const [server] = cluster.servers;
    cluster.setProviderBehavior('hang');
    await startTraveller(cluster);
    await expect
      .poll(() => cluster.stubs.flatMap(stub => stub.attempts))
      .toHaveLength(2);

    const exitCode = server.stopProcess('SIGTERM');
    await server.waitForOutput('Stopping');
    cluster.setProviderBehavior('accept');

    expect(await exitCode).toBe(0);
    expect(
      await cluster.testApp.database
        .selectFrom('outboundMessages')
        .select('status')
        .execute(),
    ).toEqual([{ status: 'sent' }, { status: 'sent' }]);
  });

  it("stops cleanly although the log's reader has exited", async () => {
    const [server] = (await startCluster(1)).servers;
    server.closeOutput();

    expect(await server.stopProcess('SIGTERM')).toBe(0);
  });

  it('stops cleanly although clients are unresponsive', async () => {
    const [server] = (await startCluster(1)).servers;
    await Promise.all(
      UNFINISHED_REQUESTS.map(request =>
        openStalledConnection(server.origin, request),
      ),
    );

    expect(await server.stopProcess('SIGTERM')).toBe(0);
  });
});

describe('refuses to start, with one line,', () => {
  it.each([
    [
      'without a setting',
      { KANNEL_PASSWORD: '' },
      'Missing settings: KANNEL_PASSWORD.',
    ],
    [
      'without the live page',
      { LIVE_PAGE_DIRECTORY: 'absent' },
      'Run npm run build:live-page.',
    ],
  ])('%s', async (_name, changedSettings, expectedText) => {
    const { settings } = await prepareEmptyDeployment();

    const server = await spawnServer({ ...settings, ...changedSettings });

    expect(await server.exitCode).toBe(1);
    expect(server.outputLines).toEqual([expect.stringContaining(expectedText)]);
  });

  it('without a database, and does not print its password', async () => {
    const { settings } = await prepareEmptyDeployment();
    const address = `127.0.0.1:${await findFreePort()}`;

    const server = await spawnServer({
      ...settings,
      DATABASE_URL: `postgres://waylight:secret@${address}/waylight`,
    });

    expect(await server.exitCode).toBe(1);
    expect(server.outputLines).toEqual([
      `Waylight cannot start. The database at DATABASE_URL is not usable: connect ECONNREFUSED ${address}`,
    ]);
  });
});
