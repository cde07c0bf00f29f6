import PQueue from 'p-queue';
import { addMilliseconds } from '../../../clock.ts';
import type { ServerContext } from '../../../context.ts';
import { createWorker, type Worker } from '../../../worker.ts';
import type { Channel } from '../../../domain/index.ts';
import type { AttemptSend } from '../send-attempt.ts';
import { findOverdueAlerts } from './delivery.repository.ts';
import { saveDeliveryReports } from './delivery.service.ts';
import { type ClaimedMessage, claimMessages } from './outbox.repository.ts';
import type { DeliveryOutcome, DeliveryReport } from './outbox.types.ts';

export const MAX_SENDS_PER_CHANNEL = 200;
/** A lease lasts this much longer than the provider timeout. */
export const LEASE_MARGIN_MS = 4000;
const POLL_INTERVAL_MS = 250;
const OVERDUE_BATCH_SIZE = 500;

export interface Dispatcher extends Worker {
  /** Resolves once every due message has been attempted and its result stored. */
  drain(): Promise<void>;
}

interface Lease {
  id: string;
  channel: Channel;
  attempt: Promise<void>;
  /** Set once the attempt has finished. */
  report?: DeliveryReport;
}

async function dispatchMessage(
  attemptSend: AttemptSend,
  claimedMessage: ClaimedMessage,
): Promise<DeliveryOutcome> {
  const { attemptCount, isCancelled, isOptedOut, ...message } = claimedMessage;
  if (isCancelled) {
    return { status: 'failed', error: 'cancelled' };
  }
  if (isOptedOut && message.kind !== 'reply') {
    return { status: 'optedOut' };
  }
  const result = await attemptSend(message);
  return result.status === 'failed' && result.errorClass === 'transient'
    ? { status: 'transientFailure', error: result.error, attemptCount }
    : result;
}

async function listOverdueReports({
  database,
  clock,
}: ServerContext): Promise<DeliveryReport[]> {
  const alerts = await findOverdueAlerts(
    database,
    clock.getCurrentTime(),
    OVERDUE_BATCH_SIZE,
  );
  return alerts.map(({ id }) => ({
    messageId: id,
    channel: 'whatsapp',
    status: 'failed',
    error: 'deliveryTimeout',
  }));
}

/** Claims no more than can be sent at once, so that no lease is spent waiting. */
async function claimUpToCapacity(
  { database, clock, config }: ServerContext,
  channel: Channel,
  leases: Set<Lease>,
): Promise<ClaimedMessage[]> {
  const excludedIds = [...leases]
    .filter(lease => lease.channel === channel)
    .map(lease => lease.id);
  const limit = MAX_SENDS_PER_CHANNEL - excludedIds.length;
  const now = clock.getCurrentTime();
  const leaseExpiresAt = addMilliseconds(
    now,
    config.MESSAGE_TIMEOUT_MS + LEASE_MARGIN_MS,
  );
  return limit > 0
    ? claimMessages(database, {
        channel,
        limit,
        excludedIds,
        now,
        leaseExpiresAt,
      })
    : [];
}

/**
 * Stores the reports of finished attempts and of overdue alerts, and returns
 * their count. A lease leaves `leases` only after the commit, so a database
 * failure delays its report and does not repeat its message.
 */
async function flushReports(
  context: ServerContext,
  leases: Set<Lease>,
): Promise<number> {
  const overdueReports = await listOverdueReports(context);
  const finishedLeases = [...leases].filter(lease => lease.report);
  const reports = [
    ...finishedLeases.flatMap(lease => lease.report ?? []),
    ...overdueReports,
  ];
  await saveDeliveryReports(context, reports);
  finishedLeases.forEach(lease => leases.delete(lease));
  return reports.length;
}

export function createDispatcher(
  context: ServerContext,
  attemptSend: AttemptSend,
): Dispatcher {
  const leases = new Set<Lease>();
  // The worker and drain() both run cycles, and must not overlap.
  const cycleQueue = new PQueue({ concurrency: 1 });
  const worker = createWorker(context, {
    name: 'dispatcher',
    intervalMs: POLL_INTERVAL_MS,
    run: () => cycleQueue.add(runCycle),
  });

  function startAttempt(message: ClaimedMessage): void {
    const { id, channel } = message;
    const lease: Lease = {
      id,
      channel,
      attempt: dispatchMessage(attemptSend, message).then(outcome => {
        lease.report = { ...outcome, messageId: id, channel };
        worker.wake();
      }),
    };
    leases.add(lease);
  }

  /** Never waits for a provider. Returns whether work may remain. */
  async function runCycle(): Promise<boolean> {
    for (const channel of ['sms', 'whatsapp'] as const) {
      const messages = await claimUpToCapacity(context, channel, leases);
      messages.forEach(startAttempt);
    }
    const reportCount = await flushReports(context, leases);
    if (reportCount > 0) {
      worker.wake();
    }
    return reportCount > 0 || leases.size > 0;
  }

  async function waitForAttempts(): Promise<void> {
    await Promise.all([...leases].map(lease => lease.attempt));
  }

  return {
    ...worker,
    async stop() {
      await worker.stop();
      if (leases.size > 0) {
        await waitForAttempts();
        await cycleQueue.add(() => flushReports(context, leases));
      }
    },
    async drain() {
      while (await cycleQueue.add(runCycle)) {
        await waitForAttempts();
      }
    },
  };
}
