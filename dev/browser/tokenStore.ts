import type { TokenStore } from '@/services/device/platform';

import { STORAGE_KEYS } from './deviceState';

export const browserTokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(STORAGE_KEYS.token),
  writeToken: async (token) => localStorage.setItem(STORAGE_KEYS.token, token),
  clearToken: async () => localStorage.removeItem(STORAGE_KEYS.token),
};
