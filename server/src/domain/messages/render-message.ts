import type { AlertCause, JourneyMode } from '../enums.ts';
import type { LatLng } from '../location.ts';
import { normalizeText } from '../text.ts';
import { MINUTE_MS, SECOND_MS } from '../time.ts';
import type { AlertContent, MessageContent } from './message-content.ts';
import {
  MESSAGE_WORDINGS,
  PLACEHOLDER_PATTERN,
  type TemplateName,
} from './wording.ts';

export interface RenderedMessage {
  text: string;
  /** The same message as a WhatsApp template and the values of its variables. */
  template: { name: TemplateName; parameters: string[] };
}

/** The text for each placeholder; null where the value is not known. */
type PlaceholderValues = Record<string, string | null>;

const MODE_PHRASES: Record<JourneyMode, string> = {
  walk: 'on foot',
  rideHail: 'in a booked car',
  taxi: 'by taxi',
  transit: 'by public transport',
};

const CAUSE_PHRASES: Record<AlertCause, string> = {
  manual: 'they pressed the alert button',
  help: 'they answered a check-in with "I need help"',
  stop: 'they stopped moving and did not answer a check-in',
  offRoute: 'they left their route and did not answer a check-in',
  overdue: 'they are late and did not answer a check-in',
  noSignal: 'there is no signal from their phone',
};

/** By time zone. Constructing a format costs far more than using it. */
const timeFormats = new Map<string, Intl.DateTimeFormat>();

function formatMessageTime({ occurredAt, timeZone }: MessageContent): string {
  const key = timeZone.toLowerCase();
  const timeFormat =
    timeFormats.get(key) ??
    new Intl.DateTimeFormat('en-GB', {
      hour: '2-digit',
      minute: '2-digit',
      timeZone,
    });
  timeFormats.set(key, timeFormat);
  return timeFormat.format(new Date(occurredAt));
}

export function formatCoordinates(
  { lat, lng }: LatLng,
  separator = ', ',
): string {
  return `${lat.toFixed(5)}${separator}${lng.toFixed(5)}`;
}

function formatPosition({ position, composedAt }: AlertContent): string | null {
  if (!position) {
    return null;
  }
  const ageMs = Math.max(
    0,
    Date.parse(composedAt) - Date.parse(position.recordedAt),
  );
  const age =
    ageMs < MINUTE_MS
      ? `${Math.floor(ageMs / SECOND_MS)} sec`
      : `${Math.floor(ageMs / MINUTE_MS)} min`;
  return `${formatCoordinates(position)} (within ${Math.ceil(position.accuracyM)} m, ${age} old)`;
}

function getAlertValues(alert: AlertContent): PlaceholderValues {
  const { position, batteryLevel } = alert;
  return {
    cause: CAUSE_PHRASES[alert.cause],
    phoneNumber: alert.travellerPhoneE164,
    position: formatPosition(alert),
    mapUrl:
      alert.shareUrl ??
      (position &&
        `https://maps.google.com/?q=${formatCoordinates(position, ',')}`),
    batteryLevel:
      batteryLevel === null ? null : `${Math.round(batteryLevel * 100)}%`,
  };
}

function selectWording(
  content: MessageContent,
): [TemplateName, PlaceholderValues] {
  switch (content.kind) {
    case 'start':
      return [
        'waylight_start',
        {
          destination: normalizeText(content.destinationLabel),
          mode: MODE_PHRASES[content.mode],
          mapUrl: content.shareUrl,
        },
      ];
    case 'alert':
      return ['waylight_alert', getAlertValues(content)];
    case 'resolved':
      return ['waylight_resolved', {}];
    case 'arrived': {
      const name = content.isAutomatic
        ? 'waylight_arrived_automatic'
        : 'waylight_arrived';
      return [
        content.selfieUrl ? `${name}_selfie` : name,
        {
          destination: normalizeText(content.destinationLabel),
          selfieUrl: content.selfieUrl,
        },
      ];
    }
    case 'ended':
      return content.hasUnresolvedAlert
        ? [
            'waylight_ended_after_alert',
            { phoneNumber: content.travellerPhoneE164 },
          ]
        : ['waylight_ended', {}];
  }
}

export function renderMessage(content: MessageContent): RenderedMessage {
  const [name, kindValues] = selectWording(content);
  const values: PlaceholderValues = {
    ...kindValues,
    name: normalizeText(content.travellerName) || 'Someone who trusts you',
    time: formatMessageTime(content),
  };
  const parameters: string[] = [];
  // One pass, so that a value which looks like a placeholder stays text.
  const text = MESSAGE_WORDINGS[name].replace(
    PLACEHOLDER_PATTERN,
    (_match, placeholder: string) => {
      const value = values[placeholder] || 'unknown';
      parameters.push(value);
      return value;
    },
  );
  return { text, template: { name, parameters } };
}
