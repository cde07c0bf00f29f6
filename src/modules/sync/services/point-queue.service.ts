import type { LocationPoint } from '../../../core/domain';
import type { Adapters } from '../../../core/interfaces/adapters.interface';
import {
  createPointChunkRepository,
  type PointChunk,
} from '../repositories/point-chunk.repository';

const CHUNK_SIZE = 25;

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

export function createPointQueue(adapters: Adapters): PointQueue {
  const repository = createPointChunkRepository(adapters);
  let chunks: PointChunk[] = [];
  let pointCount = 0;

  return {
    async restorePoints() {
      chunks = await repository.listChunks();
      pointCount = chunks.reduce((sum, { points }) => sum + points.length, 0);
    },
    getPointCount: () => pointCount,
    enqueuePoint(point) {
      let lastChunk = chunks.at(-1);
      if (!lastChunk || lastChunk.points.length >= CHUNK_SIZE) {
        lastChunk = { index: (lastChunk?.index ?? 0) + 1, points: [] };
        chunks.push(lastChunk);
      }
      lastChunk.points.push(point);
      pointCount += 1;
      return repository.saveChunk(lastChunk);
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
      let removalCount = Math.min(count, pointCount);
      pointCount -= removalCount;
      const emptiedChunks: PointChunk[] = [];
      let [oldestChunk] = chunks;
      while (oldestChunk && oldestChunk.points.length <= removalCount) {
        removalCount -= oldestChunk.points.length;
        emptiedChunks.push(oldestChunk);
        chunks.shift();
        [oldestChunk] = chunks;
      }
      oldestChunk?.points.splice(0, removalCount);
      await Promise.all([
        emptiedChunks.length > 0 && repository.deleteChunks(emptiedChunks),
        oldestChunk && removalCount > 0 && repository.saveChunk(oldestChunk),
      ]);
    },
  };
}
