import { sql } from 'kysely';
import { addMilliseconds } from '../../../clock.ts';
import type { Database } from '../../../database/connection.ts';
import { type Channel, DAY_MS } from '../../../domain/index.ts';
import type { OutgoingMessage } from '../message-sender.ts';
import type {
  DeliveryState,
  OutboxKind,
  OutboxTemplate,
} from './outbox.types.ts';

/** The longest time for which a provider repeats a status report. */
const MESSAGE_RETENTION_MS = 7 * DAY_MS;

export interface NewMessageRow {
  journeyId: string | null;
  recipientId: string | null;
  phoneE164: string;
  channel: Channel;
  kind: OutboxKind;
  text: string;
  template: OutboxTemplate;
  isSuperseded: boolean;
  deliveryDeadlineAt: Date | null;
}

export interface ClaimedMessage extends OutgoingMessage {
  id: string;
  attemptCount: number;
  isCancelled: boolean;
  isOptedOut: boolean;
}

interface ClaimOptions {
  channel: Channel;
  limit: number;
  /** Messages that this process still holds, even if their lease has expired. */
  excludedIds: string[];
  now: Date;
  leaseExpiresAt: Date;
}

export async function insertMessages(
  database: Database,
  rows: NewMessageRow[],
  now: Date,
): Promise<void> {
  await sql`
    insert into outbound_messages (
      journey_id, recipient_id, phone_e164, channel, kind, text, template,
      is_superseded, delivery_deadline_at, next_attempt_at, created_at
    )
    select *, ${now}::timestamptz, ${now}::timestamptz
    from json_to_recordset(${JSON.stringify(rows)}) as (
      "journeyId" uuid, "recipientId" uuid, "phoneE164" text, channel text, kind text,
      text text, template jsonb, "isSuperseded" boolean, "deliveryDeadlineAt" timestamptz
    )
  `.execute(database);
}

/** Marks the latest message of each recipient as superseded, and returns those messages. */
export function supersedeMessages(
  database: Database,
  recipientIds: string[],
): Promise<Pick<DeliveryState, 'recipientId' | 'deliveryDeadlineAt'>[]> {
  return database
    .updateTable('outboundMessages')
    .set({ isSuperseded: true })
    .where('recipientId', '=', sql<string>`any(${recipientIds})`)
    .where('isSuperseded', '=', false)
    .returning(['recipientId', 'deliveryDeadlineAt'])
    .execute();
}

/** A leased message keeps its row, so that the next one waits for the attempt in progress. */
export async function cancelUnsentResolutions(
  database: Database,
  recipientIds: string[],
): Promise<void> {
  const cancelledMessages = await database
    .updateTable('outboundMessages')
    .set({ isCancelled: true })
    .where('recipientId', '=', sql<string>`any(${recipientIds})`)
    .where('kind', '=', 'resolved')
    .where('nextAttemptAt', 'is not', null)
    .returning(['id', 'isLeased'])
    .execute();
  const unleasedIds = cancelledMessages
    .filter(message => !message.isLeased)
    .map(message => message.id);
  if (unleasedIds.length > 0) {
    await database
      .deleteFrom('outboundMessages')
      .where('id', 'in', unleasedIds)
      .execute();
  }
}

/** Also deletes sent messages, so that none of them can still fall back to SMS. */
export async function deleteRecipientMessages(
  database: Database,
  recipientIds: string[],
): Promise<void> {
  await database
    .deleteFrom('outboundMessages')
    .where('recipientId', '=', sql<string>`any(${recipientIds})`)
    .execute();
}

/**
 * Leases due messages, alerts first. A message waits for the unsent earlier
 * messages of its recipient, except that an alert never waits for `start`.
 */
export async function claimMessages(
  database: Database,
  { channel, limit, excludedIds, now, leaseExpiresAt }: ClaimOptions,
): Promise<ClaimedMessage[]> {
  const { rows } = await sql<ClaimedMessage>`
    with claimed as (
      update outbound_messages
      set is_leased = true, next_attempt_at = ${leaseExpiresAt}, attempt_count = attempt_count + 1
      where id = any(array(
        select id from outbound_messages message
        where channel = ${channel} and next_attempt_at <= ${now} and id <> all(${excludedIds})
          -- With NOT EXISTS the planner, which expects an empty outbox, scans
          -- every unsent message for each candidate.
          and 0 = (
            select count(earlier.next_attempt_at) from outbound_messages earlier
            where earlier.recipient_id = message.recipient_id
              and earlier.sort_order < message.sort_order
              and not (earlier.kind = 'start' and message.kind = 'alert')
          )
        order by kind <> 'alert', next_attempt_at, sort_order
        limit ${limit}
        for update skip locked
      ))
      returning *
    )
    select id, phone_e164 as "to", channel, kind, text, template, attempt_count, is_cancelled,
      coalesce(is_opted_out, false) as is_opted_out
    from claimed left join opt_outs using (phone_e164)
    order by kind <> 'alert', sort_order
  `.execute(database);
  return rows;
}

/** Returns the creation time of the oldest alert that no provider has accepted. */
export async function findOldestUnsentAlertTime(
  database: Database,
): Promise<Date | null> {
  const { createdAt } = await database
    .with(
      // Materialized, or the planner would search for the minimum through every finished row.
      cte => cte('unsentAlerts').materialized(),
      query =>
        query
          .selectFrom('outboundMessages')
          .select('createdAt')
          .where('kind', '=', 'alert')
          .where('nextAttemptAt', 'is not', null),
    )
    .selectFrom('unsentAlerts')
    .select(({ fn }) => fn.min<Date | null>('createdAt').as('createdAt'))
    .executeTakeFirstOrThrow();
  return createdAt;
}

/** Deletes up to `limit` finished messages past their retention, and returns their count. */
export async function deleteExpiredMessages(
  database: Database,
  now: Date,
  limit: number,
): Promise<number> {
  const cutoff = addMilliseconds(now, -MESSAGE_RETENTION_MS);
  const { numAffectedRows } = await sql`
    delete from outbound_messages where id = any(array(
      select id from outbound_messages
      where created_at <= ${cutoff} and next_attempt_at is null
      limit ${limit}
      for update skip locked
    ))
  `.execute(database);
  return Number(numAffectedRows);
}
