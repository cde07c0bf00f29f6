import type { Pool } from 'pg';
import {
  type BatchedStatement,
  createBatchedStatement,
} from '../../../database/batched-statement.ts';
import type { Database } from '../../../database/connection.ts';
import type { LocationPoint } from '../../../domain/index.ts';
import type {
  ShareSource,
  StoredShareState,
} from '../../share-links/share-state.ts';
import type { StatusSource } from '../journey-status.ts';
import type { StoredJourney } from '../journey.repository.ts';
import type { PlannedJourney } from '../plans/plan-cache.ts';
import { RECIPIENTS_SQL } from '../recipients/recipient.repository.ts';

export interface UploadKey {
  tokenHash: string;
  journeyId: string;
}

export type TrackedJourney = PlannedJourney &
  StatusSource &
  ShareSource &
  Pick<StoredJourney, 'userId' | 'version'>;

interface UploadWrite extends Pick<
  StoredJourney,
  'id' | 'version' | 'detection' | 'progress' | 'batteryLevel'
> {
  shareState: StoredShareState;
  points: LocationPoint[];
  receivedAt: Date;
}

export interface UploadStatements {
  /** Gives no row for an unknown session, and a null `id` when its user has no such journey. */
  readJourney: BatchedStatement<UploadKey, TrackedJourney | { id: null }>;
  /** Gives no row, and stores nothing, when the journey is locked or no longer has `version`. */
  writeUpload: BatchedStatement<UploadWrite, object>;
}

// `limit 1` keeps each lateral subquery an index lookup, whatever the table statistics say.
const READ_JOURNEYS_SQL = `
  select request.index, journey.*,
    traveller.display_name as "travellerName", traveller.phone_e164 as "travellerPhoneE164"
  from json_to_recordset($1) as request (index integer, "tokenHash" text, "journeyId" uuid)
  cross join lateral (
    select id, display_name, phone_e164 from sessions join users on id = user_id
    where token_hash = request."tokenHash"
    limit 1
  ) as traveller
  left join lateral (
    select
      id, user_id as "userId", version, share_token as "shareToken", mode, destination,
      route_version as "routeVersion", distance_m as "distanceM", duration_s as "durationS",
      vehicle, time_zone as "timeZone", alert_resolved_at as "alertResolvedAt",
      safety, detection, progress, battery_level as "batteryLevel",
      started_at as "startedAt", ended_at as "endedAt",
      selfie_deadline_at as "selfieDeadlineAt", is_arrival_automatic as "isArrivalAutomatic",
      ${RECIPIENTS_SQL} as recipients
    from journeys
    where id = request."journeyId"
    limit 1
  ) as journey on journey."userId" = traveller.id`;

// `skip locked` keeps one busy journey from delaying the batch, and batches from deadlocking.
const WRITE_UPLOADS_SQL = `
  with request as (
    select distinct on (id) *
    from json_to_recordset($1) as request (
      index integer, id uuid, version integer, detection json, progress json,
      "shareState" text, "batteryLevel" float8, points json, "receivedAt" timestamptz
    )
    order by id, index
  ), upload as (
    select request.* from request cross join lateral (
      select from journeys where id = request.id and version = request.version
      for no key update skip locked
    ) as unchanged_journey
  ), new_point as (
    insert into location_points (journey_id, recorded_at, lat, lng, accuracy_m, speed_mps)
    select upload.id, point.* from upload, json_to_recordset(upload.points) as point (
      "recordedAt" timestamptz, lat float8, lng float8, "accuracyM" float8, "speedMps" float8
    )
    on conflict do nothing
    returning journey_id
  )
  update journeys set
    version = journeys.version + 1,
    detection = upload.detection,
    progress = upload.progress,
    share_state = upload."shareState",
    battery_level = upload."batteryLevel",
    last_signal_at = case
      when upload.id in (select journey_id from new_point) then upload."receivedAt"
      else last_signal_at
    end
  from upload
  where journeys.id = upload.id and journeys.id = any(array(select id from upload))
  returning upload.index`;

export function createUploadStatements(pool: Pool): UploadStatements {
  return {
    readJourney: createBatchedStatement(pool, {
      name: 'readJourneysForUpload',
      text: READ_JOURNEYS_SQL,
    }),
    writeUpload: createBatchedStatement(pool, {
      name: 'writeUploads',
      text: WRITE_UPLOADS_SQL,
      // The uploads of one read arrive here together.
      batchTimeoutMs: 0,
    }),
  };
}

/** Returns the number of points that were not stored before. */
export async function insertPoints(
  transaction: Database,
  journeyId: string,
  points: LocationPoint[],
): Promise<number> {
  if (points.length === 0) {
    return 0;
  }
  const { numInsertedOrUpdatedRows } = await transaction
    .insertInto('locationPoints')
    .values(points.map(point => ({ ...point, journeyId })))
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return Number(numInsertedOrUpdatedRows);
}
