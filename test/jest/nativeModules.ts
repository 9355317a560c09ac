import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

export const keychain = new Map<string, string>();
export const pendingNotifications = new Map();

function writeCacheFile(extension: string): string {
  const file = new File(Paths.cache, `${randomUUID()}.${extension}`);
  file.create();
  file.write('contents');
  return file.uri;
}

function createImageContext() {
  const size = { width: 1600, height: 1200 };
  const saveAsync = async () => ({ ...size, uri: writeCacheFile('jpg') });
  return {
    renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
}

/**
 * Fakes of the Swift and Kotlin modules, by their native names. The Expo packages' own
 * JavaScript, with its argument validation, runs on top of them.
 */
export const nativeModules = {
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => keychain.delete(key),
  },
  ExponentImagePicker: {
    requestCameraPermissionsAsync: jest.fn(async () => GRANTED),
    launchCameraAsync: async () => ({ canceled: false, assets: [{ uri: writeCacheFile('heic') }] }),
  },
  ExpoImageManipulator: { manipulate: createImageContext },
  ExpoImage: {
    writeToCacheAsync: jest.fn(),
    clearMemoryCache: jest.fn(),
    clearDiskCache: jest.fn(),
  },
  ExpoPrint: {
    printToFileAsync: jest.fn(async () => ({ uri: writeCacheFile('pdf') })),
    print: jest.fn(),
  },
  ExpoSharing: { shareAsync: jest.fn() },
  ExpoIntentLauncher: { startActivity: jest.fn() },
  ExpoBackgroundTask: { getStatusAsync: jest.fn(), registerTaskAsync: jest.fn() },
  ExpoTaskManager: { isTaskRegisteredAsync: async () => false, removeListeners: jest.fn() },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => GRANTED,
    requestPermissionsAsync: async () => GRANTED,
  },
  ExpoNotificationScheduler: {
    getAllScheduledNotificationsAsync: async () => [...pendingNotifications.values()],
    scheduleNotificationAsync: async (identifier, content, trigger) =>
      pendingNotifications.set(identifier, { identifier, content, trigger }),
    cancelScheduledNotificationAsync: async (identifier) => pendingNotifications.delete(identifier),
  },
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    removeListeners: jest.fn(),
  },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
};
