// The child process of main.ts. Its argument is the absolute path of the extract.
import { systemClock } from '../clock.ts';
import { loadConfig } from '../config.ts';
import { createDatabase, createPool } from '../database/connection.ts';
import { migrateDatabase } from '../database/migrate.ts';
import { importRegion } from './import-region.ts';
import { withProgressDisplay } from './progress-display.ts';
import {
  RegionImportError,
  reportImportFailure,
} from './region-import-error.ts';

async function importFile(filePath: string): Promise<void> {
  const config = loadConfig();
  const pool = createPool(config.DATABASE_URL, 1);
  const database = createDatabase(pool);
  try {
    await migrateDatabase(database).catch((error: NodeJS.ErrnoException) => {
      throw new RegionImportError(
        `Cannot prepare the database at DATABASE_URL: ${error.message || error.code}`,
      );
    });
    const { region, placeCount, tileCount } = await withProgressDisplay(
      onProgress =>
        importRegion(
          {
            database,
            clock: systemClock,
            dataDirectory: config.DATA_DIRECTORY,
          },
          filePath,
          onProgress,
        ),
    );
    console.log(
      `Imported ${region.fileName} in ${process.uptime().toFixed(1)} s: ${placeCount} places, ${tileCount} tiles.`,
    );
  } finally {
    await pool.end();
  }
}

// Ending the parent must also end the import, which would otherwise still commit.
process.once('disconnect', () => process.exit(1));
process.channel?.unref();

await importFile(process.argv[2]!).catch(reportImportFailure);
