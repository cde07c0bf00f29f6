import uuid from 'react-native-uuid';
import { ApiError } from '../../../core/api/api-error';
import type { StartJourneyRequest } from '../../../core/api/api.types';
import { selectIsCurrentJourney } from '../store/journey.selector';
import { journeyOpened } from '../store/journey.slice';
import type { JourneyContext } from './journey-context.interface';
import { runWithoutJourney } from './journey-guard.service';
import type { JourneyRuntime } from './journey-runtime.service';

export type StartJourneyInput = Omit<StartJourneyRequest, 'id' | 'timeZone'>;

export function createJourneyStarter(
  { store, saveState, serverClock, journeyRepository }: JourneyContext,
  runtime: JourneyRuntime,
): (input: StartJourneyInput) => Promise<void> {
  let unconfirmedStart: { id: string; choices: string } | null = null;
  // Reconciliation can also find the journey; its id must not start the next one.
  store.subscribe(() => {
    if (
      unconfirmedStart &&
      selectIsCurrentJourney(store.getState(), unconfirmedStart.id)
    ) {
      unconfirmedStart = null;
    }
  });

  /** A retry with the same choices reuses the id, so a lost reply starts no second journey. */
  function getJourneyId({
    mode,
    destination,
    trustedPersonIds,
    vehicle,
  }: StartJourneyInput): string {
    const choices = JSON.stringify([
      mode,
      destination,
      trustedPersonIds,
      vehicle,
    ]);
    if (unconfirmedStart?.choices !== choices) {
      unconfirmedStart = { id: uuid.v4(), choices };
    }
    return unconfirmedStart.id;
  }

  async function createJourney(input: StartJourneyInput): Promise<void> {
    const id = getJourneyId(input);
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    const journey = await serverClock.measureOffset(() =>
      journeyRepository.createJourney({ ...input, id, timeZone }),
    );
    if (!selectIsCurrentJourney(store.getState(), journey.id)) {
      store.dispatch(journeyOpened(journey));
    }
    await saveState();
    void runtime.runCycle();
  }

  return async input => {
    try {
      await runWithoutJourney(store, runtime, () => createJourney(input));
    } catch (error) {
      if (error instanceof ApiError && error.isRetryable) {
        // The server may have started the journey and told the recipients.
        void runtime.reconcileJourney();
      }
      throw error;
    }
  };
}
