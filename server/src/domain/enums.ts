export const JOURNEY_MODES = ['walk', 'rideHail', 'taxi', 'transit'] as const;
export type JourneyMode = (typeof JOURNEY_MODES)[number];

export const OPEN_JOURNEY_STATES = [
  'active',
  'checkInPending',
  'escalated',
] as const;
export type OpenJourneyState = (typeof OPEN_JOURNEY_STATES)[number];

export const JOURNEY_STATES = [
  ...OPEN_JOURNEY_STATES,
  'arrived',
  'cancelled',
] as const;
export type JourneyState = (typeof JOURNEY_STATES)[number];

export const JOURNEY_EVENT_TYPES = [
  'started',
  'vehicleUpdated',
  'stopDetected',
  'offRoute',
  'overdueDetected',
  'signalLost',
  'checkInSent',
  'checkInOk',
  'checkInMissed',
  'manualAlert',
  'alertResolved',
  'arrived',
  'cancelled',
  'messageFailed',
] as const;
export type JourneyEventType = (typeof JOURNEY_EVENT_TYPES)[number];

export const CHANNELS = ['whatsapp', 'sms'] as const;
export type Channel = (typeof CHANNELS)[number];

export const MESSAGE_KINDS = [
  'start',
  'alert',
  'resolved',
  'arrived',
  'ended',
] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

export const MESSAGE_STATUSES = [
  'queued',
  'sent',
  'delivered',
  'failed',
] as const;
export type MessageStatus = (typeof MESSAGE_STATUSES)[number];

export const RECIPIENT_STATUSES = [...MESSAGE_STATUSES, 'optedOut'] as const;
export type RecipientStatus = (typeof RECIPIENT_STATUSES)[number];

export const CHECK_IN_REASONS = ['stop', 'offRoute', 'overdue'] as const;
export type CheckInReason = (typeof CHECK_IN_REASONS)[number];

export const CHECK_IN_OUTCOMES = ['pending', 'ok', 'help', 'missed'] as const;
export type CheckInOutcome = (typeof CHECK_IN_OUTCOMES)[number];

/** The cause of an alert for a missed check-in is that check-in's reason. */
export const ALERT_CAUSES = [
  'manual',
  'help',
  ...CHECK_IN_REASONS,
  'noSignal',
] as const;
export type AlertCause = (typeof ALERT_CAUSES)[number];

export function isOpenState(state: JourneyState): state is OpenJourneyState {
  return OPEN_JOURNEY_STATES.some(openState => openState === state);
}

export function isVehicleMode(mode: JourneyMode): boolean {
  return mode === 'rideHail' || mode === 'taxi';
}
