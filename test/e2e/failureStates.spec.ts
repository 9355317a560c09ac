import {
  auditScreen,
  clickButtons,
  createParent,
  expect,
  fillFields,
  getButton,
  getField,
  getHeading,
  openApp,
  resumeApp,
  test,
} from './support';
import { failStorageReads, failStorageWrites, repairStorage } from './support/storageFaults';

const CHANGES_URL = /\/changes/;

test('the first sync shows that it is loading', async ({ page }) => {
  await page.route(CHANGES_URL, () => undefined);
  await openApp(page, { user: await createParent() });

  await expect(
    page.getByRole('progressbar', { name: 'Getting your family’s plan…' }),
  ).toBeVisible();
  await auditScreen(page, 'first-sync');
});

test('a failed first sync offers to try again, and ends once the server answers', async ({
  page,
}) => {
  await page.route(CHANGES_URL, (route) => route.abort());
  await openApp(page, { user: await createParent() });
  await expect(getButton(page, 'Try again')).toBeVisible();
  await auditScreen(page, 'first-sync-failed');

  await page.unrouteAll();
  await resumeApp(page);

  await expect(getHeading(page, 'Planner')).toBeVisible();
});

test('"Try again" opens the plan once storage is readable', async ({ page, consoleErrors }) => {
  consoleErrors.allow(/Injected fault/);
  await failStorageReads(page);
  await openApp(page, { user: await createParent() });
  await expect(getHeading(page, 'Your plan didn’t open')).toBeVisible();
  await auditScreen(page, 'storage-error');

  await repairStorage(page);
  await clickButtons(page, 'Try again');

  await expect(getHeading(page, 'Planner')).toBeVisible();
});

test('a server that went back to a backup is reported', async ({ page }) => {
  await openApp(page, { user: await createParent() });
  await expect(getHeading(page, 'Planner')).toBeVisible();

  // To this device, a restored server is one that does not know its cursor.
  await page.evaluate(() => {
    const cursorKey = Object.keys(localStorage).find((key) => key.endsWith('/cursor'))!;
    localStorage.setItem(cursorKey, '99.0123456789abcdef');
  });
  await page.reload();

  await expect(getHeading(page, 'Restored from a backup')).toBeVisible();
  await auditScreen(page, 'restored-backup');
});

test('a failed save is in view from the end of a long form', async ({ page, consoleErrors }) => {
  consoleErrors.allow(/Injected fault/);
  await page.setViewportSize({ width: 390, height: 480 });
  await openApp(page, { user: await createParent() });
  await page.getByRole('tab', { name: 'Ideas' }).click();
  await clickButtons(page, 'New idea');
  await fillFields(page, { Title: 'Sock nap', 'Up to age': '8' });

  await failStorageWrites(page);
  await clickButtons(page, 'Save idea');

  await expect(page.getByText('couldn’t be saved on your phone')).toBeInViewport();
  await expect(getField(page, 'Title')).toHaveValue('Sock nap');
  await auditScreen(page, 'save-failed');
});
