import { createBackoff } from '../../../core/utils/backoff.util';
import { createSerialExecutor } from '../../../core/utils/serial-executor.util';
import type { RootState } from '../../../store';
import type { JourneyContext } from './journey-context.interface';

/** Keeps one resource outside the store, such as the tracker or the ring, equal to a selected value. */
export interface StateEffect {
  /** Applies the value if it changed. A failure is reported and retried on a later call. */
  applyChange(): Promise<void>;
  /** Makes the next `applyChange` apply the value even if it is unchanged. */
  markOutdated(): void;
  /** Treats the current value as already applied. */
  markApplied(): void;
}

export function createStateEffect<Value>(
  { store, adapters }: JourneyContext,
  selectValue: (state: RootState) => Value,
  applyValue: (value: Value) => Promise<void>,
): StateEffect {
  const runSerially = createSerialExecutor();
  const backoff = createBackoff(adapters.clock);
  let lastAttempt: { value: Value; hasFailed: boolean } | null = null;

  async function applyChange(): Promise<void> {
    const value = selectValue(store.getState());
    if (
      lastAttempt?.value === value &&
      !(lastAttempt.hasFailed && backoff.canAttempt())
    ) {
      return;
    }
    const attempt = { value, hasFailed: false };
    lastAttempt = attempt;
    try {
      await applyValue(value);
      backoff.resetDelay();
    } catch (error) {
      attempt.hasFailed = true;
      backoff.recordFailure();
      adapters.crashReporter.reportError(error);
    }
  }

  return {
    applyChange: () => runSerially(applyChange),
    markOutdated() {
      lastAttempt = null;
    },
    markApplied() {
      lastAttempt = { value: selectValue(store.getState()), hasFailed: false };
    },
  };
}
