import type { LocationPoint } from '../../../core/domain';
import type { Adapters } from '../../../core/interfaces/adapters.interface';
import { readWithRetries } from '../../../core/utils/read-with-retries.util';
import { createSerialExecutor } from '../../../core/utils/serial-executor.util';

const KEY_PREFIX = 'pointQueue:v1:';

export interface PointChunk {
  index: number;
  points: LocationPoint[];
}

/** Accesses storage in call order. A failure is reported, and no method rejects. */
interface PointChunkRepository {
  /** Ordered by `index`. Empty after a failure. */
  listChunks(): Promise<PointChunk[]>;
  saveChunk(chunk: PointChunk): Promise<void>;
  deleteChunks(chunks: PointChunk[]): Promise<void>;
}

function getChunkKey({ index }: PointChunk): string {
  return `${KEY_PREFIX}${index}`;
}

function parseChunks(entries: Record<string, string | null>): PointChunk[] {
  return Object.entries(entries)
    .map(([key, value]): PointChunk => ({
      index: Number(key.slice(KEY_PREFIX.length)),
      points: JSON.parse(value ?? '[]'),
    }))
    .sort((first, second) => first.index - second.index);
}

export function createPointChunkRepository({
  keyValueStorage,
  clock,
  crashReporter,
}: Adapters): PointChunkRepository {
  const runSerially = createSerialExecutor();

  function accessStorage<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result | undefined> {
    return runSerially(operation).catch(error => {
      crashReporter.reportError(error);
      return undefined;
    });
  }

  async function readEntries(): Promise<Record<string, string | null>> {
    const keys = await keyValueStorage.getAllKeys();
    return keyValueStorage.getMany(
      keys.filter(key => key.startsWith(KEY_PREFIX)),
    );
  }

  return {
    async listChunks() {
      const chunks = await accessStorage(async () =>
        parseChunks(await readWithRetries(clock, readEntries)),
      );
      return chunks ?? [];
    },
    saveChunk(chunk) {
      const value = JSON.stringify(chunk.points);
      return accessStorage(() =>
        keyValueStorage.setItem(getChunkKey(chunk), value),
      );
    },
    deleteChunks: chunks =>
      accessStorage(() => keyValueStorage.removeMany(chunks.map(getChunkKey))),
  };
}
