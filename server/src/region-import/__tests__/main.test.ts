import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';
import {
  writeExtractFile,
  writeStreetExtract,
} from '../../../test/support/extract.factory.ts';
import { buildRegionTestApp } from '../../../test/support/region-app.ts';
import type { Config } from '../../config.ts';
import type { Database } from '../../database/connection.ts';
import { withImportLock } from '../import.repository.ts';

const WAIT_OPTIONS = { timeout: 50_000 };

function runCommand(
  { DATABASE_URL, DATA_DIRECTORY }: Config,
  commandArguments: string[],
  callerDirectory?: string,
) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/region-import/main.ts', ...commandArguments],
    {
      env: {
        ...process.env,
        DATABASE_URL,
        DATA_DIRECTORY,
        INIT_CWD: callerDirectory,
      },
    },
  );
}

async function hasBlockedQuery(database: Database) {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(database);
  return rows.length > 0;
}

describe('region:import', () => {
  it('resolves a relative path against the directory where npm was called', async () => {
    const { config } = await buildRegionTestApp();
    const { dir, base } = path.parse(await writeStreetExtract());

    const { stdout } = await runCommand(config, [base], dir);

    expect(stdout).toContain(`Imported ${base}`);
  });

  it('prints its usage without a file', async () => {
    const { config } = await buildRegionTestApp();

    await expect(runCommand(config, [])).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Usage:'),
    });
  });

  it('prints one line for a bad file', async () => {
    const { config } = await buildRegionTestApp();
    const filePath = await writeExtractFile('');

    await expect(runCommand(config, [filePath])).rejects.toMatchObject({
      code: 1,
      stderr: `${filePath} is empty (0 bytes).\n`,
    });
  });

  it('names DATABASE_URL when the database does not exist', async () => {
    const { config } = await buildRegionTestApp();
    const databaseUrl = new URL(config.DATABASE_URL);
    databaseUrl.pathname += '_missing';

    await expect(
      runCommand({ ...config, DATABASE_URL: databaseUrl.href }, [
        await writeStreetExtract(),
      ]),
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('DATABASE_URL'),
    });
  });

  it('leaves the old region serving when it is killed inside its transaction', async () => {
    const { config, database, importStreet, readStreetTile } =
      await buildRegionTestApp();
    await importStreet('Old Street');
    const filePath = await writeStreetExtract('New Street');

    await database.transaction().execute(async transaction => {
      await sql`lock table tiles in share mode`.execute(transaction);
      const execution = runCommand(config, [filePath]);
      await vi.waitUntil(() => hasBlockedQuery(database), WAIT_OPTIONS);
      execution.child.kill('SIGKILL');
      await expect(execution).rejects.toMatchObject({ signal: 'SIGKILL' });
    });

    // The import's lock is free once PostgreSQL has ended its transaction.
    const tile = await vi.waitFor(
      () => withImportLock(database, readStreetTile),
      WAIT_OPTIONS,
    );
    expect(tile).toContain('Old Street');
  });
});
