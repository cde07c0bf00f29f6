import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import type { Channel, RecipientStatus } from '../../../domain/index.ts';
import type { OutboxKind } from './outbox.types.ts';

export async function updateLastMessages(
  transaction: Database,
  messages: {
    recipientId: string;
    kind: OutboxKind;
    status: RecipientStatus;
  }[],
): Promise<{ id: string; hasSmsFallback: boolean }[]> {
  const { rows } = await sql<{ id: string; hasSmsFallback: boolean }>`
    update journey_recipients
    set last_message_kind = message.kind, last_message_status = message.status
    from json_to_recordset(${JSON.stringify(messages)})
      as message ("recipientId" uuid, kind text, status text)
    -- The planner cannot count the rows of a JSON array; the list of ids keeps it on the index.
    where id = message."recipientId" and id = any(${messages.map(({ recipientId }) => recipientId)})
    returning id, has_sms_fallback
  `.execute(transaction);
  return rows;
}

export async function markSmsFallback(
  transaction: Database,
  recipientIds: string[],
): Promise<void> {
  await transaction
    .updateTable('journeyRecipients')
    .set({ hasSmsFallback: true })
    .where('id', '=', sql<string>`any(${recipientIds})`)
    .execute();
}

export async function insertMessageFailedEvents(
  transaction: Database,
  failures: { recipientId: string; kind: OutboxKind; channel: Channel }[],
  now: Date,
): Promise<void> {
  await sql`
    insert into journey_events (journey_id, type, at, details)
    select recipient.journey_id, 'messageFailed', ${now}, jsonb_build_object(
      'recipientName', recipient.name, 'channel', failure.channel, 'messageKind', failure.kind
    )
    from json_to_recordset(${JSON.stringify(failures)})
      as failure ("recipientId" uuid, kind text, channel text)
    join journey_recipients recipient on recipient.id = failure."recipientId"
  `.execute(transaction);
}
