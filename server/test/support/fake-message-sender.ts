import type { Channel, MessageStatus } from '../../src/domain/index.ts';
import type {
  MessageSender,
  OutgoingMessage,
} from '../../src/modules/messaging/message-sender.ts';

type RecordedMessage = Pick<
  OutgoingMessage,
  'to' | 'channel' | 'kind' | 'text'
>;

export interface FakeMessageSender extends MessageSender {
  /** Every attempt, oldest first, including the failed ones. */
  messages: RecordedMessage[];
  /** Sets the status that later messages to `to` on `channel` return. The default is `delivered`. */
  setStatus(to: string, channel: Channel, status: MessageStatus): void;
}

export function createFakeMessageSender(): FakeMessageSender {
  const messages: RecordedMessage[] = [];
  const statuses = new Map<string, MessageStatus>();
  return {
    messages,
    setStatus(to, channel, status) {
      statuses.set(`${channel} ${to}`, status);
    },
    async sendMessage({ to, channel, kind, text }) {
      messages.push({ to, channel, kind, text });
      const status = statuses.get(`${channel} ${to}`) ?? 'delivered';
      return status === 'failed'
        ? { status, error: 'fake', errorClass: 'recipient' }
        : { status };
    },
  };
}
