import { sql } from 'kysely';
import type { Database } from '../../src/database/connection.ts';
import type { Channel } from '../../src/domain/index.ts';

export interface RecipientRow {
  id: string;
  journeyId: string;
  phoneE164: string;
  channel: Channel;
}

/** Inserts a user and an ended journey with one recipient per number, and no message. */
export async function insertRecipients(
  database: Database,
  channel: Channel,
  phoneNumbers: string[],
) {
  const { rows } = await sql<RecipientRow>`
    with traveller as (
      insert into users (phone_e164, created_at) values (gen_random_uuid(), 'epoch') returning id
    ), journey as (
      insert into journeys (
        id, user_id, state, mode, share_token, time_zone, destination_label, route_version,
        distance_m, duration_s, safety, detection, progress, last_signal_at, started_at, ended_at
      )
      select gen_random_uuid(), id, 'arrived', 'walk', gen_random_uuid(), 'UTC', 'Home', 1,
        0, 0, '{}', '{}', '{}', 'epoch', 'epoch', 'epoch'
      from traveller
      returning id
    )
    insert into journey_recipients (journey_id, name, phone_e164, channel, share_token)
    select id, 'Sam', unnest(${phoneNumbers}::text[]), ${channel}, gen_random_uuid() from journey
    returning id, journey_id, phone_e164, channel
  `.execute(database);
  return rows;
}
