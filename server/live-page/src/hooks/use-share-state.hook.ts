import { useLayoutEffect, useMemo, useState } from 'preact/hooks';
import {
  createShareStatePoller,
  INITIAL_POLL_RESULT,
  type PollResult,
  type ShareStatePoller,
} from '../api/share-state-poller.ts';

/** Also refreshes when the tab becomes visible and when the connection returns. */
export function useShareState(
  sharePath: string,
): PollResult & ShareStatePoller {
  const [result, setResult] = useState(INITIAL_POLL_RESULT);
  const { refreshState } = useMemo(
    () => createShareStatePoller(sharePath, setResult),
    [sharePath],
  );

  // A layout effect, so that the first request does not wait for a paint.
  useLayoutEffect(() => {
    function handleVisibilityChange(): void {
      if (!document.hidden) {
        void refreshState();
      }
    }
    void refreshState();
    document.addEventListener('visibilitychange', handleVisibilityChange);
    window.addEventListener('online', refreshState);
    return () => {
      document.removeEventListener('visibilitychange', handleVisibilityChange);
      window.removeEventListener('online', refreshState);
    };
  }, [refreshState]);

  return { ...result, refreshState };
}
