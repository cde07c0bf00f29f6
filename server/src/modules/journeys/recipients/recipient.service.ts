import type { Database } from '../../../database/connection.ts';
import { deleteRecipientMessages } from '../../messaging/outbox/outbox.repository.ts';
import {
  lockRecipientJourneys,
  markRecipientsRevoked,
} from './recipient.repository.ts';

/** Revokes every link of a trusted person and cancels their queued messages. */
export async function revokeRecipients(
  transaction: Database,
  trustedPersonId: string,
  now: Date,
): Promise<void> {
  // A concurrent alert either commits first, and its message is cancelled below,
  // or waits for the lock and no longer lists this person.
  await lockRecipientJourneys(transaction, trustedPersonId);
  const recipientIds = await markRecipientsRevoked(
    transaction,
    trustedPersonId,
    now,
  );
  await deleteRecipientMessages(transaction, recipientIds);
}
