import type { Page } from '@playwright/test';

import {
  STORAGE_KEYS,
  type HtmlDocument,
  type PermissionName,
  type PermissionStatus,
  type SharedItem,
} from '@/dev/browser/deviceState';
import type { NotificationMessage, ScheduledNotification } from '@/services/device/platform';

type OpenAppOptions = {
  /** Signed out when absent. */
  user?: { token: string };
  time?: string;
};

/** The evening before the default season's first morning, ahead of the 21:00 reminder. */
const DEFAULT_TIME = '2026-11-30T19:00';

async function writeLocalStorage(page: Page, key: string, value: string): Promise<void> {
  if (page.url() === 'about:blank') await page.goto('/blank');
  await page.evaluate((item) => localStorage.setItem(item.key, item.value), { key, value });
}

/** Moves the clock to a local `YYYY-MM-DDTHH:mm`. It keeps running, across reloads too. */
export async function setClock(page: Page, time: string): Promise<void> {
  // Parsed in the page, whose time zone may differ from this process's.
  const timestamp = await page.evaluate((localTime) => new Date(localTime).getTime(), time);
  await page.clock.setSystemTime(timestamp);
}

export async function openApp(
  page: Page,
  { user, time = DEFAULT_TIME }: OpenAppOptions = {},
): Promise<void> {
  if (user) await writeLocalStorage(page, STORAGE_KEYS.token, user.token);
  await setClock(page, time);
  await page.goto('/');
}

/** Emits the AppState "active" event, as a return from another app does. */
export async function resumeApp(page: Page): Promise<void> {
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** Works before and after openApp. Every permission starts as granted. */
export async function setPermission(
  page: Page,
  name: PermissionName,
  status: PermissionStatus,
): Promise<void> {
  await writeLocalStorage(page, STORAGE_KEYS.permissions[name], status);
  await resumeApp(page);
}

/** Waits for the share sheet, closes it, and returns what it held. */
export async function takeSharedItem(page: Page): Promise<SharedItem> {
  const shareSheet = page.getByRole('dialog', { name: 'Share sheet', includeHidden: true });
  await shareSheet.getByRole('button', { name: 'Close' }).click();
  await shareSheet.waitFor({ state: 'detached' });
  return page.evaluate(() => window.deviceOutput.lastShared!);
}

/** Waits for a print job that no earlier call has returned. */
export async function takePrintedDocument(page: Page): Promise<HtmlDocument> {
  const handle = await page.waitForFunction(() => window.deviceOutput.lastPrinted);
  await page.evaluate(() => delete window.deviceOutput.lastPrinted);
  return (await handle.jsonValue())!;
}

/** Lists the notifications shown since the page was loaded. */
export function listShownNotifications(page: Page): Promise<NotificationMessage[]> {
  return page.evaluate(() => window.deviceOutput.shownNotifications);
}

export function listScheduledNotifications(page: Page): Promise<ScheduledNotification[]> {
  return page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key) ?? '[]'),
    STORAGE_KEYS.scheduledNotifications,
  );
}
