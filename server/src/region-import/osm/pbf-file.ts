import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { type OSMOptions, OSMTransform } from 'osm-pbf-parser-node';
import { RegionImportError } from '../region-import-error.ts';
import type { OsmElement } from './osm.types.ts';

const MAX_FILE_SIZE_MB = 100;

/** The type of the first block, which follows a 4-byte length and a 2-byte field prefix. */
const SIGNATURE = { text: 'OSMHeader', start: 6, end: 14 };

export interface PbfHeader {
  type?: undefined;
  /** In nanodegrees. */
  bbox: { left: number; bottom: number; right: number; top: number } | null;
}

/** Checks the size, the signature and the block framing without decompressing the data. */
export async function validatePbfFile(
  filePath: string,
): Promise<{ sizeMb: number }> {
  const sizeMb = (await getFileSize(filePath)) / 1e6;
  validateFileSize(filePath, sizeMb);
  const signature = await buffer(
    createReadStream(filePath, { start: SIGNATURE.start, end: SIGNATURE.end }),
  );
  if (signature.toString() !== SIGNATURE.text) {
    throw new RegionImportError(
      `${filePath} is not an OSM PBF file. Download the .osm.pbf format, or convert OSM XML with "osmium cat".`,
    );
  }
  await parseBlocks(filePath, { writeRaw: true }, () => {});
  return { sizeMb };
}

/** Calls `onBlock` for the header block and then for each data block, in file order. */
export async function parseBlocks(
  filePath: string,
  options: OSMOptions,
  onBlock: (
    block: (PbfHeader | OsmElement)[],
    completedFraction: number,
  ) => void,
): Promise<void> {
  const sizeBytes = await getFileSize(filePath);
  const fileStream = createReadStream(filePath);
  const parser = new OSMTransform(options);
  for await (const chunk of fileStream) {
    // OSMTransform throws from write() instead of emitting `error`, which in a pipeline would be an uncaught exception.
    try {
      parser.write(chunk);
    } catch (cause) {
      throw new RegionImportError(
        `${filePath} is corrupt, or not zlib-compressed, before byte ${fileStream.bytesRead}.`,
        { cause },
      );
    }
    while (parser.readableLength > 0) {
      onBlock(parser.read(), fileStream.bytesRead / sizeBytes);
    }
  }
  await finished(parser.end().resume()).catch((cause: unknown) => {
    throw new RegionImportError(
      `${filePath} is truncated: it ends inside a block, at byte ${sizeBytes}. Download it again.`,
      { cause },
    );
  });
}

function validateFileSize(filePath: string, sizeMb: number): void {
  if (sizeMb === 0) {
    throw new RegionImportError(`${filePath} is empty (0 bytes).`);
  }
  if (sizeMb > MAX_FILE_SIZE_MB) {
    throw new RegionImportError(
      `${filePath} is too large: ${Math.ceil(sizeMb)} MB, and the limit is ${MAX_FILE_SIZE_MB} MB. Cut out a smaller area with "osmium extract".`,
    );
  }
}

async function getFileSize(filePath: string): Promise<number> {
  const stats = await stat(filePath).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT'
      ? new RegionImportError(`${filePath} does not exist.`)
      : error;
  });
  if (!stats.isFile()) {
    throw new RegionImportError(`${filePath} is not a file.`);
  }
  return stats.size;
}
