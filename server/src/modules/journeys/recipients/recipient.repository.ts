import type { Database } from '../../../database/connection.ts';
import type { Channel } from '../../../domain/index.ts';
import { generateToken } from '../../../tokens.ts';
import type { TrustedPerson } from '../../trusted-people/trusted-person.schema.ts';
import { lockJourneys } from '../journey.repository.ts';

/** A subquery for the `JourneyRecipient[]` of the enclosing query's `journeys` row. */
export const RECIPIENTS_SQL = `(
  select coalesce(json_agg(recipient), '[]') from (
    select
      id, trusted_person_id as "trustedPersonId", name, phone_e164 as "phoneE164", channel,
      last_message_kind as "lastMessageKind",
      case when is_opted_out then 'optedOut' else last_message_status end as "lastMessageStatus",
      has_sms_fallback as "hasSmsFallback",
      is_opted_out is true as "optedOut",
      revoked_at is not null as revoked
    from journey_recipients left join opt_outs using (phone_e164)
    where journey_id = journeys.id
    order by sort_order
  ) as recipient
)`;

interface RecipientAddress {
  recipientId: string;
  journeyId: string;
  phoneE164: string;
  channel: Channel;
  shareToken: string;
}

export async function insertRecipients(
  transaction: Database,
  journeyId: string,
  trustedPeople: TrustedPerson[],
): Promise<void> {
  const rows = trustedPeople.map(({ id, name, phoneE164, channel }) => ({
    journeyId,
    trustedPersonId: id,
    name,
    phoneE164,
    channel,
    shareToken: generateToken(),
  }));
  await transaction.insertInto('journeyRecipients').values(rows).execute();
}

export function listUnrevokedRecipients(
  database: Database,
  journeyIds: string[],
): Promise<RecipientAddress[]> {
  return database
    .selectFrom('journeyRecipients')
    .select([
      'id as recipientId',
      'journeyId',
      'phoneE164',
      'channel',
      'shareToken',
    ])
    .where('journeyId', 'in', journeyIds)
    .where('revokedAt', 'is', null)
    .orderBy('sortOrder')
    .execute();
}

export async function lockRecipientJourneys(
  transaction: Database,
  trustedPersonId: string,
): Promise<void> {
  const journeyIds = transaction
    .selectFrom('journeyRecipients')
    .select('journeyId')
    .where('trustedPersonId', '=', trustedPersonId);
  await lockJourneys(transaction, builder =>
    builder('journeys.id', 'in', journeyIds),
  );
}

/** Returns the ids of the recipients that it marked. */
export async function markRecipientsRevoked(
  transaction: Database,
  trustedPersonId: string,
  now: Date,
): Promise<string[]> {
  const recipients = await transaction
    .updateTable('journeyRecipients')
    .set({ revokedAt: now })
    .where('trustedPersonId', '=', trustedPersonId)
    .where('revokedAt', 'is', null)
    .returning('id')
    .execute();
  return recipients.map(({ id }) => id);
}
