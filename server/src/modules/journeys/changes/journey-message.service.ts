import type { ServerContext } from '../../../context.ts';
import type { Database } from '../../../database/connection.ts';
import type { MessageContent } from '../../../domain/index.ts';
import { enqueueMessages } from '../../messaging/outbox/outbox.service.ts';
import type { StoredJourney } from '../journey.repository.ts';
import { getShareUrl } from '../public-links.ts';
import { listUnrevokedRecipients } from '../recipients/recipient.repository.ts';
import type { JourneyChange, JourneyMessage } from './journey-change.ts';

function buildContent(
  journey: StoredJourney,
  message: JourneyMessage,
  shareUrl: string,
  now: Date,
): MessageContent {
  const {
    travellerName,
    travellerPhoneE164,
    timeZone,
    destinationLabel,
    batteryLevel,
  } = journey;
  const base = { travellerName, timeZone };
  switch (message.kind) {
    case 'start':
      return {
        ...message,
        ...base,
        mode: journey.mode,
        destinationLabel,
        shareUrl,
      };
    case 'alert':
      return {
        ...message,
        ...base,
        travellerPhoneE164,
        composedAt: now.toISOString(),
        position: journey.detection.latestPoint,
        batteryLevel,
        shareUrl,
      };
    case 'resolved':
      return { ...message, ...base };
    case 'arrived':
      return {
        ...message,
        ...base,
        destinationLabel,
        isAutomatic: journey.isArrivalAutomatic,
      };
    case 'ended':
      return { ...message, ...base, travellerPhoneE164 };
  }
}

/** Adds each message of `changes` to the outbox once per recipient, with that recipient's link. */
export async function enqueueJourneyMessages(
  { config, clock }: ServerContext,
  transaction: Database,
  changes: JourneyChange[],
): Promise<void> {
  const sendingChanges = changes.filter(({ messages }) => messages.length > 0);
  if (sendingChanges.length === 0) {
    return;
  }
  const recipients = await listUnrevokedRecipients(
    transaction,
    sendingChanges.map(({ journey }) => journey.id),
  );
  const now = clock.getCurrentTime();
  const outboxMessages = sendingChanges.flatMap(({ journey, messages }) =>
    recipients
      .filter(({ journeyId }) => journeyId === journey.id)
      .flatMap(({ shareToken, ...recipient }) =>
        messages.map(message => ({
          ...recipient,
          content: buildContent(
            journey,
            message,
            getShareUrl(config, shareToken),
            now,
          ),
        })),
      ),
  );
  await enqueueMessages(transaction, outboxMessages, now);
}
