import type { Unsubscribe } from './subscription.interface';

/** The ring that Settings plays. No check-in screen covers the app during it. */
export const TEST_RING_SEQUENCE_NUMBER = 0;

export interface NotificationContent {
  title: string;
  body: string;
}

export interface CheckInRing extends NotificationContent {
  /** Returned with the answer. */
  sequenceNumber: number;
  /** The operating system stops the sound after this duration. */
  timeoutMs: number;
}

export type NotificationAction =
  | { type: 'checkInAnswer'; outcome: 'ok' | 'help'; sequenceNumber: number }
  | { type: 'manualAlert' };

export interface CheckInNotifier {
  /** Replaces the current ring. */
  startRing(ring: CheckInRing): Promise<void>;
  stopRing(): Promise<void>;
  /** Shows or updates the ongoing notice, with its "Alert my people" action. */
  showSharingNotice(content: NotificationContent): Promise<void>;
  hideSharingNotice(): Promise<void>;
  /** Shows one notification with sound, replacing the previous one. */
  showJourneyUpdate(content: NotificationContent): Promise<void>;
  /** Replaces the scheduled warning. It fires even if the process has ended. */
  scheduleNoSignalWarning(
    content: NotificationContent,
    delayMs: number,
  ): Promise<void>;
  cancelNoSignalWarning(): Promise<void>;
  /** A background event stays alive until the promise of `listener` settles. */
  onAction(
    listener: (action: NotificationAction) => Promise<void>,
  ): Unsubscribe;
}
