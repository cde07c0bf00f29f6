import type { Database } from '../../database/connection.ts';
import { ApiError } from '../../errors.ts';
import type { User } from './user.schema.ts';

/** The account was deleted after the request was authenticated. */
function createDeletedUserError(): ApiError {
  return new ApiError('unauthorized');
}

export function findOrCreateUser(
  database: Database,
  phoneE164: string,
  now: Date,
): Promise<User> {
  return database
    .insertInto('users')
    .values({ phoneE164, createdAt: now })
    .onConflict(conflict =>
      conflict.column('phoneE164').doUpdateSet({ phoneE164 }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function getUser(database: Database, userId: string): Promise<User> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(createDeletedUserError);
}

/** Serializes changes to one account until `transaction` ends. */
export function lockUser(transaction: Database, userId: string): Promise<User> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createDeletedUserError);
}

export async function saveUser(database: Database, user: User): Promise<void> {
  const { displayName, homePlace, selfieDefault, disclaimerAcceptedAt } = user;
  await database
    .updateTable('users')
    .set({ displayName, homePlace, selfieDefault, disclaimerAcceptedAt })
    .where('id', '=', user.id)
    .execute();
}

export async function deleteUser(
  database: Database,
  userId: string,
): Promise<void> {
  await database.deleteFrom('users').where('id', '=', userId).execute();
}
