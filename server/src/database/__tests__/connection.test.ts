import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { startDatabaseProxy } from '../../../test/support/database-proxy.ts';
import { createTestContext } from '../../../test/support/test-database.ts';

async function createProxiedDatabase() {
  const { config, pool: directPool } = await createTestContext();
  const { url, freezeConnections } = await startDatabaseProxy(
    config.DATABASE_URL,
  );
  const { database } = await createTestContext({
    settings: { DATABASE_URL: url, DATABASE_TIMEOUT_MS: 2000 },
  });
  return { database, directPool, freezeConnections };
}

describe('after DATABASE_TIMEOUT_MS, a hanging connection', () => {
  it('fails its query and is not used again', async () => {
    const { database, freezeConnections } = await createProxiedDatabase();
    const runQuery = () => sql`select 1 as value`.execute(database);
    await runQuery();

    freezeConnections();

    await expect(runQuery()).rejects.toThrow('Connection terminated');
    expect(await runQuery()).toMatchObject({ rows: [{ value: 1 }] });
  });

  it('loses its locks', async () => {
    const { database, directPool, freezeConnections } =
      await createProxiedDatabase();

    const result = database.transaction().execute(async transaction => {
      await sql`lock table journeys`.execute(transaction);
      freezeConnections();
    });

    await expect(result).rejects.toThrow();
    expect(await directPool.query('select from journeys')).toMatchObject({
      rowCount: 0,
    });
  });
});
