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

/** Resolves to null on a failure, which the app's own sync reports. */
function fetchPushes(url: string, token: string): Promise<{ pushes: Push[] } | null> {
  return fetch(url, {
    headers: { Authorization: `Bearer ${token}` },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  })
    .then((response) => (response.ok ? response.json() : null))
    .catch(() => null);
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
    const data = await fetchPushes(`${apiUrl}/dev/pushes?after=${lastId ?? 0}`, token);
    if (!data) return;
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
    } finally {
      setTimeout(pollServer, POLL_INTERVAL_MS);
    }
  }

  void pollServer();
}
