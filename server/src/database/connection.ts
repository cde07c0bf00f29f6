import { userInfo } from 'node:os';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { DB } from './schema.generated.ts';

/** The connection pool, or a transaction on it. */
export type Database = Kysely<DB>;

const CONNECTION_TIMEOUT_MS = 10_000;

interface PoolOptions {
  /** Limits each query or transaction. 0, the default, sets no limit. */
  timeoutMs?: number;
  onConnectionError?(error: Error): void;
}

/**
 * Closes a connection that is checked out for `timeoutMs`, which fails its query.
 * With pg's `query_timeout`, Kysely would return the hung connection to the pool.
 */
function limitCheckoutTime(
  pool: pg.Pool,
  timeoutMs: number,
  onTimeout: (error: Error) => void,
): void {
  const timers = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  function closeConnection(client: pg.PoolClient): void {
    onTimeout(new Error(`A query or transaction exceeded ${timeoutMs} ms`));
    void client.end();
  }
  pool.on('acquire', client =>
    timers.set(client, setTimeout(closeConnection, timeoutMs, client)),
  );
  pool.on('release', (_error, client) => clearTimeout(timers.get(client)));
}

export function createPool(
  databaseUrl: string,
  poolSize: number,
  { timeoutMs = 0, onConnectionError = () => {} }: PoolOptions = {},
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
    // PostgreSQL then releases the locks of a process that is frozen or unreachable.
    statement_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
  });
  // A lost connection emits `error` on its client and, if it was idle, on the
  // pool as well. Either event ends the process unless it has a listener.
  pool.on('connect', client => client.on('error', onConnectionError));
  pool.on('error', () => {});
  if (timeoutMs > 0) {
    limitCheckoutTime(pool, timeoutMs, onConnectionError);
  }
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** Runs `operation` on one connection with no time limit, then closes it. */
export async function withDatabase<Result>(
  databaseUrl: string,
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  const pool = createPool(databaseUrl, 1);
  try {
    return await operation(createDatabase(pool));
  } finally {
    await pool.end();
  }
}
