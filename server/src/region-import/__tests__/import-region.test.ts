import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { writeStreetExtract } from '../../../test/support/extract.factory.ts';
import { buildRegionTestApp } from '../../../test/support/region-app.ts';
import {
  getRegionDirectory,
  getRegionsDirectory,
} from '../../modules/regions/region-directory.ts';
import { findActiveRegion } from '../../modules/regions/region.repository.ts';
import { type ImportStage, isActiveRegionFile } from '../import-region.ts';
import { withImportLock } from '../import.repository.ts';

function failAtLastStage(stage: ImportStage) {
  if (stage === 'tiles') {
    throw new Error('Injected failure');
  }
}

describe('importRegion', () => {
  it('reports its stages in order', async () => {
    const { importStreet } = await buildRegionTestApp();
    const stages = new Set();

    await importStreet('Old Street', stage => stages.add(stage));

    expect([...stages]).toEqual(['reading', 'routing', 'places', 'tiles']);
  });

  it('replaces the tiles of a running server', async () => {
    const { importStreet, readStreetTile } = await buildRegionTestApp();
    await importStreet('Old Street');
    await readStreetTile();

    await importStreet('New Street');

    expect(await readStreetTile()).toContain('New Street');
  });

  it('replaces the places', async () => {
    const { importStreet, database } = await buildRegionTestApp();
    await importStreet('Old Street');

    await importStreet('New Street');

    expect(
      await database.selectFrom('places').select('label').execute(),
    ).toEqual([{ label: 'New Street' }]);
  });

  it('removes the directories of replaced and interrupted imports', async () => {
    const { importStreet, dataDirectory } = await buildRegionTestApp();
    await importStreet('Old Street');
    await mkdir(getRegionDirectory(dataDirectory, randomUUID()));

    const { region } = await importStreet('New Street');

    expect(await readdir(getRegionsDirectory(dataDirectory))).toEqual([
      region.id,
    ]);
  });

  it('keeps a directory that it did not create', async () => {
    const { importStreet, dataDirectory } = await buildRegionTestApp();
    await mkdir(getRegionDirectory(dataDirectory, 'downloads'), {
      recursive: true,
    });

    await importStreet('New Street');

    expect(await readdir(getRegionsDirectory(dataDirectory))).toContain(
      'downloads',
    );
  });

  it('leaves the old region serving when it fails', async () => {
    const { importStreet, readStreetTile, database } =
      await buildRegionTestApp();
    const { region } = await importStreet('Old Street');

    await expect(importStreet('New Street', failAtLastStage)).rejects.toThrow(
      'Injected failure',
    );

    expect(await findActiveRegion(database)).toEqual(region);
    expect(await readStreetTile()).toContain('Old Street');
  });

  it('removes only its own directory when it fails', async () => {
    const { importStreet, dataDirectory } = await buildRegionTestApp();
    const { region } = await importStreet('Old Street');

    await expect(importStreet('New Street', failAtLastStage)).rejects.toThrow(
      'Injected failure',
    );

    expect(await readdir(getRegionsDirectory(dataDirectory))).toEqual([
      region.id,
    ]);
  });

  it('refuses to run during another import', async () => {
    const { importStreet, database } = await buildRegionTestApp();

    await expect(
      withImportLock(database, () => importStreet('New Street')),
    ).rejects.toThrow('Another import is running');
  });
});

describe('isActiveRegionFile', () => {
  it('is false before the first import', async () => {
    expect(
      await isActiveRegionFile(
        await buildRegionTestApp(),
        await writeStreetExtract(),
      ),
    ).toBe(false);
  });

  it.each([
    [true, 'the same', 'Old Street'],
    [false, 'different', 'New Street'],
  ])(
    'is %s for a file with %s content',
    async (expected, _description, streetName) => {
      const testApp = await buildRegionTestApp();
      await testApp.importStreet('Old Street');

      expect(
        await isActiveRegionFile(testApp, await writeStreetExtract(streetName)),
      ).toBe(expected);
    },
  );

  it("is false when the region's directory was deleted", async () => {
    const testApp = await buildRegionTestApp();
    await testApp.importStreet();
    await rm(testApp.dataDirectory, { recursive: true });

    expect(await isActiveRegionFile(testApp, await writeStreetExtract())).toBe(
      false,
    );
  });

  it('is false when the region has another format version', async () => {
    const testApp = await buildRegionTestApp();
    await testApp.importStreet();
    await testApp.database
      .updateTable('regions')
      .set({ formatVersion: 0 })
      .execute();

    expect(await isActiveRegionFile(testApp, await writeStreetExtract())).toBe(
      false,
    );
  });
});
