import type { LocationFix } from '../../../core/interfaces/location-tracker.interface';
import { selectUser } from '../../auth/store/session.selector';
import { createClockJumpGuard } from '../../sync/services/clock-jump-guard.service';
import { createPushSocket } from '../../sync/services/push-socket.service';
import { createRequestScheduler } from '../../sync/services/request-scheduler.service';
import { createSyncQueue } from '../../sync/services/sync-queue.service';
import { syncStateChanged } from '../../sync/store/sync.slice';
import {
  selectIsJourneyOpen,
  selectIsTracking,
} from '../store/journey.selector';
import type { CommandInput } from '../store/queued-command.model';
import { queueCommand } from './command-queue.service';
import { applyDeadlines } from './deadlines.service';
import type { JourneyContext } from './journey-context.interface';
import { createJourneyEffects } from './journey-effects.service';
import { recordFix } from './sampling.service';

/**
 * Runs the journey outside React and without timers. Every event ends in one
 * cycle: apply what is due, store it, update the device and flush the queue.
 * Each promise resolves when that work is done or a request has failed, which
 * keeps a headless task alive for it.
 */
export interface JourneyRuntime {
  /** Resolves when the stored state has been read. */
  restoration: Promise<void>;
  runCycle(): Promise<void>;
  handleFix(fix: LocationFix): Promise<void>;
  handleConnectivity(isConnected: boolean): Promise<void>;
  submitCommand(input: CommandInput): Promise<void>;
  /** Skips the backoff, sends what is queued and fetches the server's state. */
  reconcileJourney(): Promise<void>;
  /** Starts or stops the tracker to match the stored journey, and reconciles. */
  launch(): Promise<void>;
}

export function createJourneyRuntime(context: JourneyContext): JourneyRuntime {
  const { adapters, store, pointQueue } = context;
  const scheduler = createRequestScheduler(context);
  const syncQueue = createSyncQueue(context, {
    getNextRequest: scheduler.getNextRequest,
    afterRequest: () => void applyState(),
  });
  const effects = createJourneyEffects(context, syncQueue.flushQueue);
  const pushSocket = createPushSocket(adapters, {
    getToken: context.getToken,
    onJourneyChange() {
      scheduler.requestUpload();
      void runCycle();
    },
  });
  const clockJumpGuard = createClockJumpGuard(adapters.clock, () => {
    scheduler.requestUpload();
    return syncQueue.flushQueue();
  });
  const restoration = Promise.all([
    context.rehydration,
    pointQueue.restorePoints(),
  ]).then(() => {
    effects.markRestored();
    store.dispatch(syncStateChanged({ isRestored: true }));
  });

  async function applyState(): Promise<void> {
    if (!clockJumpGuard.isTimeUnverified()) {
      applyDeadlines(context);
    }
    store.dispatch(
      syncStateChanged({ queuedPointCount: pointQueue.getPointCount() }),
    );
    const state = store.getState();
    pushSocket.updateConnection(
      selectIsJourneyOpen(state) && selectUser(state) !== null,
    );
    await Promise.all([context.saveState(), effects.applyEffects()]);
  }

  async function runCycle(): Promise<void> {
    await restoration;
    const [hasDeferredDeadlines] = await Promise.all([
      clockJumpGuard.verifyTime(),
      applyState(),
      syncQueue.flushQueue(),
    ]);
    // afterRequest does not await the effects of the last reply; either call does.
    await (hasDeferredDeadlines ? runCycle() : applyState());
  }

  function reconcileJourney(): Promise<void> {
    scheduler.requestUpload();
    scheduler.requestDiscovery();
    syncQueue.skipBackoff();
    return runCycle();
  }

  return {
    restoration,
    runCycle,
    reconcileJourney,
    async handleFix(fix) {
      await restoration;
      if (selectIsTracking(store.getState())) {
        // The cycle does not wait for the point's write, which may never settle.
        await Promise.all([recordFix(context, fix), runCycle()]);
      } else {
        effects.markTrackerOutdated();
        await runCycle();
      }
    },
    async handleConnectivity(isConnected) {
      const wasOffline = store.getState().sync.isOffline;
      store.dispatch(syncStateChanged({ isOffline: !isConnected }));
      if (isConnected && wasOffline) {
        // A socket from the previous network can stay open and receive nothing.
        pushSocket.updateConnection(false);
        await reconcileJourney();
      }
    },
    submitCommand(input) {
      queueCommand(context, input);
      return runCycle();
    },
    async launch() {
      await adapters.locationTracker
        .initialize()
        .catch(error => adapters.crashReporter.reportError(error));
      await restoration;
      effects.markTrackerOutdated();
      await reconcileJourney();
    },
  };
}
