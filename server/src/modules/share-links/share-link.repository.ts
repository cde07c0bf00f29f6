import type { Pool } from 'pg';
import {
  type BatchedStatement,
  createBatchedStatement,
} from '../../database/batched-statement.ts';
import type { Place } from '../../domain/index.ts';
import type { StoredJourney } from '../journeys/journey.repository.ts';

export interface SharedJourney extends Pick<
  StoredJourney,
  | 'id'
  | 'mode'
  | 'vehicle'
  | 'timeZone'
  | 'routeVersion'
  | 'safety'
  | 'detection'
  | 'progress'
  | 'batteryLevel'
  | 'alertResolvedAt'
  | 'endedAt'
  | 'isArrivalAutomatic'
  | 'travellerName'
  | 'travellerPhoneE164'
> {
  destination: Place;
}

// `limit 1` keeps the lateral subquery an index lookup, whatever the table statistics say.
const READ_SHARED_JOURNEYS_SQL = `
  select request.index, journey.*
  from json_to_recordset($1) as request (index integer, token text)
  cross join lateral (
    select
      journeys.id, mode, destination, vehicle, time_zone as "timeZone",
      route_version as "routeVersion", safety, detection, progress,
      battery_level as "batteryLevel", alert_resolved_at as "alertResolvedAt",
      ended_at as "endedAt", is_arrival_automatic as "isArrivalAutomatic",
      display_name as "travellerName", phone_e164 as "travellerPhoneE164"
    from journeys join users on users.id = user_id
    where journeys.id = coalesce(
      (select journey_id from journey_recipients where share_token = token and revoked_at is null),
      (select id from journeys where share_token = token)
    ) and (state not in ('arrived', 'cancelled') or selfie_deadline_at is not null)
    limit 1
  ) as journey`;

/** The statement gives a row while the link's journey is open or waits for a selfie. */
export function createSharedJourneyStatement(
  pool: Pool,
): BatchedStatement<{ token: string }, SharedJourney> {
  return createBatchedStatement(pool, {
    name: 'readSharedJourneys',
    text: READ_SHARED_JOURNEYS_SQL,
  });
}
