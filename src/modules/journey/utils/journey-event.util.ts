import type { JourneyDetail, JourneyEvent } from '../../../core/api/api.types';
import {
  isolateName,
  type JourneyEventType,
  MINUTE_MS,
  NO_SIGNAL_TIMEOUT_MS,
  STOP_DURATION_MS,
} from '../../../core/domain';
import type { IconName } from '../../../shared/components';
import { CHANNEL_DESCRIPTIONS } from '../../../shared/constants/channels.constant';
import type { Tone } from '../../../shared/theme';
import { formatRecipientNames } from './recipient.util';
import { EMPTY_VEHICLE, listVehicleDetails } from './vehicle.util';

interface EventDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string;
}

const ALERT_DETAIL = 'We alerted your people';

const DEFAULT_DESCRIPTIONS: Record<JourneyEventType, EventDescription> = {
  started: { icon: 'navigate', tone: 'primary', title: 'Journey started' },
  vehicleUpdated: { icon: 'car', tone: 'primary', title: 'Vehicle updated' },
  stopDetected: { icon: 'pause', tone: 'warning', title: 'You stopped' },
  offRoute: {
    icon: 'git-branch',
    tone: 'warning',
    title: 'You left the route',
  },
  overdueDetected: {
    icon: 'time',
    tone: 'warning',
    title: 'You were running late',
  },
  checkInSent: {
    icon: 'notifications',
    tone: 'warning',
    title: 'We checked in with you',
  },
  checkInOk: {
    icon: 'thumbs-up',
    tone: 'success',
    title: 'You said you were OK',
  },
  checkInMissed: {
    icon: 'megaphone',
    tone: 'danger',
    title: "You didn't answer",
    detail: ALERT_DETAIL,
  },
  signalLost: {
    icon: 'cloud-offline',
    tone: 'danger',
    title: `No signal for ${NO_SIGNAL_TIMEOUT_MS / MINUTE_MS} minutes`,
    detail: ALERT_DETAIL,
  },
  manualAlert: {
    icon: 'megaphone',
    tone: 'danger',
    title: 'You asked for help',
    detail: ALERT_DETAIL,
  },
  alertResolved: {
    icon: 'shield-checkmark',
    tone: 'success',
    title: 'You said you were safe',
    detail: 'The alert ended',
  },
  arrived: {
    icon: 'flag',
    tone: 'success',
    title: 'You arrived',
    detail: 'Location sharing stopped',
  },
  cancelled: {
    icon: 'close',
    tone: 'neutral',
    title: 'You cancelled the journey',
    detail: 'Location sharing stopped',
  },
  messageFailed: {
    icon: 'chatbubble-ellipses',
    tone: 'warning',
    title: 'A message failed',
  },
};

export function describeEvent(
  { type, details }: JourneyEvent,
  journey: JourneyDetail,
): EventDescription {
  const description = DEFAULT_DESCRIPTIONS[type];
  switch (type) {
    case 'started':
      return {
        ...description,
        detail: `Shared with ${formatRecipientNames(journey.recipients)}`,
      };
    case 'vehicleUpdated':
      return {
        ...description,
        detail: listVehicleDetails(details.vehicle ?? EMPTY_VEHICLE).join(
          ' · ',
        ),
      };
    case 'stopDetected':
      return {
        ...description,
        title: `${description.title} for ${STOP_DURATION_MS[journey.mode] / MINUTE_MS} minutes`,
      };
    case 'arrived':
      return details.isAutomatic
        ? { ...description, detail: 'Your phone reached the destination' }
        : description;
    case 'messageFailed': {
      const channel = CHANNEL_DESCRIPTIONS[details.channel ?? 'sms'].label;
      return {
        ...description,
        detail: `${channel} didn't reach ${isolateName(details.recipientName ?? 'one person')}`,
      };
    }
    default:
      return description;
  }
}
