import PQueue from 'p-queue';
import { addMilliseconds } from '../../../clock.ts';
import type { ServerContext } from '../../../context.ts';
import { createWorker, type Worker } from '../../../worker.ts';
import { type Channel, CHANNELS } from '../../../domain/index.ts';
import type { AttemptSend } from '../send-attempt.ts';
import { listUndeliveredAlerts } from './delivery.repository.ts';
import { saveDeliveryReports } from './delivery.service.ts';
import { type ClaimedMessage, claimMessages } from './outbox.repository.ts';
import type { DeliveryOutcome, DeliveryReport } from './outbox.types.ts';

export const MAX_SENDS_PER_CHANNEL = 200;
/** A lease lasts this much longer than the provider timeout. */
const LEASE_MARGIN_MS = 4000;
const POLL_INTERVAL_MS = 250;
const MAX_TIMEOUT_REPORTS_PER_RUN = 500;

interface Dispatcher extends Worker {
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

async function listDeliveryTimeoutReports({
  database,
  clock,
}: ServerContext): Promise<DeliveryReport[]> {
  const alerts = await listUndeliveredAlerts(
    database,
    clock.getCurrentTime(),
    MAX_TIMEOUT_REPORTS_PER_RUN,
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
  const channelLeases = [...leases].filter(lease => lease.channel === channel);
  const excludedIds = channelLeases.map(lease => lease.id);
  const limit =
    MAX_SENDS_PER_CHANNEL - channelLeases.filter(lease => !lease.report).length;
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
 * Stores the reports of finished attempts and of undelivered alerts, and returns
 * their count. A lease leaves `leases` only after the commit, so a database
 * failure delays its report and does not repeat its message.
 */
async function flushReports(
  context: ServerContext,
  leases: Set<Lease>,
): Promise<number> {
  const timeoutReports = await listDeliveryTimeoutReports(context);
  const finishedLeases = [...leases].filter(lease => lease.report);
  const reports = [
    ...finishedLeases.flatMap(lease => lease.report ?? []),
    ...timeoutReports,
  ];
  await saveDeliveryReports(context, reports);
  finishedLeases.forEach(lease => leases.delete(lease));
  return reports.length;
}

/** A worker whose `run` may also be called directly, without two runs overlapping. */
function createSerialWorker(
  context: ServerContext,
  name: string,
  task: () => Promise<void>,
): Worker & { run(): Promise<void> } {
  const queue = new PQueue({ concurrency: 1 });
  const run = (): Promise<void> => queue.add(task);
  return {
    ...createWorker(context, { name, intervalMs: POLL_INTERVAL_MS, run }),
    run,
  };
}

function startAttempt(
  attemptSend: AttemptSend,
  message: ClaimedMessage,
  onFinished: () => void,
): Lease {
  const { id, channel } = message;
  const lease: Lease = {
    id,
    channel,
    attempt: dispatchMessage(attemptSend, message).then(outcome => {
      lease.report = { ...outcome, messageId: id, channel };
      onFinished();
    }),
  };
  return lease;
}

/**
 * Claiming and recording are separate workers: recording can wait for a
 * journey's lock, and that must not delay another journey's alert.
 */
export function createDispatcher(
  context: ServerContext,
  attemptSend: AttemptSend,
): Dispatcher {
  const leases = new Set<Lease>();
  let totalReportCount = 0;

  const claimWorker = createSerialWorker(context, 'dispatcher', async () => {
    for (const channel of CHANNELS) {
      const messages = await claimUpToCapacity(context, channel, leases);
      messages.forEach(message =>
        leases.add(startAttempt(attemptSend, message, reportWorker.wake)),
      );
    }
  });
  const reportWorker = createSerialWorker(
    context,
    'deliveryReports',
    async () => {
      const reportCount = await flushReports(context, leases);
      totalReportCount += reportCount;
      if (reportCount > 0) {
        claimWorker.wake();
      }
    },
  );
  const workers = [claimWorker, reportWorker];

  async function finishAttempts(): Promise<void> {
    await Promise.all([...leases].map(lease => lease.attempt));
    await reportWorker.run();
  }

  return {
    start: () => workers.forEach(worker => worker.start()),
    wake: claimWorker.wake,
    isHealthy: () => workers.every(worker => worker.isHealthy()),
    async stop() {
      await Promise.all(workers.map(worker => worker.stop()));
      if (leases.size > 0) {
        await finishAttempts();
      }
    },
    async drain() {
      let previousReportCount: number;
      do {
        previousReportCount = totalReportCount;
        await claimWorker.run();
        await finishAttempts();
      } while (totalReportCount > previousReportCount || leases.size > 0);
    },
  };
}
