import path from 'node:path';
import { systemClock } from '../clock.ts';
import { loadConfig } from '../config.ts';
import { createDatabase, createPool } from '../database/connection.ts';
import { migrateDatabase } from '../database/migrate.ts';
import { importRegion } from './import-region.ts';
import { withProgressDisplay } from './progress-display.ts';
import { RegionImportError } from './region-import-error.ts';

async function runImportCommand([
  fileArgument,
  ...extraArguments
]: string[]): Promise<void> {
  if (
    !fileArgument ||
    fileArgument.startsWith('-') ||
    extraArguments.length > 0
  ) {
    throw new RegionImportError('Usage: npm run region:import -- FILE.osm.pbf');
  }
  // npm runs scripts in the package directory and passes the caller's directory as INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileArgument);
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

try {
  await runImportCommand(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof RegionImportError ? error.message : error);
  process.exitCode = 1;
}
