import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationRequest,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { toPermission } from './permissions';
import type { Notifications, Permission, ScheduledNotification } from './platform';

const CHANNEL_ID = 'reminders';

// iOS truncates a trigger date to whole seconds, and throws unless it is still in the future.
const MIN_LEAD_TIME_MS = 2_000;

async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders and updates',
    importance: AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<Permission> {
  return toPermission(await getPermissionsAsync());
}

function parseRequest({ identifier, content }: NotificationRequest): ScheduledNotification {
  const { date, fireAt } = content.data ?? {};
  return {
    id: identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    date: typeof date === 'string' ? date : null,
    fireAt: typeof fireAt === 'number' ? fireAt : 0,
  };
}

export function createNotifications(): Notifications {
  // Without a handler, nothing is shown while the app is in the foreground.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: Platform.OS === 'android',
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,

    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await ensureChannel();
      return toPermission(
        await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      );
    },

    listScheduled: async () => (await getAllScheduledNotificationsAsync()).map(parseRequest),

    async scheduleNotification({ id, title, body, date, fireAt }) {
      await ensureChannel();
      if (fireAt < Date.now() + MIN_LEAD_TIME_MS) return;
      await scheduleNotificationAsync({
        identifier: id,
        // iOS reports a date trigger back as an interval, so `data` carries the absolute time.
        content: { title, body, sound: true, data: { date, fireAt } },
        trigger: { type: SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID },
      });
    },

    cancelNotification: (id) => cancelScheduledNotificationAsync(id),

    async showNotification({ title, body, date }) {
      if (!(await getPermission()).isGranted) return;
      await ensureChannel();
      await scheduleNotificationAsync({
        content: { title, body, data: { date } },
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
      });
    },

    addTapListener(listener) {
      function handleResponse({ notification }: NotificationResponse) {
        // Otherwise the next subscriber would receive this tap again.
        clearLastNotificationResponse();
        listener(parseRequest(notification.request).date);
      }

      const subscription = addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
