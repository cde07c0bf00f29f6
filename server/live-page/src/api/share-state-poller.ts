import type { ShareState } from './api.types.ts';
import { fetchJson } from './fetch-json.ts';

const POLL_INTERVAL_MS = 10_000;

export interface PollResult {
  /** The latest reply, which a failed poll keeps. Null before the first one. */
  shareState: ShareState | null;
  /** The server's clock minus the viewer's. */
  clockOffsetMs: number;
  hasPollFailed: boolean;
}

export interface ShareStatePoller {
  /** Polls now, and then every `POLL_INTERVAL_MS` until the journey ends. */
  refreshState(): Promise<void>;
}

export const INITIAL_POLL_RESULT: PollResult = {
  shareState: null,
  clockOffsetMs: 0,
  hasPollFailed: false,
};

function createPollResult(shareState: ShareState): PollResult {
  const clockOffsetMs =
    'serverTime' in shareState
      ? Date.parse(shareState.serverTime) - Date.now()
      : 0;
  return { shareState, clockOffsetMs, hasPollFailed: false };
}

export function createShareStatePoller(
  sharePath: string,
  onResult: (result: PollResult) => void,
): ShareStatePoller {
  let result = INITIAL_POLL_RESULT;
  let requestCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function refreshState(): Promise<void> {
    if (result.shareState?.state === 'ended') {
      return;
    }
    clearTimeout(timer);
    timer = setTimeout(refreshState, POLL_INTERVAL_MS);
    const requestNumber = ++requestCount;
    const nextResult = await fetchJson<ShareState>(`${sharePath}/state`)
      .then(createPollResult)
      .catch(() => ({ ...result, hasPollFailed: true }));
    // A slow reply must not replace the reply to a later request.
    if (requestNumber === requestCount) {
      result = nextResult;
      onResult(result);
    }
  }

  return { refreshState };
}
