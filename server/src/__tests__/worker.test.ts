import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { systemClock } from '../clock.ts';
import { createLogger } from '../logger.ts';
import { createWorker, WORKER_STALL_TIMEOUT_MS } from '../worker.ts';

const INTERVAL_MS = 250;

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
});

function startWorker(run) {
  const worker = createWorker(
    { clock: systemClock, logger: createLogger('silent') },
    { name: 'test', intervalMs: INTERVAL_MS, run },
  );
  worker.start();
  return worker;
}

function createSlowRun(durationMs) {
  return vi.fn(() => new Promise(resolve => setTimeout(resolve, durationMs)));
}

it('runs again after a failure', async () => {
  const run = vi.fn().mockRejectedValue(new Error('connection lost'));
  startWorker(run);

  await vi.advanceTimersByTimeAsync(INTERVAL_MS);

  expect(run).toHaveBeenCalledTimes(2);
});

it('does not overlap runs', async () => {
  const run = createSlowRun(10 * INTERVAL_MS);
  startWorker(run);

  await vi.advanceTimersByTimeAsync(9 * INTERVAL_MS);

  expect(run).toHaveBeenCalledTimes(1);
});

it('runs again at once when woken during a run', async () => {
  const run = createSlowRun(10);

  startWorker(run).wake();
  await vi.advanceTimersByTimeAsync(10);

  expect(run).toHaveBeenCalledTimes(2);
});

it('finishes the current run before it stops', async () => {
  const onStopped = vi.fn();

  startWorker(createSlowRun(10)).stop().then(onStopped);

  await vi.advanceTimersByTimeAsync(9);
  expect(onStopped).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(onStopped).toHaveBeenCalledOnce();
});

it.each([
  [WORKER_STALL_TIMEOUT_MS - 1, true],
  [WORKER_STALL_TIMEOUT_MS, false],
])(
  'with a run overdue by %i ms reports isHealthy %s',
  async (overdueMs, isHealthy) => {
    const worker = startWorker(() => new Promise(() => {}));

    await vi.advanceTimersByTimeAsync(INTERVAL_MS + overdueMs);

    expect(worker.isHealthy()).toBe(isHealthy);
  },
);
