import { TEST_RING_SEQUENCE_NUMBER } from '../../../core/interfaces/check-in-notifier.interface';
import type { JourneyContext } from '../../journey/services/journey-context.interface';
import type { JourneyRuntime } from '../../journey/services/journey-runtime.service';
import { selectSafety } from '../../journey/store/journey.selector';
import { missedCheckInDismissed } from '../../journey/store/journey.slice';
import { testRingStarted, testRingStopped } from '../store/test-ring.slice';

const TEST_RING_DURATION_MS = 10_000;

export interface CheckInService {
  /** Queued like the journey's commands. A late "ok" resolves the alert of that check-in. */
  answerCheckIn(sequenceNumber: number, outcome: 'ok' | 'help'): Promise<void>;
  dismissMissedCheckIn(): void;
  /** Rings for 10 s and alerts nobody. */
  startTestRing(): Promise<void>;
  stopTestRing(): Promise<void>;
}

export function createCheckInService(
  { store, serverClock }: JourneyContext,
  runtime: JourneyRuntime,
): CheckInService {
  function stopTestRing(): Promise<void> {
    store.dispatch(testRingStopped());
    return runtime.runCycle();
  }

  return {
    async answerCheckIn(sequenceNumber, outcome) {
      if (sequenceNumber === TEST_RING_SEQUENCE_NUMBER) {
        return stopTestRing();
      }
      const reason = selectSafety(store.getState())?.pendingCheckIn?.reason;
      return runtime.submitCommand({
        type: 'checkIn',
        outcome,
        sequenceNumber,
        reason,
      });
    },
    dismissMissedCheckIn() {
      store.dispatch(missedCheckInDismissed());
    },
    startTestRing() {
      store.dispatch(
        testRingStarted(serverClock.getTimeMs() + TEST_RING_DURATION_MS),
      );
      return runtime.runCycle();
    },
    stopTestRing,
  };
}
