import { isDeepStrictEqual } from 'node:util';
import type { Pool } from 'pg';
import { createTableReader, listTableNames } from '../support/table-reader.ts';

/** Records the rows of every table. */
export async function takeSnapshot(pool: Pool) {
  const readTables = await createTableReader(pool);
  const tables = await readTables();
  const deletions = (await listTableNames(pool)).map(
    name => `delete from ${name}`,
  );
  const insertions = Object.keys(tables).map(
    name => `restored_${name} as (
      insert into ${name} overriding system value
      select * from jsonb_populate_recordset(null::${name}, $1::jsonb -> '${name}')
    )`,
  );
  return {
    hasChanged: async () => !isDeepStrictEqual(await readTables(), tables),
    async restoreTables() {
      await pool.query(deletions.join(';'));
      if (insertions.length > 0) {
        // Foreign keys are checked at the end of a statement, so the order does not matter.
        await pool.query(`with ${insertions.join()} select`, [tables]);
      }
    },
  };
}
