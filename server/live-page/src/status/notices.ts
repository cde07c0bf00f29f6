import { NO_SIGNAL_TIMEOUT_MS } from '../../../src/domain/thresholds.ts';
import { MINUTE_MS } from '../../../src/domain/time.ts';
import type { OpenShareState } from '../api/api.types.ts';
import { formatJourneyTime } from './format.ts';
import { getTravellerName, type Tone } from './status.ts';

/** Four times the age that sampling and uploading, 15 s each, can give a position. */
const STALE_POSITION_AGE_MS = 2 * MINUTE_MS;

export interface Notice {
  kind: 'offline' | 'noPosition' | 'stalePosition' | 'alertResolved';
  tone: Tone;
  title: string;
  text: string;
}

/** Measured at the reply's `serverTime`, so that the viewer's lost connection does not count as a stale position. */
export function isPositionStale({
  position,
  serverTime,
}: OpenShareState): boolean {
  return (
    position !== null &&
    Date.parse(serverTime) - Date.parse(position.recordedAt) >=
      STALE_POSITION_AGE_MS
  );
}

export function describePositionProblem(
  journey: OpenShareState,
): Notice | null {
  const { position, alert, timeZone } = journey;
  const name = getTravellerName(journey);
  if (!position) {
    return {
      kind: 'noPosition',
      tone: alert ? 'warning' : 'primary',
      title: 'Waiting for the first location',
      text: `It will show here as soon as ${name}'s phone sends it.`,
    };
  }
  if (!isPositionStale(journey)) {
    return null;
  }
  return {
    kind: 'stalePosition',
    tone: 'warning',
    title: `No new location since ${formatJourneyTime(position.recordedAt, timeZone)}`,
    text:
      journey.state !== 'active'
        ? `${name} may have moved since then.`
        : `${name}'s phone may be out of signal. After ${NO_SIGNAL_TIMEOUT_MS / MINUTE_MS} minutes we'll message their trusted people.`,
  };
}

/** The notices under the heading. An alert shows a position problem after its actions instead. */
export function listNotices(
  journey: OpenShareState,
  hasPollFailed: boolean,
): Notice[] {
  const { alertResolvedAt, serverTime, timeZone } = journey;
  const notices: Notice[] = [];
  if (hasPollFailed) {
    notices.push({
      kind: 'offline',
      tone: 'warning',
      title: "This page isn't updating",
      text: `This is how things were at ${formatJourneyTime(serverTime, timeZone)}. Check your connection. We'll keep trying.`,
    });
  }
  const positionProblem = describePositionProblem(journey);
  if (positionProblem && !journey.alert) {
    notices.push(positionProblem);
  }
  if (alertResolvedAt && journey.state === 'active') {
    notices.push({
      kind: 'alertResolved',
      tone: 'success',
      title: `${getTravellerName(journey)} says they're safe`,
      text: `They called off the alert at ${formatJourneyTime(alertResolvedAt, timeZone)}.`,
    });
  }
  return notices;
}
