import type { Database } from '../../../database/connection.ts';
import {
  applyPoints,
  getDetectedCommand,
  getProgress,
  isOpenState,
  type JourneyPlan,
  type LocationPoint,
  selectUsablePoints,
} from '../../../domain/index.ts';
import { ApiError } from '../../../errors.ts';
import { buildShareState } from '../../share-links/share-state.ts';
import { changeJourney } from '../changes/change.service.ts';
import {
  applyJourneyCommand,
  createChange,
} from '../changes/journey-change.ts';
import { getJourneyStatus } from '../history/history.service.ts';
import type { JourneyContext } from '../journey-context.ts';
import type { JourneyKey } from '../journey-key.ts';
import type { UploadRequest } from '../journey-request.schema.ts';
import { buildJourneyStatus } from '../journey-status.ts';
import type { StoredJourney } from '../journey.repository.ts';
import type { JourneyStatus } from '../journey.schema.ts';
import {
  insertPoints,
  type TrackedJourney,
  type UploadKey,
} from './upload.repository.ts';

interface ReceivedUpload {
  upload: UploadRequest;
  plan: JourneyPlan;
  now: Date;
}

interface AppliedUpload<Journey> {
  journey: Journey;
  /** The usable points, oldest first. */
  points: LocationPoint[];
}

function getBatteryLevel({
  batteryLevel = null,
}: UploadRequest): number | null {
  return batteryLevel !== null && batteryLevel >= 0 && batteryLevel <= 1
    ? batteryLevel
    : null;
}

function applyUpload<Journey extends TrackedJourney | StoredJourney>(
  journey: Journey,
  { upload, plan, now }: ReceivedUpload,
): AppliedUpload<Journey> {
  const validPoints = upload.points.filter(({ accuracyM }) => accuracyM >= 0);
  // Times become UTC: ISO 8601 allows offsets that PostgreSQL rejects.
  const points = selectUsablePoints(
    validPoints,
    plan.startedAtMs,
    now.getTime(),
  ).map(point => ({
    ...point,
    recordedAt: new Date(point.recordedAt).toISOString(),
  }));
  const detection = applyPoints(journey.detection, points, plan);
  return {
    journey: {
      ...journey,
      detection,
      progress: getProgress(detection, plan, now.getTime()),
      batteryLevel: getBatteryLevel(upload) ?? journey.batteryLevel,
    },
    points,
  };
}

/** Stores the points of a locked journey and returns its new row, which the caller saves. */
export async function storePoints(
  transaction: Database,
  stored: StoredJourney,
  received: ReceivedUpload,
): Promise<AppliedUpload<StoredJourney>> {
  const { journey, points } = applyUpload(stored, received);
  const newPointCount = await insertPoints(transaction, journey.id, points);
  const lastSignalAt = newPointCount > 0 ? received.now : journey.lastSignalAt;
  return { journey: { ...journey, lastSignalAt }, points };
}

/** Returns null when the upload needs the row lock: a rule fired, or the batch did not store it. */
async function uploadInBatch(
  context: JourneyContext,
  stored: TrackedJourney,
  upload: UploadRequest,
): Promise<TrackedJourney | null> {
  const plan = await context.planCache.getPlan(context.database, stored);
  const now = context.clock.getCurrentTime();
  const { journey, points } = applyUpload(stored, { upload, plan, now });
  const { id, version, safety, detection, progress, batteryLevel } = journey;
  if (getDetectedCommand(safety, detection, plan, now.getTime())) {
    return null;
  }
  try {
    const write = {
      id,
      version,
      detection,
      progress,
      shareState: buildShareState(journey),
      batteryLevel,
      points,
      receivedAt: now,
    };
    return (await context.uploadStatements.writeUpload(write)) ? journey : null;
  } catch (error) {
    // One bad row fails the whole statement. Retried separately, it fails alone.
    context.logger.warn({ err: error }, 'Batched upload failed');
    return null;
  }
}

async function uploadWithLock(
  context: JourneyContext,
  key: JourneyKey,
  upload: UploadRequest,
): Promise<JourneyStatus> {
  await changeJourney(context, key, async (stored, { transaction, now }) => {
    if (!isOpenState(stored.safety.state)) {
      return createChange(stored);
    }
    const plan = await context.planCache.getPlan(transaction, stored);
    const { journey } = await storePoints(transaction, stored, {
      upload,
      plan,
      now,
    });
    const command = getDetectedCommand(
      journey.safety,
      journey.detection,
      plan,
      now.getTime(),
    );
    return command
      ? applyJourneyCommand(journey, command, now)
      : createChange(journey);
  });
  return getJourneyStatus(context, key);
}

/** An upload that changes no state shares one read and one write with the concurrent ones. */
export async function uploadPoints(
  context: JourneyContext,
  key: UploadKey,
  upload: UploadRequest,
): Promise<JourneyStatus> {
  const stored = await context.uploadStatements.readJourney(key);
  if (!stored) {
    throw new ApiError('unauthorized');
  }
  if (stored.id === null) {
    throw new ApiError('notFound');
  }
  const journey = isOpenState(stored.safety.state)
    ? await uploadInBatch(context, stored, upload)
    : stored;
  return journey
    ? buildJourneyStatus(journey, context.clock.getCurrentTime())
    : uploadWithLock(context, stored, upload);
}
