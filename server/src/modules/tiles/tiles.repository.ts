import type { Database } from '../../database/connection.ts';
import type { Tile, TileAddress } from './tile.types.ts';

export async function insertTiles(
  database: Database,
  regionId: string,
  tiles: Tile[],
): Promise<void> {
  await database
    .insertInto('tiles')
    .values(tiles.map(tile => ({ ...tile, regionId })))
    .execute();
}

export async function findTileData(
  database: Database,
  { zoom, x, y }: TileAddress,
): Promise<Buffer | undefined> {
  const row = await database
    .selectFrom('tiles')
    .select('gzipData')
    .where('zoom', '=', zoom)
    .where('x', '=', x)
    .where('y', '=', y)
    .executeTakeFirst();
  return row?.gzipData;
}
