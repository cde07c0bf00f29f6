import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '../interfaces/storage.interface';

const SERVICE = 'app.waylight.session';

export const secureStorage: SecureStorage = {
  async getToken() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  async setToken(token) {
    await setGenericPassword('bearer', token, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
