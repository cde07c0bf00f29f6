import type { ServerContext } from '../../src/context.ts';
import {
  consumeRateLimit,
  RATE_LIMITS,
} from '../../src/modules/rate-limits/rate-limit.service.ts';

export async function consumeAllUsesButOne(
  { database, clock }: ServerContext,
  name: keyof typeof RATE_LIMITS,
  subject: string,
) {
  for (let useCount = 1; useCount < RATE_LIMITS[name].maxUseCount; useCount++) {
    await consumeRateLimit(database, name, subject, clock.getCurrentTime());
  }
}
