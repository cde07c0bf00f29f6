import { getHeapStatistics } from 'node:v8';
import { RegionImportError } from './region-import-error.ts';

const BASE_HEAP_MIB = 256;
const HEAP_MIB_PER_FILE_MB = 80;

/** The import holds every feature in memory. */
export function getRequiredHeapMib(fileSizeMb: number): number {
  return Math.ceil(BASE_HEAP_MIB + fileSizeMb * HEAP_MIB_PER_FILE_MB);
}

/** Fails at once where V8 would abort the process after minutes of work. */
export function validateHeapLimit(fileSizeMb: number): void {
  const requiredHeapMib = getRequiredHeapMib(fileSizeMb);
  if (requiredHeapMib > getHeapStatistics().heap_size_limit / 2 ** 20) {
    throw new RegionImportError(
      `A file of ${Math.ceil(fileSizeMb)} MB needs a larger heap. Set NODE_OPTIONS=--max-old-space-size=${requiredHeapMib}.`,
    );
  }
}
