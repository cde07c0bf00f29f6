import { getDistanceM } from '../../src/core/domain';
import type { NotificationAction } from '../../src/core/interfaces/check-in-notifier.interface';
import type { Clock } from '../../src/core/interfaces/clock.interface';
import type { LocationFix } from '../../src/core/interfaces/location-tracker.interface';
import {
  createListenerSet,
  type ListenerSet,
} from '../../src/core/utils/listener-set.util';
import type { DevApi } from '../dev-api';
import { createFix, type SimulatedJourney, simulateMovement } from './movement';
import type { SimulatorStore } from './simulator.store';

/** The interval of location updates on a phone. */
const FIX_INTERVAL_S = 5;
/** Each step costs requests and a render, so a fast clock takes longer steps. */
const FAST_STEPS_PER_SECOND = 3;
const MAX_FAST_STEP_S = 30;

export interface Simulator {
  store: SimulatorStore;
  /** Follows the development server's clock. */
  clock: Clock;
  fixes: ListenerSet<LocationFix>;
  notificationActions: ListenerSet<NotificationAction>;
  /** Advances the phone and the server by `durationS`, in steps with a fix each. */
  skipTime(durationS: number): Promise<void>;
  /** Simulates one real second at the selected clock speed. */
  simulateSecond(): Promise<void>;
}

function splitDuration(durationS: number, maxStepS: number): number[] {
  const stepsS = [];
  for (let remainingS = durationS; remainingS > 0; remainingS -= maxStepS) {
    stepsS.push(Math.min(remainingS, maxStepS));
  }
  return stepsS;
}

export async function createSimulator(
  store: SimulatorStore,
  devApi: DevApi,
  getJourney: () => SimulatedJourney | null,
): Promise<Simulator> {
  const fixes = createListenerSet<LocationFix>();
  const ticks = createListenerSet();
  let clockOffsetMs = (await devApi.advanceClock(0)) - Date.now();

  async function emitFix(elapsedS: number): Promise<void> {
    const previousState = store.getState();
    const journey = getJourney();
    if (!previousState.isTracking || !journey) {
      return;
    }
    store.update(simulateMovement(previousState, journey, elapsedS));
    const state = store.getState();
    const fix = createFix(
      state,
      getDistanceM(previousState.position, state.position) / elapsedS,
    );
    if (fix) {
      await fixes.emitEvent(fix);
    }
  }

  /** Of `elapsedS`, `skippedS` did not pass in real time. Steps never overlap. */
  async function runStep(elapsedS: number, skippedS: number): Promise<void> {
    await navigator.locks.request('simulator-step', async () => {
      clockOffsetMs = (await devApi.advanceClock(skippedS)) - Date.now();
      await emitFix(elapsedS);
      await ticks.emitEvent();
    });
  }

  async function skipTime(durationS: number): Promise<void> {
    for (const stepS of splitDuration(durationS, FIX_INTERVAL_S)) {
      await runStep(stepS, stepS);
    }
  }

  async function simulateSecond(): Promise<void> {
    await runStep(1, 0);
    const skippedS = store.getState().clockSpeed - 1;
    const maxStepS = Math.min(
      skippedS / FAST_STEPS_PER_SECOND,
      MAX_FAST_STEP_S,
    );
    for (const stepS of splitDuration(skippedS, Math.ceil(maxStepS))) {
      // A ring or the end of the journey resets the speed.
      if (store.getState().clockSpeed > 1) {
        await runStep(stepS, stepS);
      }
    }
  }

  return {
    store,
    fixes,
    skipTime,
    notificationActions: createListenerSet(),
    clock: {
      getTimeMs: () => Date.now() + clockOffsetMs,
      onTick: ticks.subscribe,
    },
    simulateSecond,
  };
}
