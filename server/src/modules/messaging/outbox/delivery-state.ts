import { addMilliseconds } from '../../../clock.ts';
import { DAY_MS, type RecipientStatus } from '../../../domain/index.ts';
import type { DeliveryReport, DeliveryState } from './outbox.types.ts';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;
/** Applies to WhatsApp, which has a fallback, and to automatic replies. */
const MAX_ATTEMPT_COUNT = 3;
/** A message states a time but no date, so an older one would mislead. */
const MESSAGE_LIFETIME_MS = DAY_MS;

/** A status is only ever replaced by one of a higher rank. */
const STATUS_RANKS: Record<RecipientStatus, number> = {
  queued: 0,
  sent: 1,
  failed: 2,
  optedOut: 2,
  delivered: 3,
};

/** Records `status` and stops further attempts. */
function finishSending(
  message: DeliveryState,
  status: RecipientStatus,
): DeliveryState {
  const isAwaitingDelivery = status === 'queued' || status === 'sent';
  return {
    ...message,
    status,
    nextAttemptAt: null,
    isLeased: false,
    deliveryDeadlineAt: isAwaitingDelivery ? message.deliveryDeadlineAt : null,
  };
}

function isObsolete(message: DeliveryState, now: Date): boolean {
  return (
    message.isCancelled ||
    now >= addMilliseconds(message.createdAt, MESSAGE_LIFETIME_MS)
  );
}

function canFallBackToSms(message: DeliveryState, now: Date): boolean {
  // Once the provider has accepted a message, later ones no longer wait for it.
  // An SMS could then deliver an alert after its resolution, or the reverse.
  const wouldBreakOrder =
    message.isSuperseded &&
    message.nextAttemptAt === null &&
    message.kind !== 'start';
  return (
    message.channel === 'whatsapp' &&
    message.kind !== 'reply' &&
    !isObsolete(message, now) &&
    !wouldBreakOrder
  );
}

function applyFailure(message: DeliveryState, now: Date): DeliveryState {
  const failedMessage = finishSending(message, 'failed');
  return canFallBackToSms(message, now)
    ? {
        ...failedMessage,
        channel: 'sms',
        status: 'queued',
        providerId: null,
        attemptCount: 0,
        nextAttemptAt: now,
      }
    : failedMessage;
}

function canRetry(message: DeliveryState, now: Date): boolean {
  const hasAttemptLimit =
    message.channel === 'whatsapp' || message.kind === 'reply';
  return (
    !isObsolete(message, now) &&
    (!hasAttemptLimit || message.attemptCount < MAX_ATTEMPT_COUNT)
  );
}

function applyTransientFailure(
  message: DeliveryState,
  now: Date,
): DeliveryState {
  if (!canRetry(message, now)) {
    return applyFailure(message, now);
  }
  const retryDelayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (message.attemptCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return {
    ...message,
    isLeased: false,
    nextAttemptAt: addMilliseconds(now, retryDelayMs),
  };
}

/** Returns the state after `report`. Reports may arrive early, late, twice or out of order. */
export function applyDeliveryReport(
  message: DeliveryState,
  report: DeliveryReport,
  now: Date,
): DeliveryState {
  if (report.channel !== message.channel && report.status !== 'delivered') {
    return message;
  }
  if (report.status === 'transientFailure') {
    const holdsLease =
      message.isLeased && message.attemptCount === report.attemptCount;
    return holdsLease
      ? applyTransientFailure({ ...message, error: report.error }, now)
      : message;
  }
  if (STATUS_RANKS[report.status] < STATUS_RANKS[message.status]) {
    return message;
  }
  switch (report.status) {
    case 'failed':
      return applyFailure({ ...message, error: report.error }, now);
    case 'optedOut':
      return finishSending(message, 'optedOut');
    default:
      return {
        ...finishSending(message, report.status),
        providerId: report.providerId ?? message.providerId,
      };
  }
}
