import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Clock } from '../clock.ts';
import type { Database } from '../database/connection.ts';
import {
  getRegionDirectory,
  getRegionsDirectory,
} from '../modules/regions/region-directory.ts';
import {
  findActiveRegion,
  replaceActiveRegion,
} from '../modules/regions/region.repository.ts';
import type { Region } from '../modules/regions/region.types.ts';
import { validateHeapLimit } from './heap-limit.ts';
import { vacuumRegionTables, withImportLock } from './import.repository.ts';
import { validatePbfFile } from './osm/pbf-file.ts';
import { readExtract } from './osm/read-extract.ts';
import { importPlaces } from './places/import-places.ts';
import { buildRoutingGraph } from './routing/build-routing-graph.ts';
import { importTiles } from './tiles/import-tiles.ts';

/** Increment it when the same file would give different places, tiles or a different graph. */
const REGION_FORMAT_VERSION = 1;

const REGION_ID_PATTERN = /^[0-9a-f-]{36}$/;

export type ImportStage = 'reading' | 'routing' | 'places' | 'tiles';

export type ProgressListener = (
  stage: ImportStage,
  completedFraction: number,
) => void;

interface ImportDependencies {
  database: Database;
  clock: Clock;
  dataDirectory: string;
}

interface ImportResult {
  region: Region;
  placeCount: number;
  tileCount: number;
}

/**
 * Replaces the active region with the extract at `filePath`. The routing graph goes into a new
 * directory and the rows into one transaction, so servers use the old region until the commit.
 */
export async function importRegion(
  dependencies: ImportDependencies,
  filePath: string,
  onProgress: ProgressListener = () => {},
): Promise<ImportResult> {
  const { sizeMb } = await validatePbfFile(filePath);
  validateHeapLimit(sizeMb);
  await mkdir(getRegionsDirectory(dependencies.dataDirectory), {
    recursive: true,
  });
  return withImportLock(dependencies.database, async connection => {
    try {
      return await buildRegion(
        { ...dependencies, database: connection },
        filePath,
        onProgress,
      );
    } finally {
      await removeInactiveDirectories(connection, dependencies.dataDirectory);
      await vacuumRegionTables(connection);
    }
  });
}

/** Whether importing `filePath` would only rebuild the active region. */
export async function isActiveRegionFile(
  { database, dataDirectory }: Omit<ImportDependencies, 'clock'>,
  filePath: string,
): Promise<boolean> {
  await validatePbfFile(filePath);
  const region = await findActiveRegion(database);
  return (
    region?.formatVersion === REGION_FORMAT_VERSION &&
    existsSync(getRegionDirectory(dataDirectory, region.id)) &&
    region.fileSha256 === (await hashFile(filePath))
  );
}

async function buildRegion(
  { database, clock, dataDirectory }: ImportDependencies,
  filePath: string,
  onProgress: ProgressListener,
): Promise<ImportResult> {
  const fileSha256 = await hashFile(filePath);
  const extract = await readExtract(filePath, fraction =>
    onProgress('reading', fraction),
  );
  const region: Region = {
    id: randomUUID(),
    fileName: path.basename(filePath),
    fileSha256,
    formatVersion: REGION_FORMAT_VERSION,
    bounds: extract.bounds,
    importedAt: clock.getCurrentTime(),
  };

  onProgress('routing', 0);
  const regionDirectory = getRegionDirectory(dataDirectory, region.id);
  await mkdir(regionDirectory);
  await buildRoutingGraph({
    pbfPath: filePath,
    regionDirectory,
    features: extract.features,
  });

  return database.transaction().execute(async transaction => {
    onProgress('places', 0);
    await replaceActiveRegion(transaction, region);
    const placeCount = await importPlaces(transaction, region.id, extract);
    const tileCount = await importTiles(
      transaction,
      region.id,
      extract,
      fraction => onProgress('tiles', fraction),
    );
    return { region, placeCount, tileCount };
  });
}

/** Removes the directories of replaced regions and of failed or interrupted imports. */
async function removeInactiveDirectories(
  database: Database,
  dataDirectory: string,
): Promise<void> {
  const activeRegion = await findActiveRegion(database);
  for (const regionId of await readdir(getRegionsDirectory(dataDirectory))) {
    if (REGION_ID_PATTERN.test(regionId) && regionId !== activeRegion?.id) {
      await rm(getRegionDirectory(dataDirectory, regionId), {
        recursive: true,
        force: true,
      });
    }
  }
}

async function hashFile(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest('hex');
}
