import {
  ApiError,
  createOfflineError,
  hasErrorCode,
} from '../../../core/api/api-error';
import type { AppStore } from '../../../store';
import {
  selectIsJourneyOpen,
  selectUnsentCommands,
} from '../store/journey.selector';
import type { JourneyRuntime } from './journey-runtime.service';

/** Sends the queued commands, and rejects with `offline` if any stays unsent. */
export async function requireCommandsSent(
  store: AppStore,
  runtime: JourneyRuntime,
): Promise<void> {
  const hasUnsentCommands = (): boolean =>
    selectUnsentCommands(store.getState()).length > 0;
  if (hasUnsentCommands()) {
    await runtime.reconcileJourney();
  }
  if (hasUnsentCommands()) {
    throw createOfflineError();
  }
}

/** Runs a request that needs the previous journey to be ended and synced. */
export async function runWithoutJourney<Result>(
  store: AppStore,
  runtime: JourneyRuntime,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  if (!selectIsJourneyOpen(store.getState())) {
    await requireCommandsSent(store, runtime);
  }
  // Checked after the sync too, because a refused automatic arrival reopens the journey.
  if (selectIsJourneyOpen(store.getState())) {
    throw new ApiError(
      'journeyOpen',
      'You have a journey in progress. End it first.',
      409,
    );
  }
  try {
    return await sendRequest();
  } catch (error) {
    if (hasErrorCode(error, 'journeyOpen')) {
      await runtime.reconcileJourney();
    }
    throw error;
  }
}
