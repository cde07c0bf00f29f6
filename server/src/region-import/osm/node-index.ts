import { RegionImportError } from '../region-import-error.ts';
import type { OsmNode, Position } from './osm.types.ts';

/** Node positions by ID, in parallel arrays: 24 bytes a node, a fifth of the size of a Map. */
export class NodeIndex {
  readonly longitudes: number[] = [];
  readonly latitudes: number[] = [];
  private readonly ids: number[] = [];

  addNode({ id, lon, lat }: OsmNode): void {
    const previousId = this.ids.at(-1) ?? -Infinity;
    if (id < previousId) {
      throw new RegionImportError(
        `The file is not sorted: node ${id} follows node ${previousId}. Sort it with "osmium sort".`,
      );
    }
    this.ids.push(id);
    this.longitudes.push(lon);
    this.latitudes.push(lat);
  }

  /** Returns one line for each run of two or more nodes that the file contains. */
  resolveLines(nodeIds: number[]): Position[][] {
    const positions = nodeIds.map(id => this.findPosition(id));
    const lines: Position[][] = [];
    for (let start = 0; start < positions.length;) {
      const missingIndex = positions.indexOf(undefined, start);
      const end = missingIndex === -1 ? positions.length : missingIndex;
      if (end - start >= 2) {
        lines.push(positions.slice(start, end) as Position[]);
      }
      start = end + 1;
    }
    return lines;
  }

  private findPosition(id: number): Position | undefined {
    let low = 0;
    let high = this.ids.length - 1;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.ids[middle]! < id) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return this.ids[low] === id
      ? [this.longitudes[low]!, this.latitudes[low]!]
      : undefined;
  }
}
