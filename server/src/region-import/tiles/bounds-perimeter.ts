import { getBoundsRing } from '../../modules/regions/bounds.ts';
import type { Bounds } from '../../modules/regions/region.types.ts';
import { findMinimum } from '../find-minimum.ts';
import type { Position, Ring } from '../osm/osm.types.ts';

const EDGE_COUNT = 4;

interface PerimeterPoint {
  position: Position;
  /** The clockwise distance from the north-west corner, in which each edge counts 1. */
  offset: number;
}

export function getPlanarDistance(from: Position, to: Position): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function projectOntoPerimeter(
  position: Position,
  { west, south, east, north }: Bounds,
): PerimeterPoint {
  const [lng, lat] = position;
  const eastFraction = (lng - west) / (east - west);
  const southFraction = (north - lat) / (north - south);
  const projections: PerimeterPoint[] = [
    { position: [lng, north], offset: eastFraction },
    { position: [east, lat], offset: 1 + southFraction },
    { position: [lng, south], offset: 3 - eastFraction },
    { position: [west, lat], offset: 4 - southFraction },
  ];
  return findMinimum(projections, projection =>
    getPlanarDistance(position, projection.position),
  );
}

/**
 * Closes chains that start and end on the perimeter. Each end is connected clockwise to the next
 * start, so each ring encloses the area to the right of its chains.
 */
export function closeAlongPerimeter(
  chains: Position[][],
  bounds: Bounds,
): Ring[] {
  const getOffset = (position: Position): number =>
    projectOntoPerimeter(position, bounds).offset;
  const remainingChains = new Set(chains);
  const rings: Ring[] = [];
  for (const firstChain of remainingChains) {
    const sections: Position[][] = [];
    let chain = firstChain;
    do {
      const exitOffset = getOffset(chain.at(-1)!);
      const getGap = ([start]: Position[]): number =>
        (getOffset(start!) - exitOffset + EDGE_COUNT) % EDGE_COUNT;
      const nextChain = findMinimum([...remainingChains], getGap);
      sections.push(
        chain,
        listCorners(bounds, exitOffset, exitOffset + getGap(nextChain)),
      );
      remainingChains.delete(nextChain);
      chain = nextChain;
    } while (chain !== firstChain);
    rings.push([...sections.flat(), firstChain[0]!]);
  }
  return rings;
}

function listCorners(
  bounds: Bounds,
  startOffset: number,
  endOffset: number,
): Position[] {
  const corners = getBoundsRing(bounds).slice(0, EDGE_COUNT);
  return [...corners, ...corners].slice(
    Math.ceil(startOffset),
    Math.floor(endOffset) + 1,
  );
}
