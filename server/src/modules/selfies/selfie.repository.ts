import type { Insertable } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { Selfies } from '../../database/schema.generated.ts';

export async function insertSelfie(
  transaction: Database,
  selfie: Insertable<Selfies>,
): Promise<void> {
  await transaction.insertInto('selfies').values(selfie).execute();
}

export async function findSelfieToken(
  database: Database,
  journeyId: string,
  now: Date,
): Promise<string | undefined> {
  const selfie = await database
    .selectFrom('selfies')
    .select('token')
    .where('journeyId', '=', journeyId)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return selfie?.token;
}

export async function findSelfieImage(
  database: Database,
  token: string,
  now: Date,
): Promise<Buffer | undefined> {
  const selfie = await database
    .selectFrom('selfies')
    .select('image')
    .where('token', '=', token)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return selfie?.image;
}
