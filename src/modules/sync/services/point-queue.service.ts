import type { LocationPoint } from '../../../core/domain';
import type { Adapters } from '../../../core/interfaces/adapters.interface';
import { createSerialExecutor } from '../../../store/serial-executor';
import { readWithRetries } from '../../../store/read-with-retries';

const KEY_PREFIX = 'pointQueue:v1:';
const CHUNK_SIZE = 25;

interface Chunk {
  index: number;
  points: LocationPoint[];
}

/**
 * Unsent points, oldest first. They are stored in chunks, so an enqueue writes
 * at most `CHUNK_SIZE` points however long the queue is. A storage failure is
 * reported, and the queue continues in memory.
 */
export interface PointQueue {
  restorePoints(): Promise<void>;
  enqueuePoint(point: LocationPoint): Promise<void>;
  getPointCount(): number;
  getOldestPoints(maxCount: number): LocationPoint[];
  removeOldestPoints(count: number): Promise<void>;
}

function getChunkKey({ index }: Chunk): string {
  return `${KEY_PREFIX}${index}`;
}

export function createPointQueue({
  keyValueStorage,
  clock,
  crashReporter,
}: Pick<Adapters, 'keyValueStorage' | 'clock' | 'crashReporter'>): PointQueue {
  const runSerially = createSerialExecutor();
  let chunks: Chunk[] = [];
  let pointCount = 0;

  function accessStorage(operation: () => Promise<void>): Promise<void> {
    return runSerially(operation).catch(error =>
      crashReporter.reportError(error),
    );
  }

  function writeChunk(chunk: Chunk): Promise<void> {
    const value = JSON.stringify(chunk.points);
    return accessStorage(() =>
      keyValueStorage.setItem(getChunkKey(chunk), value),
    );
  }

  async function readEntries(): Promise<Record<string, string | null>> {
    const keys = (await keyValueStorage.getAllKeys()).filter(key =>
      key.startsWith(KEY_PREFIX),
    );
    return keyValueStorage.getMany(keys);
  }

  async function readChunks(): Promise<void> {
    chunks = Object.entries(await readWithRetries(clock, readEntries))
      .map(([key, value]): Chunk => ({
        index: Number(key.slice(KEY_PREFIX.length)),
        points: JSON.parse(value ?? '[]'),
      }))
      .sort((first, second) => first.index - second.index);
    pointCount = chunks.reduce(
      (total, chunk) => total + chunk.points.length,
      0,
    );
  }

  return {
    restorePoints: () => accessStorage(readChunks),
    getPointCount: () => pointCount,
    enqueuePoint(point) {
      let lastChunk = chunks.at(-1);
      if (!lastChunk || lastChunk.points.length >= CHUNK_SIZE) {
        lastChunk = { index: (lastChunk?.index ?? 0) + 1, points: [] };
        chunks.push(lastChunk);
      }
      lastChunk.points.push(point);
      pointCount += 1;
      return writeChunk(lastChunk);
    },
    getOldestPoints(maxCount) {
      // Only the first and the last chunk can be partly filled.
      const chunkCount = Math.ceil(maxCount / CHUNK_SIZE) + 1;
      return chunks
        .slice(0, chunkCount)
        .flatMap(chunk => chunk.points)
        .slice(0, maxCount);
    },
    async removeOldestPoints(count) {
      const remainingCount = Math.max(0, pointCount - count);
      const emptiedKeys: string[] = [];
      let shortenedChunk: Chunk | null = null;
      for (
        let chunk = chunks[0];
        chunk && pointCount > remainingCount;
        chunk = chunks[0]
      ) {
        pointCount -= chunk.points.splice(
          0,
          pointCount - remainingCount,
        ).length;
        if (chunk.points.length === 0) {
          emptiedKeys.push(getChunkKey(chunk));
          chunks.shift();
        } else {
          shortenedChunk = chunk;
        }
      }
      await Promise.all([
        emptiedKeys.length > 0 &&
          accessStorage(() => keyValueStorage.removeMany(emptiedKeys)),
        shortenedChunk && writeChunk(shortenedChunk),
      ]);
    },
  };
}
