import { sql } from 'kysely';
import { addMilliseconds } from '../../clock.ts';
import type { Database } from '../../database/connection.ts';
import { hashToken } from '../../tokens.ts';

interface RateLimit {
  name: string;
  maxUseCount: number;
  windowMs: number;
}

/** Counts one use by `subject`, across all processes. Returns false once `maxUseCount` is exceeded. */
export async function tryConsumeRateLimit(
  database: Database,
  { name, maxUseCount, windowMs }: RateLimit,
  subject: string,
  now: Date,
): Promise<boolean> {
  const expiresAt = addMilliseconds(now, windowMs);
  const hasExpired = sql`rate_limits.expires_at <= ${now}`;
  const { useCount } = await database
    .insertInto('rateLimits')
    .values({ name, subject: hashToken(subject), useCount: 1, expiresAt })
    .onConflict(conflict =>
      conflict.columns(['subject', 'name']).doUpdateSet({
        useCount: sql`case when ${hasExpired} then 1 else rate_limits.use_count + 1 end`,
        expiresAt: sql`case when ${hasExpired} then ${expiresAt} else rate_limits.expires_at end`,
      }),
    )
    .returning('useCount')
    .executeTakeFirstOrThrow();
  return useCount <= maxUseCount;
}

export async function deleteUseCounts(
  database: Database,
  subjects: string[],
): Promise<void> {
  await database
    .deleteFrom('rateLimits')
    .where('subject', 'in', subjects.map(hashToken))
    .execute();
}
