import type {
  Channel,
  MessageKind,
  MessageStatus,
  RenderedMessage,
} from '../../domain/index.ts';

export interface OutgoingMessage {
  /** Echoed in the provider's status reports. Null for a message that is not stored. */
  id: string | null;
  /** An E.164 number. */
  to: string;
  channel: Channel;
  kind: MessageKind | 'reply' | 'signInCode';
  text: string;
  /** Null for free text, which WhatsApp accepts only as an answer. */
  template: RenderedMessage['template'] | null;
}

export interface SendAcceptance {
  status: Exclude<MessageStatus, 'failed'>;
  providerId?: string;
  /** Another identifier under which WhatsApp may report the recipient's replies. */
  alias?: string;
}

export interface SendFailure {
  status: 'failed';
  /** A short code that is logged and stored, so never the provider's own text. */
  error: string;
  /** `transient` is retried; `operator` means that settings or the account need repair. */
  errorClass: 'transient' | 'recipient' | 'operator';
}

export type SendResult = SendAcceptance | SendFailure;

/** A later result for a stored message, from its provider's webhook. */
export type ProviderReport = SendResult & {
  messageId: string;
  channel: Channel;
};

export interface MessageSender {
  /** Rejects when `signal` aborts or the provider is unreachable. A rejection is retried. */
  sendMessage(
    message: OutgoingMessage,
    signal: AbortSignal,
  ): Promise<SendResult>;
}
