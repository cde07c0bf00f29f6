import path from 'node:path';
import { sql } from 'kysely';
import type { ServerContext } from '../src/context.ts';
import type { Database } from '../src/database/connection.ts';
import type { LatLng } from '../src/domain/index.ts';
import { loadWorldTowns } from '../src/modules/places/load-world-towns.ts';
import { resolveArgumentPath } from '../src/region-import/argument-path.ts';
import {
  importRegion,
  isActiveRegionFile,
} from '../src/region-import/import-region.ts';
import { withProgressDisplay } from '../src/region-import/progress-display.ts';
import { writeSampleTown } from './sample-town/sample-town.ts';

async function resolveRegionFile(
  dataDirectory: string,
  regionFile?: string,
): Promise<string> {
  if (regionFile) {
    return resolveArgumentPath(regionFile);
  }
  const sampleTownPath = path.join(dataDirectory, 'larkhaven.osm.pbf');
  await writeSampleTown(sampleTownPath);
  return sampleTownPath;
}

/** Imports `regionFile`, or the sample town, unless it is already the active region. */
export async function prepareMapData(
  { config, database, clock }: ServerContext,
  regionFile?: string,
): Promise<void> {
  const dependencies = {
    database,
    clock,
    dataDirectory: config.DATA_DIRECTORY,
  };
  const filePath = await resolveRegionFile(config.DATA_DIRECTORY, regionFile);
  if (!(await isActiveRegionFile(dependencies, filePath))) {
    console.log(`Importing ${path.basename(filePath)}. This happens once.`);
    await withProgressDisplay(onProgress =>
      importRegion(dependencies, filePath, onProgress),
    );
  }
  await loadWorldTowns(database);
}

/** Returns the street nearest to the median of the region's places; the center of its bounds can be at sea. */
export async function findTownCenter(
  database: Database,
): Promise<LatLng | undefined> {
  const { rows } = await sql<LatLng>`
    with median as (
      select percentile_cont(0.5) within group (order by lat) as median_lat,
             percentile_cont(0.5) within group (order by lng) as median_lng
      from places where region_id is not null
    )
    select lat, lng from places, median
    where category = 'street'
    order by point(lng, lat) <-> point(median_lng, median_lat)
    limit 1
  `.execute(database);
  return rows[0];
}
