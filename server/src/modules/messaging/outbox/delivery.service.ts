import type { ServerContext } from '../../../context.ts';
import type { Database } from '../../../database/connection.ts';
import {
  insertAliases,
  type WhatsAppAlias,
} from '../whatsapp/whatsapp-alias.repository.ts';
import { applyDeliveryReport } from './delivery-state.ts';
import {
  lockMessages,
  moveUnsentMessagesToSms,
  saveDeliveryStates,
} from './delivery.repository.ts';
import type { DeliveryReport, DeliveryState } from './outbox.types.ts';
import {
  insertMessageFailedEvents,
  markSmsFallback,
  updateLastMessages,
} from './recipient-status.repository.ts';

interface StateChange {
  previous: DeliveryState;
  next: DeliveryState;
}

/** Carries `changes` over to the recipients' rows and the journeys' timelines. */
async function updateRecipients(
  transaction: Database,
  changes: StateChange[],
  now: Date,
): Promise<void> {
  const results = changes.flatMap(({ previous, next }) => {
    const { recipientId, kind, status, isSuperseded } = next;
    const hasFallenBack = next.channel !== previous.channel;
    const hasFailed =
      status === 'failed' && previous.status !== 'failed' && !next.isCancelled;
    return recipientId
      ? {
          recipientId,
          kind,
          status,
          channel: previous.channel,
          isSuperseded,
          hasFallenBack,
          hasFailed,
        }
      : [];
  });
  await updateLastMessages(
    transaction,
    results.filter(result => !result.isSuperseded),
  );

  const fallbackRecipientIds = results
    .filter(result => result.hasFallenBack)
    .map(result => result.recipientId);
  if (fallbackRecipientIds.length > 0) {
    await markSmsFallback(transaction, fallbackRecipientIds);
    await moveUnsentMessagesToSms(transaction, fallbackRecipientIds, now);
  }
  const failures = results.filter(
    result => result.hasFailed || result.hasFallenBack,
  );
  if (failures.length > 0) {
    await insertMessageFailedEvents(transaction, failures, now);
  }
}

function collectAliases(
  reports: DeliveryReport[],
  changesById: Map<string, StateChange>,
): WhatsAppAlias[] {
  return reports.flatMap(report => {
    const recipientId = changesById.get(report.messageId)?.next.recipientId;
    return 'alias' in report && report.alias && recipientId
      ? { alias: report.alias, recipientId }
      : [];
  });
}

/** Applies `reports` in one transaction. Reports about unknown messages are ignored. */
export async function saveDeliveryReports(
  { database, clock }: ServerContext,
  reports: DeliveryReport[],
): Promise<void> {
  if (reports.length === 0) {
    return;
  }
  const now = clock.getCurrentTime();
  await database.transaction().execute(async transaction => {
    const messages = await lockMessages(
      transaction,
      reports.map(report => report.messageId),
    );
    const changes = messages.map(message => ({
      previous: message,
      next: message,
    }));
    const changesById = new Map(
      changes.map(change => [change.previous.id, change]),
    );
    for (const report of reports) {
      const change = changesById.get(report.messageId);
      if (change) {
        change.next = applyDeliveryReport(change.next, report, now);
      }
    }
    await saveDeliveryStates(
      transaction,
      changes.map(change => change.next),
    );
    await updateRecipients(transaction, changes, now);
    const aliases = collectAliases(reports, changesById);
    if (aliases.length > 0) {
      await insertAliases(transaction, aliases);
    }
  });
}
