import { bboxClip } from '@turf/bbox-clip';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { getBoundsRing } from '../../modules/regions/bounds.ts';
import type { Bounds } from '../../modules/regions/region.types.ts';
import {
  getRepresentativePosition,
  isClockwise,
  isInsideBounds,
  isRing,
} from '../osm/geometry.ts';
import { joinLines } from '../osm/join-lines.ts';
import { assemblePolygons } from '../osm/multipolygon.ts';
import type { OsmExtract, Position, Ring } from '../osm/osm.types.ts';
import {
  closeAlongPerimeter,
  getPlanarDistance,
  projectOntoPerimeter,
} from './bounds-perimeter.ts';

/** Footways and service roads are excluded, because many are on piers. */
const LAND_ROAD_CLASSES = new Set<string | undefined>([
  'residential',
  'unclassified',
  'tertiary',
  'track',
]);
const MAX_LAND_SAMPLE_COUNT = 1000;

/** Allows for the few streets that are on piers and causeways. */
const MAX_SUBMERGED_SAMPLE_FRACTION = 0.005;

/** Builds the sea's polygons from coastline ways, which have the land on their left. */
export function buildSeaPolygons(extract: OsmExtract): Ring[][] {
  const { bounds, features } = extract;
  const coastlines = features.flatMap(({ tags, geometry }) =>
    tags.natural === 'coastline' && geometry.type === 'LineString'
      ? [geometry.coordinates]
      : [],
  );
  const gapLines = findGapLines(
    joinLines(coastlines, { isDirected: true }),
    bounds,
  );
  const chains = clipAndJoinLines([...coastlines, ...gapLines], bounds);

  const rings = chains.filter(isRing);
  const islands = rings.filter(ring => !isClockwise(ring));
  const shores = chains
    .filter(chain => !isRing(chain))
    .map(chain => extendToPerimeter(chain, bounds));
  const outerRings = [
    ...closeAlongPerimeter(shores, bounds),
    ...rings.filter(isClockwise),
  ];
  if (outerRings.length === 0 && islands.length > 0) {
    outerRings.push(getBoundsRing(bounds));
  }
  return removePolygonsOverLand(assemblePolygons(outerRings, islands), extract);
}

/** Connects each chain that ends inside `bounds` to the nearest start, unless the perimeter is nearer. */
function findGapLines(chains: Position[][], bounds: Bounds): Position[][] {
  const getInset = (position: Position): number =>
    getPlanarDistance(
      position,
      projectOntoPerimeter(position, bounds).position,
    );
  const openChains = chains.filter(chain => !isRing(chain));
  const listEndpoints = (index: 0 | -1): Position[] =>
    openChains
      .map(chain => chain.at(index)!)
      .filter(position => isInsideBounds(position, bounds));

  const starts = listEndpoints(0);
  const candidates = listEndpoints(-1)
    .flatMap(end =>
      starts.map(start => ({
        end,
        start,
        length: getPlanarDistance(end, start),
      })),
    )
    .filter(
      ({ end, start, length }) => length < getInset(end) + getInset(start),
    )
    .sort((first, second) => first.length - second.length);

  const gapLines: Position[][] = [];
  for (const { end, start } of candidates) {
    if (!gapLines.some(line => line.includes(end) || line.includes(start))) {
      gapLines.push([end, start]);
    }
  }
  return gapLines;
}

function clipAndJoinLines(
  lines: Position[][],
  { west, south, east, north }: Bounds,
): Position[][] {
  const { geometry } = bboxClip(
    { type: 'MultiLineString', coordinates: lines },
    [west, south, east, north],
  );
  const clippedLines =
    geometry.type === 'LineString'
      ? [geometry.coordinates]
      : geometry.coordinates;
  return joinLines(clippedLines as Position[][], { isDirected: true });
}

function extendToPerimeter(chain: Position[], bounds: Bounds): Position[] {
  return [
    projectOntoPerimeter(chain[0]!, bounds).position,
    ...chain,
    projectOntoPerimeter(chain.at(-1)!, bounds).position,
  ];
}

/** An incomplete or reversed coastline can enclose land. Roads show where it did. */
function removePolygonsOverLand(
  polygons: Ring[][],
  { features }: OsmExtract,
): Ring[][] {
  const streets = features.filter(
    ({ tags }) =>
      LAND_ROAD_CLASSES.has(tags.highway) && !tags.bridge && !tags.tunnel,
  );
  const stride = Math.ceil(streets.length / MAX_LAND_SAMPLE_COUNT);
  const samples = streets
    .filter((_, index) => index % stride === 0)
    .map(({ geometry }) => getRepresentativePosition(geometry));
  return polygons.filter(coordinates => {
    const submergedSamples = samples.filter(sample =>
      booleanPointInPolygon(sample, { type: 'Polygon', coordinates }),
    );
    return (
      submergedSamples.length <= samples.length * MAX_SUBMERGED_SAMPLE_FRACTION
    );
  });
}
