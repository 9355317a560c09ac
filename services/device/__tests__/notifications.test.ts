import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from '../notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expoMock = jest.mocked(ExpoNotifications);

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const MESSAGE = { title: 'Merrynook', body: 'One small job before bed', date: '2026-12-06' };
const REMINDER = { ...MESSAGE, id: 'reminder-2026-12-06', fireAt: Date.now() + 3_600_000 };
const TAP = { notification: { request: { identifier: 'a', content: { data: MESSAGE } } } };

let notifications;

beforeEach(() => {
  jest.clearAllMocks();
  expoMock.getPermissionsAsync.mockResolvedValue(GRANTED);
  notifications = createNotifications();
});

test('notifications show while the app is in the foreground', async () => {
  const [handler] = expoMock.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('the Android channel exists before the permission prompt', async () => {
  let channelCount;
  expoMock.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = expoMock.setNotificationChannelAsync.mock.calls.length;
    return GRANTED;
  });
  await notifications.requestPermission();
  expect(channelCount).toBe(Platform.select({ ios: 0, android: 1 }));
});

test('"denied" before the first Android 13 prompt can still be asked', async () => {
  expoMock.getPermissionsAsync.mockResolvedValue({ ...GRANTED, status: 'denied', granted: false });
  expect(await notifications.getPermission()).toEqual({ isGranted: false, canAskAgain: true });
});

test('notifications switched off in the Android settings count as blocked', async () => {
  expoMock.getPermissionsAsync.mockResolvedValue({ ...GRANTED, status: 'denied' });
  expect(await notifications.getPermission()).toEqual({ isGranted: false, canAskAgain: false });
});

test('a reminder is scheduled under its own id with a typed date trigger', async () => {
  await notifications.scheduleNotification(REMINDER);
  expect(expoMock.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: REMINDER.id,
    trigger: { type: 'date', date: REMINDER.fireAt, channelId: 'reminders' },
  });
});

test('a scheduled reminder is listed exactly as it was given', async () => {
  await notifications.scheduleNotification(REMINDER);
  const [{ identifier, content }] = expoMock.scheduleNotificationAsync.mock.lastCall;
  expoMock.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier, content }]);
  expect(await notifications.listScheduled()).toEqual([REMINDER]);
});

test('a reminder in the past is skipped', async () => {
  await notifications.scheduleNotification({ ...REMINDER, fireAt: Date.now() });
  expect(expoMock.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('an immediate notification has no date trigger', async () => {
  await notifications.showNotification(MESSAGE);
  const [{ trigger }] = expoMock.scheduleNotificationAsync.mock.lastCall;
  expect(trigger).toEqual(Platform.OS === 'android' ? { channelId: 'reminders' } : null);
});

test('nothing is shown without permission', async () => {
  expoMock.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });
  await notifications.showNotification(MESSAGE);
  expect(expoMock.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a tap passes its day to the listener', () => {
  const listener = jest.fn();
  notifications.addTapListener(listener);
  expoMock.addNotificationResponseReceivedListener.mock.lastCall[0](TAP);
  expect(listener.mock.calls).toEqual([[MESSAGE.date]]);
});

test('the tap that launched the app is delivered and then cleared', () => {
  const listener = jest.fn();
  expoMock.getLastNotificationResponse.mockReturnValueOnce(TAP);
  notifications.addTapListener(listener);
  expect(listener.mock.calls).toEqual([[MESSAGE.date]]);
  expect(expoMock.clearLastNotificationResponse).toHaveBeenCalled();
});
