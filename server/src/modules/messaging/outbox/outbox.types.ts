import type { Channel, RecipientStatus } from '../../../domain/index.ts';
import type { OutgoingMessage, SendAcceptance } from '../message-sender.ts';

export type OutboxKind = Exclude<OutgoingMessage['kind'], 'signInCode'>;

export type OutboxTemplate = OutgoingMessage['template'];

/** The columns of `outbound_messages` that delivery reads and writes. */
export interface DeliveryState {
  id: string;
  recipientId: string | null;
  kind: OutboxKind;
  channel: Channel;
  status: RecipientStatus;
  providerId: string | null;
  error: string | null;
  attemptCount: number;
  nextAttemptAt: Date | null;
  isLeased: boolean;
  isSuperseded: boolean;
  isCancelled: boolean;
  deliveryDeadlineAt: Date | null;
  createdAt: Date;
}

export type DeliveryOutcome =
  | SendAcceptance
  | { status: 'failed'; error: string }
  | { status: 'transientFailure'; error: string; attemptCount: number }
  | { status: 'optedOut' };

/** The outcome of a send attempt, or a status from a provider's webhook. */
export type DeliveryReport = DeliveryOutcome & {
  messageId: string;
  channel: Channel;
};
