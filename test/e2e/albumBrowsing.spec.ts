import type { Page } from '@playwright/test';

import { listSeasonDates } from '@/domain/season';

import {
  answerSheet,
  auditScreen,
  createChild,
  createCoParent,
  createParent,
  createPlan,
  expect,
  fetchRecords,
  getButton,
  resumeApp,
  saveScreenshots,
  sendOperation,
  takePrintedDocument,
  takeSharedItem,
  test,
} from './support';
import {
  createPhotoRecord,
  createPhotos,
  expectPictureLoaded,
  getTiles,
  openAlbum,
  uploadSample,
} from './support/album';

const FIRST_NOTE = 'Mia spotted him before the lights were even on.';

const getPicture = (page: Page) => page.getByRole('img', { name: /^Photo taken on/ });
const getPictureWidth = async (page: Page) => (await getPicture(page).boundingBox())?.width;

async function openFilledAlbum(page: Page) {
  const parent = await createParent();
  const childId = await createChild(parent, { name: 'Mia', birthYear: 2021 });
  await createChild(parent, { name: 'Leo', birthYear: 2023 });
  await createPlan(parent, { date: '2026-12-01', spotTitle: 'Special delivery' });
  await createPlan(parent, { date: '2026-12-02', spotTitle: 'Snow angel' });
  await createPhotos(parent, [
    { dayDate: '2026-12-02', childIds: [childId], note: FIRST_NOTE },
    { dayDate: '2026-12-02', isFavorite: true },
    { dayDate: '2026-12-01' },
    { takenOn: '2025-12-24' },
  ]);
  await openAlbum(page, parent);
  return { parent, childId };
}

async function openFirstPhoto(page: Page) {
  const { parent } = await openFilledAlbum(page);
  await getTiles(page, FIRST_NOTE).click();
  await expectPictureLoaded(getPicture(page));
  return parent;
}

test('the Album groups by day and filters by child or favorites', async ({ page }) => {
  await openFilledAlbum(page);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Snow angel',
    'Special delivery',
    'Dec 24, 2025',
  ]);
  await expectPictureLoaded(getTiles(page).first());
  await auditScreen(page, 'album-grid');

  await page.getByRole('radio', { name: 'Favorites' }).click();
  await expect(getTiles(page)).toHaveCount(1);
  await expect(getTiles(page, 'Favorite')).toBeVisible();
  await page.getByRole('radio', { name: 'Mia' }).click();
  await expect(getTiles(page)).toHaveAccessibleName(new RegExp(FIRST_NOTE));
  await page.getByRole('radio', { name: 'Leo' }).click();
  await expect(page.getByRole('heading', { name: 'No photos of Leo yet' })).toBeVisible();
  await saveScreenshots(page, 'album-no-matches');
});

test('the grid stays virtualized and keeps its position while a photo is open', async ({
  page,
}) => {
  const parent = await createParent();
  const dates = listSeasonDates(parent.family);
  await Promise.all(dates.map((takenOn) => createPhotoRecord(parent, { takenOn })));
  await openAlbum(page, parent);
  await getTiles(page).first().hover();
  await page.mouse.wheel(0, 1500);

  await getTiles(page, 'Dec 19').click();
  await getButton(page, 'Back').click();

  await expect(getTiles(page, 'Dec 19')).toBeInViewport();
  expect(await getTiles(page).count()).toBeLessThan(dates.length / 2);
});

test('deleting a child removes their filter and tags, and keeps the photos', async ({ page }) => {
  const { parent, childId } = await openFilledAlbum(page);
  await page.getByRole('radio', { name: 'Mia' }).click();

  await sendOperation(parent, { type: 'deleteChild', input: { id: childId } });
  await resumeApp(page);

  await expect(page.getByRole('radio', { name: 'All' })).toBeChecked();
  await getTiles(page, FIRST_NOTE).click();
  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Leo');
});

test('a photo’s tags, favorite, note, date and linked day are saved', async ({ page }) => {
  const parent = await openFirstPhoto(page);
  await page.getByRole('checkbox', { name: 'Mia' }).click();
  await getButton(page, 'Favorite').click();
  await auditScreen(page, 'album-detail');

  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Flour everywhere');
  await page.getByRole('button', { name: /^Date taken/ }).click();
  await page.getByRole('button', { name: 'Dec 4, 2026' }).click();
  await page.getByRole('button', { name: /^Linked day/ }).click();
  await page
    .getByRole('dialog', { name: 'Linked day' })
    .getByRole('button', { name: /December 5/ })
    .click();
  await auditScreen(page, 'album-editor');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Morning of Dec 5')).toBeVisible();
  const expected = {
    note: 'Flour everywhere',
    takenOn: '2026-12-04',
    dayDate: '2026-12-05',
    childIds: [],
    isFavorite: true,
  };
  await expect
    .poll(async () => (await fetchRecords(parent)).photos)
    .toContainEqual(expect.objectContaining(expected));
});

