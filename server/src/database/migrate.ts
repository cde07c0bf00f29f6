import fs from 'node:fs/promises';
import path from 'node:path';
import { FileMigrationProvider, Migrator } from 'kysely';
import type { Database } from './connection.ts';

/** Safe with several processes: Kysely holds an advisory lock while it runs. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database.withoutPlugins(),
    provider: new FileMigrationProvider({
      fs,
      path,
      migrationFolder: path.join(import.meta.dirname, '../../migrations'),
    }),
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}
