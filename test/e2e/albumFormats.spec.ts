import type { Page } from '@playwright/test';
import sharp, { type Sharp } from 'sharp';

import { compareByCreation } from '@/domain/familyData';
import type { Photo } from '@/domain/records';
import { createApiClient } from '@/test/support/apiClient';

import {
  auditScreen,
  createParent,
  expect,
  fetchRecords,
  getButton,
  saveScreenshots,
  takeSharedItem,
  test,
  type Parent,
} from './support';
import { addPhotos, getTiles, OFF_SEASON_TIME, openAlbum, type ImageFile } from './support/album';

const EXIF_ROTATE_90_CLOCKWISE = 6;
// The browser build of expo-image-manipulator resamples in JavaScript.
const LARGE_IMPORT_TIMEOUT_MS = 90_000;

function createImage(width: number, height: number, background = '#c03'): Sharp {
  return sharp({ create: { width, height, channels: 4, background } });
}

async function toFile(image: Sharp, format: 'jpeg' | 'png' = 'jpeg'): Promise<ImageFile> {
  return {
    name: `photo.${format}`,
    mimeType: `image/${format}`,
    buffer: await image.toFormat(format).toBuffer(),
  };
}

async function openEmptyAlbum(page: Page): Promise<Parent> {
  const parent = await createParent();
  await openAlbum(page, parent, OFF_SEASON_TIME);
  return parent;
}

async function downloadImage({ token }: Parent, { mediaUrl }: Photo): Promise<Sharp> {
  return sharp(
    (await createApiClient(process.env.E2E_API_URL!, token).sendRequest('GET', mediaUrl)).bytes,
  );
}

/** Adds `files` through the app, and returns the images that the server stored for them. */
async function importImages(page: Page, files: ImageFile[]): Promise<Sharp[]> {
  const parent = await openEmptyAlbum(page);
  await addPhotos(page, 'Library', files);
  await expect(getTiles(page, 'Uploaded')).toHaveCount(files.length, {
    timeout: LARGE_IMPORT_TIMEOUT_MS,
  });
  const photos = (await fetchRecords(parent)).photos.sort(compareByCreation);
  return Promise.all(photos.map((photo) => downloadImage(parent, photo)));
}

test('a 48-megapixel photo, a tiny one, a panorama and a sideways one are stored upright within 2048 px', async ({
  page,
}) => {
  const sources = [
    createImage(8064, 6048),
    createImage(8, 6),
    createImage(8192, 512),
    createImage(400, 300).withMetadata({ orientation: EXIF_ROTATE_90_CLOCKWISE }),
  ];

  const images = await importImages(page, await Promise.all(sources.map((image) => toFile(image))));

  expect(await Promise.all(images.map((image) => image.metadata()))).toMatchObject([
    { format: 'jpeg', width: 2048, height: 1536 },
    { format: 'jpeg', width: 8, height: 6 },
    { format: 'jpeg', width: 2048, height: 128 },
    { format: 'jpeg', width: 300, height: 400 },
  ]);
});

test('a transparent PNG turns white, not black', async ({ page }) => {
  const [image] = await importImages(page, [
    await toFile(createImage(64, 64, 'transparent'), 'png'),
  ]);

  expect(Math.min(...(await image!.raw().toBuffer()))).toBeGreaterThan(250);
});

test('a truncated file is explained, and the rest of its batch is added', async ({ page }) => {
  const file = await toFile(createImage(400, 300));
  await openEmptyAlbum(page);

  await addPhotos(page, 'Library', [{ ...file, buffer: file.buffer.subarray(0, 100) }, file]);

  await expect(page.getByRole('dialog')).toContainText(
    '1 photo couldn’t be added. The file is damaged',
  );
  await auditScreen(page, 'album-damaged');
  await getButton(page, 'OK').click();
  await expect(getTiles(page, 'Uploaded')).toHaveCount(1);
});

test('a JPEG that lacks its second half is explained', async ({ page }) => {
  const file = await toFile(createImage(1600, 1200));
  await openEmptyAlbum(page);

  await addPhotos(page, 'Library', [
    { ...file, buffer: file.buffer.subarray(0, file.buffer.length / 2) },
  ]);

  await expect(page.getByRole('dialog')).toContainText('The file is damaged');
});

test('a file’s GPS position reaches neither a share nor the server', async ({ page }) => {
  const gpsTags = {
    GPSLatitudeRef: 'N',
    GPSLatitude: '51/1 30/1 3230/100',
    GPSLongitudeRef: 'W',
    GPSLongitude: '0/1 7/1 4366/100',
  };
  const file = await toFile(createImage(400, 300).withExif({ IFD3: gpsTags }));
  expect(file.buffer.includes('Exif')).toBe(true);
  const parent = await openEmptyAlbum(page);
  await page.context().setOffline(true);
  await addPhotos(page, 'Library', [file]);

  // While the photo is queued, the share gets the very file that is uploaded afterwards.
  await getTiles(page, 'Queued').click();
  await saveScreenshots(page, 'album-detail-queued');
  await getButton(page, 'Share').click();
  const sharedBytes = await page.evaluate(
    async (item) => (item.type === 'image' ? [...(await (await fetch(item.uri)).bytes())] : []),
    await takeSharedItem(page),
  );
  await page.context().setOffline(false);

  expect(await sharp(Buffer.from(sharedBytes)).metadata()).not.toHaveProperty('exif');
  await expect
    .poll(async () => (await fetchRecords(parent)).photos)
    .toMatchObject([{ uploadState: 'uploaded', lat: null, lng: null }]);
});
