import DataLoader from 'dataloader';
import type { Pool } from 'pg';

/** A request waits at most this long for its batch, and not at all on an idle server. */
const BATCH_INTERVAL_MS = 20;
const MAX_REQUESTS_PER_BATCH = 200;

export type BatchedStatement<Request, Row> = (
  request: Request,
) => Promise<Row | undefined>;

function createBatchScheduler(): (dispatchBatch: () => void) => void {
  let dispatchTimeMs = -Infinity;
  return dispatchBatch => {
    const nowMs = performance.now();
    dispatchTimeMs = Math.max(nowMs, dispatchTimeMs + BATCH_INTERVAL_MS);
    setTimeout(dispatchBatch, dispatchTimeMs - nowMs);
  };
}

/**
 * Runs concurrent requests as one prepared statement, since a round trip costs
 * more CPU than a row does. `text` receives the requests as a JSON array in `$1`,
 * each with an added `index`, and returns at most one row per `index`.
 */
export function createBatchedStatement<
  Request extends object,
  Row extends object,
>(pool: Pool, name: string, text: string): BatchedStatement<Request, Row> {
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
      const rowsByIndex = new Map(rows.map(row => [row.index, row]));
      return requests.map((_request, index) => rowsByIndex.get(index));
    },
    {
      cache: false,
      maxBatchSize: MAX_REQUESTS_PER_BATCH,
      batchScheduleFn: createBatchScheduler(),
    },
  );
  return request => loader.load(request);
}
