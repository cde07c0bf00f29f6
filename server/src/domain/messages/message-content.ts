import type { AlertCause, JourneyMode } from '../enums.ts';
import type { LocationPoint } from '../location.ts';

interface BaseContent {
  travellerName: string;
  /** The time that the message states, in ISO 8601. */
  occurredAt: string;
  /** The journey's IANA time zone. It must be one that `Intl` accepts. */
  timeZone: string;
}

interface StartContent extends BaseContent {
  kind: 'start';
  mode: JourneyMode;
  destinationLabel: string;
  shareUrl: string;
}

export interface AlertContent extends BaseContent {
  kind: 'alert';
  cause: AlertCause;
  travellerPhoneE164: string;
  /** The time at which the position's age is stated. An offline alert is older than this. */
  composedAt: string;
  position: Omit<LocationPoint, 'speedMps'> | null;
  /** From 0 to 1. */
  batteryLevel: number | null;
  /** Null for an alert that the server has not received: its live page is stale. */
  shareUrl: string | null;
}

interface ResolvedContent extends BaseContent {
  kind: 'resolved';
}

interface ArrivedContent extends BaseContent {
  kind: 'arrived';
  destinationLabel: string;
  isAutomatic: boolean;
  selfieUrl: string | null;
}

interface EndedContent extends BaseContent {
  kind: 'ended';
  /** The journey was cancelled in the `escalated` state. */
  hasUnresolvedAlert: boolean;
  travellerPhoneE164: string;
}

export type MessageContent =
  StartContent | AlertContent | ResolvedContent | ArrivedContent | EndedContent;
