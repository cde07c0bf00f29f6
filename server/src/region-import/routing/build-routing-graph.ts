import { execFile } from 'node:child_process';
import { mkdir, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { getGraphDirectory } from '../../modules/routing/valhalla-config.ts';
import type { OsmFeature } from '../osm/osm.types.ts';
import { hasRightHandTraffic } from './driving-side.ts';

const executeFile = promisify(execFile);

/**
 * Valhalla assumes left-hand traffic outside any country, and right-hand traffic inside a country
 * whose name it does not know. This country covers the Earth.
 */
const RIGHT_HAND_COUNTRY_XML = `<osm version="0.6">
  <node id="1" lat="-90" lon="-180"/>
  <node id="2" lat="-90" lon="180"/>
  <node id="3" lat="90" lon="180"/>
  <node id="4" lat="90" lon="-180"/>
  <way id="1"><nd ref="1"/><nd ref="2"/><nd ref="3"/><nd ref="4"/><nd ref="1"/></way>
  <relation id="1">
    <member type="way" ref="1" role="outer"/>
    <tag k="type" v="boundary"/>
    <tag k="boundary" v="administrative"/>
    <tag k="admin_level" v="2"/>
    <tag k="name" v="Right-hand traffic"/>
  </relation>
</osm>`;

interface RoutingGraphInput {
  pbfPath: string;
  regionDirectory: string;
  features: OsmFeature[];
}

/** Writes the Valhalla graph of the extract at `pbfPath` into `regionDirectory`. */
export async function buildRoutingGraph({
  pbfPath,
  regionDirectory,
  features,
}: RoutingGraphInput): Promise<void> {
  const graphDirectory = getGraphDirectory(path.resolve(regionDirectory));
  const workingDirectory = path.join(graphDirectory, 'build');
  const config = JSON.stringify({
    logging: { type: '' },
    mjolnir: {
      tile_dir: graphDirectory,
      admin: path.join(workingDirectory, 'admins.sqlite'),
      concurrency: 2,
      // The default preallocates 500 MB, which only a planet file needs.
      id_table_size: 1000,
    },
  });
  // The `valhalla` wrapper exits with 0 when a signal ends its child, so the binaries run directly.
  const { stdout: binaryDirectory } = await executeFile(
    'npx',
    ['--no', 'valhalla', 'print_bin_path'],
    { cwd: import.meta.dirname },
  );
  async function runBinary(name: string, inputFile: string): Promise<void> {
    await executeFile(
      path.join(binaryDirectory.trim(), name),
      ['--inline-config', config, inputFile],
      { cwd: workingDirectory },
    );
  }

  await mkdir(workingDirectory, { recursive: true });
  if (hasRightHandTraffic(features)) {
    await writeFile(
      path.join(workingDirectory, 'country.osm'),
      RIGHT_HAND_COUNTRY_XML,
    );
    await runBinary('valhalla_build_admins', 'country.osm');
  }
  // Valhalla infers the format from the file's extension.
  await symlink(
    path.resolve(pbfPath),
    path.join(workingDirectory, 'extract.osm.pbf'),
  );
  await runBinary('valhalla_build_tiles', 'extract.osm.pbf');
  await rm(workingDirectory, { recursive: true });
}
