import type { CrashReporter } from '../../interfaces/crash-reporter.interface';
import { redactError } from './redact-error.util';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(rejectionId: number, reason: unknown): void;
  }): void;
};

/**
 * Null in a build without a Firebase configuration file, which does not link Crashlytics.
 * It must run while `index.js` loads: later, Metro treats a failed `require` as fatal.
 */
function loadCrashlytics(): ((error: Error) => void) | null {
  try {
    const {
      getCrashlytics,
      recordError,
    }: typeof import('@react-native-firebase/crashlytics') = require('@react-native-firebase/crashlytics');
    const crashlytics = getCrashlytics();
    return error => recordError(crashlytics, error);
  } catch {
    return null;
  }
}

/** Also redacts uncaught errors, and reports unhandled rejections. */
export function createCrashReporter(): CrashReporter {
  const recordError = loadCrashlytics();

  function reportError(error: unknown): void {
    const redactedError = redactError(error);
    recordError?.(redactedError);
    // eslint-disable-next-line no-console -- Crashlytics records nothing in a debug build.
    console.warn(redactedError);
  }

  // Crashlytics has just installed this handler, which records the message as it is.
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    handleUncaughtError(redactError(error), isFatal),
  );
  // Crashlytics tracks only the rejections of a Promise polyfill that Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => reportError(reason),
  });

  return { reportError };
}
