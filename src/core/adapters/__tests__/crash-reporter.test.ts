import {
  type PlatformName,
  PLATFORMS,
  setUpNativeEnvironment,
} from '../../../../test/native/native-environment';
import { redactError } from '../crash-reporting/redact-error.util';

const MESSAGE = `Failed at 28.13521,-15.43622 for +447700900456 with ${'t'.repeat(32)}`;
const REDACTED_MESSAGE =
  'Failed at [coordinate],[coordinate] for [number] with [token]';
const HERMES_FRAME =
  '    at upload (address at index.android.bundle:1:1234567)';

function setUpReporter(platform: PlatformName, { isLinked = true } = {}) {
  const { hermes } = setUpNativeEnvironment(platform);
  const recordError = jest.fn();
  const handleUncaughtError = jest.fn();
  const logWarning = jest
    .spyOn(console, 'warn')
    .mockReset()
    .mockImplementation();
  jest.doMock('@react-native-firebase/crashlytics', () => {
    if (!isLinked) {
      throw new Error('Native module NativeRNFBTurboApp is not registered.');
    }
    return {
      getCrashlytics: () => ErrorUtils.setGlobalHandler(handleUncaughtError),
      recordError: (_crashlytics: unknown, error: Error) => recordError(error),
    };
  });
  const { reportError } =
    require('../crash-reporting/crash-reporter.adapter').createCrashReporter();
  return { reportError, recordError, handleUncaughtError, logWarning, hermes };
}

describe.each(PLATFORMS)('crash reporter on %s', platform => {
  it('redacts a reported error', () => {
    const { reportError, recordError } = setUpReporter(platform);

    reportError(new Error(MESSAGE));

    expect(recordError).toHaveBeenCalledWith(new Error(REDACTED_MESSAGE));
  });

  it("redacts an uncaught error before Crashlytics' own handler sees it", () => {
    const { handleUncaughtError } = setUpReporter(platform);

    ErrorUtils.getGlobalHandler()(new Error(MESSAGE), true);

    expect(handleUncaughtError).toHaveBeenCalledWith(
      new Error(REDACTED_MESSAGE),
      true,
    );
  });

  it('redacts an unhandled rejection', () => {
    const { hermes, recordError } = setUpReporter(platform);
    const [{ onUnhandled }] =
      hermes.enablePromiseRejectionTracker.mock.lastCall;

    onUnhandled(1, MESSAGE);

    expect(recordError).toHaveBeenCalledWith(new Error(REDACTED_MESSAGE));
  });

  it('logs the error in a build without Firebase', () => {
    const { reportError, logWarning } = setUpReporter(platform, {
      isLinked: false,
    });

    reportError(new Error(MESSAGE));

    expect(logWarning).toHaveBeenCalledWith(new Error(REDACTED_MESSAGE));
  });
});

describe('redactError', () => {
  it("redacts the stack's first line and keeps its bytecode offsets", () => {
    const error = new TypeError(MESSAGE);
    error.stack = `TypeError: ${MESSAGE}\n${HERMES_FRAME}`;

    expect(redactError(error).stack).toBe(
      `TypeError: ${REDACTED_MESSAGE}\n${HERMES_FRAME}`,
    );
  });

  it('redacts a line of the message that looks like a stack frame', () => {
    const error = new Error('No route\n    at 28.13521,-15.43622');

    expect(redactError(error).stack).not.toContain('28.13521');
  });

  it("drops the error's other properties", () => {
    const error = Object.assign(new Error('Failed'), {
      config: { data: MESSAGE },
    });

    expect(redactError(error)).not.toHaveProperty('config');
  });
});
