import { userInfo } from 'node:os';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { DB } from './schema.generated.ts';

/** The connection pool, or a transaction on it. */
export type Database = Kysely<DB>;

const CONNECTION_TIMEOUT_MS = 10_000;

export function createPool(
  databaseUrl: string,
  poolSize: number,
  onConnectionError: (error: Error) => void = () => {},
): pg.Pool {
  // psql defaults to the account name; pg only to $USER, which can be unset.
  if (!databaseUrl.includes('@')) {
    pg.defaults.user = userInfo().username;
  }
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // A lost connection emits `error` on its client and, if it was idle, on the
  // pool as well. Either event ends the process unless it has a listener.
  pool.on('connect', client => client.on('error', onConnectionError));
  pool.on('error', () => {});
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
