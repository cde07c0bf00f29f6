import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { Registry } from 'prom-client';
import type { Clock } from './clock.ts';
import type { Config } from './config.ts';
import {
  createDatabase,
  createPool,
  type Database,
} from './database/connection.ts';
import { createLogger } from './logger.ts';

export interface ServerContext {
  config: Config;
  clock: Clock;
  logger: Logger;
  database: Database;
  /** The pool behind `database`, for named prepared statements. */
  pool: Pool;
  metricsRegistry: Registry;
}

/** The caller releases the connections with `pool.end()`. */
export function createServerContext(
  config: Config,
  clock: Clock,
  logger: Logger = createLogger(config.LOG_LEVEL),
): ServerContext {
  const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, {
    timeoutMs: config.DATABASE_TIMEOUT_MS,
    onConnectionError: error =>
      logger.warn({ err: error }, 'Database connection lost'),
  });
  return {
    config,
    clock,
    logger,
    pool,
    database: createDatabase(pool),
    metricsRegistry: new Registry(),
  };
}
