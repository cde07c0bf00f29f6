import { expect, it } from 'vitest';
import { buildTestApp } from '../../../../test/support/test-app.ts';
import { MINUTE_MS } from '../../../domain/index.ts';
import { startWorkers } from '../../../services.ts';

async function buildRunningApp(settings) {
  const testApp = await buildTestApp({ settings });
  startWorkers(testApp.services);
  async function getHealth() {
    const response = await testApp.app.inject('/health');
    return { status: response.statusCode, ...response.json() };
  }
  return { ...testApp, getHealth };
}

it('answers 200 while everything runs', async () => {
  const { getHealth } = await buildRunningApp();

  expect(await getHealth()).toEqual({
    status: 200,
    database: true,
    monitor: true,
    dispatcher: true,
  });
});

it('is exempt from the request limit', async () => {
  const { getHealth } = await buildRunningApp({ REQUESTS_PER_MINUTE: 1 });
  await getHealth();

  expect((await getHealth()).status).toBe(200);
});

it.for([
  ['monitor', 'journeys'],
  ['dispatcher', 'outbound_messages'],
])(
  'answers 503 while the %s is blocked',
  async ([worker, table], { onTestFinished }) => {
    const { pool, clock, getHealth } = await buildRunningApp();
    const client = await pool.connect();
    onTestFinished(() => client.release(true));
    await client.query(`begin; lock table ${table}`);
    const countBlockedLocks = async () =>
      (
        await client.query(
          'select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))',
        )
      ).rowCount;
    await expect.poll(countBlockedLocks).toBeGreaterThan(0);

    clock.advanceTime(MINUTE_MS);

    await expect.poll(getHealth).toEqual({
      status: 503,
      database: true,
      monitor: true,
      dispatcher: true,
      [worker]: false,
    });
  },
);

it('answers 503 when no database connection becomes free', async ({
  onTestFinished,
}) => {
  const { pool, config, getHealth } = await buildRunningApp();
  const clients = await Promise.all(
    Array.from({ length: config.DATABASE_POOL_SIZE }, () => pool.connect()),
  );
  onTestFinished(() => clients.forEach(client => client.release()));

  expect(await getHealth()).toMatchObject({ status: 503, database: false });
});
