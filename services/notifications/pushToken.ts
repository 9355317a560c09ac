import type { NotificationDependencies } from './dependencies';

/**
 * Saves this device's push token on the account, or withdraws it while notifications are off.
 * A failed request leaves the two different, so the next call repeats it.
 */
export async function syncPushToken({
  platform,
  session,
  preferences,
}: NotificationDependencies): Promise<void> {
  if (!platform.pushGateway) return;
  const token = await platform.pushGateway.register();
  const isSaved = session.store.getState().user?.pushToken === token;

  if (preferences.store.getState().areNotificationsEnabled) {
    if (!isSaved) await session.updateAccount({ pushToken: token });
  } else if (isSaved && token !== null) {
    await session.updateAccount({ pushToken: null });
  }
}
