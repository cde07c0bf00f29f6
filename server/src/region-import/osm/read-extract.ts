import { RegionImportError } from '../region-import-error.ts';
import { getExtractBounds } from './extract-bounds.ts';
import { isRing } from './geometry.ts';
import { assemblePolygons, assembleRings } from './multipolygon.ts';
import { NodeIndex } from './node-index.ts';
import type {
  OsmElement,
  OsmExtract,
  OsmFeature,
  OsmGeometry,
  OsmRelation,
  OsmTags,
  Ring,
} from './osm.types.ts';
import { parseBlocks, type PbfHeader } from './pbf-file.ts';

/** A closed way with one of these keys is a line, such as a roundabout, unless it has `area=yes`. */
const LINE_KEYS = ['highway', 'railway'];

interface ElementIndex {
  nodes: NodeIndex;
  nodeIdsByWayId: Map<number, number[]>;
}

export async function readExtract(
  filePath: string,
  onProgress?: (completedFraction: number) => void,
): Promise<OsmExtract> {
  const index: ElementIndex = {
    nodes: new NodeIndex(),
    nodeIdsByWayId: new Map(),
  };
  const features: OsmFeature[] = [];
  let headerBox: PbfHeader['bbox'] = null;

  await parseBlocks(
    filePath,
    { withTags: true },
    (block, completedFraction) => {
      for (const element of block) {
        if (element.type === undefined) {
          headerBox = element.bbox;
        } else {
          indexElement(index, element);
          features.push(...createFeatures(index, element));
        }
      }
      onProgress?.(completedFraction);
    },
  );

  if (!features.some(isStreet)) {
    throw new RegionImportError(
      `${filePath} contains no streets. It may be truncated or filtered.`,
    );
  }
  return { bounds: getExtractBounds(index.nodes, headerBox), features };
}

function isStreet({ tags, geometry }: OsmFeature): boolean {
  return 'highway' in tags && geometry.type === 'LineString';
}

function indexElement(index: ElementIndex, element: OsmElement): void {
  if (element.type === 'node') {
    index.nodes.addNode(element);
  } else if (element.type === 'way') {
    index.nodeIdsByWayId.set(element.id, element.refs);
  }
}

function createFeatures(
  index: ElementIndex,
  element: OsmElement,
): OsmFeature[] {
  const { tags } = element;
  return tags
    ? resolveGeometries(index, element, tags).map(geometry => ({
        tags,
        geometry,
      }))
    : [];
}

function resolveGeometries(
  index: ElementIndex,
  element: OsmElement,
  tags: OsmTags,
): OsmGeometry[] {
  switch (element.type) {
    case 'node':
      // Trees, crossings and street lamps can be half of an extract's features, and nothing uses them.
      return tags.name || tags['addr:housenumber']
        ? [{ type: 'Point', coordinates: [element.lon, element.lat] }]
        : [];
    case 'way':
      return resolveWay(index, element.refs, tags);
    case 'relation':
      return resolveRelation(index, element);
  }
}

function resolveWay(
  index: ElementIndex,
  nodeIds: number[],
  tags: OsmTags,
): OsmGeometry[] {
  return index.nodes
    .resolveLines(nodeIds)
    .map(line =>
      isRing(line) && hasAreaTags(tags)
        ? { type: 'MultiPolygon', coordinates: [[line]] }
        : { type: 'LineString', coordinates: line },
    );
}

function hasAreaTags(tags: OsmTags): boolean {
  if (tags.area === 'no' || tags.natural === 'coastline') {
    return false;
  }
  return (
    tags.area === 'yes' ||
    'building' in tags ||
    !LINE_KEYS.some(key => key in tags)
  );
}

function resolveRelation(
  index: ElementIndex,
  { tags, members }: OsmRelation,
): OsmGeometry[] {
  if (tags?.type !== 'multipolygon' && tags?.type !== 'boundary') {
    return [];
  }
  const polygons = assemblePolygons(
    resolveRings(
      index,
      members.filter(({ role }) => role !== 'inner'),
    ),
    resolveRings(
      index,
      members.filter(({ role }) => role === 'inner'),
    ),
  );
  return polygons.length > 0
    ? [{ type: 'MultiPolygon', coordinates: polygons }]
    : [];
}

function resolveRings(
  { nodes, nodeIdsByWayId }: ElementIndex,
  members: OsmRelation['members'],
): Ring[] {
  return assembleRings(
    members
      .filter(({ type }) => type === 'way')
      .flatMap(({ ref }) => nodes.resolveLines(nodeIdsByWayId.get(ref) ?? [])),
  );
}
