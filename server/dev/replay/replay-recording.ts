import {
  applyPoints,
  createDetectionState,
  getFinding,
  prepareJourneyPlan,
  restartDetection,
  shouldSamplePoint,
  type Finding,
  type LocationPoint,
} from '../../src/domain/index.ts';
import type { Recording } from './recordings.ts';

/** No recording reaches it, so neither arrival nor the 150 m exemption hides a check-in. */
const DISTANT_DESTINATION = { lat: -90, lng: 0 };

export interface ReplayedCheckIn {
  reason: Finding;
  openedAtMs: number;
}

/** Runs the sampling and the rules, answering each check-in at once with "I'm OK". */
export function replayRecording({
  mode,
  routeGeometry,
  fixes,
}: Recording): ReplayedCheckIn[] {
  const plan = prepareJourneyPlan({
    mode,
    routeGeometry,
    destination: DISTANT_DESTINATION,
    distanceM: 0,
    durationS: 0,
    startedAtMs: 0,
    routeVersion: 1,
  });
  const checkIns: ReplayedCheckIn[] = [];
  // A recording has no planned duration, so it has no overdue deadline.
  let detection = createDetectionState(null);
  let lastSampledPoint: LocationPoint | null = null;

  for (const fix of fixes) {
    if (!shouldSamplePoint(lastSampledPoint, fix)) {
      continue;
    }
    lastSampledPoint = fix;
    const nowMs = Date.parse(fix.recordedAt);
    detection = applyPoints(detection, [fix], plan);
    const reason = getFinding(detection, plan, nowMs);
    if (reason) {
      checkIns.push({ reason, openedAtMs: nowMs });
      detection = restartDetection(detection, nowMs);
    }
  }
  return checkIns;
}
