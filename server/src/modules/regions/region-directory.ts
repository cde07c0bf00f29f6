import path from 'node:path';

/** The parent of every region's directory. */
export function getRegionsDirectory(dataDirectory: string): string {
  return path.resolve(dataDirectory, 'regions');
}

/** The directory of a region's files, such as its routing graph. */
export function getRegionDirectory(
  dataDirectory: string,
  regionId: string,
): string {
  return path.join(getRegionsDirectory(dataDirectory), regionId);
}
