import type { Page } from '@playwright/test';

import {
  auditScreen,
  clickButtons,
  createCoParent,
  createParent,
  createPlan,
  expect,
  fillFields,
  getButton,
  openApp,
  test,
} from './support';
import { openSettings } from './support/account';

/** About three screens of rows, out of a catalog of over 200. */
const MAX_RENDERED_IDEA_COUNT = 25;

async function openEditor(page: Page): Promise<void> {
  const parent = await createParent();
  await createPlan(parent, { date: '2026-12-01', spotTitle: 'Zipline' });
  await openApp(page, { user: parent });
  await clickButtons(page, 'Edit plan: Zipline');
}

/** Opens a sheet by keyboard, audits it, and expects Escape to return the focus to its button. */
async function auditSheet(page: Page, buttonName: string | RegExp, screenshotName: string) {
  await getButton(page, buttonName).press('Enter');
  await expect(getButton(page.getByRole('dialog'), /^(Cancel|Keep editing)$/)).toBeInViewport({
    ratio: 1,
  });
  await auditScreen(page, screenshotName);
  await page.keyboard.press('Escape');
  await expect(getButton(page, buttonName)).toBeFocused();
}

test('the Day Editor’s sheets are accessible', async ({ page }) => {
  await openEditor(page);
  await auditSheet(page, 'Pick from Ideas', 'idea-picker');
  await auditSheet(page, /^Reminder time/, 'time-picker');
  await fillFields(page, { Location: 'Attic' });
  await auditSheet(page, 'Back', 'discard');
});

test('the sheets in Settings are accessible in dark mode', async ({ page }) => {
  const parent = await createParent();
  await createCoParent(parent);
  await page.emulateMedia({ colorScheme: 'dark' });
  await openSettings(page, parent);
  await auditSheet(page, 'Leave family', 'leave-family');
  await clickButtons(page, 'Family details');
  await auditSheet(page, /^Season start/, 'date-picker');
});

test('the idea picker opens without rendering the whole catalog', async ({ page }) => {
  await openEditor(page);
  await clickButtons(page, 'Pick from Ideas');

  const favoriteButtons = getButton(page.getByRole('dialog'), /^Favorite /);
  await favoriteButtons.nth(2).waitFor();
  expect(await favoriteButtons.count()).toBeLessThan(MAX_RENDERED_IDEA_COUNT);
});
