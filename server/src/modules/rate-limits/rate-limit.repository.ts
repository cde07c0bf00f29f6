import { sql } from 'kysely';
import { addMilliseconds } from '../../clock.ts';
import type { Database } from '../../database/connection.ts';
import { hashToken } from '../../tokens.ts';

/** Counts one use in the window of `subject`, and returns the window's count. */
export async function incrementUseCount(
  database: Database,
  { name, windowMs }: { name: string; windowMs: number },
  subject: string,
  now: Date,
): Promise<number> {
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
  return useCount;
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
