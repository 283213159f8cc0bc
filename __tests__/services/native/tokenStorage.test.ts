import { expect, jest, test } from '@jest/globals';
import * as Keychain from 'react-native-keychain';
import { tokenStorage } from '../../../src/services/native/tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const keychain = jest.mocked(Keychain);
const service = 'uk.rehang.app.session';
const storage = Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH;

test('getToken returns the stored token', async () => {
  keychain.getGenericPassword.mockResolvedValue({
    service,
    storage,
    username: 'session',
    password: 'token-1',
  });

  expect(await tokenStorage.getToken()).toBe('token-1');
});

test('getToken returns null when the keychain has no entry', async () => {
  keychain.getGenericPassword.mockResolvedValue(false);

  expect(await tokenStorage.getToken()).toBeNull();
});

test('getToken rejects when the keychain is unreadable', async () => {
  keychain.getGenericPassword.mockRejectedValue(new Error('decryption failed'));

  await expect(tokenStorage.getToken()).rejects.toThrow('decryption failed');
});

test('setToken stores the token for this device only, without a biometric prompt', async () => {
  keychain.setGenericPassword.mockResolvedValue({ service, storage });

  await tokenStorage.setToken('token-1');

  expect(keychain.setGenericPassword).toHaveBeenCalledWith(
    'session',
    'token-1',
    {
      service,
      storage,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    },
  );
});

test('setToken rejects when the keychain stores nothing', async () => {
  keychain.setGenericPassword.mockResolvedValue(false);

  await expect(tokenStorage.setToken('token-1')).rejects.toThrow('not stored');
});

test('clearToken removes the session entry', async () => {
  await tokenStorage.clearToken();

  expect(keychain.resetGenericPassword).toHaveBeenCalledWith({ service });
});
