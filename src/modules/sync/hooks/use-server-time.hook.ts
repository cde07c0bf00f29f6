import { useEffect, useState } from 'react';
import { useServices } from '../../../app/services.context';

/** Server time in milliseconds. The component rerenders whenever it crosses a multiple of `intervalMs`. */
export function useServerTime(intervalMs: number): number {
  const { adapters, serverClock } = useServices();
  const [timeMs, setTimeMs] = useState(serverClock.getTimeMs);
  const intervalIndex = Math.floor(timeMs / intervalMs);

  useEffect(
    () =>
      adapters.clock.onTick(() => {
        const nowMs = serverClock.getTimeMs();
        if (Math.floor(nowMs / intervalMs) !== intervalIndex) {
          setTimeMs(nowMs);
        }
      }),
    [adapters, serverClock, intervalMs, intervalIndex],
  );

  return timeMs;
}
