import type { JourneyRecipient } from '../../../core/api/api.types';
import {
  isolateName,
  type MessageKind,
  type RecipientStatus,
} from '../../../core/domain';
import type { IconName } from '../../../shared/components';
import { CHANNEL_DESCRIPTIONS } from '../../../shared/constants/channels.constant';
import type { Tone } from '../../../shared/theme';
import {
  formatNameList,
  formatPeopleCount,
} from '../../../shared/utils/name.util';

const MAX_NAME_LIST_LENGTH = 48;
const MAX_LABEL_NAME_LENGTH = 12;

export const STATUS_BADGES: Record<
  RecipientStatus,
  { label: string; tone: Tone }
> = {
  queued: { label: 'Sending', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'neutral' },
  delivered: { label: 'Delivered', tone: 'success' },
  failed: { label: 'Failed', tone: 'warning' },
  optedOut: { label: 'Opted out', tone: 'neutral' },
};

const FALLBACK_TEXTS: Record<RecipientStatus, string> = {
  queued: 'WhatsApp failed, trying SMS',
  sent: 'WhatsApp failed, sent by SMS',
  delivered: 'WhatsApp failed, sent by SMS',
  failed: 'WhatsApp and SMS failed',
  optedOut: 'SMS',
};

const MESSAGE_NAMES: Record<MessageKind, string> = {
  start: 'Link',
  alert: 'Alert',
  resolved: "“I'm safe”",
  arrived: 'Arrival',
  ended: 'Message',
};

/** "Mum, Jo and Sam", or a count when the names would not fit on two lines. */
export function formatRecipientNames(recipients: { name: string }[]): string {
  const nameList = formatNameList(recipients.map(({ name }) => name));
  return nameList.length > MAX_NAME_LIST_LENGTH
    ? formatPeopleCount(recipients.length)
    : nameList || 'your people';
}

/** The name of the only recipient, or null with several or with a name too long for a label. */
export function getSoleName([firstRecipient, ...otherRecipients]: {
  name: string;
}[]): string | null {
  return firstRecipient &&
    otherRecipients.length === 0 &&
    firstRecipient.name.length <= MAX_LABEL_NAME_LENGTH
    ? isolateName(firstRecipient.name)
    : null;
}

export function describeChannel({
  channel,
  hasSmsFallback,
  lastMessageStatus,
}: JourneyRecipient): string {
  return hasSmsFallback
    ? FALLBACK_TEXTS[lastMessageStatus]
    : CHANNEL_DESCRIPTIONS[channel].label;
}

export interface DeliverySummary {
  icon: IconName;
  tone: Tone;
  text: string;
}

/** The least advanced status among `activeRecipients`, as one line. */
export function summarizeDelivery(
  activeRecipients: JourneyRecipient[],
): DeliverySummary {
  const messageName =
    MESSAGE_NAMES[activeRecipients[0]?.lastMessageKind ?? 'start'];
  const statuses = activeRecipients.map(
    recipient => recipient.lastMessageStatus,
  );
  const failedRecipients = activeRecipients.filter(
    recipient => recipient.lastMessageStatus === 'failed',
  );

  if (statuses.length === 0) {
    return {
      icon: 'warning',
      tone: 'warning',
      text: 'Nobody can get your messages',
    };
  }
  if (failedRecipients.length > 0) {
    return {
      icon: 'warning',
      tone: 'warning',
      text: `${messageName} didn't reach ${getSoleName(failedRecipients) ?? formatPeopleCount(failedRecipients.length)}`,
    };
  }
  if (statuses.includes('queued')) {
    return {
      icon: 'time-outline',
      tone: 'neutral',
      text: `${messageName} is being sent`,
    };
  }
  const suffix = statuses.length > 1 ? ' to everyone' : '';
  return statuses.includes('sent')
    ? {
        icon: 'checkmark',
        tone: 'neutral',
        text: `${messageName} sent${suffix}`,
      }
    : {
        icon: 'checkmark-done',
        tone: 'success',
        text: `${messageName} delivered${suffix}`,
      };
}
