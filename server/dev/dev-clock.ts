import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { FakeClock } from '../test/support/fake-clock.ts';

/**
 * Real time plus everything skipped so far. The offset is stored, so that time
 * does not move backwards under an open journey when the server restarts.
 */
export function createDevClock(dataDirectory: string): FakeClock {
  const offsetPath = path.join(dataDirectory, 'clock-offset-ms.txt');
  let offsetMs = existsSync(offsetPath)
    ? Number(readFileSync(offsetPath, 'utf8'))
    : 0;
  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    advanceTime(durationMs) {
      offsetMs += durationMs;
      writeFileSync(offsetPath, String(offsetMs));
    },
  };
}
