/** A failure that the operator can correct. */
export class RegionImportError extends Error {}

/** Prints `error`, with a stack trace only if it is unexpected, and sets the exit code. */
export function reportImportFailure(error: unknown): void {
  console.error(error instanceof RegionImportError ? error.message : error);
  process.exitCode = 1;
}
