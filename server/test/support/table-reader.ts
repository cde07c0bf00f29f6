import type { Pool } from 'pg';

/** The rows of each table that has any. */
type RowsByTable = Record<string, unknown[]>;

/** Lists every table except the migrator's own. */
export async function listTableNames(pool: Pool) {
  const { rows } = await pool.query<{ tablename: string }>(`
    select tablename from pg_tables
    where schemaname = 'public' and tablename not like 'kysely_migration%'
    order by tablename
  `);
  return rows.map(row => row.tablename);
}

/** Returns a function that reads the whole database in one prepared statement. */
export async function createTableReader(pool: Pool) {
  const columns = (await listTableNames(pool)).map(
    name =>
      `(select jsonb_agg(stored order by stored::text) from ${name} as stored) as ${name}`,
  );
  const statement = { name: 'readTables', text: `select ${columns.join()}` };
  return async (): Promise<RowsByTable> => {
    const { rows } = await pool.query<RowsByTable>(statement);
    return Object.fromEntries(
      Object.entries(rows[0]).filter(([, tableRows]) => tableRows),
    );
  };
}

export async function listNonEmptyTables(pool: Pool) {
  const readTables = await createTableReader(pool);
  return Object.keys(await readTables());
}

/** Returns the names of the tables in which any column contains one of `values`. */
export async function findTablesContaining(pool: Pool, values: string[]) {
  const readTables = await createTableReader(pool);
  const escapedValues = values.map(value => JSON.stringify(value).slice(1, -1));
  return Object.entries(await readTables())
    .filter(([, rows]) =>
      escapedValues.some(value => JSON.stringify(rows).includes(value)),
    )
    .map(([name]) => name);
}
