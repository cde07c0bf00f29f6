import { Counter } from 'prom-client';
import type { ServerContext } from '../../context.ts';
import type {
  MessageSender,
  OutgoingMessage,
  SendFailure,
  SendResult,
} from './message-sender.ts';

/** Sends once, within `MESSAGE_TIMEOUT_MS`. It never rejects. */
export type AttemptSend = (message: OutgoingMessage) => Promise<SendResult>;

export function getLogLevel({ errorClass }: SendFailure): 'error' | 'warn' {
  return errorClass === 'operator' ? 'error' : 'warn';
}

export function createSendAttempt(
  { config, logger, metricsRegistry }: ServerContext,
  sender: MessageSender,
): AttemptSend {
  const attemptCounter = new Counter({
    name: 'waylight_message_attempts_total',
    help: 'Send attempts, by channel and result',
    labelNames: ['channel', 'result'],
    registers: [metricsRegistry],
  });

  return async message => {
    const { id, channel, kind } = message;
    const signal = AbortSignal.timeout(config.MESSAGE_TIMEOUT_MS);
    // The rejection itself is dropped: it can hold the request's URL, text and credentials.
    const result = await sender
      .sendMessage(message, signal)
      .catch((): SendResult => ({
        status: 'failed',
        error: signal.aborted ? 'timeout' : 'unreachable',
        errorClass: 'transient',
      }));
    attemptCounter.inc({
      channel,
      result: result.status === 'failed' ? result.errorClass : 'accepted',
    });
    if (result.status === 'failed') {
      const { error, errorClass } = result;
      logger[getLogLevel(result)](
        { messageId: id, channel, kind, error, errorClass },
        'Send attempt failed',
      );
    }
    return result;
  };
}
