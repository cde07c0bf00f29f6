import type { Channel } from '../../core/domain';
import type { IconName } from '../components';

export const CHANNEL_DESCRIPTIONS: Record<
  Channel,
  { label: string; icon: IconName }
> = {
  whatsapp: { label: 'WhatsApp', icon: 'logo-whatsapp' },
  sms: { label: 'SMS', icon: 'chatbubble-outline' },
};
