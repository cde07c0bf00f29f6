import type { Pool } from 'pg';
import {
  type BatchedStatement,
  createBatchedStatement,
} from '../../database/batched-statement.ts';
import type { StoredJourney } from '../journeys/journey.repository.ts';

export interface SharedJourney extends Pick<
  StoredJourney,
  'id' | 'routeVersion'
> {
  isOpen: boolean;
  /** A serialized `StoredShareState`. */
  shareState: string;
}

// `limit 1` keeps the lateral subquery an index lookup, whatever the table statistics say.
const READ_SHARED_JOURNEYS_SQL = `
  select request.index, journey.*
  from json_to_recordset($1) as request (index integer, token text)
  cross join lateral (
    select id, route_version as "routeVersion", ended_at is null as "isOpen", share_state as "shareState"
    from journeys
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
