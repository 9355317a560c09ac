import { z } from 'zod';

import type {
  NotificationMessage,
  Notifications,
  ScheduledNotification,
} from '@/services/device/platform';

import { showBanner } from '../shell/shellStore';
import { STORAGE_KEYS } from './deviceState';
import { getPermission, requestPermission } from './permissions';

// Polling follows a changed clock or a suspended computer, which a timer per item would not.
const POLL_INTERVAL_MS = 1_000;

// A device would have shown anything older while the page was closed.
const MAX_DELAY_MS = 60 * 60_000;

const scheduleSchema = z.array(
  z.object({
    id: z.string(),
    title: z.string(),
    body: z.string(),
    date: z.string().nullable(),
    fireAt: z.number(),
  }),
);

function readSchedule(): ScheduledNotification[] {
  const json = localStorage.getItem(STORAGE_KEYS.scheduledNotifications) ?? '[]';
  return scheduleSchema.parse(JSON.parse(json));
}

function writeSchedule(schedule: ScheduledNotification[]): void {
  localStorage.setItem(STORAGE_KEYS.scheduledNotifications, JSON.stringify(schedule));
}

function readScheduleWithout(id: string): ScheduledNotification[] {
  return readSchedule().filter((notification) => notification.id !== id);
}

export function createBrowserNotifications(): Notifications {
  const tapListeners = new Set<(date: string | null) => void>();
  let pendingTap: NotificationMessage | null = null;

  function handleTap(message: NotificationMessage): void {
    pendingTap = tapListeners.size === 0 ? message : null;
    for (const listener of tapListeners) listener(message.date);
  }

  function showMessage({ title, body, date }: NotificationMessage): void {
    if (!getPermission('notifications').isGranted) return;
    const message = { title, body, date };
    window.deviceOutput.shownNotifications.push(message);
    showBanner({ title, body, onTap: () => handleTap(message) });
  }

  function showDueNotifications(): void {
    const now = Date.now();
    for (const notification of readSchedule().filter(({ fireAt }) => fireAt <= now)) {
      writeSchedule(readScheduleWithout(notification.id));
      if (now - notification.fireAt <= MAX_DELAY_MS) showMessage(notification);
    }
  }

  setInterval(showDueNotifications, POLL_INTERVAL_MS);

  return {
    getPermission: async () => getPermission('notifications'),
    requestPermission: () => requestPermission('notifications'),
    listScheduled: async () => readSchedule(),

    async scheduleNotification(notification) {
      if (notification.fireAt <= Date.now()) return;
      writeSchedule([...readScheduleWithout(notification.id), notification]);
    },

    cancelNotification: async (id) => writeSchedule(readScheduleWithout(id)),
    showNotification: async (message) => showMessage(message),

    addTapListener(listener) {
      tapListeners.add(listener);
      if (pendingTap) handleTap(pendingTap);
      return () => void tapListeners.delete(listener);
    },
  };
}
