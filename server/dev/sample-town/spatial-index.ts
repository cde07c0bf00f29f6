import Flatbush from 'flatbush';
import { getBounds } from '../../src/region-import/osm/geometry.ts';
import { type Point, TOLERANCE_M } from './plane-geometry.ts';

/** Returns a function that finds the items whose bounding box touches that of its argument. */
export function createSpatialIndex<Item>(
  items: Item[],
  getPoints: (item: Item) => Point[],
): (points: Point[]) => Item[] {
  const index = new Flatbush(items.length);
  for (const item of items) {
    index.add(...getBoundingBox(getPoints(item)));
  }
  index.finish();
  return points =>
    index.search(...getBoundingBox(points)).map(itemIndex => items[itemIndex]!);
}

function getBoundingBox(points: Point[]): [number, number, number, number] {
  const { west, south, east, north } = getBounds(
    points.map(({ x, y }) => [x, y]),
  );
  return [
    west - TOLERANCE_M,
    south - TOLERANCE_M,
    east + TOLERANCE_M,
    north + TOLERANCE_M,
  ];
}
