import { setTimeout } from 'node:timers/promises';
import type { Pool } from 'pg';
import type { Worker } from '../../worker.ts';

const DATABASE_TIMEOUT_MS = 3000;

export interface HealthService {
  getHealth(): Promise<{
    database: boolean;
    monitor: boolean;
    dispatcher: boolean;
  }>;
}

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

export function createHealthService(
  pool: Pool,
  workers: { monitor: Worker; dispatcher: Worker },
): HealthService {
  return {
    getHealth: async () => ({
      database: await isDatabaseResponsive(pool),
      monitor: workers.monitor.isHealthy(),
      dispatcher: workers.dispatcher.isHealthy(),
    }),
  };
}