test('a swipe and the arrow buttons move between photos', async ({ page }) => {
  await openFirstPhoto(page);
  const y = (await getPicture(page).boundingBox())!.y + 100;

  await page.mouse.move(370, y);
  await page.mouse.down();
  await page.mouse.move(20, y, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByText('2 of 4')).toBeVisible();

  await getButton(page, 'Next photo').click();
  await expect(page.getByRole('heading', { name: 'Special delivery' })).toBeVisible();
  await getButton(page, 'Previous photo').click();
  await expect(page.getByRole('heading', { name: 'Snow angel' })).toBeVisible();
});

test('a pinch enlarges the photo', async ({ page }) => {
  await openFirstPhoto(page);
  const { y, width, height } = (await getPicture(page).boundingBox())!;
  const session = await page.context().newCDPSession(page);
  const listTouches = (offset: number) =>
    [-offset, offset].map((x, id) => ({ id, x: width / 2 + x, y: y + height / 2 }));

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: listTouches(30),
  });
  for (let offset = 35; offset <= 150; offset += 5) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: listTouches(offset),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(() => getPictureWidth(page)).toBeGreaterThan(width * 2);
});

test('buttons zoom in and out without a gesture', async ({ page }) => {
  await openFirstPhoto(page);
  const fittedWidth = (await getPictureWidth(page))!;
  await getButton(page, 'Zoom').click();

  await getButton(page, 'Zoom in').click();
  await expect.poll(() => getPictureWidth(page)).toBeCloseTo(fittedWidth * 2);
  await auditScreen(page, 'album-zoom');
  await getButton(page, 'Zoom out').click();
  await expect.poll(() => getPictureWidth(page)).toBeCloseTo(fittedWidth);
});

test('a photo from the server is downloaded for sharing and printing', async ({ page }) => {
  await openFirstPhoto(page);

  await getButton(page, 'Share').click();
  expect(await takeSharedItem(page)).toEqual({
    type: 'image',
    uri: expect.stringMatching(/^blob:/),
  });
  await getButton(page, 'Print').click();

  const { html } = await takePrintedDocument(page);
  for (const text of ['Snow angel', FIRST_NOTE, 'data:image/jpeg;base64,/9j/'])
    expect(html).toContain(text);
});

test('deleting a photo asks first and leaves its day done', async ({ page }) => {
  const { parent } = await openFilledAlbum(page);
  await getTiles(page, 'Dec 1,').click();

  await getButton(page, 'Delete').click();
  await answerSheet(page, 'Delete this photo?', 'Delete');

  await expect(getTiles(page)).toHaveCount(3);
  await expect
    .poll(() => fetchRecords(parent))
    .toMatchObject({ photos: { length: 3 }, dayPlans: [{ status: 'done' }, { status: 'done' }] });
});

test('a co-parent sees a placeholder, then the picture, then that it was deleted', async ({
  page,
}) => {
  const parent = await createParent();
  const id = await createPhotoRecord(parent);
  await openAlbum(page, await createCoParent(parent));
  await saveScreenshots(page, 'album-placeholder');
  await getTiles(page, 'On its way').click();
  await expect(page.getByText('The picture is still on Alex’s phone.')).toBeVisible();
  await expect(getButton(page, 'Share')).toBeDisabled();

  await uploadSample(parent, id);
  await resumeApp(page);
  await expectPictureLoaded(getPicture(page));

  await sendOperation(parent, { type: 'deletePhoto', input: { id } });
  await resumeApp(page);
  await expect(page.getByText('This photo was deleted.')).toBeVisible();
  await saveScreenshots(page, 'album-deleted');
});

test('a picture that cannot be downloaded says so', async ({ page }) => {
  const parent = await createParent();
  await createPhotos(parent, [{}]);
  await page.route('**/media/**', (route) => route.abort('internetdisconnected'));

  await openAlbum(page, parent);

  await expect(getTiles(page)).toContainText('Not downloaded yet');
});

test('a picture whose download failed is requested again', async ({ page }) => {
  const parent = await createParent();
  await createPhotos(parent, [{}]);
  await page.route('**/media/**', (route) => route.abort('internetdisconnected'), { times: 2 });

  await openAlbum(page, parent);

  await expectPictureLoaded(getTiles(page));
});
