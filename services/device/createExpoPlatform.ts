import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { createBackgroundRefresh } from './backgroundRefresh';
import { createCrashReporter } from './crashReporter';
import { createFileStore } from './fileStore';
import { HtmlView } from './HtmlView';
import { createImageEncoder } from './imageEncoder';
import { createLocationProvider } from './locationProvider';
import { createNotifications } from './notifications';
import { createPhotoPicker } from './photoPicker';
import type { DevicePlatform } from './platform';
import { createPrinter } from './printer';
import { createSharing } from './sharing';
import { createSystemSettings } from './systemSettings';
import { createTokenStore } from './tokenStore';

function readApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') throw new Error('The app config has no extra.apiUrl.');
  // Both systems block http in a release build, which would look like being offline forever.
  if (!__DEV__ && !apiUrl.startsWith('https://')) {
    throw new Error('A release build needs an https API_URL.');
  }
  return apiUrl;
}

/**
 * The iOS and Android platform. Metro's inlineRequires loads each Expo package on first use,
 * so those for photos, location, printing and sharing stay out of start-up.
 */
export function createExpoPlatform(): DevicePlatform {
  const crashReporter = createCrashReporter();

  return {
    apiUrl: readApiUrl(),
    storage: AsyncStorage,
    tokenStore: createTokenStore(),
    files: createFileStore(),
    photoPicker: createPhotoPicker(),
    imageEncoder: createImageEncoder(),
    location: createLocationProvider(),
    printer: createPrinter(),
    HtmlView,
    sharing: createSharing(),
    notifications: createNotifications(),
    systemSettings: createSystemSettings(),
    backgroundRefresh: createBackgroundRefresh(crashReporter),
    crashReporter,
  };
}
