import { createLocationProvider } from '@/services/device/locationProvider';
import { createPhotoPicker } from '@/services/device/photoPicker';
import type { BackgroundRefresh, DevicePlatform } from '@/services/device/platform';

import { showDialog } from '../shell/shellStore';
import { BrowserHtmlView } from './BrowserHtmlView';
import { browserFileStore } from './fileStore';
import { createBrowserImageEncoder } from './imageEncoder';
import { createBrowserNotifications } from './notifications';
import { requestPermission } from './permissions';
import { browserPrinter } from './printer';
import { startPushClient } from './pushClient';
import { browserSharing } from './sharing';
import { browserStorage } from './storage';
import { browserTokenStore } from './tokenStore';

const BACKGROUND_REFRESH_INTERVAL_MS = 60_000;

function readApiUrl(): string {
  const port = document.querySelector('meta[name="api-port"]')?.getAttribute('content');
  return `http://${location.hostname}:${port}`;
}

async function openSettings(): Promise<void> {
  await showDialog({ type: 'settings' });
  // Returning from the system settings makes AppState emit "active" on a device.
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Runs the task periodically while the tab is hidden. */
function createBrowserBackgroundRefresh(): BackgroundRefresh {
  let isRegistered = false;

  return {
    setTask(handler) {
      setInterval(() => {
        if (isRegistered && document.hidden) void handler();
      }, BACKGROUND_REFRESH_INTERVAL_MS);
    },

    async registerTask() {
      isRegistered = true;
    },
  };
}

/** Uses the Expo adapters wherever their packages work in a browser, and replaces the others. */
export function createBrowserPlatform(): DevicePlatform {
  window.deviceOutput = { shownNotifications: [] };

  const platform: DevicePlatform = {
    apiUrl: readApiUrl(),
    storage: browserStorage,
    tokenStore: browserTokenStore,
    files: browserFileStore,
    photoPicker: {
      ...createPhotoPicker(),
      requestCameraPermission: () => requestPermission('camera'),
    },
    imageEncoder: createBrowserImageEncoder(),
    location: createLocationProvider(),
    printer: browserPrinter,
    HtmlView: BrowserHtmlView,
    sharing: browserSharing,
    notifications: createBrowserNotifications(),
    systemSettings: { openSettings },
    backgroundRefresh: createBrowserBackgroundRefresh(),
    crashReporter: { reportError: (kind, error) => console.error(`Crash report: ${kind}`, error) },
    // The local gateway addresses users directly, so there is no device token.
    pushGateway: { register: async () => null },
  };
  startPushClient(platform);
  return platform;
}
