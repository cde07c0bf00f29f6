import type { Selectable } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { SignInCodes } from '../../database/schema.generated.ts';

export type SignInCode = Selectable<SignInCodes>;

export async function replaceSignInCode(
  database: Database,
  signInCode: SignInCode,
): Promise<void> {
  await database
    .insertInto('signInCodes')
    .values(signInCode)
    .onConflict(conflict =>
      conflict.column('phoneE164').doUpdateSet(signInCode),
    )
    .execute();
}

/** One statement counts and reads, so parallel tries get distinct counts. */
export function incrementTryCount(
  database: Database,
  phoneE164: string,
): Promise<SignInCode | undefined> {
  return database
    .updateTable('signInCodes')
    .set(column => ({ tryCount: column('tryCount', '+', 1) }))
    .where('phoneE164', '=', phoneE164)
    .returningAll()
    .executeTakeFirst();
}

/** Returns false when `phoneE164` had no code. */
export async function deleteSignInCode(
  database: Database,
  phoneE164: string,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('signInCodes')
    .where('phoneE164', '=', phoneE164)
    .executeTakeFirst();
  return numDeletedRows > 0;
}
