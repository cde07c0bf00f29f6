import type { Database } from '../../database/connection.ts';
import { DAY_MS, HOUR_MS } from '../../domain/index.ts';
import { ApiError } from '../../errors.ts';
import { tryConsumeRateLimit } from './rate-limit.repository.ts';

export const RATE_LIMITS = {
  signInCodesPerAddress: {
    maxUseCount: 200,
    windowMs: HOUR_MS,
    message:
      'Too many codes were requested from this network. Try again in an hour.',
  },
  signInCodesPerNumber: {
    maxUseCount: 10,
    windowMs: HOUR_MS,
    message: 'Too many codes were sent to this number. Try again in an hour.',
  },
  dailySignInCodesPerNumber: {
    maxUseCount: 30,
    windowMs: DAY_MS,
    message: 'Too many codes were sent to this number. Try again tomorrow.',
  },
  journeysPerUser: {
    maxUseCount: 50,
    windowMs: DAY_MS,
    message: "You've started a lot of journeys today. Try again tomorrow.",
  },
};

/** Throws `rateLimited` once `subject` (a phone number, IP address or user id) exceeds the limit `name`. */
export async function consumeRateLimit(
  database: Database,
  name: keyof typeof RATE_LIMITS,
  subject: string,
  now: Date,
): Promise<void> {
  const limit = { name, ...RATE_LIMITS[name] };
  if (!(await tryConsumeRateLimit(database, limit, subject, now))) {
    throw new ApiError('rateLimited', limit.message);
  }
}
