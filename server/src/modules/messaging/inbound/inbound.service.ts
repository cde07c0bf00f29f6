import type { ServerContext } from '../../../context.ts';
import type { Database } from '../../../database/connection.ts';
import {
  type Channel,
  DAY_MS,
  getPhoneNumberSpellings,
  REPLY_TEXTS,
} from '../../../domain/index.ts';
import { tryConsumeRateLimit } from '../../rate-limits/rate-limit.repository.ts';
import { insertMessages } from '../outbox/outbox.repository.ts';
import { listAliasedPhoneNumbers } from '../whatsapp/whatsapp-alias.repository.ts';
import { type Keyword, parseKeyword } from './keyword.ts';
import { saveOptOuts } from './opt-out.repository.ts';

/** Excludes short codes and alphanumeric senders. */
const SENDER_PATTERN = /^(?:\+|00)?([1-9]\d{7,14})$/;
/** Meta repeats a webhook for up to 7 days. */
const MESSAGE_ID_LIMIT = {
  name: 'inboundMessageIds',
  windowMs: 8 * DAY_MS,
  maxUseCount: 1,
};
const AUTOMATIC_REPLY_LIMIT = {
  name: 'automaticReplies',
  windowMs: DAY_MS,
  maxUseCount: 1,
};
/** Ends a loop with an auto-responder. A keyword past the limit still takes effect. */
const KEYWORD_REPLY_LIMIT = {
  name: 'keywordReplies',
  windowMs: DAY_MS,
  maxUseCount: 20,
};

export interface InboundMessage {
  channel: Channel;
  text: string;
  /** The sender's number, with or without `+`. WhatsApp can omit it. */
  from?: string;
  whatsAppUserId?: string;
  /** The provider's id, which stays the same when a webhook is repeated. */
  id?: string;
  sentAt?: Date;
}

async function listSenderNumbers(
  database: Database,
  { from, whatsAppUserId }: InboundMessage,
): Promise<string[]> {
  const digits = from?.match(SENDER_PATTERN)?.[1];
  const ownNumbers = digits ? getPhoneNumberSpellings(`+${digits}`) : [];
  const aliases = whatsAppUserId ? [...ownNumbers, whatsAppUserId] : ownNumbers;
  const aliasedNumbers = await listAliasedPhoneNumbers(database, aliases);
  return [...new Set([...ownNumbers, ...aliasedNumbers])];
}

/** Returns false when the message's id was recorded before. */
async function recordMessageId(
  transaction: Database,
  { id, channel }: InboundMessage,
  now: Date,
): Promise<boolean> {
  return (
    !id ||
    tryConsumeRateLimit(transaction, MESSAGE_ID_LIMIT, `${channel} ${id}`, now)
  );
}

async function enqueueReply(
  database: Database,
  phoneE164: string,
  channel: Channel,
  keyword: Keyword,
  now: Date,
): Promise<void> {
  const limit =
    keyword === 'other' ? AUTOMATIC_REPLY_LIMIT : KEYWORD_REPLY_LIMIT;
  if (!(await tryConsumeRateLimit(database, limit, phoneE164, now))) {
    return;
  }
  await insertMessages(
    database,
    [
      {
        journeyId: null,
        recipientId: null,
        phoneE164,
        channel,
        kind: 'reply',
        text: REPLY_TEXTS[keyword],
        template: null,
        isSuperseded: false,
        deliveryDeadlineAt: null,
      },
    ],
    now,
  );
}

/** Applies STOP or START, and enqueues the reply. The inbound text is not stored. */
export async function processInboundMessage(
  { database, clock }: ServerContext,
  message: InboundMessage,
): Promise<void> {
  const now = clock.getCurrentTime();
  const { channel, sentAt } = message;
  const keyword = parseKeyword(message.text);
  const phoneNumbers = await listSenderNumbers(database, message);
  const [replyNumber] = phoneNumbers;
  if (!replyNumber) {
    return;
  }
  await database.transaction().execute(async transaction => {
    if (!(await recordMessageId(transaction, message, now))) {
      return;
    }
    if (keyword === 'stop' || keyword === 'start') {
      const changedAt = sentAt && sentAt < now ? sentAt : now;
      const isLatestChange = await saveOptOuts(
        transaction,
        phoneNumbers,
        keyword === 'stop',
        changedAt,
      );
      if (!isLatestChange) {
        return;
      }
    }
    await enqueueReply(transaction, replyNumber, channel, keyword, now);
  });
}
