import type { AlertCause } from '../../../core/domain';
import { createStableSelector } from '../../../store/stable-selector.util';
import type { Arrival, JourneyRecord } from './journey-record.model';
import {
  selectHasEveryRecipientFailed,
  selectJourneyRecord,
  selectSafety,
} from './journey.selector';
import { isAlertCommand, type QueuedCommand } from './queued-command.model';

/** An alert that the server has held for this long counts as `delayed` again. */
const MAX_ALERT_QUEUE_DURATION_MS = 10_000;

/** `sent` only once the server confirms. `delayed` is unsent after 5 s: offer the phone's own SMS. */
export type Delivery = 'sending' | 'delayed' | 'sent';

export interface AlertView {
  cause: AlertCause;
  occurredAt: string;
  /**
   * `failed`: no recipient's message can be delivered.
   * `rejected`: the journey had ended, or the server refused the alert.
   */
  delivery: Delivery | 'failed' | 'rejected';
}

/** The recipients are told once `delivery` is `sent` and `isAwaitingSelfie` is false. */
export interface ArrivalView extends Arrival {
  delivery: Delivery;
}

function getDelivery(unsentCommands: QueuedCommand[]): Delivery {
  if (unsentCommands.length === 0) {
    return 'sent';
  }
  return unsentCommands.some(command => command.isDelayed)
    ? 'delayed'
    : 'sending';
}

function getAlertDelivery(
  { commands, confirmed }: JourneyRecord,
  hasEveryRecipientFailed: boolean,
): AlertView['delivery'] {
  const delivery = getDelivery(commands.filter(isAlertCommand));
  if (delivery !== 'sent') {
    return delivery;
  }
  if (hasEveryRecipientFailed) {
    return 'failed';
  }
  const queueDurationMs = confirmed.alertQueueInterval?.durationMs ?? 0;
  return queueDurationMs >= MAX_ALERT_QUEUE_DURATION_MS ? 'delayed' : 'sent';
}

export const selectAlert = createStableSelector(
  [selectJourneyRecord, selectSafety, selectHasEveryRecipientFailed],
  (record, safety, hasEveryRecipientFailed): AlertView | null => {
    if (record?.rejectedAlert) {
      return { ...record.rejectedAlert, delivery: 'rejected' };
    }
    if (!record || !safety?.alert) {
      return null;
    }
    const { cause, occurredAt } = safety.alert;
    return {
      cause,
      occurredAt,
      delivery: getAlertDelivery(record, hasEveryRecipientFailed),
    };
  },
);

export const selectArrival = createStableSelector(
  [selectJourneyRecord, selectSafety],
  (record, safety): ArrivalView | null => {
    if (!record || safety?.state !== 'arrived') {
      return null;
    }
    const { arrival } = record.confirmed;
    const unsentCommands = record.commands.filter(
      command => command.type === 'arrive',
    );
    const latestCommand = unsentCommands.at(-1);
    if (!latestCommand || arrival?.isAwaitingSelfie === false) {
      return arrival && { ...arrival, delivery: 'sent' };
    }
    const { occurredAt, isAutomatic } = arrival ?? latestCommand;
    return {
      occurredAt,
      isAutomatic,
      isAwaitingSelfie: latestCommand.awaitSelfie,
      delivery: getDelivery(unsentCommands),
    };
  },
);
