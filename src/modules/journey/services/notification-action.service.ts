import type { NotificationAction } from '../../../core/interfaces/check-in-notifier.interface';
import { waitForTick } from '../../../core/utils/clock.util';
import type { CheckInService } from '../../check-in/services/check-in.service';
import { selectAlert } from '../store/delivery.selector';
import type { JourneyContext } from './journey-context.interface';
import type { JourneyRuntime } from './journey-runtime.service';

export function createNotificationActionHandler(
  { adapters, store }: JourneyContext,
  runtime: JourneyRuntime,
  checkIn: CheckInService,
): (action: NotificationAction) => Promise<void> {
  return async action => {
    await runtime.restoration;
    await (action.type === 'manualAlert'
      ? runtime.submitCommand({ type: 'alert' })
      : checkIn.answerCheckIn(action.sequenceNumber, action.outcome));

    // Android's ticks stop with this background task. Without a location fix,
    // nothing would then retry the alert or mark it as delayed.
    while (selectAlert(store.getState())?.delivery === 'sending') {
      await waitForTick(adapters.clock);
      await runtime.runCycle();
    }
  };
}
