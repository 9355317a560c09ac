import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { PAPER_SIZES } from '@/domain/enums';

import { STORAGE_FAILURE, toFailure, toSuccess, type Result } from './result';
import { PREFERENCES_KEY } from './storage/keys';
import { parseStoredValue, type KeyValueStorage } from './storage/keyValueStorage';

const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  areNotificationsEnabled: z.boolean(),
  /** Adds the spot to notifications, which a child may read on the lock screen. */
  showsNotificationDetails: z.boolean(),
  hasRequestedNotificationPermission: z.boolean(),
  /** Null follows the device's region. */
  paperSize: z.enum(PAPER_SIZES).nullable(),
  savesPhotoLocation: z.boolean(),
});

/** The settings that belong to the device rather than to the family. */
export type Preferences = z.infer<typeof preferencesSchema>;

const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  areNotificationsEnabled: true,
  showsNotificationDetails: false,
  hasRequestedNotificationPermission: false,
  paperSize: null,
  savesPhotoLocation: false,
};

export type PreferencesService = ReturnType<typeof createPreferences>;

export function createPreferences(storage: KeyValueStorage) {
  const store = createStore<Preferences>(() => DEFAULT_PREFERENCES);
  let isRestored = false;

  async function restorePreferences(): Promise<void> {
    const json = await storage.getItem(PREFERENCES_KEY);
    // Partial, so that a preference added later takes its default.
    store.setState(parseStoredValue(preferencesSchema.partial(), json) ?? {});
    isRestored = true;
  }

  async function updatePreferences(changes: Partial<Preferences>): Promise<Result> {
    // After a failed read the store holds the defaults, which must not overwrite the stored values.
    if (!isRestored) await Promise.allSettled([restorePreferences()]);
    if (!isRestored) return toFailure(STORAGE_FAILURE);

    const previous = store.getState();
    store.setState(changes);
    try {
      return toSuccess(await storage.setItem(PREFERENCES_KEY, JSON.stringify(store.getState())));
    } catch {
      store.setState(previous);
      return toFailure(STORAGE_FAILURE);
    }
  }

  return {
    store,
    updatePreferences,
    restorePreferences,
    /** One user's consent must not carry over to the next user of the device. */
    resetPrivacyChoices: () =>
      updatePreferences({ showsNotificationDetails: false, savesPhotoLocation: false }),
  };
}
