import {
  type MessageContent,
  renderMessage,
  toTimestamp,
} from '../../../core/domain';
import type { RootState } from '../../../store';
import { selectAlert, selectArrival } from '../store/delivery.selector';
import {
  selectActiveRecipients,
  selectIsJourneyOpen,
  selectJourney,
} from '../store/journey.selector';
import { selectPosition } from '../store/progress.selector';
import type { JourneyContext } from './journey-context.interface';

function getMessageContent(
  state: RootState,
  nowMs: number,
): MessageContent | null {
  const { user } = state.session;
  const journey = selectJourney(state);
  if (!user || !journey) {
    return null;
  }
  const sender = {
    travellerName: user.displayName,
    timeZone: journey.timeZone,
  };
  const alert = selectAlert(state);
  const now = toTimestamp(nowMs);
  if (alert || selectIsJourneyOpen(state)) {
    return {
      ...sender,
      kind: 'alert',
      cause: alert?.cause ?? 'manual',
      occurredAt: alert?.occurredAt ?? now,
      composedAt: now,
      travellerPhoneE164: user.phoneE164,
      position: selectPosition(state),
      batteryLevel: state.tracking.batteryLevel,
      shareUrl: null,
    };
  }
  const arrival = selectArrival(state);
  return (
    arrival && {
      ...sender,
      ...arrival,
      kind: 'arrived',
      destinationLabel: journey.destinationLabel,
      selfieUrl: null,
    }
  );
}

export async function composeFallbackSms({
  store,
  serverClock,
  adapters,
}: JourneyContext): Promise<void> {
  const state = store.getState();
  const content = getMessageContent(state, serverClock.getTimeMs());
  if (content) {
    const phoneNumbers = selectActiveRecipients(state).map(
      recipient => recipient.phoneE164,
    );
    await adapters.shareSheet.composeSms(
      phoneNumbers,
      renderMessage(content).text,
    );
  }
}
