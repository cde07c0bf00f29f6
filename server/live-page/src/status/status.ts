import type { AlertCause, CheckInReason } from '../../../src/domain/enums.ts';
import { isolateName } from '../../../src/domain/format/text-direction.ts';
import {
  NO_SIGNAL_TIMEOUT_MS,
  STOP_DURATION_MS,
} from '../../../src/domain/thresholds.ts';
import { MINUTE_MS } from '../../../src/domain/time.ts';
import type { OpenShareState, ShareState } from '../api/api.types.ts';
import type { PollResult } from '../api/share-state-poller.ts';
import { formatDestination, formatJourneyTime } from './format.ts';

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

/** What the viewer reads first. */
export interface Status {
  kind: ShareState['state'] | 'loading' | 'unreachable';
  tone: Tone;
  label?: string;
  time?: string;
  heading: string;
  detail?: string;
}

export interface TabStatus {
  title: string;
  tone: Tone;
}

/** Never empty, and isolated when it is right-to-left. */
export function getTravellerName({
  travellerName,
}: Pick<OpenShareState, 'travellerName'>): string {
  return isolateName(travellerName) || 'Your contact';
}

export function getOpenJourney({
  shareState,
}: PollResult): OpenShareState | null {
  return shareState && 'destination' in shareState ? shareState : null;
}

function describeCheckInReason(
  journey: OpenShareState,
  reason: CheckInReason,
): string {
  const stopMinutes = STOP_DURATION_MS[journey.mode] / MINUTE_MS;
  const phrases: Record<CheckInReason, string> = {
    stop: `stopped for ${stopMinutes} minutes`,
    offRoute: 'left the planned route',
    overdue: 'is running late',
  };
  return `${getTravellerName(journey)} ${phrases[reason]}`;
}

function describeAlertCause(
  journey: OpenShareState,
  cause: AlertCause,
): string {
  const name = getTravellerName(journey);
  switch (cause) {
    case 'manual':
      return `${name} pressed the button to ask for help.`;
    case 'help':
      return `${name} answered “I\u00A0need\u00A0help” when we checked in.`;
    case 'noSignal':
      return `${name}'s phone sent no location for ${NO_SIGNAL_TIMEOUT_MS / MINUTE_MS} minutes. It may have no signal or no battery.`;
    default:
      return `${describeCheckInReason(journey, cause)} and didn't answer when we checked in.`;
  }
}

function describeOpenJourney(journey: OpenShareState): Status {
  const { alert, pendingCheckIn, destination, timeZone } = journey;
  const name = getTravellerName(journey);
  if (alert) {
    return {
      kind: 'escalated',
      tone: 'danger',
      label: 'Alert',
      time: formatJourneyTime(alert.occurredAt, timeZone),
      heading: `${name} may need help`,
      detail: describeAlertCause(journey, alert.cause),
    };
  }
  if (pendingCheckIn) {
    return {
      kind: 'checkInPending',
      tone: 'warning',
      label: 'Check-in pending',
      heading: `We're asking if ${name} is OK`,
      detail: `${describeCheckInReason(journey, pendingCheckIn.reason)}. It may be nothing, and you don't need to do anything yet.`,
    };
  }
  return {
    kind: 'active',
    tone: 'primary',
    label: 'On the way',
    heading: `${name} is heading ${formatDestination(destination.label)}`,
  };
}

function describeArrival(
  arrival: Extract<ShareState, { state: 'arrived' }>,
): Status {
  const name = getTravellerName(arrival);
  const { destinationLabel } = arrival;
  return {
    kind: 'arrived',
    tone: 'success',
    label: 'Arrived',
    time: formatJourneyTime(arrival.arrivedAt, arrival.timeZone),
    // An automatic arrival proves only where the phone is.
    heading: arrival.isAutomatic
      ? `${name}'s phone reached ${isolateName(destinationLabel)}`
      : `${name} made it ${formatDestination(destinationLabel)}`,
    detail: arrival.isAutomatic
      ? "They haven't confirmed it themselves. Location sharing has stopped."
      : 'Location sharing has stopped. Thank you for looking out for them.',
  };
}

export function describeStatus({
  shareState,
  hasPollFailed,
}: PollResult): Status {
  if (!shareState) {
    return hasPollFailed
      ? {
          kind: 'unreachable',
          tone: 'warning',
          heading: "We can't load this journey",
          detail:
            "Check your internet connection. We'll keep trying. If you're worried, call the person who shared it.",
        }
      : { kind: 'loading', tone: 'primary', heading: 'Loading the journey…' };
  }
  switch (shareState.state) {
    case 'ended':
      return { kind: 'ended', tone: 'neutral', heading: 'Journey ended' };
    case 'arrived':
      return describeArrival(shareState);
    default:
      return describeOpenJourney(shareState);
  }
}

/** After a failed poll the title omits the state, which may be out of date, unless it is an alert. */
export function describeTab(status: Status, hasPollFailed: boolean): TabStatus {
  if (hasPollFailed && status.kind !== 'escalated') {
    return { title: 'No connection · Waylight', tone: 'warning' };
  }
  const { label, heading, tone } = status;
  return { title: label ? `${label} · ${heading}` : heading, tone };
}
