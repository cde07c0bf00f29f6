import { isRing } from './geometry.ts';
import type { Position } from './osm.types.ts';

/**
 * Joins lines that share an endpoint into rings and maximal open chains.
 * With `isDirected`, no line is reversed to fit.
 */
export function joinLines(
  lines: Position[][],
  { isDirected }: { isDirected: boolean },
): Position[][] {
  const remainingLines = new Set(lines);
  const linesByEndpoint = indexByEndpoint(lines);

  /** Appends to `chain` each line whose position at `endpointIndex` continues it. */
  function extendChain(chain: Position[], endpointIndex: 0 | -1): Position[] {
    while (!isRing(chain)) {
      const key = String(chain.at(-1));
      const nextLine = linesByEndpoint
        .get(key)
        ?.find(
          line =>
            remainingLines.has(line) &&
            (!isDirected || String(line.at(endpointIndex)) === key),
        );
      if (!nextLine) {
        break;
      }
      remainingLines.delete(nextLine);
      const orientedLine =
        String(nextLine[0]) === key ? nextLine : nextLine.toReversed();
      chain.push(...orientedLine.slice(1));
    }
    return chain;
  }

  const chains: Position[][] = [];
  for (const line of remainingLines) {
    remainingLines.delete(line);
    const chain = extendChain([...line], 0);
    chains.push(extendChain(chain.reverse(), -1).reverse());
  }
  return chains;
}

function indexByEndpoint(lines: Position[][]): Map<string, Position[][]> {
  const index = new Map<string, Position[][]>();
  for (const line of lines.filter(candidate => !isRing(candidate))) {
    for (const key of [String(line[0]), String(line.at(-1))]) {
      index.set(key, [...(index.get(key) ?? []), line]);
    }
  }
  return index;
}
