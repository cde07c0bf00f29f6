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

export interface NewMessage {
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
  const recipients = await updateLastMessages(
    transaction,
    [...lastMessages].map(([recipientId, { content }]) => ({
      recipientId,
      kind: content.kind,
      status: 'queued',
    })),
  );
  const fallbackRecipientIds = new Set(
    recipients.filter(row => row.hasSmsFallback).map(row => row.id),
  );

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

  const rows = messages.map((message): NewMessageRow => {
    const { journeyId, recipientId, phoneE164, content } = message;
    const channel = fallbackRecipientIds.has(recipientId)
      ? 'sms'
      : message.channel;
    const hasDeadline = channel === 'whatsapp' && isRequestForHelp(content);
    return {
      journeyId,
      recipientId,
      phoneE164,
      channel,
      kind: content.kind,
      ...renderMessage(content),
      isSuperseded: lastMessages.get(recipientId) !== message,
      deliveryDeadlineAt: hasDeadline
        ? (inheritedDeadlines.get(recipientId) ?? newDeadline)
        : null,
    };
  });
  await insertMessages(transaction, rows, now);
}
