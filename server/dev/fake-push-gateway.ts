import type { Logger } from 'pino';
import type { PushGateway } from '../src/modules/push/push-gateway.ts';
import { createPushSubscriptions } from '../src/modules/push/push-subscriptions.ts';

/** Logs each payload and delivers it to the apps connected to this process. */
export function createFakePushGateway(logger: Logger): PushGateway {
  const { subscribe, deliverPayload } = createPushSubscriptions();
  return {
    subscribe,
    async send(userId, payload) {
      logger.info({ userId, payload }, 'Push payload sent');
      deliverPayload(userId, payload);
    },
    start() {},
    async stop() {},
  };
}
