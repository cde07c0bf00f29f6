import BackgroundGeolocation from 'react-native-background-geolocation';
import { SAMPLING_INTERVAL_MS } from '../../domain';
import type { LocationFix } from '../../interfaces/location-tracker.interface';
import type { ListenerSet } from '../../utils/listener-set.util';
import { requestFix } from './location-fix.util';

const SUSPENSION_DELAY_MS = 25_000;

export interface IosTrackingSession {
  endSession(): Promise<void>;
}

/** iOS suspends the app once location stops, which would interrupt the upload of the arrival. */
async function delaySuspension(): Promise<void> {
  const taskId = await BackgroundGeolocation.startBackgroundTask();
  setTimeout(
    () => BackgroundGeolocation.stopBackgroundTask(taskId),
    SUSPENSION_DELAY_MS,
  );
}

/**
 * iOS has no update interval, so a motionless iPhone can stop reporting. This
 * requests a fix after each sampling interval without one. Unlike Android, iOS
 * runs JS timers in the background while location is on.
 */
export function startIosTrackingSession(
  fixListeners: ListenerSet<LocationFix>,
): IosTrackingSession {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function scheduleRequest(): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(async () => {
      scheduleRequest();
      const fix = await requestFix({ samples: 1 }).catch(() => null);
      if (fix) {
        await fixListeners.emitEvent(fix);
      }
    }, SAMPLING_INTERVAL_MS);
  }

  scheduleRequest();
  const unsubscribe = fixListeners.subscribe(scheduleRequest);

  return {
    endSession() {
      unsubscribe();
      clearTimeout(timeoutId);
      return delaySuspension();
    },
  };
}
