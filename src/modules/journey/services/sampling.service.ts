import {
  applyPoints,
  type DetectionState,
  type LocationPoint,
  selectUsablePoints,
  shouldSamplePoint,
  suspendOffRouteRule,
  toTimestamp,
} from '../../../core/domain';
import type { LocationFix } from '../../../core/interfaces/location-tracker.interface';
import type { RootState } from '../../../store';
import { selectJourney, selectUnsentCommands } from '../store/journey.selector';
import { positionChanged } from '../store/position.slice';
import {
  selectDetection,
  selectIsRouteOutdated,
  selectPlan,
} from '../store/progress.selector';
import { isResumingCommand } from '../store/queued-command.model';
import { pointSampled } from '../store/tracking.slice';
import type { JourneyContext } from './journey-context.interface';

function convertToUsablePoint(
  state: RootState,
  fix: LocationFix,
  nowMs: number,
): LocationPoint | undefined {
  const journey = selectJourney(state);
  // iOS marks an invalid position with a negative accuracy.
  if (!journey || fix.accuracyM < 0) {
    return undefined;
  }
  const recordedAt = toTimestamp(nowMs - Math.max(0, fix.ageMs));
  return selectUsablePoints(
    [{ ...fix, recordedAt }],
    Date.parse(journey.startedAt),
    nowMs,
  )[0];
}

function applyDetectionRules(
  state: RootState,
  point: LocationPoint,
): DetectionState | null {
  const plan = selectPlan(state);
  if (!plan) {
    return null;
  }
  const isRoutePending =
    selectIsRouteOutdated(state) ||
    selectUnsentCommands(state).some(isResumingCommand);
  return applyPoints(
    selectDetection(state),
    [point],
    isRoutePending ? suspendOffRouteRule(plan) : plan,
  );
}

/** False for an older fix, and while the rules hold back an unconfirmed jump. */
function isNewPosition(
  { tracking, position }: RootState,
  point: LocationPoint,
): boolean {
  if (tracking.detection?.unconfirmedPoints.length) {
    return false;
  }
  const previousPoint = position.latestPoint ?? tracking.lastSampledPoint;
  return !previousPoint || previousPoint.recordedAt <= point.recordedAt;
}

/** Updates the position, and queues the fix if a sample is due. Resolves once it is stored. */
export async function recordFix(
  { store, serverClock, pointQueue }: JourneyContext,
  fix: LocationFix,
): Promise<void> {
  const point = convertToUsablePoint(
    store.getState(),
    fix,
    serverClock.getTimeMs(),
  );
  if (!point) {
    return;
  }

  const isSampled = shouldSamplePoint(
    store.getState().tracking.lastSampledPoint,
    point,
  );
  if (isSampled) {
    const detection = applyDetectionRules(store.getState(), point);
    store.dispatch(
      pointSampled({
        lastSampledPoint: point,
        detection,
        batteryLevel: fix.batteryLevel,
      }),
    );
  }
  if (isNewPosition(store.getState(), point)) {
    store.dispatch(positionChanged(point));
  }
  if (isSampled) {
    await pointQueue.enqueuePoint(point);
  }
}
