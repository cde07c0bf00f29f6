import type { Clock } from '../../../core/interfaces/clock.interface';
import type { AppStore } from '../../../store';
import { clockOffsetMeasured } from '../store/server-clock.slice';

export interface ServerClock {
  getTimeMs(): number;
  /** Sends a request, and corrects the offset from the `serverTime` of its reply. */
  measureOffset<Reply extends { serverTime: string } | null>(
    sendRequest: () => Promise<Reply>,
  ): Promise<Reply>;
}

export function createServerClock(
  store: AppStore,
  deviceClock: Clock,
): ServerClock {
  return {
    getTimeMs: () =>
      deviceClock.getTimeMs() + store.getState().serverClock.offsetMs,
    async measureOffset(sendRequest) {
      const sentAtMs = deviceClock.getTimeMs();
      const reply = await sendRequest();
      if (!reply) {
        return reply;
      }
      // The server read its clock between sending and receipt. The offset changes
      // only as far as that requires, so a slow reply does not shift it.
      const serverTimeMs = Date.parse(reply.serverTime);
      const minOffsetMs = serverTimeMs - deviceClock.getTimeMs();
      const maxOffsetMs = serverTimeMs - sentAtMs;
      const { offsetMs } = store.getState().serverClock;
      store.dispatch(
        clockOffsetMeasured(
          Math.max(minOffsetMs, Math.min(offsetMs, maxOffsetMs)),
        ),
      );
      return reply;
    },
  };
}
