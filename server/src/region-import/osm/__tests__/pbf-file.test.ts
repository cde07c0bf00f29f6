import { truncate } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { encodeOsmPbf } from '../../../../dev/sample-town/osm-pbf-encoder.ts';
import {
  createStreetElements,
  writeExtractFile,
} from '../../../../test/support/extract.factory.ts';
import { createTemporaryDirectory } from '../../../../test/support/temporary-directory.ts';
import { validatePbfFile } from '../pbf-file.ts';

const VALID_CONTENT = encodeOsmPbf(createStreetElements());

describe('validatePbfFile', () => {
  it('returns the size of a valid file', async () => {
    const filePath = await writeExtractFile(VALID_CONTENT);

    expect(await validatePbfFile(filePath)).toEqual({
      sizeMb: VALID_CONTENT.length / 1e6,
    });
  });

  it('names a missing file', async () => {
    const filePath = `${await createTemporaryDirectory()}/missing.osm.pbf`;

    await expect(validatePbfFile(filePath)).rejects.toThrow(
      `${filePath} does not exist`,
    );
  });

  it('rejects a directory', async () => {
    await expect(
      validatePbfFile(await createTemporaryDirectory()),
    ).rejects.toThrow('is not a file');
  });

  it.each([
    ['an empty file', '', 'is empty'],
    ['OSM XML', '<?xml version="1.0"?><osm/>', 'is not an OSM PBF file'],
    ['a file shorter than the signature', 'abc', 'is not an OSM PBF file'],
    [
      'a file cut inside its header',
      VALID_CONTENT.subarray(0, 20),
      'is truncated',
    ],
    [
      'a file without its last byte',
      VALID_CONTENT.subarray(0, -1),
      'is truncated',
    ],
  ])('names the cause for %s', async (_description, content, message) => {
    await expect(
      validatePbfFile(await writeExtractFile(content)),
    ).rejects.toThrow(message);
  });

  it('rejects a file one byte over 100 MB', async () => {
    const filePath = await writeExtractFile(VALID_CONTENT);
    await truncate(filePath, 100_000_001);

    await expect(validatePbfFile(filePath)).rejects.toThrow(
      'too large: 101 MB, and the limit is 100 MB',
    );
  });
});
