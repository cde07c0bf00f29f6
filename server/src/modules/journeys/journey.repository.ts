import {
  type Expression,
  type ExpressionBuilder,
  type Insertable,
  type Selectable,
  sql,
  type SqlBool,
} from 'kysely';
import { addMilliseconds } from '../../clock.ts';
import type { Database } from '../../database/connection.ts';
import type { DB, Journeys } from '../../database/schema.generated.ts';
import { NO_SIGNAL_TIMEOUT_MS } from '../../domain/index.ts';
import { ApiError } from '../../errors.ts';
import { buildShareState } from '../share-links/share-state.ts';
import type { JourneyKey } from './journey-key.ts';

export type NewJourney = Insertable<Journeys>;

/** A journey's row and its traveller, without the columns that `updateJourneys` derives. */
export interface StoredJourney extends Omit<
  Selectable<Journeys>,
  'state' | 'checkInDeadlineAt' | 'signalDeadlineAt' | 'shareState'
> {
  travellerName: string;
  travellerPhoneE164: string;
  selfieDefault: boolean;
}

export type JourneyFilter = (
  builder: ExpressionBuilder<DB, 'journeys'>,
) => Expression<SqlBool>;

export function filterByKey({ id, userId }: JourneyKey): JourneyFilter {
  return builder =>
    builder.and({ 'journeys.id': id, 'journeys.userId': userId });
}

export function filterOpenJourney(userId: string): JourneyFilter {
  return builder =>
    builder('journeys.userId', '=', userId).and('journeys.endedAt', 'is', null);
}

export async function hasMatchingJourney(
  database: Database,
  filter: JourneyFilter,
): Promise<boolean> {
  const journey = await database
    .selectFrom('journeys')
    .select('id')
    .where(filter)
    .executeTakeFirst();
  return journey !== undefined;
}

export function hasOpenJourney(
  database: Database,
  userId: string,
): Promise<boolean> {
  return hasMatchingJourney(database, filterOpenJourney(userId));
}

export async function insertJourney(
  transaction: Database,
  journey: NewJourney,
): Promise<void> {
  await transaction
    .insertInto('journeys')
    .values(journey)
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new ApiError('invalidRequest', 'id is already in use.'),
    );
}

/** `FOR UPDATE` in id order, since delivery reports take `FOR KEY SHARE` in that order. */
export function lockJourneys(
  transaction: Database,
  filter: JourneyFilter,
  { skipLocked = false } = {},
): Promise<StoredJourney[]> {
  return transaction
    .selectFrom('journeys')
    .where(filter)
    .innerJoin('users', 'users.id', 'journeys.userId')
    .selectAll('journeys')
    .select([
      'displayName as travellerName',
      'phoneE164 as travellerPhoneE164',
      'selfieDefault',
    ])
    .orderBy('journeys.id')
    .forUpdate('journeys')
    .$if(skipLocked, query => query.skipLocked())
    .execute();
}

export async function lockJourney(
  transaction: Database,
  key: JourneyKey,
): Promise<StoredJourney> {
  const [journey] = await lockJourneys(transaction, filterByKey(key));
  if (!journey) {
    throw new ApiError('notFound');
  }
  return journey;
}

export function getSignalDeadline({
  safety,
  lastSignalAt,
}: StoredJourney): Date | null {
  return safety.state === 'active'
    ? addMilliseconds(lastSignalAt, NO_SIGNAL_TIMEOUT_MS)
    : null;
}

/** Writes the mutable columns of `journeys`, whose rows `transaction` has locked. */
export async function updateJourneys(
  transaction: Database,
  journeys: StoredJourney[],
): Promise<void> {
  const rows = journeys.map(journey => ({
    ...journey,
    signalDeadlineAt: getSignalDeadline(journey),
    shareState: buildShareState(journey),
  }));
  await sql`
    update journeys set
      version = journeys.version + 1,
      state = changed.safety ->> 'state',
      safety = changed.safety,
      detection = changed.detection,
      progress = changed.progress,
      share_state = "shareState",
      vehicle = changed.vehicle,
      route_version = "routeVersion",
      distance_m = "distanceM",
      duration_s = "durationS",
      prior_distance_m = "priorDistanceM",
      reroute_origin = "rerouteOrigin",
      battery_level = "batteryLevel",
      last_signal_at = "lastSignalAt",
      alert_resolved_at = "alertResolvedAt",
      is_arrival_automatic = "isArrivalAutomatic",
      check_in_deadline_at = (changed.safety #>> '{pendingCheckIn,deadlineAt}')::timestamptz,
      signal_deadline_at = "signalDeadlineAt",
      selfie_deadline_at = "selfieDeadlineAt",
      ended_at = "endedAt"
    from json_to_recordset(${JSON.stringify(rows)}) as changed (
      id uuid, safety json, detection json, progress json, vehicle json, "shareState" text,
      "routeVersion" integer, "distanceM" float8, "durationS" float8, "priorDistanceM" float8,
      "rerouteOrigin" json, "batteryLevel" float8, "lastSignalAt" timestamptz,
      "alertResolvedAt" timestamptz, "isArrivalAutomatic" boolean,
      "signalDeadlineAt" timestamptz, "selfieDeadlineAt" timestamptz, "endedAt" timestamptz
    )
    -- The planner cannot count the rows of a JSON array; the list of ids keeps it on the index.
    where journeys.id = changed.id and journeys.id = any(${journeys.map(({ id }) => id)})
  `.execute(transaction);
}

export async function deleteJourney(
  transaction: Database,
  id: string,
): Promise<void> {
  await transaction.deleteFrom('journeys').where('id', '=', id).execute();
}
