import type { JourneyState } from '../enums.ts';

export type Trigger =
  | 'openCheckIn'
  | 'answerOk'
  | 'missCheckIn'
  | 'loseSignal'
  | 'requestHelp'
  | 'resolveAlert'
  | 'detectArrival'
  | 'confirmArrival'
  | 'cancel';

/** A trigger that a state does not list changes nothing. */
export const TRANSITIONS: Record<
  JourneyState,
  Partial<Record<Trigger, JourneyState>>
> = {
  active: {
    openCheckIn: 'checkInPending',
    missCheckIn: 'escalated',
    loseSignal: 'escalated',
    requestHelp: 'escalated',
    detectArrival: 'arrived',
    confirmArrival: 'arrived',
    cancel: 'cancelled',
  },
  checkInPending: {
    answerOk: 'active',
    missCheckIn: 'escalated',
    requestHelp: 'escalated',
    confirmArrival: 'arrived',
    cancel: 'cancelled',
  },
  escalated: {
    requestHelp: 'escalated',
    resolveAlert: 'active',
    confirmArrival: 'arrived',
    cancel: 'cancelled',
  },
  arrived: {},
  cancelled: {},
};
