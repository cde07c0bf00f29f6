import {
  type CheckInRing,
  TEST_RING_SEQUENCE_NUMBER,
} from '../../../core/interfaces/check-in-notifier.interface';
import type { RootState } from '../../../store';
import { createStableSelector } from '../../../store/stable-selector.util';
import type { JourneyContext } from '../../journey/services/journey-context.interface';
import {
  createStateEffect,
  type StateEffect,
} from '../../journey/services/state-effect.service';
import { selectJourney } from '../../journey/store/journey.selector';
import { selectRingingCheckIn } from '../store/check-in.selector';
import { CHECK_IN_QUESTION, describeReason } from '../utils/check-in-text.util';

type Ring = Omit<CheckInRing, 'timeoutMs'> & { deadlineAtMs: number };

/** A real check-in takes precedence over the test ring. */
const selectRing = createStableSelector(
  [
    selectRingingCheckIn,
    selectJourney,
    ({ testRing }: RootState) => testRing.deadlineAtMs,
  ],
  (checkIn, journey, testDeadlineAtMs): Ring | null => {
    if (checkIn) {
      const { sequenceNumber, reason, deadlineAtMs } = checkIn;
      return {
        sequenceNumber,
        deadlineAtMs,
        title: CHECK_IN_QUESTION,
        body: `${describeReason(reason, journey?.mode)} If you don't answer, we'll alert your people.`,
      };
    }
    if (testDeadlineAtMs === null) {
      return null;
    }
    return {
      sequenceNumber: TEST_RING_SEQUENCE_NUMBER,
      deadlineAtMs: testDeadlineAtMs,
      title: 'This is a test',
      body: 'A check-in sounds like this. Nobody will be alerted.',
    };
  },
);

/** Keyed by the sequence number, so a check-in that both sides open rings once. */
export function createRingEffect(context: JourneyContext): StateEffect {
  const { store, serverClock, adapters } = context;
  return createStateEffect(
    context,
    state => selectRing(state)?.sequenceNumber ?? null,
    async () => {
      const ring = selectRing(store.getState());
      if (!ring) {
        return adapters.checkInNotifier.stopRing();
      }
      const { deadlineAtMs, ...content } = ring;
      // The notification library rejects a timeout of 0.
      return adapters.checkInNotifier.startRing({
        ...content,
        timeoutMs: Math.max(1, deadlineAtMs - serverClock.getTimeMs()),
      });
    },
  );
}
