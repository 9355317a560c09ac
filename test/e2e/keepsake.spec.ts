import {
  auditScreen,
  clickButtons,
  createParent,
  createPlan,
  expect,
  getButton,
  getPreview,
  takePrintedDocument,
  test,
} from './support';
import { createPhotoRecord, createPhotos, openAlbum, uploadSample } from './support/album';

const FULL_SIZE_PHOTO_URL = /\/media\/[\w-]+(\?maxEdge=\d+)?$/;

/** The photo of December 2 is on the server. That of December 3 is still on another device. */
async function openKeepsake(page) {
  const parent = await createParent();
  await createPlan(parent, { date: '2026-12-02', spotTitle: 'Zipline', elfNote: 'Wheee!' });
  await createPlan(parent, { date: '2026-12-03', spotTitle: 'Snow angel' });
  await createPhotos(parent, [{ dayDate: '2026-12-02', note: 'Mia gasped' }]);
  const pendingMediaId = await createPhotoRecord(parent, { dayDate: '2026-12-03' });
  await openAlbum(page, parent, '2026-12-04T19:00');
  await clickButtons(page, 'Keepsake book');
  return { parent, pendingMediaId };
}

async function countPrintedPhotos(page): Promise<number> {
  await clickButtons(page, 'Print');
  const { html } = await takePrintedDocument(page);
  return [...html.matchAll(/data:image\/jpeg/g)].length;
}

test('the keepsake shows its progress and can be cancelled', async ({ page }) => {
  await openKeepsake(page);
  await auditScreen(page, 'keepsake');
  const heldRoutes = [];
  await page.route(FULL_SIZE_PHOTO_URL, (route) => void heldRoutes.push(route));

  await clickButtons(page, 'Make the book');
  await expect.poll(() => heldRoutes.length).toBe(2);
  await heldRoutes[0].continue();
  await expect(page.getByText('Adding photos: 1 of 2')).toBeVisible();
  await auditScreen(page, 'keepsake-progress');

  await clickButtons(page, 'Cancel');
  await Promise.all([page.waitForResponse(FULL_SIZE_PHOTO_URL), heldRoutes[1].continue()]);
  await expect(getButton(page, 'Make the book')).toBeVisible();
});

test('the keepsake names a missing photo and goes on without it', async ({ page }) => {
  await openKeepsake(page);
  await clickButtons(page, 'Make the book');
  await expect(page.getByText('1 photo couldn’t be added')).toBeVisible();
  await expect(page.getByText('Dec 3: Snow angel')).toBeVisible();
  await auditScreen(page, 'keepsake-missing');

  await clickButtons(page, 'Continue anyway');
  await expect(getPreview(page, 'keepsake book')).toContainText('Mia gasped');
  await auditScreen(page, 'keepsake-ready');
  expect(await countPrintedPhotos(page)).toBe(1);
});

test('the keepsake gets a missing photo on a retry once it has arrived', async ({ page }) => {
  const { parent, pendingMediaId } = await openKeepsake(page);
  await clickButtons(page, 'Make the book');
  await getButton(page, 'Try again').waitFor();

  await uploadSample(parent, pendingMediaId);
  await clickButtons(page, 'Try again');
  expect(await countPrintedPhotos(page)).toBe(2);
});
