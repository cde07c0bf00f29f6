import Flatbush from 'flatbush';
import type { Bounds } from '../modules/regions/region.types.ts';

/** Returns a function that finds the items whose bounds overlap its argument. */
export function createSpatialIndex<Item>(
  items: Item[],
  getItemBounds: (item: Item) => Bounds,
): (bounds: Bounds) => Item[] {
  if (items.length === 0) {
    return () => [];
  }
  const index = new Flatbush(items.length);
  for (const item of items) {
    const { west, south, east, north } = getItemBounds(item);
    index.add(west, south, east, north);
  }
  index.finish();
  return ({ west, south, east, north }) =>
    index.search(west, south, east, north).map(itemIndex => items[itemIndex]!);
}
