import type { AlertCause } from '../../../core/domain';
import { createStableSelector } from '../../../store/stable-selector';
import type { Arrival } from './journey-record';
import { selectJourneyRecord, selectSafety } from './journey.selector';
import { isAlertCommand, type QueuedCommand } from './queued-command';

/** `sent` only once the server confirms. `delayed` is unsent after 5 s: offer the phone's own SMS. */
export type Delivery = 'sending' | 'delayed' | 'sent';

export interface AlertView {
  cause: AlertCause;
  occurredAt: string;
  /** `rejected` is final: the journey had ended, or the server refused the alert. */
  delivery: Delivery | 'rejected';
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

export const selectAlert = createStableSelector(
  [selectJourneyRecord, selectSafety],
  (record, safety): AlertView | null => {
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
      delivery: getDelivery(record.commands.filter(isAlertCommand)),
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
