import type {
  KeyValueStorage,
  SecureStorage,
} from '../../src/core/interfaces/storage.interface';

const TOKEN_STORAGE_KEY = 'preview.token';
const KEY_PREFIX = 'preview.storage.';

export function createFakeSecureStorage(): SecureStorage {
  return {
    getToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
    setToken: async token => localStorage.setItem(TOKEN_STORAGE_KEY, token),
    removeToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
  };
}

export function createFakeKeyValueStorage(): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(KEY_PREFIX + key),
    setItem: async (key, value) =>
      localStorage.setItem(KEY_PREFIX + key, value),
    removeItem: async key => localStorage.removeItem(KEY_PREFIX + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(KEY_PREFIX))
        .map(key => key.slice(KEY_PREFIX.length)),
    getMany: async keys =>
      Object.fromEntries(
        keys.map(key => [key, localStorage.getItem(KEY_PREFIX + key)]),
      ),
    removeMany: async keys =>
      keys.forEach(key => localStorage.removeItem(KEY_PREFIX + key)),
  };
}
