import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { TokenStore } from './platform';

// Secure store keys may contain only alphanumerics, ".", "-" and "_".
const TOKEN_KEY = 'merrynook.sessionToken';

export function createTokenStore(): TokenStore {
  // The background refresh reads the token while the device is locked.
  const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

  return {
    readToken: () => getItemAsync(TOKEN_KEY, options),
    writeToken: (token) => setItemAsync(TOKEN_KEY, token, options),
    clearToken: () => deleteItemAsync(TOKEN_KEY, options),
  };
}
