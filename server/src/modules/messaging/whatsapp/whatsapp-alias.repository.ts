import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';

export interface WhatsAppAlias {
  alias: string;
  recipientId: string;
}

/** Skips recipients whose journey has been deleted. */
export async function insertAliases(
  database: Database,
  aliases: WhatsAppAlias[],
): Promise<void> {
  await sql`
    insert into whatsapp_aliases (alias, recipient_id)
    select alias, recipient.id
    from json_to_recordset(${JSON.stringify(aliases)}) as (alias text, "recipientId" uuid)
    join journey_recipients recipient on recipient.id = "recipientId"
    on conflict do nothing
  `.execute(database);
}

export async function listAliasedPhoneNumbers(
  database: Database,
  aliases: string[],
): Promise<string[]> {
  const rows = await database
    .selectFrom('whatsappAliases')
    .innerJoin('journeyRecipients', 'journeyRecipients.id', 'recipientId')
    .select('phoneE164')
    .distinct()
    .where('alias', '=', sql<string>`any(${aliases})`)
    .execute();
  return rows.map(row => row.phoneE164);
}
