import DataLoader from 'dataloader';
import type { Pool } from 'pg';

const DEFAULT_BATCH_TIMEOUT_MS = 100;
const MAX_REQUESTS_PER_BATCH = 100;

interface BatchedStatementOptions {
  name: string;
  /** Receives the requests as a JSON array in `$1`, each with an added `index`, and returns at most one row per `index`. */
  text: string;
  /** The longest time that a request waits for its batch to fill. */
  batchTimeoutMs?: number;
}

export type BatchedStatement<Request, Row> = (
  request: Request,
) => Promise<Row | undefined>;

interface BatchScheduler {
  scheduleBatch(dispatchBatch: () => void): void;
  countRequest(): void;
}

/** Dispatches a batch when it is full or `timeoutMs` has passed. */
function createBatchScheduler(timeoutMs: number): BatchScheduler {
  let requestCount = 0;
  let flushBatch: (() => void) | undefined;
  return {
    scheduleBatch(dispatchBatch) {
      // After a batch of one the server is nearly idle, and waiting would only add latency.
      const timer = setTimeout(dispatchBatch, requestCount > 1 ? timeoutMs : 0);
      requestCount = 0;
      flushBatch = () => {
        clearTimeout(timer);
        dispatchBatch();
      };
    },
    countRequest() {
      requestCount += 1;
      if (requestCount === MAX_REQUESTS_PER_BATCH) {
        flushBatch?.();
      }
    },
  };
}

/** Runs concurrent requests as one prepared statement, since a round trip costs more CPU than a row does. */
export function createBatchedStatement<
  Request extends object,
  Row extends object,
>(
  pool: Pool,
  {
    name,
    text,
    batchTimeoutMs = DEFAULT_BATCH_TIMEOUT_MS,
  }: BatchedStatementOptions,
): BatchedStatement<Request, Row> {
  const { scheduleBatch, countRequest } = createBatchScheduler(batchTimeoutMs);
  const loader = new DataLoader<Request, Row | undefined>(
    async requests => {
      const values = [
        JSON.stringify(
          requests.map((request, index) => ({ index, ...request })),
        ),
      ];
      const { rows } = await pool.query<Row & { index: number }>({
        name,
        text,
        values,
      });
      // V8 allocates pg's array in the old generation. Emptied, it keeps no row alive until a major GC.
      const rowsByIndex = new Map(rows.splice(0).map(row => [row.index, row]));
      return requests.map((_request, index) => rowsByIndex.get(index));
    },
    {
      cache: false,
      maxBatchSize: MAX_REQUESTS_PER_BATCH,
      batchScheduleFn: scheduleBatch,
    },
  );
  return request => {
    const row = loader.load(request);
    countRequest();
    return row;
  };
}
