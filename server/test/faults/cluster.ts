import { expect, onTestFinished } from 'vitest';
import { insertPlaces } from '../../src/modules/places/place-import.repository.ts';
import { startDatabaseProxy } from '../support/database-proxy.ts';
import { DESTINATION } from '../support/journey.factory.ts';
import { startProviderStubs } from '../support/provider-stubs.ts';
import { buildTestApp } from '../support/test-app.ts';
import { startServer } from './server-process.ts';

const TOWN = {
  ...DESTINATION,
  category: 'locality',
  importance: 0,
  alternativeNames: [],
  keywords: [],
};

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** Production processes that reach the provider stubs directly and one database through a proxy. */
export async function startCluster(processCount: number, extraSettings = {}) {
  // Only for creating accounts and reading tables: its workers never run.
  const testApp = await buildTestApp();
  // With one town stored, a process does not spend its start loading the others.
  await insertPlaces(testApp.database, null, [TOWN]);
  const databaseProxy = await startDatabaseProxy(testApp.config.DATABASE_URL);
  const providers = await startProviderStubs();
  onTestFinished(providers.close);

  const settings = {
    ...providers.settings,
    DATABASE_URL: databaseProxy.url,
    DATABASE_POOL_SIZE: 5,
    ...extraSettings,
  };
  const servers = await Promise.all(
    Array.from({ length: processCount }, () => startServer(settings)),
  );
  const outputs = servers.map(server => server.outputLines);
  const stubs = [providers.whatsApp, providers.kannel];

  return {
    testApp,
    databaseProxy,
    servers,
    stubs,
    setProviderBehavior: behavior =>
      stubs.forEach(stub => stub.setBehavior(behavior)),
    async replaceStoppedServers() {
      for (const [index, server] of servers.entries()) {
        if (server.wasSignalled()) {
          servers[index] = await startServer(settings);
          outputs.push(servers[index].outputLines);
        }
      }
    },
    /** The ids of the messages for which any process, even a replaced one, logged a provider timeout. */
    listTimedOutMessageIds: (): string[] =>
      outputs
        .flat()
        .filter(line => line.includes('"error":"timeout"'))
        .map(line => JSON.parse(line).messageId),
    /** The ids of the messages that a process has claimed and whose result is not committed. */
    async listLeasedMessageIds() {
      const messages = await testApp.database
        .selectFrom('outboundMessages')
        .select('id')
        .where('isLeased', '=', true)
        .execute();
      return messages.map(({ id }) => id);
    },
  };
}

export async function waitForEmptyOutbox({ testApp }: Cluster) {
  const unsentMessages = testApp.database
    .selectFrom('outboundMessages')
    .select('id')
    .where('nextAttemptAt', 'is not', null);
  await expect.poll(() => unsentMessages.execute()).toEqual([]);
}
