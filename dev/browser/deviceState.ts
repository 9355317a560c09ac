import type { PaperSize } from '@/domain/enums';
import type { NotificationMessage } from '@/services/device/platform';

// The state of the simulated device, which the browser tests also set and read.

export const PERMISSION_NAMES = ['camera', 'notifications'] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

export const PERMISSION_STATUSES = ['undetermined', 'granted', 'denied'] as const;
export type PermissionStatus = (typeof PERMISSION_STATUSES)[number];

/** Keys in localStorage, which these adapters share with the app's AsyncStorage. */
export const STORAGE_KEYS = {
  token: 'dev-device.token',
  scheduledNotifications: 'dev-device.scheduledNotifications',
  permissions: {
    camera: 'dev-device.permission.camera',
    notifications: 'dev-device.permission.notifications',
  },
} as const;

export type HtmlDocument = { fileName: string; paperSize: PaperSize; html: string };

export type SharedItem =
  | { type: 'text'; text: string }
  | { type: 'image'; uri: string }
  | ({ type: 'document' } & HtmlDocument);

type DeviceOutput = {
  lastShared?: SharedItem;
  lastPrinted?: HtmlDocument;
  shownNotifications: NotificationMessage[];
};

declare global {
  interface Window {
    deviceOutput: DeviceOutput;
  }
}
