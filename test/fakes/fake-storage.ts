import type {
  KeyValueStorage,
  SecureStorage,
} from '../../src/core/interfaces/storage.interface';

export interface FakeKeyValueStorage extends KeyValueStorage {
  entries: Map<string, string>;
}

export function createFakeKeyValueStorage(
  initialEntries: Iterable<[string, string]> = [],
): FakeKeyValueStorage {
  const entries = new Map(initialEntries);
  return {
    entries,
    getItem: async key => entries.get(key) ?? null,
    getAllKeys: async () => [...entries.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    async setItem(key, value) {
      entries.set(key, value);
    },
    async setMany(newEntries) {
      Object.entries(newEntries).forEach(([key, value]) =>
        entries.set(key, value),
      );
    },
    async removeItem(key) {
      entries.delete(key);
    },
    async removeMany(keys) {
      keys.forEach(key => entries.delete(key));
    },
  };
}

export function createFakeSecureStorage(
  initialToken: string | null = null,
): SecureStorage {
  let storedToken = initialToken;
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
