import type { CoreServices } from '../coreServices';

export function createNotificationService(_core: CoreServices) {
  return {
    /** Called once, after the stored session has been restored. */
    startNotifications(): void {},
    /** Resolves when the scheduled reminders match the store. The background task awaits it. */
    flushNotifications: async (): Promise<void> => {},
  };
}
