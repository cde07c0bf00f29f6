import { ApiError } from '../../../core/api/api-error';
import { createBackoff } from '../../../core/utils/backoff.util';
import { waitForTick } from '../../../core/utils/clock.util';
import type { AppStore } from '../../../store';
import { selectUser } from '../../auth/store/session.selector';
import type { JourneyContext } from '../../journey/services/journey-context.interface';
import {
  selectIsOpenOnServer,
  selectUnsentCommands,
} from '../../journey/store/journey.selector';
import { journeyNotFound } from '../../journey/store/journey.slice';
import { isAlertCommand } from '../../journey/store/queued-command.model';
import { syncStateChanged } from '../store/sync.slice';

export interface SyncRequest {
  /** A request that passes `signal` on is aborted by a new command and repeated after it. */
  send(signal: AbortSignal): Promise<void>;
  /** Drops the item after a 4xx reply. A request without it is retried. */
  discard?(): Promise<void> | void;
}

interface SyncQueue {
  /** Sends one request at a time until none is due or one fails. */
  flushQueue(): Promise<void>;
  skipBackoff(): void;
}

interface SyncQueueOptions {
  getNextRequest(): SyncRequest | null;
  afterRequest(): void;
}

/** A 401 is not permanent: the request is repeated after the next sign-in. */
function isPermanentFailure(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && !error.isRetryable && error.statusCode !== 401
  );
}

function recordRejection(store: AppStore, error: ApiError): void {
  // A journey that has ended on the server loses nothing by a rejection, so none is shown.
  const rejectionMessage = selectIsOpenOnServer(store.getState())
    ? error.message
    : null;
  store.dispatch(syncStateChanged({ rejectionMessage, isRetrying: false }));
  if (error.code === 'notFound') {
    store.dispatch(journeyNotFound());
  }
}

export function createSyncQueue(
  { adapters, store, saveState }: JourneyContext,
  { getNextRequest, afterRequest }: SyncQueueOptions,
): SyncQueue {
  const backoff = createBackoff(adapters.clock);
  let abortController: AbortController | null = null;
  let latestCommandId: string | null = null;
  let isFlushing = false;
  let currentFlush = Promise.resolve();

  /** A new command waits neither for the backoff nor for the timeout of an upload. */
  function prioritizeNewCommand(): void {
    const commandId = selectUnsentCommands(store.getState()).at(-1)?.id;
    if (commandId && commandId !== latestCommandId) {
      latestCommandId = commandId;
      backoff.resetDelay();
      abortController?.abort();
    }
  }

  function scheduleRetry(): void {
    // The delay does not grow while an alert is unsent.
    if (selectUnsentCommands(store.getState()).some(isAlertCommand)) {
      backoff.resetDelay();
    }
    backoff.recordFailure();
    store.dispatch(syncStateChanged({ isRetrying: true }));
  }

  async function handleFailure(
    request: SyncRequest,
    error: unknown,
  ): Promise<void> {
    if (request.discard && isPermanentFailure(error)) {
      await request.discard();
      recordRejection(store, error);
      return;
    }
    if (!(error instanceof ApiError)) {
      adapters.crashReporter.reportError(error);
    }
    scheduleRetry();
  }

  async function sendRequest(request: SyncRequest): Promise<void> {
    abortController = new AbortController();
    const { signal } = abortController;
    try {
      // A storage write that never settles must not hold back an alert.
      await waitForTick(adapters.clock, saveState());
      await request.send(signal);
      backoff.resetDelay();
      store.dispatch(syncStateChanged({ isRetrying: false }));
    } catch (error) {
      if (error instanceof ApiError || !signal.aborted) {
        await handleFailure(request, error);
      }
    }
  }

  function getDueRequest(): SyncRequest | null {
    return selectUser(store.getState()) && backoff.canAttempt()
      ? getNextRequest()
      : null;
  }

  async function sendDueRequests(): Promise<void> {
    isFlushing = true;
    try {
      for (let request = getDueRequest(); request; request = getDueRequest()) {
        await sendRequest(request);
        afterRequest();
      }
    } finally {
      isFlushing = false;
    }
  }

  return {
    flushQueue() {
      prioritizeNewCommand();
      if (!isFlushing) {
        currentFlush = sendDueRequests();
      }
      return currentFlush;
    },
    skipBackoff: backoff.resetDelay,
  };
}
