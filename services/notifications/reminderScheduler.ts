import isDeepEqual from 'fast-deep-equal';

import { findById } from '@/domain/familyData';
import { listReminders, type Reminder } from '@/domain/reminders';

import type { ScheduledNotification } from '../device/platform';
import type { NotificationDependencies } from './dependencies';

/** Android may deliver an inexact alarm this late, and a refresh meanwhile must not cancel it. */
const MAX_DELIVERY_DELAY_MS = 60 * 60_000;

function listExpectedReminders({ session, preferences }: NotificationDependencies): Reminder[] {
  const { user, data } = session.store.getState();
  const { areNotificationsEnabled, showsNotificationDetails } = preferences.store.getState();
  if (!user || !data || !areNotificationsEnabled) return [];
  return listReminders(data, {
    userId: user.id,
    after: new Date(Date.now() - MAX_DELIVERY_DELAY_MS),
    showsDetails: showsNotificationDetails,
  });
}

function subtractNotifications(items: ScheduledNotification[], others: ScheduledNotification[]) {
  return items.filter((item) => !isDeepEqual(item, findById(others, item.id)));
}

/** Cancels and schedules only what differs. The caller must not run two of these at once. */
export async function reconcileReminders(
  dependencies: NotificationDependencies,
  isPermitted: boolean,
): Promise<void> {
  const { notifications } = dependencies.platform;
  // In both states the plan is unknown. A background refresh can reach either without the user
  // noticing, so the existing reminders stay.
  const { status } = dependencies.session.store.getState();
  if (status === 'storageError' || status === 'expired') return;

  const scheduled = await notifications.listScheduled();
  const expected = isPermitted ? listExpectedReminders(dependencies) : [];
  for (const { id } of subtractNotifications(scheduled, expected)) {
    await notifications.cancelNotification(id);
  }
  for (const reminder of subtractNotifications(expected, scheduled)) {
    if (reminder.fireAt > Date.now()) await notifications.scheduleNotification(reminder);
  }
}
