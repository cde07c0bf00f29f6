import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import type { DeliveryState } from './outbox.types.ts';

/**
 * Locks journeys, then recipients, then messages. A journey command takes its
 * locks in the same order, so the two cannot deadlock.
 */
export async function lockMessages(
  transaction: Database,
  messageIds: string[],
): Promise<DeliveryState[]> {
  const messages = transaction
    .selectFrom('outboundMessages')
    .where('id', '=', sql<string>`any(${messageIds})`);
  await transaction
    .selectFrom('journeys')
    .select('id')
    .where('id', 'in', messages.select('journeyId'))
    .orderBy('id')
    .forKeyShare()
    .execute();
  await transaction
    .selectFrom('journeyRecipients')
    .select('id')
    .where('id', 'in', messages.select('recipientId'))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return messages
    .select([
      'id',
      'recipientId',
      'kind',
      'channel',
      'status',
      'providerId',
      'error',
      'attemptCount',
      'nextAttemptAt',
      'isLeased',
      'isSuperseded',
      'isCancelled',
      'deliveryDeadlineAt',
      'createdAt',
    ])
    .orderBy('sortOrder')
    .forUpdate()
    .execute();
}

export async function saveDeliveryStates(
  transaction: Database,
  states: DeliveryState[],
): Promise<void> {
  await sql`
    update outbound_messages message
    set channel = state.channel, status = state.status, provider_id = state."providerId",
      error = state.error, attempt_count = state."attemptCount", is_leased = state."isLeased",
      next_attempt_at = state."nextAttemptAt", delivery_deadline_at = state."deliveryDeadlineAt"
    from json_to_recordset(${JSON.stringify(states)}) as state (
      id uuid, channel text, status text, "providerId" text, error text, "attemptCount" integer,
      "isLeased" boolean, "nextAttemptAt" timestamptz, "deliveryDeadlineAt" timestamptz
    )
    where message.id = state.id and message.id = any(${states.map(({ id }) => id)})
  `.execute(transaction);
}

export async function moveUnsentMessagesToSms(
  transaction: Database,
  recipientIds: string[],
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('outboundMessages')
    .set({
      channel: 'sms',
      attemptCount: 0,
      nextAttemptAt: now,
      deliveryDeadlineAt: null,
    })
    .where('recipientId', '=', sql<string>`any(${recipientIds})`)
    .where('channel', '=', 'whatsapp')
    .where('nextAttemptAt', 'is not', null)
    .where('isLeased', '=', false)
    .execute();
}

export function listUndeliveredAlerts(
  database: Database,
  now: Date,
  limit: number,
): Promise<{ id: string }[]> {
  return database
    .selectFrom('outboundMessages')
    .select('id')
    .where('deliveryDeadlineAt', '<=', now)
    .orderBy('deliveryDeadlineAt')
    .limit(limit)
    .execute();
}
