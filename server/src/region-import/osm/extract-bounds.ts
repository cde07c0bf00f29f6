import type { Bounds } from '../../modules/regions/region.types.ts';
import { RegionImportError } from '../region-import-error.ts';
import type { NodeIndex } from './node-index.ts';
import type { PbfHeader } from './pbf-file.ts';

const MAX_SPAN_DEGREES = 6;

/** The share of nodes, on each side, that ferries and power lines can put far outside the area. */
const OUTLIER_FRACTION = 0.005;

/** How far the header's box may extend beyond the nodes, as a share of their span. */
const MAX_MARGIN_FRACTION = 0.25;

type Range = [min: number, max: number];

export function getExtractBounds(
  nodeIndex: NodeIndex,
  headerBox: PbfHeader['bbox'],
): Bounds {
  const [west, east] = getAxisRange(
    nodeIndex.longitudes,
    headerBox && [headerBox.left / 1e9, headerBox.right / 1e9],
  );
  const [south, north] = getAxisRange(
    nodeIndex.latitudes,
    headerBox && [headerBox.bottom / 1e9, headerBox.top / 1e9],
  );
  const spanDegrees = Math.max(east - west, north - south);
  if (spanDegrees > MAX_SPAN_DEGREES) {
    throw new RegionImportError(
      `The extract spans ${spanDegrees.toFixed(1)} degrees, and the limit is ${MAX_SPAN_DEGREES}. Cut out a smaller area with "osmium extract".`,
    );
  }
  return { west, south, east, north };
}

function getAxisRange(coordinates: number[], headerRange: Range | null): Range {
  const sorted = Float64Array.from(coordinates).sort();
  if (!headerRange) {
    const outlierCount = Math.floor(sorted.length * OUTLIER_FRACTION);
    return [sorted[outlierCount]!, sorted.at(-1 - outlierCount)!];
  }
  const [min, max] = [sorted[0]!, sorted.at(-1)!];
  const margin = (max - min) * MAX_MARGIN_FRACTION;
  return [
    Math.max(headerRange[0], min - margin),
    Math.min(headerRange[1], max + margin),
  ];
}
