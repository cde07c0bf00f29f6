import type { Clock } from '../interfaces/clock.interface';
import { waitForTick } from './clock.util';

const MAX_READ_RETRY_COUNT = 10;

/**
 * Repeats a failed read on each of the next ticks. An app that starts without
 * its data signs out, stops the tracker and overwrites the unsent queue.
 */
export async function readWithRetries<Value>(
  clock: Clock,
  readValue: () => Promise<Value>,
): Promise<Value> {
  for (let retryCount = 0; retryCount < MAX_READ_RETRY_COUNT; retryCount++) {
    try {
      return await readValue();
    } catch {
      await waitForTick(clock);
    }
  }
  return readValue();
}
