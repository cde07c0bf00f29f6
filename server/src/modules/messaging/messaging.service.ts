import PQueue from 'p-queue';
import { Counter } from 'prom-client';
import type { ServerContext } from '../../context.ts';
import { renderSignInCode } from '../../domain/index.ts';
import type { Worker } from '../../worker.ts';
import {
  type InboundMessage,
  processInboundMessage,
} from './inbound/inbound.service.ts';
import type { MessageSender, ProviderReport } from './message-sender.ts';
import { saveDeliveryReports } from './outbox/delivery.service.ts';
import { createDispatcher } from './outbox/dispatcher.ts';
import { registerUnsentAlertGauge } from './outbox/outbox-metrics.ts';
import { createSendAttempt, getLogLevel } from './send-attempt.ts';

const MAX_CONCURRENT_SIGN_IN_CODES = 50;

export interface Messaging {
  /** Call `wake()` after committing messages. */
  dispatcher: Worker;
  /** Resolves once every due message and sign-in code has been attempted. */
  drain(): Promise<void>;
  /** Sends `code` once, in the background. It bypasses the outbox, so it is never stored. */
  sendSignInCode(phoneE164: string, code: string): void;
  receiveMessage(message: InboundMessage): Promise<void>;
  recordDeliveryReports(reports: ProviderReport[]): Promise<void>;
}

export function createMessaging(
  context: ServerContext,
  sender: MessageSender,
): Messaging {
  const attemptSend = createSendAttempt(context, sender);
  const dispatcher = createDispatcher(context, attemptSend);
  const signInCodeQueue = new PQueue({
    concurrency: MAX_CONCURRENT_SIGN_IN_CODES,
  });
  const failureCounter = new Counter({
    name: 'waylight_delivery_failures_total',
    help: 'Failures that a provider reported after accepting the message',
    labelNames: ['channel', 'result'],
    registers: [context.metricsRegistry],
  });
  registerUnsentAlertGauge(context);

  return {
    dispatcher: {
      ...dispatcher,
      async stop() {
        await Promise.all([dispatcher.stop(), signInCodeQueue.onIdle()]);
      },
    },
    async drain() {
      await Promise.all([dispatcher.drain(), signInCodeQueue.onIdle()]);
    },
    sendSignInCode(phoneE164, code) {
      void signInCodeQueue.add(() =>
        attemptSend({
          id: null,
          to: phoneE164,
          channel: 'sms',
          kind: 'signInCode',
          text: renderSignInCode(code),
          template: null,
        }),
      );
    },
    async receiveMessage(message) {
      await processInboundMessage(context, message);
      dispatcher.wake();
    },
    async recordDeliveryReports(reports) {
      await saveDeliveryReports(context, reports);
      for (const report of reports) {
        if (report.status === 'failed') {
          const { messageId, channel, error, errorClass } = report;
          failureCounter.inc({ channel, result: errorClass });
          context.logger[getLogLevel(report)](
            { messageId, channel, error, errorClass },
            'Delivery failed',
          );
          dispatcher.wake();
        }
      }
    },
  };
}
