import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { resolveArgumentPath } from './argument-path.ts';
import { getRequiredHeapMib } from './heap-limit.ts';
import { validatePbfFile } from './osm/pbf-file.ts';
import {
  RegionImportError,
  reportImportFailure,
} from './region-import-error.ts';

const IMPORT_PROCESS_PATH = path.join(
  import.meta.dirname,
  `import-process${path.extname(import.meta.filename)}`,
);

async function runImportCommand([
  fileArgument,
  ...extraArguments
]: string[]): Promise<void> {
  if (
    !fileArgument ||
    fileArgument.startsWith('-') ||
    extraArguments.length > 0
  ) {
    throw new RegionImportError('Usage: npm run region:import -- FILE.osm.pbf');
  }
  const filePath = resolveArgumentPath(fileArgument);
  const { sizeMb } = await validatePbfFile(filePath);

  // The heap limit is fixed when a process starts. The default is too low for a
  // large file, and for a small one it lets garbage reach three times the live data.
  const importProcess = fork(IMPORT_PROCESS_PATH, [filePath], {
    execArgv: [
      ...process.execArgv,
      `--max-old-space-size=${getRequiredHeapMib(sizeMb)}`,
    ],
  });
  await once(importProcess, 'exit');
  if (importProcess.exitCode === null) {
    throw new RegionImportError(
      `The import was ended by ${importProcess.signalCode}. It may have run out of memory.`,
    );
  }
  process.exitCode = importProcess.exitCode;
}

await runImportCommand(process.argv.slice(2)).catch(reportImportFailure);
