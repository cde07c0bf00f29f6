import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table outbound_messages (
      id uuid primary key default gen_random_uuid(),
      sort_order bigint not null generated always as identity,
      journey_id uuid references journeys on delete set null,
      -- No foreign key: it still orders the messages that outlive their journey.
      recipient_id uuid,
      phone_e164 text not null,
      channel text not null check (channel in ('whatsapp', 'sms')),
      kind text not null,
      text text not null,
      template jsonb,
      status text not null default 'queued',
      provider_id text,
      error text,
      attempt_count integer not null default 0,
      -- When to send, or when the lease expires. Null once nothing is left to send.
      next_attempt_at timestamptz,
      is_leased boolean not null default false,
      -- The recipient has a later message.
      is_superseded boolean not null default false,
      -- Cancelled while leased: the current attempt is the last.
      is_cancelled boolean not null default false,
      -- When an undelivered WhatsApp alert counts as failed.
      delivery_deadline_at timestamptz,
      created_at timestamptz not null
    ) with (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 10000);
    create index outbound_messages_unsent
      on outbound_messages (channel, (kind <> 'alert'), next_attempt_at, sort_order)
      where next_attempt_at is not null;
    create index outbound_messages_delivery_deadline_at
      on outbound_messages (delivery_deadline_at) where delivery_deadline_at is not null;
    create index outbound_messages_recipient_id on outbound_messages (recipient_id, sort_order);
    create index outbound_messages_journey_id on outbound_messages (journey_id);
    create index outbound_messages_created_at on outbound_messages (created_at);

    -- A message without a journey is erased as soon as nothing is left to send,
    -- whichever of the two happens last: the deletion or the dispatch. A request
    -- for help stays until its delivery deadline, since it may still need its SMS.
    create function erase_outbound_message() returns trigger language plpgsql as $$
    begin
      delete from outbound_messages where id = new.id;
      return null;
    end $$;
    create trigger erase_outbound_message after update on outbound_messages
      for each row when (
        new.journey_id is null and new.next_attempt_at is null
        and (new.delivery_deadline_at is null or new.is_superseded)
      )
      execute function erase_outbound_message();

    -- The wa_id and user_id values under which WhatsApp reports a recipient's replies.
    create table whatsapp_aliases (
      alias text not null,
      recipient_id uuid not null references journey_recipients on delete cascade,
      primary key (alias, recipient_id)
    );
    create index whatsapp_aliases_recipient_id on whatsapp_aliases (recipient_id);
  `.execute(database);
}

export async function down(database: Kysely<unknown>): Promise<void> {
  await sql`
    drop table whatsapp_aliases, outbound_messages;
    drop function erase_outbound_message;
  `.execute(database);
}
