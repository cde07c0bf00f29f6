import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { subdivideDistricts } from './blocks.ts';
import { createBuildings } from './buildings.ts';
import { createLandUse, createSitePaths } from './land-use.ts';
import { createLandscape } from './landscape.ts';
import { layOutMainRoads } from './main-roads.ts';
import { createOsmElements } from './osm-elements.ts';
import { encodeOsmPbf } from './osm-pbf-encoder.ts';
import { getTownBounds } from './projection.ts';
import { connectStreets } from './street-network.ts';
import { createTownPlan } from './town-plan.ts';

/**
 * Writes the fictional town of Larkhaven as an `.osm.pbf` file, with the same bytes on every call.
 * `areaScale` of 1 or more multiplies its area.
 */
export async function writeSampleTown(
  filePath: string,
  areaScale = 1,
): Promise<void> {
  const plan = createTownPlan(areaScale);
  const mainRoads = layOutMainRoads(plan);
  const { blocks, streets: sideStreets } = subdivideDistricts(
    plan,
    mainRoads.districts,
  );
  const streets = [...mainRoads.streets, ...sideStreets];
  const elements = createOsmElements([
    ...connectStreets([...streets, ...blocks.flatMap(createSitePaths)]),
    ...createBuildings(plan, streets, blocks),
    ...blocks.flatMap(block => createLandUse(plan, block)),
    ...createLandscape(plan),
  ]);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(
    filePath,
    encodeOsmPbf(elements, getTownBounds(plan.radiusM * 1.25)),
  );
}
