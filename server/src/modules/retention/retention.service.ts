import { addMilliseconds } from '../../clock.ts';
import type { Database } from '../../database/connection.ts';
import { POSITION_RETENTION_MS } from '../../domain/index.ts';
import { createWorker, type Worker } from '../../worker.ts';
import { commitChanges } from '../journeys/changes/change.service.ts';
import { applyJourneyCommand } from '../journeys/changes/journey-change.ts';
import type { JourneyContext } from '../journeys/journey-context.ts';
import { deleteExpiredMessages } from '../messaging/outbox/outbox.repository.ts';
import {
  deleteExpiredRows,
  deletePoints,
  eraseCoordinates,
  lockAbandonedJourneys,
  lockExpiredJourneyIds,
} from './retention.repository.ts';

const POLL_INTERVAL_MS = 60_000;
const JOURNEYS_PER_BATCH = 100;
const SELFIES_PER_BATCH = 100;
export const ROWS_PER_BATCH = 5_000;

export interface Retention extends Worker {
  /** Runs batches until nothing has expired. */
  deleteExpiredData(): Promise<void>;
}

/** Sends no message: a month after an alert, one that mentions it would read as a new emergency. */
async function cancelAbandonedJourneys(
  context: JourneyContext,
  cutoff: Date,
  now: Date,
): Promise<number> {
  const command = { type: 'cancel', occurredAt: now.toISOString() } as const;
  const changes = await commitChanges(context, async transaction => {
    const journeys = await lockAbandonedJourneys(
      transaction,
      cutoff,
      JOURNEYS_PER_BATCH,
    );
    return journeys.map(journey => ({
      ...applyJourneyCommand(journey, command, now),
      messages: [],
    }));
  });
  return changes.length;
}

/** Returns the number of journeys in the batch. Those with points left are in the next one too. */
function eraseExpiredPositions(
  database: Database,
  cutoff: Date,
): Promise<number> {
  return database.transaction().execute(async transaction => {
    const journeyIds = await lockExpiredJourneyIds(
      transaction,
      cutoff,
      JOURNEYS_PER_BATCH,
    );
    if (journeyIds.length === 0) {
      return 0;
    }
    const pointCount = await deletePoints(
      transaction,
      journeyIds,
      ROWS_PER_BATCH,
    );
    if (pointCount < ROWS_PER_BATCH) {
      await eraseCoordinates(transaction, journeyIds);
    }
    return journeyIds.length;
  });
}

/** Runs one bounded batch for each kind of data. Returns false if nothing had expired. */
async function runBatches(context: JourneyContext): Promise<boolean> {
  const { database, clock } = context;
  const now = clock.getCurrentTime();
  const cutoff = addMilliseconds(now, -POSITION_RETENTION_MS);
  const rowCounts = [
    await deleteExpiredRows(database, 'signInCodes', now, ROWS_PER_BATCH),
    await deleteExpiredRows(database, 'rateLimits', now, ROWS_PER_BATCH),
    await deleteExpiredRows(database, 'selfies', now, SELFIES_PER_BATCH),
    await deleteExpiredMessages(database, now, ROWS_PER_BATCH),
    await cancelAbandonedJourneys(context, cutoff, now),
    await eraseExpiredPositions(database, cutoff),
  ];
  return rowCounts.some(rowCount => rowCount > 0);
}

/** Deletes data that is past its retention period. Any number of processes can run one. */
export function createRetention(context: JourneyContext): Retention {
  const worker = createWorker(context, {
    name: 'retention',
    intervalMs: POLL_INTERVAL_MS,
    async run() {
      if (await runBatches(context)) {
        worker.wake();
      }
    },
  });
  return {
    ...worker,
    async deleteExpiredData() {
      let hasBacklog = true;
      while (hasBacklog) {
        hasBacklog = await runBatches(context);
      }
    },
  };
}
