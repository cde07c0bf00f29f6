import type { Database } from '../../../database/connection.ts';
import type { JourneyContext } from '../journey-context.ts';
import type { JourneyKey } from '../journey-key.ts';
import {
  lockJourney,
  type StoredJourney,
  updateJourneys,
} from '../journey.repository.ts';
import { insertEvents } from './event.repository.ts';
import type { JourneyChange } from './journey-change.ts';
import { enqueueJourneyMessages } from './journey-message.service.ts';

async function saveChanges(
  context: JourneyContext,
  transaction: Database,
  changes: JourneyChange[],
): Promise<void> {
  if (changes.length > 0) {
    await updateJourneys(
      transaction,
      changes.map(({ journey }) => journey),
    );
    await insertEvents(transaction, changes);
    await enqueueJourneyMessages(context, transaction, changes);
  }
}

function publishChange(
  { dispatcher, pushGateway, logger }: JourneyContext,
  { journey, events, messages }: JourneyChange,
): void {
  if (messages.length > 0) {
    dispatcher.wake();
  }
  if (messages.length > 0 || events.length > 0) {
    const hasOpenedCheckIn =
      journey.safety.pendingCheckIn &&
      events.some(({ type }) => type === 'checkInSent');
    pushGateway
      .send(journey.userId, {
        type: hasOpenedCheckIn ? 'checkInOpened' : 'journeyChanged',
      })
      .catch(error => logger.warn({ err: error }, 'Push payload not sent'));
  }
}

/**
 * Commits the rows, events and outbox messages of some journeys in one
 * transaction. `createChanges` must lock the row of each journey that it returns.
 */
export async function commitChanges<Changes extends JourneyChange[]>(
  context: JourneyContext,
  createChanges: (transaction: Database) => Promise<Changes>,
): Promise<Changes> {
  const committedChanges = await context.database
    .transaction()
    .execute(async transaction => {
      const changes = await createChanges(transaction);
      await saveChanges(context, transaction, changes);
      return changes;
    });
  committedChanges.forEach(change => publishChange(context, change));
  return committedChanges;
}

/** Locks the journey `key` and commits the change that `decideChange` returns for it. */
export async function changeJourney(
  context: JourneyContext,
  key: JourneyKey,
  decideChange: (
    journey: StoredJourney,
    scope: { transaction: Database; now: Date },
  ) => JourneyChange | Promise<JourneyChange>,
): Promise<JourneyChange> {
  const [change] = await commitChanges<[JourneyChange]>(
    context,
    async transaction => {
      const journey = await lockJourney(transaction, key);
      // Read after the lock, so that a change is never dated before the one it waited for.
      const now = context.clock.getCurrentTime();
      return [await decideChange(journey, { transaction, now })];
    },
  );
  return change;
}
