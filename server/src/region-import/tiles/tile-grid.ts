import { hasOverlap } from '../../modules/regions/bounds.ts';
import type { Bounds } from '../../modules/regions/region.types.ts';
import {
  MAX_TILE_ZOOM,
  type TileAddress,
} from '../../modules/tiles/tile.types.ts';

/** The inverse Web Mercator projection of a tile's edges. */
export function getTileBounds({ zoom, x, y }: TileAddress): Bounds {
  const toLongitude = (column: number): number =>
    (column / 2 ** zoom) * 360 - 180;
  const toLatitude = (row: number): number =>
    (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** zoom))) * 180) /
    Math.PI;
  return {
    west: toLongitude(x),
    south: toLatitude(y + 1),
    east: toLongitude(x + 1),
    north: toLatitude(y),
  };
}

/** Lists the tiles that intersect `bounds` depth first: each tile is followed by its descendants. */
export function* listTileAddresses(
  bounds: Bounds,
  root: TileAddress = { zoom: 0, x: 0, y: 0 },
): Generator<TileAddress> {
  if (root.zoom > MAX_TILE_ZOOM || !hasOverlap(getTileBounds(root), bounds)) {
    return;
  }
  yield root;
  for (const x of [root.x * 2, root.x * 2 + 1]) {
    for (const y of [root.y * 2, root.y * 2 + 1]) {
      yield* listTileAddresses(bounds, { zoom: root.zoom + 1, x, y });
    }
  }
}
