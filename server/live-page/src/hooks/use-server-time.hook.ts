import { createContext } from 'preact';
import { useContext, useEffect, useState } from 'preact/hooks';
import { SECOND_MS } from '../../../src/domain/time.ts';

/** The server's clock minus the viewer's, in milliseconds. */
export const ClockOffsetContext = createContext(0);

/** Returns the server time in milliseconds, and rerenders every second. */
export function useServerTime(): number {
  const [, setTickCount] = useState(0);
  useEffect(() => {
    const timer = setInterval(
      () => setTickCount(count => count + 1),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return Date.now() + useContext(ClockOffsetContext);
}
