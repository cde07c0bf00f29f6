import { addMilliseconds } from '../../../clock.ts';
import type { Database } from '../../../database/connection.ts';
import {
  type Channel,
  type MessageContent,
  renderMessage,
} from '../../../domain/index.ts';
import {
  cancelUnsentResolutions,
  insertMessages,
  type NewMessageRow,
  supersedeMessages,
} from './outbox.repository.ts';
import { updateLastMessages } from './recipient-status.repository.ts';

const WHATSAPP_ALERT_DELIVERY_TIMEOUT_MS = 30_000;

interface NewMessage {
  journeyId: string;
  recipientId: string;
  phoneE164: string;
  /** The recipient's own channel. SMS replaces it after a fallback. */
  channel: Channel;
  content: MessageContent;
}

/** An `ended` message supersedes an unresolved alert, so it needs that alert's fallback. */
function isRequestForHelp(content: MessageContent): boolean {
  return (
    content.kind === 'alert' ||
    (content.kind === 'ended' && content.hasUnresolvedAlert)
  );
}

/** Shows each of `lastMessages` as queued, and returns the ids of the recipients with an SMS fallback. */
async function markMessagesQueued(
  transaction: Database,
  lastMessages: NewMessage[],
): Promise<Set<string>> {
  const recipients = await updateLastMessages(
    transaction,
    lastMessages.map(({ recipientId, content }) => ({
      recipientId,
      kind: content.kind,
      status: 'queued',
    })),
  );
  return new Set(
    recipients.filter(row => row.hasSmsFallback).map(row => row.id),
  );
}

function buildMessageRow(
  { journeyId, recipientId, phoneE164, channel, content }: NewMessage,
  options: { hasSmsFallback: boolean; isSuperseded: boolean; deadlineAt: Date },
): NewMessageRow {
  const activeChannel = options.hasSmsFallback ? 'sms' : channel;
  const hasDeadline = activeChannel === 'whatsapp' && isRequestForHelp(content);
  return {
    journeyId,
    recipientId,
    phoneE164,
    channel: activeChannel,
    kind: content.kind,
    ...renderMessage(content),
    isSuperseded: options.isSuperseded,
    deliveryDeadlineAt: hasDeadline ? options.deadlineAt : null,
  };
}

/**
 * Adds `messages` to the outbox, in order. `transaction` must hold the
 * `FOR UPDATE` lock of each message's journey, or have inserted that journey.
 */
export async function enqueueMessages(
  transaction: Database,
  messages: NewMessage[],
  now: Date,
): Promise<void> {
  if (messages.length === 0) {
    return;
  }
  const lastMessages = new Map(
    messages.map(message => [message.recipientId, message]),
  );
  const fallbackRecipientIds = await markMessagesQueued(transaction, [
    ...lastMessages.values(),
  ]);
  const supersededMessages = await supersedeMessages(transaction, [
    ...lastMessages.keys(),
  ]);
  // An alert inherits the deadline of the undelivered alert that it supersedes.
  // Otherwise a traveller who alerts repeatedly would keep postponing the SMS.
  const inheritedDeadlines = new Map(
    supersededMessages.map(row => [row.recipientId, row.deliveryDeadlineAt]),
  );
  const newDeadline = addMilliseconds(now, WHATSAPP_ALERT_DELIVERY_TIMEOUT_MS);

  const alerts = messages.filter(({ content }) => content.kind === 'alert');
  if (alerts.length > 0) {
    await cancelUnsentResolutions(
      transaction,
      alerts.map(alert => alert.recipientId),
    );
  }

  const rows = messages.map(message =>
    buildMessageRow(message, {
      hasSmsFallback: fallbackRecipientIds.has(message.recipientId),
      isSuperseded: lastMessages.get(message.recipientId) !== message,
      deadlineAt: inheritedDeadlines.get(message.recipientId) ?? newDeadline,
    }),
  );
  await insertMessages(transaction, rows, now);
}
