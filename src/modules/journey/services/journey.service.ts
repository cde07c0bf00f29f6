import type { Vehicle } from '../../../core/api/api.types';
import type { Selfie } from '../../../core/interfaces/camera.interface';
import { syncStateChanged } from '../../sync/store/sync.slice';
import { selectArrival } from '../store/delivery.selector';
import {
  selectIsCurrentJourney,
  selectJourney,
} from '../store/journey.selector';
import {
  journeyDismissed,
  statusReceived,
  trackingClaimed,
  vehicleUpdated,
} from '../store/journey.slice';
import type { JourneyContext } from './journey-context.interface';
import { requireCommandsSent } from './journey-guard.service';
import type { JourneyRuntime } from './journey-runtime.service';
import {
  createJourneyStarter,
  type StartJourneyInput,
} from './journey-start.service';
import { composeFallbackSms } from './sms-fallback.service';

/**
 * `startJourney`, `updateVehicle` and `uploadSelfie` need a connection and
 * reject with an `ApiError`. The other commands change the store at once and
 * are queued; their promises resolve after the first attempt, also a failed one.
 */
export interface JourneyService {
  startJourney(input: StartJourneyInput): Promise<void>;
  updateVehicle(vehicle: Vehicle): Promise<void>;
  /** Makes this phone report the position of a journey that another phone began to track. */
  claimTracking(): Promise<void>;
  sendAlert(): Promise<void>;
  resolveAlert(): Promise<void>;
  confirmArrival(options: { awaitSelfie: boolean }): Promise<void>;
  /** After a failure the arrival message still goes out. */
  uploadSelfie(selfie: Selfie): Promise<void>;
  skipSelfie(): Promise<void>;
  cancelJourney(): Promise<void>;
  /** Closes an ended journey or a rejected alert. Unsent commands stay queued. */
  dismissJourney(): Promise<void>;
  dismissRejection(): void;
  retrySync(): Promise<void>;
  /** Opens the phone's SMS composer with a request for help or, once arrived, the arrival. */
  composeFallbackSms(): Promise<void>;
}

export function createJourneyService(
  context: JourneyContext,
  runtime: JourneyRuntime,
): JourneyService {
  const { store, journeyRepository } = context;

  function requireJourneyId(): string {
    const journey = selectJourney(store.getState());
    if (!journey) {
      throw new Error('This command requires a current journey');
    }
    return journey.id;
  }

  return {
    startJourney: createJourneyStarter(context, runtime),
    sendAlert: () => runtime.submitCommand({ type: 'alert' }),
    resolveAlert: () => runtime.submitCommand({ type: 'resolve' }),
    confirmArrival: ({ awaitSelfie }) =>
      runtime.submitCommand({
        type: 'arrive',
        isAutomatic: false,
        awaitSelfie,
      }),
    cancelJourney: () => runtime.submitCommand({ type: 'cancel' }),
    retrySync: runtime.reconcileJourney,
    composeFallbackSms: () => composeFallbackSms(context),
    async updateVehicle(vehicle) {
      const journeyId = requireJourneyId();
      const journey = await journeyRepository.updateVehicle(journeyId, vehicle);
      if (selectIsCurrentJourney(store.getState(), journeyId)) {
        store.dispatch(vehicleUpdated(journey.vehicle));
      }
    },
    async uploadSelfie(selfie) {
      const journeyId = requireJourneyId();
      await requireCommandsSent(store, runtime);
      const status = await journeyRepository.uploadSelfie(journeyId, selfie);
      if (selectIsCurrentJourney(store.getState(), journeyId)) {
        store.dispatch(statusReceived(status));
      }
    },
    async skipSelfie() {
      const arrival = selectArrival(store.getState());
      if (arrival?.isAwaitingSelfie) {
        // As a manual arrival, the skip would resolve an alert that the traveller has not seen.
        await runtime.submitCommand({
          type: 'arrive',
          isAutomatic: arrival.isAutomatic,
          awaitSelfie: false,
        });
      }
    },
    claimTracking() {
      store.dispatch(trackingClaimed());
      return runtime.runCycle();
    },
    dismissJourney() {
      store.dispatch(journeyDismissed());
      return runtime.runCycle();
    },
    dismissRejection() {
      store.dispatch(syncStateChanged({ rejectionMessage: null }));
    },
  };
}
