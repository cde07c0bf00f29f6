import { setTimeout } from 'node:timers/promises';
import type { Pool } from 'pg';
import type { ServerContext } from '../../context.ts';
import type { Worker } from '../../worker.ts';
import type { Health } from './health.schema.ts';

const DATABASE_TIMEOUT_MS = 3000;

function isDatabaseResponsive(pool: Pool): Promise<boolean> {
  const query = pool.query('select 1').then(
    () => true,
    () => false,
  );
  return Promise.race([
    query,
    setTimeout(DATABASE_TIMEOUT_MS, false, { ref: false }),
  ]);
}

export async function getHealth(
  { pool }: ServerContext,
  monitor: Worker,
  dispatcher: Worker,
): Promise<Health> {
  return {
    database: await isDatabaseResponsive(pool),
    monitor: monitor.isHealthy(),
    dispatcher: dispatcher.isHealthy(),
  };
}
