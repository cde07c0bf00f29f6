import { NO_SIGNAL_WARNING_MS } from '../../../core/domain';
import type { NotificationContent } from '../../../core/interfaces/check-in-notifier.interface';
import { formatPeopleCount } from '../../../shared/utils/name.util';
import type { RootState } from '../../../store';
import { createStableSelector } from '../../../store/stable-selector.util';
import {
  ALERT_NOTICE_TEXTS,
  NO_SIGNAL_WARNING,
} from '../constants/notifications.constant';
import { selectAlert } from '../store/delivery.selector';
import {
  selectActiveRecipients,
  selectIsJourneyOpen,
  selectIsOpenOnServer,
  selectJourney,
  selectJourneyRecord,
} from '../store/journey.selector';
import { updateShown } from '../store/journey.slice';
import { selectNewJourneyUpdate } from '../store/journey-update.selector';
import type { JourneyContext } from './journey-context.interface';
import { createStateEffect, type StateEffect } from './state-effect.service';

const selectSharingNotice = createStableSelector(
  [selectJourney, selectIsJourneyOpen, selectActiveRecipients, selectAlert],
  (journey, isOpen, recipients, alert): NotificationContent | null =>
    journey && isOpen
      ? {
          title: `Sharing location with ${formatPeopleCount(recipients.length)}`,
          body: alert
            ? ALERT_NOTICE_TEXTS[alert.delivery]
            : `On the way to ${journey.destinationLabel}`,
        }
      : null,
);

/** Stays set after an unsent arrival, because the server's no-signal rule still runs. */
function selectNoSignalWarningAtMs(state: RootState): number | null {
  const record = selectJourneyRecord(state);
  return record && !record.isTrackedElsewhere && selectIsOpenOnServer(state)
    ? record.lastSignalAtMs + NO_SIGNAL_WARNING_MS
    : null;
}

export function createNoticeEffects(context: JourneyContext): StateEffect[] {
  const { store, serverClock, saveState } = context;
  const notifier = context.adapters.checkInNotifier;
  return [
    createStateEffect(context, selectSharingNotice, notice =>
      notice
        ? notifier.showSharingNotice(notice)
        : notifier.hideSharingNotice(),
    ),
    createStateEffect(context, selectNoSignalWarningAtMs, async warningAtMs => {
      const nowMs = serverClock.getTimeMs();
      if (warningAtMs === null) {
        await notifier.cancelNoSignalWarning();
      } else if (warningAtMs > nowMs) {
        await notifier.scheduleNoSignalWarning(
          NO_SIGNAL_WARNING,
          warningAtMs - nowMs,
        );
      }
    }),
    createStateEffect(context, selectNewJourneyUpdate, async update => {
      if (update) {
        await notifier.showJourneyUpdate(update.content);
        store.dispatch(updateShown(update.key));
        await saveState();
      }
    }),
  ];
}
