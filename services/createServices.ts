import { createHttpBackend } from './backend/httpBackend';
import { createCatalog } from './catalog';
import type { CoreServices } from './coreServices';
import type { DevicePlatform } from './device/platform';
import { createId } from './ids';
import { createNotificationService } from './notifications/createNotificationService';
import { createPhotoService } from './photos/createPhotoService';
import { createPreferences } from './preferences';
import { runAfterPaint } from './scheduling';
import { createSession } from './session/createSession';

export type Services = ReturnType<typeof createServices>;

export function createServices(platform: DevicePlatform) {
  const { storage } = platform;
  const preferences = createPreferences(storage);
  const catalog = createCatalog(storage);
  const session = createSession({
    backend: createHttpBackend(platform.apiUrl),
    storage,
    tokenStore: platform.tokenStore,
    crashReporter: platform.crashReporter,
    createId,
    getNow: () => new Date(),
    runAfterPaint,
    deleteUserFiles: (userId: string): Promise<void> => photos.deleteUserFiles(userId),
    async resetSharedState(): Promise<void> {
      await platform.files.clearCaches();
      await preferences.resetPrivacyChoices();
    },
  });
  const core: CoreServices = { platform, storage, session, preferences, catalog };
  const photos = createPhotoService(core);
  const notifications = createNotificationService(core);

  /** Can be repeated after a storage error. */
  async function restoreState(): Promise<void> {
    // The app works with default preferences and the bundled catalog if either can't be read.
    await Promise.allSettled([
      preferences.restorePreferences(),
      catalog.seedCatalog(),
      session.restoreSession(),
    ]);
  }

  async function restoreAndStart(): Promise<void> {
    await restoreState();
    photos.startUploads();
  }

  let startup: Promise<void> | undefined;

  /** Idempotent, so that the background task can wait for it. */
  function startServices(): Promise<void> {
    startup ??= restoreAndStart();
    return startup;
  }

  let areNotificationsStarted = false;

  /** Separate from startServices, so that scheduling reminders doesn't delay the first screen. */
  function startNotifications(): void {
    if (!areNotificationsStarted) notifications.startNotifications();
    areNotificationsStarted = true;
  }

  async function refreshInBackground(): Promise<void> {
    await startServices();
    startNotifications();
    if (session.store.getState().status === 'storageError') await restoreState();
    await session.synchronize();
    await notifications.flushNotifications();
    await photos.flushUploads();
  }

  return {
    ...core,
    photos,
    notifications,
    startServices,
    startNotifications,
    restoreState,
    refreshInBackground,
  };
}
