import { createStore } from 'zustand/vanilla';

import type { Permission } from '../device/platform';
import type { NotificationDependencies } from './dependencies';

/** `requestable` can show the system's prompt. `blocked` changes only in the system settings. */
type PermissionStatus = 'unknown' | 'granted' | 'requestable' | 'blocked';

function toStatus({ isGranted, canAskAgain }: Permission): PermissionStatus {
  if (isGranted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

/** Tracks the system's notification permission in a store. */
export function createPermissionTracker({ platform, preferences }: NotificationDependencies) {
  const permissionStore = createStore<PermissionStatus>(() => 'unknown');

  function savePermission(permission: Permission): boolean {
    permissionStore.setState(toStatus(permission));
    return permission.isGranted;
  }

  async function requestPermission(): Promise<void> {
    await preferences.updatePreferences({ hasRequestedNotificationPermission: true });
    savePermission(await platform.notifications.requestPermission());
  }

  return {
    permissionStore,
    requestPermission,

    /** Resolves to whether the permission is granted. Never prompts. */
    checkPermission: async () => savePermission(await platform.notifications.getPermission()),

    /** Android would prompt a second time after a denial, so the first request is remembered. */
    async requestPermissionOnce(): Promise<void> {
      const { areNotificationsEnabled, hasRequestedNotificationPermission } =
        preferences.store.getState();
      if (areNotificationsEnabled && !hasRequestedNotificationPermission) await requestPermission();
    },
  };
}
