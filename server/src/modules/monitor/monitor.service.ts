import PQueue from 'p-queue';
import { Counter, Histogram } from 'prom-client';
import { addMilliseconds } from '../../clock.ts';
import { NO_SIGNAL_SUSPENSION_MS, SECOND_MS } from '../../domain/index.ts';
import { createWorker, type Worker } from '../../worker.ts';
import { commitChanges } from '../journeys/changes/change.service.ts';
import type { JourneyContext } from '../journeys/journey-context.ts';
import { listDueJourneyIds, lockDueJourneys } from './deadline.repository.ts';
import { applyDeadline, type DeadlinePoll } from './deadlines.ts';

const POLL_INTERVAL_MS = 250;
const JOURNEYS_PER_TRANSACTION = 100;

export interface Monitor extends Worker {
  /** Runs one poll, after any that is in progress. */
  processDueDeadlines(): Promise<void>;
}

interface MonitorContext extends JourneyContext {
  latenessHistogram: Histogram<'type'>;
  failureCounter: Counter;
}

function createMonitorContext(context: JourneyContext): MonitorContext {
  const registers = [context.metricsRegistry];
  return {
    ...context,
    latenessHistogram: new Histogram({
      name: 'waylight_deadline_lateness_seconds',
      help: 'Time from a deadline to the commit of its effects',
      labelNames: ['type'],
      buckets: [0.1, 0.25, 0.5, 1, 2.5, 5, 15, 60],
      registers,
    }),
    failureCounter: new Counter({
      name: 'waylight_deadline_failures_total',
      help: "Failed attempts to process one journey's deadline",
      registers,
    }),
  };
}

async function commitDeadlines(
  context: MonitorContext,
  journeyIds: string[],
  poll: DeadlinePoll,
): Promise<void> {
  const changes = await commitChanges(context, async transaction => {
    const journeys = await lockDueJourneys(transaction, journeyIds, poll);
    return journeys.map(journey => applyDeadline(journey, poll.now));
  });
  const committedAtMs = context.clock.getCurrentTime().getTime();
  for (const { type, dueAt } of changes.flatMap(
    change => change.firedDeadline ?? [],
  )) {
    context.latenessHistogram.observe(
      { type },
      (committedAtMs - dueAt.getTime()) / SECOND_MS,
    );
  }
}

/** Halves a failed batch until the failing journeys are alone. The next poll retries those. */
async function processBatch(
  context: MonitorContext,
  journeyIds: string[],
  poll: DeadlinePoll,
): Promise<void> {
  try {
    await commitDeadlines(context, journeyIds, poll);
  } catch (error) {
    // Throws if the database itself is down, which fails the whole poll.
    await context.pool.query('select');
    if (journeyIds.length === 1) {
      context.failureCounter.inc();
      context.logger.error(
        { err: error, journeyId: journeyIds[0] },
        'Deadline processing failed',
      );
      return;
    }
    const middleIndex = Math.ceil(journeyIds.length / 2);
    await processBatch(context, journeyIds.slice(0, middleIndex), poll);
    await processBatch(context, journeyIds.slice(middleIndex), poll);
  }
}

async function runPoll(
  context: MonitorContext,
  poll: DeadlinePoll,
): Promise<void> {
  const journeyIds = await listDueJourneyIds(context.database, poll);
  for (
    let index = 0;
    index < journeyIds.length;
    index += JOURNEYS_PER_TRANSACTION
  ) {
    await processBatch(
      context,
      journeyIds.slice(index, index + JOURNEYS_PER_TRANSACTION),
      poll,
    );
  }
}

/** Fires the check-in, no-signal and selfie deadlines. Any number of processes can run one. */
export function createMonitor(journeyContext: JourneyContext): Monitor {
  const context = createMonitorContext(journeyContext);
  const { clock } = context;
  const pollQueue = new PQueue({ concurrency: 1 });
  // After a start or an outage, phones get time to reconnect before their silence counts.
  let lastOutageAt = clock.getCurrentTime();

  function processDueDeadlines(): Promise<void> {
    return pollQueue.add(async () => {
      const now = clock.getCurrentTime();
      const includesNoSignal =
        now >= addMilliseconds(lastOutageAt, NO_SIGNAL_SUSPENSION_MS);
      try {
        await runPoll(context, { now, includesNoSignal });
      } catch (error) {
        lastOutageAt = clock.getCurrentTime();
        throw error;
      }
    });
  }

  const worker = createWorker(context, {
    name: 'monitor',
    intervalMs: POLL_INTERVAL_MS,
    run: processDueDeadlines,
  });
  return { ...worker, processDueDeadlines };
}
