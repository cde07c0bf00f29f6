import { gunzipSync } from 'node:zlib';
import {
  importRegion,
  type ProgressListener,
} from '../../src/region-import/import-region.ts';
import { writeStreetExtract } from './extract.factory.ts';
import { createTemporaryDirectory } from './temporary-directory.ts';
import { buildTestApp } from './test-app.ts';

/** A tile that contains the street of `writeStreetExtract`. */
const STREET_TILE_PATH = '/map/tiles/12/2059/2036';

/** The test app with a data directory, into which one-street regions can be imported. */
export async function buildRegionTestApp() {
  const dataDirectory = await createTemporaryDirectory();
  const testApp = await buildTestApp({
    settings: { DATA_DIRECTORY: dataDirectory },
  });

  async function importStreet(name?: string, onProgress?: ProgressListener) {
    return importRegion(
      { ...testApp, dataDirectory },
      await writeStreetExtract(name),
      onProgress,
    );
  }

  async function readStreetTile() {
    const response = await testApp.app.inject(STREET_TILE_PATH);
    return gunzipSync(response.rawPayload).toString();
  }

  return { ...testApp, dataDirectory, importStreet, readStreetTile };
}
