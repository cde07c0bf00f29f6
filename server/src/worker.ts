import type { ServerContext } from './context.ts';

/** A worker is unhealthy once its last successful run is this much overdue. */
export const WORKER_STALL_TIMEOUT_MS = 15_000;

interface WorkerOptions {
  name: string;
  intervalMs: number;
  run(): Promise<unknown>;
}

export interface Worker {
  start(): void;
  /** Resolves when the current run has finished. */
  stop(): Promise<void>;
  /** Starts the next run without waiting for `intervalMs`. */
  wake(): void;
  isHealthy(): boolean;
}

/** Calls `run` every `intervalMs`, one call at a time, and logs its failures. */
export function createWorker(
  { clock, logger }: Pick<ServerContext, 'clock' | 'logger'>,
  { name, intervalMs, run }: WorkerOptions,
): Worker {
  let isStarted = false;
  let loop = Promise.resolve();
  let endInterval: (() => void) | undefined;
  let lastSuccessMs = -Infinity;

  async function runUntilStopped(): Promise<void> {
    while (isStarted) {
      let timer: NodeJS.Timeout | undefined;
      // Created before the run, so that a wake() during the run is not lost.
      const interval = new Promise<void>(resolve => {
        endInterval = resolve;
        timer = setTimeout(resolve, intervalMs);
      });
      try {
        await run();
        lastSuccessMs = clock.getCurrentTime().getTime();
      } catch (error) {
        logger.error({ err: error, worker: name }, 'Worker run failed');
      }
      await interval;
      clearTimeout(timer);
    }
  }

  return {
    start() {
      isStarted = true;
      lastSuccessMs = clock.getCurrentTime().getTime();
      loop = runUntilStopped();
    },
    async stop() {
      isStarted = false;
      endInterval?.();
      await loop;
    },
    wake: () => endInterval?.(),
    isHealthy: () =>
      clock.getCurrentTime().getTime() - lastSuccessMs <
      intervalMs + WORKER_STALL_TIMEOUT_MS,
  };
}
