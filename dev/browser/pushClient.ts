import axios, { isAxiosError } from 'axios';

import type { DevicePlatform, NotificationMessage } from '@/services/device/platform';
import { createPreferences } from '@/services/preferences';

import { browserStorage } from './storage';

type Push = NotificationMessage & { id: number };

const POLL_INTERVAL_MS = 2_000;
const REQUEST_TIMEOUT_MS = 10_000;

/** A real gateway stops when the app clears its push token. The local one has no token. */
async function areNotificationsEnabled(): Promise<boolean> {
  const preferences = createPreferences(browserStorage);
  await preferences.restorePreferences();
  return preferences.store.getState().areNotificationsEnabled;
}

/** The client half of the local push gateway: shows what the dev server recorded for this user. */
export function startPushClient({
  apiUrl,
  tokenStore,
  notifications,
}: Pick<DevicePlatform, 'apiUrl' | 'tokenStore' | 'notifications'>): void {
  let cursor: { token: string; lastId: number } | null = null;

  async function showNewPushes(token: string): Promise<void> {
    const lastId = cursor?.token === token ? cursor.lastId : null;
    const { data } = await axios.get<{ pushes: Push[] }>(`${apiUrl}/dev/pushes`, {
      params: { after: lastId ?? 0 },
      headers: { Authorization: `Bearer ${token}` },
      timeout: REQUEST_TIMEOUT_MS,
    });
    cursor = { token, lastId: data.pushes.at(-1)?.id ?? lastId ?? 0 };

    // The first response holds the pushes from before this page load or sign-in.
    if (lastId === null) return;
    for (const push of data.pushes) {
      if (await areNotificationsEnabled()) await notifications.showNotification(push);
    }
  }

  async function pollServer(): Promise<void> {
    try {
      const token = await tokenStore.readToken();
      if (token && navigator.onLine) await showNewPushes(token);
    } catch (error) {
      // The app's own sync reports an unreachable server or an expired token.
      if (!isAxiosError(error)) throw error;
    } finally {
      setTimeout(pollServer, POLL_INTERVAL_MS);
    }
  }

  void pollServer();
}
