import type { AlertCause, JourneyEventType } from '../enums.ts';
import type { SafetyState } from './safety-state.ts';
import { TRANSITIONS, type Trigger } from './transitions.ts';

export interface EventEffect {
  type: JourneyEventType;
  at: string;
}

/** A message for every recipient. The server holds `arrived` back for the selfie. */
export type MessageEffect = { occurredAt: string } & (
  | { kind: 'alert'; cause: AlertCause }
  | { kind: 'resolved' }
  | { kind: 'arrived'; isAutomatic: boolean }
  | { kind: 'ended'; hasUnresolvedAlert: boolean }
);

export interface Decision {
  /** The same object as the input when the command changed nothing. */
  safety: SafetyState;
  events: EventEffect[];
  messages: MessageEffect[];
}

interface Change extends Partial<Omit<Decision, 'safety'>> {
  safety?: Partial<SafetyState>;
}

export function addChange(
  decision: Decision,
  { safety, events = [], messages = [] }: Change,
): Decision {
  return {
    safety: { ...decision.safety, ...safety },
    events: [...decision.events, ...events],
    messages: [...decision.messages, ...messages],
  };
}

/** Adds `change` only if the transition table allows `trigger` in the current state. */
export function addTransition(
  decision: Decision,
  trigger: Trigger,
  change: Change = {},
): Decision {
  const state = TRANSITIONS[decision.safety.state][trigger];
  if (!state) {
    return decision;
  }
  return addChange(decision, {
    ...change,
    safety: { state, pendingCheckIn: null, alert: null, ...change.safety },
  });
}
