import type {
  KeyValueStorage,
  SecureStorage,
} from '../../src/core/interfaces/storage.interface';

export interface FakeKeyValueStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** While false, every read rejects. */
  isReadable: boolean;
}

export function createFakeKeyValueStorage(
  initialEntries: Iterable<[string, string]> = [],
  isReadable = true,
): FakeKeyValueStorage {
  const entries = new Map(initialEntries);

  function readEntries(): Map<string, string> {
    if (!storage.isReadable) {
      throw new Error('isReadable is false');
    }
    return entries;
  }

  const storage: FakeKeyValueStorage = {
    entries,
    isReadable,
    getItem: async key => readEntries().get(key) ?? null,
    getAllKeys: async () => [...readEntries().keys()],
    getMany: async keys =>
      Object.fromEntries(
        keys.map(key => [key, readEntries().get(key) ?? null]),
      ),
    async setItem(key, value) {
      entries.set(key, value);
    },
    async removeItem(key) {
      entries.delete(key);
    },
    async removeMany(keys) {
      keys.forEach(key => entries.delete(key));
    },
  };
  return storage;
}

export function createFakeSecureStorage(): SecureStorage {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async removeToken() {
      storedToken = null;
    },
  };
}
