import { EventEmitter } from 'node:events';
import type { PushGateway, PushPayload } from './push-gateway.ts';

interface PushSubscriptions extends Pick<PushGateway, 'subscribe'> {
  deliverPayload(userId: string, payload: PushPayload): void;
  broadcastPayload(payload: PushPayload): void;
}

/** The listeners of this process, by user id. */
export function createPushSubscriptions(): PushSubscriptions {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    subscribe(userId, listener) {
      emitter.on(userId, listener);
      return () => emitter.off(userId, listener);
    },
    deliverPayload(userId, payload) {
      emitter.emit(userId, payload);
    },
    broadcastPayload(payload) {
      emitter.eventNames().forEach(userId => emitter.emit(userId, payload));
    },
  };
}
