import type { CheckInNotifier } from '../../src/core/interfaces/check-in-notifier.interface';
import type { Simulator } from '../simulator/simulator';

/** Keeps the notifications in the simulator's state, which the panel displays. */
export function createFakeCheckInNotifier({
  store,
  clock,
  notificationActions,
}: Simulator): CheckInNotifier {
  return {
    startRing: async ring => store.update({ ring, clockSpeed: 1 }),
    stopRing: async () => store.update({ ring: null }),
    showSharingNotice: async sharingNotice => store.update({ sharingNotice }),
    hideSharingNotice: async () => store.update({ sharingNotice: null }),
    showJourneyUpdate: async journeyUpdate => store.update({ journeyUpdate }),
    scheduleNoSignalWarning: async (content, delayMs) =>
      store.update({
        noSignalWarning: { ...content, dueAtMs: clock.getTimeMs() + delayMs },
      }),
    cancelNoSignalWarning: async () => store.update({ noSignalWarning: null }),
    onAction: notificationActions.subscribe,
  };
}
