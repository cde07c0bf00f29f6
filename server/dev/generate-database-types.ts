import { Cli } from 'kysely-codegen';
import { withDatabase } from '../src/database/connection.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { COLUMN_TYPES, TYPE_IMPORTS } from './column-types.ts';
import { createTemporaryDatabase } from './database-admin.ts';

const { url, drop } = await createTemporaryDatabase();
try {
  await withDatabase(url, migrateDatabase);
  await new Cli().generate({
    url,
    dialect: 'postgres',
    camelCase: true,
    customImports: TYPE_IMPORTS,
    overrides: { columns: COLUMN_TYPES },
    outFile: 'src/database/schema.generated.ts',
  });
} finally {
  await drop();
}
