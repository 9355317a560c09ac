import type { Page } from '@playwright/test';

import {
  auditScreen,
  callApi,
  createCoParent,
  createParent,
  createPlan,
  expect,
  fetchRecords,
  getButton,
  openApp,
  resumeApp,
  saveScreenshots,
  setPermission,
  takeSharedItem,
  test,
  type Parent,
} from './support';
import {
  addPhotos,
  chooseFiles,
  createSampleFile,
  expectPictureLoaded,
  getTiles,
  NIGHT_TIME,
  OFF_SEASON_TIME,
  openAlbum,
} from './support/album';

async function createParentWithPlan(): Promise<Parent> {
  const parent = await createParent();
  await createPlan(parent, { date: '2026-12-03', spotTitle: 'Zipline' });
  return parent;
}

async function addPhotoToDayOffline(page: Page): Promise<Parent> {
  const parent = await createParentWithPlan();
  await openApp(page, { user: parent, time: NIGHT_TIME });
  await page.getByRole('button', { name: /Dec 3: Zipline/ }).click();
  await page.context().setOffline(true);
  await addPhotos(page, 'Camera', [await createSampleFile()]);
  await expect(getTiles(page, 'Dec 3')).toContainText('Queued');
  return parent;
}

async function expectDayDoneOnServer(parent: Parent): Promise<void> {
  await expect
    .poll(() => fetchRecords(parent))
    .toMatchObject({
      photos: [{ dayDate: '2026-12-03', uploadState: 'uploaded' }],
      dayPlans: [{ date: '2026-12-03', spotTitle: 'Zipline', status: 'done' }],
    });
}

/** Answers the next request to `url` with the API's error format. */
async function rejectOnce(
  page: Page,
  url: string,
  status: number,
  error: { code: string; message: string },
) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(url, (route) => route.fulfill({ status, headers, json: { error } }), {
    times: 1,
  });
}

test('acceptance 5: an offline photo shows as queued, uploads on reconnection and completes its day', async ({
  page,
}) => {
  const parent = await addPhotoToDayOffline(page);
  await expectPictureLoaded(getTiles(page));
  await saveScreenshots(page, 'album-day-queued');

  await page.context().setOffline(false);

  await expect(getTiles(page, 'Uploaded')).toBeVisible({ timeout: 30_000 });
  await getButton(page, 'Back').click();
  await expect(page.getByRole('button', { name: /Dec 3: Zipline, Done/ })).toBeVisible();
  await expectDayDoneOnServer(parent);
});

test('acceptance 5: a queued photo survives a reload', async ({ page }) => {
  const parent = await addPhotoToDayOffline(page);
  // A phone has its bundle installed, so only the API stays out of reach during the reload.
  await page.route(`${process.env.E2E_API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await page.context().setOffline(false);
  await page.reload();
  await expect(page.getByRole('button', { name: /Dec 3: Zipline, Done/ })).toContainText('Queued');
  await saveScreenshots(page, 'album-planner-queued');
  await page.getByRole('tab', { name: 'Album' }).click();
  await expectPictureLoaded(getTiles(page, 'Queued'));

  await page.unrouteAll();
  await resumeApp(page);

  await expect(getTiles(page, 'Uploaded')).toBeVisible({ timeout: 30_000 });
  await expectDayDoneOnServer(parent);
});

test('acceptance 6: a denied camera leads to an explanation with Open settings', async ({
  page,
}) => {
  await openAlbum(page, await createParent(), OFF_SEASON_TIME);
  await setPermission(page, 'camera', 'denied');
  await expect(page.getByRole('heading', { name: 'No photos yet' })).toBeVisible();
  await auditScreen(page, 'album-empty');

  await getButton(page, 'Add photo').click();
  await auditScreen(page, 'album-source');
  await getButton(page, 'Camera').click();
  await expect(page.getByRole('heading', { name: 'Merrynook can’t use the camera' })).toBeVisible();
  await auditScreen(page, 'album-permission');
  await getButton(page, 'Open settings').click();

  await expect(page.getByRole('dialog', { name: 'System settings' })).toBeVisible();
});

test('the explanation screen continues to the camera once it is allowed', async ({ page }) => {
  await setPermission(page, 'camera', 'denied');
  await openAlbum(page, await createParent(), OFF_SEASON_TIME);
  await getButton(page, 'Add photo').click();
  await getButton(page, 'Camera').click();
  await getButton(page, 'Try again').waitFor();

  await setPermission(page, 'camera', 'granted');
  await chooseFiles(getButton(page, 'Try again'), [await createSampleFile()]);

  await expect(getTiles(page, 'Nov 20, Uploaded')).toBeVisible();
});

test('the Album proposes the next morning, and completes it only when asked', async ({ page }) => {
  const parent = await createParentWithPlan();
  await openAlbum(page, parent);
  await addPhotos(page, 'Library', [await createSampleFile()]);
  await expect
    .poll(() => fetchRecords(parent))
    .toMatchObject({
      photos: [{ takenOn: '2026-12-02', dayDate: null }],
      dayPlans: [{ status: 'planned' }],
    });
  await auditScreen(page, 'album-proposal');

  await getButton(page, 'Add to Dec 3').click();

  await expect(page.getByRole('heading', { name: 'Zipline' })).toBeVisible();
  await expectDayDoneOnServer(parent);
});

test('a 413 marks the photo as failed, and Retry uploads it', async ({ page }) => {
  await openAlbum(page, await createParent(), OFF_SEASON_TIME);
  await rejectOnce(page, '**/media', 413, {
    code: 'too_large',
    message: 'This photo is too large.',
  });
  await addPhotos(page, 'Library', await Promise.all([0, 1, 2].map(createSampleFile)));
  await expect(getTiles(page, 'Uploaded')).toHaveCount(2);
  await expect(getTiles(page, 'Failed')).toContainText('Failed');
  await auditScreen(page, 'album-failed');

  await getButton(page, 'Retry').click();

  await expect(getTiles(page, 'Uploaded')).toHaveCount(3);
});

test('a photo over the quota stays on the device until Retry adds it', async ({ page }) => {
  await openAlbum(page, await createParent(), OFF_SEASON_TIME);
  await rejectOnce(page, '**/photos/*', 409, {
    code: 'limit_reached',
    message: 'The album is full.',
  });
  await addPhotos(page, 'Camera', [await createSampleFile()]);
  await expect(page.getByRole('dialog')).toContainText('The album is full.');
  await getButton(page, 'Got it').click();
  await expect(page.getByText('Only on this phone')).toBeVisible();
  await auditScreen(page, 'album-rejected');

  await getButton(page, 'Retry').click();

  await expect(getTiles(page, 'Uploaded')).toBeVisible();
});

test('a removed member can still share a queued photo, and is warned before signing out', async ({
  page,
}) => {
  const owner = await createParent();
  const member = await createCoParent(owner);
  await openAlbum(page, member, OFF_SEASON_TIME);
  await page.route('**/media', (route) => route.abort('connectionreset'));
  await addPhotos(page, 'Camera', [await createSampleFile()]);
  await expect.poll(async () => (await fetchRecords(owner)).photos).toHaveLength(1);

  await callApi({
    method: 'DELETE',
    path: `/families/${owner.family.id}/members/${member.id}`,
    token: owner.token,
  });
  await resumeApp(page);
  await expect(page.getByText('Only on this phone')).toBeVisible();
  await getButton(page, 'Got it').click();
  await auditScreen(page, 'album-former-family');

  await getButton(page, 'Share').click();
  expect(await takeSharedItem(page)).toMatchObject({ type: 'image' });
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('1 photo not sent yet')).toBeVisible();
});
