import type { SecureStorage } from '../../../core/interfaces/storage.interface';

/** Keeps the token in memory, so that a request does not wait for the Keychain or Keystore. */
export function createTokenCache(secureStorage: SecureStorage): SecureStorage {
  let cachedToken: string | null = null;
  return {
    async getToken() {
      cachedToken ??= await secureStorage.getToken();
      return cachedToken;
    },
    async setToken(token) {
      await secureStorage.setToken(token);
      cachedToken = token;
    },
    async removeToken() {
      await secureStorage.removeToken();
      cachedToken = null;
    },
  };
}
