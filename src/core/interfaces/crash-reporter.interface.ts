export interface CrashReporter {
  /** Records `error` without coordinates, phone numbers or tokens. */
  reportError(error: unknown): void;
}
