import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create index journeys_with_positions on journeys (started_at) where destination is not null;
    create index sign_in_codes_expires_at on sign_in_codes (expires_at);
    create index rate_limits_expires_at on rate_limits (expires_at);
  `.execute(database);
}

export async function down(database: Kysely<unknown>): Promise<void> {
  await sql`
    drop index journeys_with_positions, sign_in_codes_expires_at, rate_limits_expires_at
  `.execute(database);
}
