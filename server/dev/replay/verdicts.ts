import { SECOND_MS, STOP_DURATION_MS } from '../../src/domain/index.ts';
import type { Label, Recording } from './recordings.ts';
import { replayRecording, type ReplayedCheckIn } from './replay-recording.ts';

const MAX_EARLY_MS = 30 * SECOND_MS;
const MAX_LATE_MS = 90 * SECOND_MS;
/** Underground the position freezes, which no rule can tell from a stop. */
const RAIL_MODES = ['TRAIN', 'SUBWAY', 'LIGHT_RAIL'];

export interface Verdict {
  label: string;
  result: string;
  status: 'pass' | 'fail' | 'skipped';
}

function selectCheckIns(
  checkIns: ReplayedCheckIn[],
  { startAt, endAt }: Label,
): ReplayedCheckIn[] {
  return checkIns.filter(
    ({ openedAtMs }) =>
      openedAtMs >= Date.parse(startAt) && openedAtMs <= Date.parse(endAt),
  );
}

function describeCheckIns(checkIns: ReplayedCheckIn[]): string {
  return checkIns.length === 0
    ? 'no check-in'
    : `check-in: ${checkIns.map(({ reason }) => reason).join(', ')}`;
}

function evaluateStop(
  recording: Recording,
  stop: Label,
  checkIns: ReplayedCheckIn[],
): Verdict {
  const label = stop.id ?? 'stop';
  const thresholdAtMs =
    Date.parse(stop.startAt) + STOP_DURATION_MS[recording.mode];
  if (Date.parse(stop.endAt) <= thresholdAtMs) {
    return {
      label,
      result: `under the threshold, ${describeCheckIns(checkIns)}`,
      status: 'skipped',
    };
  }
  const checkIn = checkIns.find(({ reason }) => reason === 'stop');
  if (!checkIn) {
    return { label, result: 'stop not detected', status: 'fail' };
  }

  const delayMs = checkIn.openedAtMs - thresholdAtMs;
  const result = `stop at threshold ${delayMs < 0 ? '-' : '+'} ${Math.round(Math.abs(delayMs) / SECOND_MS)} s`;
  const nextFixMs = recording.fixes
    .map(fix => Date.parse(fix.recordedAt))
    .find(timeMs => timeMs >= thresholdAtMs);
  if (delayMs > MAX_LATE_MS && checkIn.openedAtMs === nextFixMs) {
    return { label, result: `${result} (next point)`, status: 'pass' };
  }
  const isOnTime = delayMs >= -MAX_EARLY_MS && delayMs <= MAX_LATE_MS;
  return { label, result, status: isOnTime ? 'pass' : 'fail' };
}

function evaluateTravelSection(
  section: Label,
  checkIns: ReplayedCheckIn[],
): Verdict {
  const verdict = {
    label: section.id ?? 'section',
    result: describeCheckIns(checkIns),
  };
  if (RAIL_MODES.includes(section.mode ?? '')) {
    return { ...verdict, status: 'skipped' };
  }
  return { ...verdict, status: checkIns.length === 0 ? 'pass' : 'fail' };
}

/** Returns one verdict per travel section, then one per labelled stop. */
export function evaluateRecording(recording: Recording): Verdict[] {
  const checkIns = replayRecording(recording);
  const verdicts = [
    ...recording.travelSections.map(section =>
      evaluateTravelSection(section, selectCheckIns(checkIns, section)),
    ),
    ...recording.stops.map(stop =>
      evaluateStop(recording, stop, selectCheckIns(checkIns, stop)),
    ),
  ];
  return verdicts.length > 0
    ? verdicts
    : [
        {
          label: 'unlabelled',
          result: describeCheckIns(checkIns),
          status: 'skipped',
        },
      ];
}
