import { queryKeys } from '../../../config/query-keys';
import { hasErrorCode } from '../../../core/api/api-error';
import { createRingEffect } from '../../check-in/services/ring.service';
import { selectIsOffline } from '../../sync/store/sync.selector';
import {
  selectIsOpenOnServer,
  selectIsTracking,
} from '../store/journey.selector';
import { coordinatesErased } from '../store/tracking.slice';
import type { JourneyContext } from './journey-context';
import { createNoticeEffects } from './notices.service';
import { createStateEffect } from './state-effect.service';

/** Keeps the tracker, the notifications and the stored coordinates in line with the journey's state. */
interface JourneyEffects {
  applyEffects(): Promise<void>;
  /** For a new process: the tracker kept its state, and must not be restarted before `initialize`. */
  markRestored(): void;
  /** Makes the next `applyEffects` start or stop the tracker even if the state is unchanged. */
  markTrackerOutdated(): void;
}

export function createJourneyEffects(context: JourneyContext): JourneyEffects {
  const { store, saveState, pointQueue, queryClient } = context;
  const { locationTracker } = context.adapters;

  const trackerEffect = createStateEffect(
    context,
    selectIsTracking,
    isTracking =>
      isTracking
        ? locationTracker.startTracking()
        : locationTracker.stopTracking(),
  );
  const retentionEffect = createStateEffect(
    context,
    selectIsOpenOnServer,
    async isOpen => {
      if (!isOpen) {
        store.dispatch(coordinatesErased());
        await Promise.all([
          pointQueue.removeOldestPoints(Infinity),
          saveState(),
        ]);
      }
    },
  );
  const historyEffect = createStateEffect(
    context,
    selectIsOpenOnServer,
    async () => {
      // Not awaited: a refetch can wait for a JS timer.
      void queryClient.invalidateQueries({ queryKey: queryKeys.journeys });
    },
  );
  const reconnectionEffect = createStateEffect(
    context,
    selectIsOffline,
    async isOffline => {
      if (!isOffline) {
        void queryClient.invalidateQueries({
          predicate: query => hasErrorCode(query.state.error, 'offline'),
        });
      }
    },
  );
  const effects = [
    createRingEffect(context),
    trackerEffect,
    retentionEffect,
    historyEffect,
    reconnectionEffect,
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
