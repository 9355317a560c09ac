import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { createTokenStore } from '../tokenStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const KEY = 'merrynook.sessionToken';
const OPTIONS = { keychainAccessible: 'after-first-unlock-this-device-only' };

test('the token is stored on this device only, readable after the first unlock', async () => {
  await createTokenStore().writeToken('secret');
  expect(setItemAsync).toHaveBeenCalledWith(KEY, 'secret', OPTIONS);
});

test('clearing deletes the same item', async () => {
  await createTokenStore().clearToken();
  expect(deleteItemAsync).toHaveBeenCalledWith(KEY, OPTIONS);
});

test('a failed read rejects instead of reporting no token', async () => {
  jest.mocked(getItemAsync).mockRejectedValueOnce(new Error('Keychain is locked'));
  await expect(createTokenStore().readToken()).rejects.toThrow('Keychain is locked');
});
