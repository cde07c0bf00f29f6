import { PostgresDialect } from 'kysely';
import { defineConfig } from 'kysely-ctl';
import { loadConfig } from './src/config.ts';
import { createPool } from './src/database/connection.ts';

export default defineConfig({
  dialect: new PostgresDialect({
    pool: createPool(loadConfig().DATABASE_URL, 1),
  }),
  migrations: { migrationFolder: 'migrations' },
});
