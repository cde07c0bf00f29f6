import type { Database } from '../../../database/connection.ts';

/** Returns false when every number already has a change later than `changedAt`. */
export async function saveOptOuts(
  database: Database,
  phoneNumbers: string[],
  isOptedOut: boolean,
  changedAt: Date,
): Promise<boolean> {
  const savedRows = await database
    .insertInto('optOuts')
    // Sorted, so that concurrent replies lock the rows in the same order.
    .values(
      phoneNumbers
        .toSorted()
        .map(phoneE164 => ({ phoneE164, isOptedOut, changedAt })),
    )
    .onConflict(conflict =>
      conflict
        .column('phoneE164')
        .doUpdateSet({ isOptedOut, changedAt })
        .where('optOuts.changedAt', '<=', changedAt),
    )
    .returning('phoneE164')
    .execute();
  return savedRows.length > 0;
}
