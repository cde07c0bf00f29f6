import type { Database } from '../../database/connection.ts';
import type { Tile } from '../../modules/tiles/tile.types.ts';
import { insertTiles } from '../../modules/tiles/tiles.repository.ts';
import type { OsmExtract } from '../osm/osm.types.ts';
import { buildTiles } from './build-tiles.ts';
import { createMapFeatures } from './map-features.ts';

const INSERT_BATCH_SIZE = 100;

/** Returns the number of tiles stored. */
export async function importTiles(
  transaction: Database,
  regionId: string,
  extract: OsmExtract,
  onProgress: (completedFraction: number) => void,
): Promise<number> {
  const batch: Tile[] = [];
  let tileCount = 0;
  for (const tile of buildTiles(
    createMapFeatures(extract),
    extract.bounds,
    onProgress,
  )) {
    if (batch.length === INSERT_BATCH_SIZE) {
      await insertTiles(transaction, regionId, batch.splice(0));
    }
    batch.push(tile);
    tileCount += 1;
  }
  if (batch.length > 0) {
    await insertTiles(transaction, regionId, batch);
  }
  return tileCount;
}
