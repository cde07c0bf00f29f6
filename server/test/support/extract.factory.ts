import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { encodeOsmPbf } from '../../dev/sample-town/osm-pbf-encoder.ts';
import type {
  OsmNode,
  OsmTags,
  OsmWay,
  Position,
} from '../../src/region-import/osm/osm.types.ts';
import { createTemporaryDirectory } from './temporary-directory.ts';

export function createNodes(firstId: number, positions: Position[]): OsmNode[] {
  return positions.map(([lon, lat], index) => ({
    type: 'node',
    id: firstId + index,
    lon,
    lat,
  }));
}

export function createWay(id: number, refs: number[], tags?: OsmTags): OsmWay {
  return { type: 'way', id, refs, tags };
}

/** The smallest valid extract: way 1, with nodes 1 and 2. */
export function createStreetElements(name = 'Test Street') {
  return [
    ...createNodes(1, [
      [1, 1],
      [1.005, 1.001],
    ]),
    createWay(1, [1, 2], { highway: 'residential', name }),
  ];
}

/** Parses `"lng lat, lng lat"`. */
export function parsePositions(text: string) {
  return text.split(', ').map(pair => pair.split(' ').map(Number) as Position);
}

export async function writeExtractFile(content: Buffer | string) {
  const filePath = path.join(await createTemporaryDirectory(), 'test.osm.pbf');
  await writeFile(filePath, content);
  return filePath;
}

export function writeStreetExtract(name?: string) {
  return writeExtractFile(encodeOsmPbf(createStreetElements(name)));
}
