import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      phone_e164 text not null unique,
      display_name text not null default '',
      home_place jsonb,
      selfie_default boolean not null default false,
      disclaimer_accepted_at timestamptz,
      created_at timestamptz not null
    );

    create table sessions (
      token_hash text collate "C" primary key,
      user_id uuid not null references users on delete cascade,
      created_at timestamptz not null
    );
    create index sessions_user_id on sessions (user_id);

    create table sign_in_codes (
      phone_e164 text primary key,
      code_hash text not null,
      salt text not null,
      try_count integer not null,
      expires_at timestamptz not null
    );

    create table trusted_people (
      id uuid primary key default gen_random_uuid(),
      sort_order bigint not null generated always as identity,
      user_id uuid not null references users on delete cascade,
      name text not null,
      phone_e164 text not null,
      channel text not null check (channel in ('whatsapp', 'sms')),
      created_at timestamptz not null,
      unique (user_id, phone_e164)
    );

    create table opt_outs (
      phone_e164 text primary key,
      is_opted_out boolean not null,
      changed_at timestamptz not null
    );

    create table rate_limits (
      name text not null,
      subject text not null,
      use_count integer not null,
      expires_at timestamptz not null,
      primary key (subject, name)
    );
  `.execute(database);
}

export async function down(database: Kysely<unknown>): Promise<void> {
  await sql`
    drop table rate_limits, opt_outs, trusted_people, sign_in_codes, sessions, users
  `.execute(database);
}
