import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStorage } from '../TokenStorage';

const service = 'uk.rehang.app.session';

export const tokenStorage: TokenStorage = {
  async getToken(): Promise<string | null> {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },

  async setToken(token: string): Promise<void> {
    const result = await setGenericPassword('session', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });

    if (!result) {
      throw new Error(`keychain service ${service}: the token was not stored`);
    }
  },

  async clearToken(): Promise<void> {
    await resetGenericPassword({ service });
  },
};
