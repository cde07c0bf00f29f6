// The child process of main.ts. Its argument is the absolute path of the extract.
import { systemClock } from '../clock.ts';
import { loadConfig } from '../config.ts';
import { type Database, withDatabase } from '../database/connection.ts';
import { migrateDatabase } from '../database/migrate.ts';
import { importRegion } from './import-region.ts';
import { withProgressDisplay } from './progress-display.ts';
import {
  RegionImportError,
  reportImportFailure,
} from './region-import-error.ts';

async function prepareDatabase(database: Database): Promise<void> {
  await migrateDatabase(database).catch((error: NodeJS.ErrnoException) => {
    throw new RegionImportError(
      `Cannot prepare the database at DATABASE_URL: ${error.message || error.code}`,
    );
  });
}

async function importFile(filePath: string): Promise<void> {
  const { DATABASE_URL, DATA_DIRECTORY } = loadConfig();
  await withDatabase(DATABASE_URL, async database => {
    await prepareDatabase(database);
    const dependencies = {
      database,
      clock: systemClock,
      dataDirectory: DATA_DIRECTORY,
    };
    const { region, placeCount, tileCount } = await withProgressDisplay(
      onProgress => importRegion(dependencies, filePath, onProgress),
    );
    console.log(
      `Imported ${region.fileName} in ${process.uptime().toFixed(1)} s: ${placeCount} places, ${tileCount} tiles.`,
    );
  });
}

// Ending the parent must also end the import, which would otherwise still commit.
process.once('disconnect', () => process.exit(1));
process.channel?.unref();

await importFile(process.argv[2]!).catch(reportImportFailure);
