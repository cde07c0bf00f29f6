import type { ServerContext } from '../../../context.ts';
import type { Database } from '../../../database/connection.ts';
import { ApiError } from '../../../errors.ts';
import {
  createChange,
  releaseArrivalMessage,
} from '../changes/journey-change.ts';
import { enqueueJourneyMessages } from '../changes/journey-message.service.ts';
import type { JourneyKey } from '../journey-key.ts';
import {
  deleteJourney,
  lockJourney,
  lockJourneys,
  type StoredJourney,
} from '../journey.repository.ts';

/** Refuses an open journey, and enqueues each arrival message that still waits for a selfie. */
async function prepareDeletion(
  context: ServerContext,
  transaction: Database,
  journeys: StoredJourney[],
): Promise<void> {
  if (journeys.some(({ endedAt }) => endedAt === null)) {
    throw new ApiError('journeyOpen');
  }
  const changes = journeys.map(journey =>
    releaseArrivalMessage(createChange(journey)),
  );
  await enqueueJourneyMessages(context, transaction, changes);
}

/** Call in the transaction that deletes the user. Throws `journeyOpen` if they have an open journey. */
export async function prepareAccountDeletion(
  context: ServerContext,
  transaction: Database,
  userId: string,
): Promise<void> {
  // Ended journeys too: the cascade would deadlock with a delivery report for one of them.
  const journeys = await lockJourneys(transaction, builder =>
    builder('userId', '=', userId),
  );
  await prepareDeletion(context, transaction, journeys);
}

export async function deleteEndedJourney(
  context: ServerContext,
  key: JourneyKey,
): Promise<void> {
  await context.database.transaction().execute(async transaction => {
    await prepareDeletion(context, transaction, [
      await lockJourney(transaction, key),
    ]);
    await deleteJourney(transaction, key.id);
  });
}
