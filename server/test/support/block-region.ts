import { writeFile } from 'node:fs/promises';
import { encodeOsmPbf } from '../../dev/sample-town/osm-pbf-encoder.ts';
import type { Config } from '../../src/config.ts';
import { withDatabase } from '../../src/database/connection.ts';
import { importRegion } from '../../src/region-import/import-region.ts';
import { createNodes, createWay } from './extract.factory.ts';
import { createFakeClock } from './fake-clock.ts';
import { convertToPosition } from './place.factory.ts';

// A square block with sides of 1 km, and 2 km to its east a street that connects to nothing.
const NODE_OFFSETS = [
  [0, 0],
  [1000, 0],
  [1000, 1000],
  [0, 1000],
  [3000, 0],
  [3000, 1000],
];

/**
 * Returns the region's id. The extract is written beside `DATA_DIRECTORY`.
 * `southSideOneway` of "-1" allows driving only westwards on the block's south side.
 */
export async function importBlock(
  {
    DATABASE_URL,
    DATA_DIRECTORY,
  }: Pick<Config, 'DATABASE_URL' | 'DATA_DIRECTORY'>,
  southSideOneway: string,
) {
  const tags = { highway: 'residential' };
  const elements = [
    ...createNodes(1, NODE_OFFSETS.map(convertToPosition)),
    createWay(1, [1, 2], { ...tags, oneway: southSideOneway }),
    createWay(2, [2, 3], tags),
    createWay(3, [3, 4, 1], tags),
    createWay(4, [5, 6], tags),
  ];
  const filePath = `${DATA_DIRECTORY} block extract`;
  await writeFile(filePath, encodeOsmPbf(elements));
  const { region } = await withDatabase(DATABASE_URL, database =>
    importRegion(
      { database, clock: createFakeClock(), dataDirectory: DATA_DIRECTORY },
      filePath,
    ),
  );
  return region.id;
}
