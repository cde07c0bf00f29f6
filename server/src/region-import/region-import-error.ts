/** A failure that the operator can correct. The command prints its message without a stack trace. */
export class RegionImportError extends Error {}
