import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Every upload rewrites its journey's row. An upload changes no indexed
    -- column and each page keeps free space, so that the update is HOT.
    create table journeys (
      id uuid primary key,
      sort_order bigint not null generated always as identity,
      user_id uuid not null references users on delete cascade,
      -- Incremented by every write. A batched upload is conditional on it.
      version integer not null default 0,
      state text not null
        check (state in ('active', 'checkInPending', 'escalated', 'arrived', 'cancelled')),
      mode text not null check (mode in ('walk', 'rideHail', 'taxi', 'transit')),
      -- The C collation compares bytes, which makes a token's index lookup cheaper.
      share_token text collate "C" not null unique,
      time_zone text not null,
      destination_label text not null,
      -- Null once the journey's position data has expired.
      destination json,
      vehicle json,
      route_version integer not null,
      distance_m double precision not null,
      duration_s double precision not null,
      -- The distance travelled on the routes before the current one.
      prior_distance_m double precision not null default 0,
      -- Set from an answer given off the route until the new route is stored.
      reroute_origin json,
      -- json, not jsonb: these are only read and written whole.
      safety json not null,
      detection json not null,
      progress json not null,
      -- The JSON that a share link shows, derived by every write so that a poll parses nothing.
      share_state text not null default '{"state":"ended"}',
      battery_level double precision,
      last_signal_at timestamptz not null,
      alert_resolved_at timestamptz,
      is_arrival_automatic boolean not null default false,
      check_in_deadline_at timestamptz,
      -- Uploads only move last_signal_at. The monitor extends this when it is due.
      signal_deadline_at timestamptz,
      selfie_deadline_at timestamptz,
      started_at timestamptz not null,
      ended_at timestamptz,
      check ((ended_at is null) = (state in ('active', 'checkInPending', 'escalated')))
    ) with (fillfactor = 70);
    create unique index journeys_open_user_id on journeys (user_id) where ended_at is null;
    create index journeys_user_id on journeys (user_id, started_at, sort_order);
    create index journeys_check_in_deadline_at
      on journeys (check_in_deadline_at) where check_in_deadline_at is not null;
    create index journeys_signal_deadline_at
      on journeys (signal_deadline_at) where signal_deadline_at is not null;
    create index journeys_selfie_deadline_at
      on journeys (selfie_deadline_at) where selfie_deadline_at is not null;

    -- Rows are never updated, so that a process can cache them.
    create table journey_routes (
      journey_id uuid not null references journeys on delete cascade,
      route_version integer not null,
      -- An encoded polyline of precision 6; empty when there is no route.
      polyline text not null,
      primary key (journey_id, route_version)
    );

    create table location_points (
      journey_id uuid not null references journeys on delete cascade,
      recorded_at timestamptz not null,
      lat double precision not null,
      lng double precision not null,
      accuracy_m double precision not null,
      speed_mps double precision,
      primary key (journey_id, recorded_at)
    );

    create table journey_recipients (
      id uuid primary key default gen_random_uuid(),
      sort_order bigint not null generated always as identity,
      journey_id uuid not null references journeys on delete cascade,
      trusted_person_id uuid references trusted_people on delete set null,
      name text not null,
      phone_e164 text not null,
      channel text not null check (channel in ('whatsapp', 'sms')),
      share_token text collate "C" not null unique,
      last_message_kind text not null default 'start',
      last_message_status text not null default 'queued',
      has_sms_fallback boolean not null default false,
      revoked_at timestamptz
    ) with (fillfactor = 80);
    create index journey_recipients_journey_id on journey_recipients (journey_id, sort_order);
    create index journey_recipients_trusted_person_id on journey_recipients (trusted_person_id);

    create table journey_events (
      id uuid primary key default gen_random_uuid(),
      sort_order bigint not null generated always as identity,
      journey_id uuid not null references journeys on delete cascade,
      type text not null,
      at timestamptz not null,
      lat double precision,
      lng double precision,
      details jsonb not null default '{}'
    );
    create index journey_events_journey_id on journey_events (journey_id);

    create table selfies (
      journey_id uuid primary key references journeys on delete cascade,
      token text not null unique,
      image bytea not null,
      expires_at timestamptz not null
    );
    create index selfies_expires_at on selfies (expires_at);
  `.execute(database);
}

export async function down(database: Kysely<unknown>): Promise<void> {
  await sql`
    drop table selfies, journey_events, journey_recipients, location_points, journey_routes, journeys
  `.execute(database);
}
