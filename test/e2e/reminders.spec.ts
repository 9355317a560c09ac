import type { Page } from '@playwright/test';

import {
  answerSheet,
  auditScreen,
  createParent,
  createPlan,
  expect,
  fillFields,
  getButton,
  getField,
  listScheduledNotifications,
  openApp,
  setClock,
  setPermission,
  test,
} from './support';
import { openSettings } from './support/account';

test('a reminder keeps the secret, and a tap on it opens its day', async ({ page }) => {
  const parent = await createParent();
  await createPlan(parent, { date: '2026-12-01', spotTitle: 'Zipline' });
  await openApp(page, { user: parent });
  await expect.poll(() => listScheduledNotifications(page)).toHaveLength(24);
  await setClock(page, '2026-11-30T21:00');

  const banner = page.getByRole('alert', { name: 'System notification' });
  await expect(banner).not.toContainText(/Zipline|Pip/);
  await getButton(banner, /One small job before bed/).click();
  await expect(getField(page, 'Spot title')).toHaveValue('Zipline');
});

/** Types `name` in a sheet in Settings, then taps the reminder for December 1. */
async function tapReminderOverSheet(page: Page, name: string): Promise<void> {
  await openSettings(page, await createParent());
  await expect.poll(() => listScheduledNotifications(page)).toHaveLength(24);
  await getButton(page, /^Your name/).click();
  await fillFields(page, { Name: name });
  await setClock(page, '2026-11-30T21:00');
  await page
    .getByRole('alert', { name: 'System notification' })
    .getByRole('button')
    .first()
    .click();
}

test('a tapped reminder closes an open sheet', async ({ page }) => {
  await tapReminderOverSheet(page, 'Alex');

  await expect(getField(page, 'Spot title')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a tapped reminder asks before closing a sheet with unsaved text', async ({ page }) => {
  await tapReminderOverSheet(page, 'Alexandra');
  await answerSheet(page, 'Discard changes?', 'Keep editing');

  await expect(getField(page, 'Name')).toHaveValue('Alexandra');
});

test('permission is requested when the first day is planned', async ({ page }) => {
  await setPermission(page, 'notifications', 'undetermined');
  await openApp(page, { user: await createParent() });
  await getButton(page, 'Suggest for all').click();
  await answerSheet(page, 'Allow Merrynook to send you notifications?', 'Allow');
  await expect.poll(() => listScheduledNotifications(page)).toHaveLength(24);
});

test('the reminders follow the default time and the details switch', async ({ page }) => {
  const parent = await createParent();
  await createPlan(parent, { date: '2026-12-01', spotTitle: 'Zipline' });
  await openSettings(page, parent);
  await getButton(page, /^Reminder time/).click();
  await page.getByRole('radiogroup', { name: 'Hour' }).getByRole('radio', { name: '10' }).click();
  await answerSheet(page, 'Default reminder time', 'Set time');
  await page.getByRole('switch', { name: 'Show details' }).click();

  await expect
    .poll(async () =>
      (await listScheduledNotifications(page)).find(({ date }) => date === '2026-12-01'),
    )
    .toMatchObject({
      fireAt: Date.parse('2026-11-30T22:00-05:00'),
      body: expect.stringContaining('Zipline'),
    });
});

test('denied permission disables the switches until it is granted in the system settings', async ({
  page,
}) => {
  await setPermission(page, 'notifications', 'denied');
  await openSettings(page, await createParent());
  const notificationsSwitch = page.getByRole('switch', { name: 'Notifications' });
  await expect(notificationsSwitch).toBeDisabled();
  await expect(page.getByRole('switch', { name: 'Show details' })).toBeDisabled();
  await page.getByText(/turned off in your phone’s settings/).scrollIntoViewIfNeeded();
  await auditScreen(page, 'notifications-denied');

  await getButton(page, 'Open settings').click();
  await page.getByRole('combobox', { name: 'Notifications' }).selectOption('granted');
  await answerSheet(page, 'System settings', 'Return to Merrynook');
  await expect(notificationsSwitch).toBeChecked();
  await expect.poll(() => listScheduledNotifications(page)).toHaveLength(24);
});
