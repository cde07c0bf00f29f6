import {
  MINUTE_MS,
  NO_SIGNAL_TIMEOUT_MS,
  NO_SIGNAL_WARNING_MS,
} from '../../../core/domain';
import type { NotificationContent } from '../../../core/interfaces/check-in-notifier.interface';
import { formatPeopleCount } from '../../../shared/utils/name.util';
import type { RootState } from '../../../store';
import { createStableSelector } from '../../../store/stable-selector';
import { type AlertView, selectAlert } from '../store/delivery.selector';
import {
  selectActiveRecipients,
  selectIsJourneyOpen,
  selectIsOpenOnServer,
  selectJourney,
  selectJourneyRecord,
} from '../store/journey.selector';
import { updateShown } from '../store/journey.slice';
import { selectNewJourneyUpdate } from '../store/journey-update.selector';
import type { JourneyContext } from './journey-context';
import { createStateEffect, type StateEffect } from './state-effect.service';

const ALERT_TEXTS: Record<AlertView['delivery'], string> = {
  sending: 'Sending your alert…',
  delayed: 'Alert not sent yet. We keep trying.',
  sent: 'Your people were alerted',
  failed: 'Your alert reached nobody',
  rejected: 'Your alert was not sent',
};

const NO_SIGNAL_WARNING: NotificationContent = {
  title: "Your location isn't getting through",
  body: `Your people will be alerted in ${(NO_SIGNAL_TIMEOUT_MS - NO_SIGNAL_WARNING_MS) / MINUTE_MS} minutes. Find a signal and open Waylight, or tell them you're OK.`,
};

const selectSharingNotice = createStableSelector(
  [selectJourney, selectIsJourneyOpen, selectActiveRecipients, selectAlert],
  (journey, isOpen, recipients, alert): NotificationContent | null =>
    journey && isOpen
      ? {
          title: `Sharing location with ${formatPeopleCount(recipients.length)}`,
          body: alert
            ? ALERT_TEXTS[alert.delivery]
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
