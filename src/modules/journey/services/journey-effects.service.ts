import { queryKeys } from '../../../config/query-keys';
import { hasErrorCode } from '../../../core/api/api-error';
import { createRingEffect } from '../../check-in/services/ring.service';
import { selectIsOffline } from '../../sync/store/sync.selector';
import { selectArrival } from '../store/delivery.selector';
import {
  selectIsOpenOnServer,
  selectIsTracking,
} from '../store/journey.selector';
import { coordinatesErased } from '../store/tracking.slice';
import type { JourneyContext } from './journey-context.interface';
import { createNoticeEffects } from './notices.service';
import { createStateEffect, type StateEffect } from './state-effect.service';

/** Keeps the tracker, the notifications and the stored coordinates consistent with the journey's state. */
interface JourneyEffects {
  applyEffects(): Promise<void>;
  /** For a new process: the tracker kept its state, and must not be restarted before `initialize`. */
  markRestored(): void;
  /** Makes the next `applyEffects` start or stop the tracker even if the state is unchanged. */
  markTrackerOutdated(): void;
}

function createTrackerEffect(
  context: JourneyContext,
  flushQueue: () => Promise<void>,
): StateEffect {
  const { store, adapters } = context;
  return createStateEffect(context, selectIsTracking, async isTracking => {
    if (isTracking) {
      return adapters.locationTracker.startTracking();
    }
    // An automatic arrival occurs in the background. There, once tracking stops,
    // the system can block the app's requests and refuse to start tracking again.
    const arrival = selectArrival(store.getState());
    if (arrival?.isAutomatic && arrival.delivery === 'sending') {
      await flushQueue();
    }
    if (!selectIsTracking(store.getState())) {
      await adapters.locationTracker.stopTracking();
    }
  });
}

/** Erases the stored coordinates once the server has confirmed the journey's end. */
function createRetentionEffect(context: JourneyContext): StateEffect {
  const { store, saveState, pointQueue } = context;
  return createStateEffect(context, selectIsOpenOnServer, async isOpen => {
    if (!isOpen) {
      store.dispatch(coordinatesErased());
      await Promise.all([pointQueue.removeOldestPoints(Infinity), saveState()]);
    }
  });
}

/** Refetches the journey history when a journey starts or ends. */
function createHistoryEffect(context: JourneyContext): StateEffect {
  const { queryClient } = context;
  return createStateEffect(context, selectIsOpenOnServer, async () => {
    // Not awaited: a refetch can wait for a JS timer.
    void queryClient.invalidateQueries({ queryKey: queryKeys.journeys });
  });
}

/** Refetches the queries that failed offline. */
function createReconnectionEffect(context: JourneyContext): StateEffect {
  return createStateEffect(context, selectIsOffline, async isOffline => {
    if (!isOffline) {
      void context.queryClient.invalidateQueries({
        predicate: query => hasErrorCode(query.state.error, 'offline'),
      });
    }
  });
}

export function createJourneyEffects(
  context: JourneyContext,
  flushQueue: () => Promise<void>,
): JourneyEffects {
  const trackerEffect = createTrackerEffect(context, flushQueue);
  const historyEffect = createHistoryEffect(context);
  const effects = [
    createRingEffect(context),
    trackerEffect,
    createRetentionEffect(context),
    historyEffect,
    createReconnectionEffect(context),
    ...createNoticeEffects(context),
  ];

  return {
    async applyEffects() {
      await Promise.all(effects.map(effect => effect.applyChange()));
    },
    markRestored() {
      trackerEffect.markApplied();
      historyEffect.markApplied();
    },
    markTrackerOutdated: trackerEffect.markOutdated,
  };
}
