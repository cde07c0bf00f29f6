import type { Insertable } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { Sessions } from '../../database/schema.generated.ts';

export async function insertSession(
  database: Database,
  session: Insertable<Sessions>,
): Promise<void> {
  await database.insertInto('sessions').values(session).execute();
}

export async function findSessionUserId(
  database: Database,
  tokenHash: string,
): Promise<string | undefined> {
  const session = await database
    .selectFrom('sessions')
    .select('userId')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  return session?.userId;
}

export async function deleteSession(
  database: Database,
  tokenHash: string,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('tokenHash', '=', tokenHash)
    .execute();
}
