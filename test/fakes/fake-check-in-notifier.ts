import type {
  CheckInNotifier,
  CheckInRing,
  NotificationAction,
  NotificationContent,
} from '../../src/core/interfaces/check-in-notifier.interface';
import { createListenerSet } from '../../src/core/utils/listener-set.util';

export interface FakeCheckInNotifier extends CheckInNotifier {
  activeRing: CheckInRing | null;
  startedRings: CheckInRing[];
  sharingNotice: NotificationContent | null;
  journeyUpdates: NotificationContent[];
  noSignalWarning: (NotificationContent & { delayMs: number }) | null;
  /** Presses a notification's button and waits for the listeners. */
  emitAction(action: NotificationAction): Promise<void>;
}

export function createFakeCheckInNotifier(): FakeCheckInNotifier {
  const actionListeners = createListenerSet<NotificationAction>();
  const notifier: FakeCheckInNotifier = {
    activeRing: null,
    startedRings: [],
    sharingNotice: null,
    journeyUpdates: [],
    noSignalWarning: null,
    onAction: actionListeners.subscribe,
    emitAction: actionListeners.emitEvent,
    async startRing(ring) {
      notifier.activeRing = ring;
      notifier.startedRings.push(ring);
    },
    async stopRing() {
      notifier.activeRing = null;
    },
    async showSharingNotice(content) {
      notifier.sharingNotice = content;
    },
    async hideSharingNotice() {
      notifier.sharingNotice = null;
    },
    async showJourneyUpdate(content) {
      notifier.journeyUpdates.push(content);
    },
    async scheduleNoSignalWarning(content, delayMs) {
      notifier.noSignalWarning = { ...content, delayMs };
    },
    async cancelNoSignalWarning() {
      notifier.noSignalWarning = null;
    },
  };
  return notifier;
}
