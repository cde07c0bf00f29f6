import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { loadConfig } from '../src/config.ts';
import { withDatabase } from '../src/database/connection.ts';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export async function createDatabaseIfAbsent(
  databaseUrl: string,
  templateName = 'template0',
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await withDatabase(
    replaceDatabaseName(databaseUrl, 'postgres'),
    async database => {
      const { rows } =
        await sql`select from pg_database where datname = ${name}`.execute(
          database,
        );
      if (rows.length === 0) {
        await sql`
        create database ${sql.id(name)} template ${sql.id(templateName)} encoding 'UTF8'
      `.execute(database.withoutPlugins());
      }
    },
  );
}

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates a database with a random name on the server of `DATABASE_URL`. */
export async function createTemporaryDatabase(
  templateName?: string,
): Promise<TemporaryDatabase> {
  const name = `waylight_temporary_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(loadConfig().DATABASE_URL, name);
  await createDatabaseIfAbsent(url, templateName);
  return {
    url,
    async drop() {
      await withDatabase(replaceDatabaseName(url, 'postgres'), database =>
        sql`drop database ${sql.id(name)} with (force)`.execute(
          database.withoutPlugins(),
        ),
      );
    },
  };
}
