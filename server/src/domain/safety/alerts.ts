import type { AlertCause, JourneyEventType } from '../enums.ts';
import { getLaterTimestamp } from '../time.ts';
import { addTransition, type Decision } from './decision.ts';
import type { Trigger } from './transitions.ts';

const ESCALATIONS: Record<
  AlertCause,
  { trigger: Trigger; eventType: JourneyEventType }
> = {
  manual: { trigger: 'requestHelp', eventType: 'manualAlert' },
  help: { trigger: 'requestHelp', eventType: 'manualAlert' },
  stop: { trigger: 'missCheckIn', eventType: 'checkInMissed' },
  offRoute: { trigger: 'missCheckIn', eventType: 'checkInMissed' },
  overdue: { trigger: 'missCheckIn', eventType: 'checkInMissed' },
  noSignal: { trigger: 'loseSignal', eventType: 'signalLost' },
};

export function escalateJourney(
  decision: Decision,
  cause: AlertCause,
  occurredAt: string,
  missedSequenceNumber: number | null = null,
): Decision {
  const { trigger, eventType } = ESCALATIONS[cause];
  // An alert that syncs late keeps the time of a newer one, so that the
  // "I'm safe" queued behind it cannot resolve an alert that it preceded.
  const latestAlertAt = getLaterTimestamp(
    occurredAt,
    decision.safety.alert?.occurredAt,
  );
  return addTransition(decision, trigger, {
    safety: {
      alert: { cause, occurredAt: latestAlertAt, missedSequenceNumber },
    },
    events: [{ type: eventType, at: occurredAt }],
    messages: [{ kind: 'alert', cause, occurredAt }],
  });
}

export function resolveAlert(decision: Decision, occurredAt: string): Decision {
  const { alert, answeredAt } = decision.safety;
  // A late `ok` or arrival can predate the alert; its resolution must not.
  const resolvedAt = getLaterTimestamp(occurredAt, alert?.occurredAt);
  return addTransition(decision, 'resolveAlert', {
    safety: { answeredAt: getLaterTimestamp(occurredAt, answeredAt) },
    events: [{ type: 'alertResolved', at: resolvedAt }],
    messages: [{ kind: 'resolved', occurredAt: resolvedAt }],
  });
}
