import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { TrustedPerson } from './trusted-person.schema.ts';

export type TrustedPersonFields = Pick<
  TrustedPerson,
  'name' | 'phoneE164' | 'channel'
>;

export function listTrustedPeople(
  database: Database,
  userId: string,
): Promise<TrustedPerson[]> {
  return database
    .selectFrom('trustedPeople')
    .leftJoin('optOuts', join =>
      join
        .onRef('optOuts.phoneE164', '=', 'trustedPeople.phoneE164')
        .on('optOuts.isOptedOut', '=', true),
    )
    .select([
      'id',
      'userId',
      'name',
      'trustedPeople.phoneE164',
      'channel',
      'createdAt',
      sql<boolean>`opt_outs.is_opted_out is true`.as('optedOut'),
      'optOuts.changedAt as optedOutAt',
    ])
    .where('userId', '=', userId)
    .orderBy('sortOrder')
    .execute();
}

export async function insertTrustedPerson(
  database: Database,
  userId: string,
  fields: TrustedPersonFields,
  now: Date,
): Promise<string> {
  const { id } = await database
    .insertInto('trustedPeople')
    .values({ ...fields, userId, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateTrustedPerson(
  database: Database,
  id: string,
  fields: TrustedPersonFields,
): Promise<void> {
  await database
    .updateTable('trustedPeople')
    .set(fields)
    .where('id', '=', id)
    .execute();
}

export async function deleteTrustedPerson(
  database: Database,
  id: string,
): Promise<void> {
  await database.deleteFrom('trustedPeople').where('id', '=', id).execute();
}
