import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import { renderSamplePhoto, SAMPLE_PHOTO_SIZE } from '@/dev/server/samplePhotos';
import type { OperationInput } from '@/domain/operations';
import { createUploadForm } from '@/test/support/apiClient';

import { callApi, sendOperation, type Parent } from './api';
import { getButton } from './controls';
import { openApp } from './device';

export type ImageFile = { name: string; mimeType: string; buffer: Buffer };

type PhotoFields = Partial<OperationInput<'createPhoto'>>;

/** The night before the morning of December 3. */
export const NIGHT_TIME = '2026-12-02T22:40';
/** No day is proposed for a photo that is added at this time. */
export const OFF_SEASON_TIME = '2026-11-20T09:00';

export const getTiles = (page: Page, namePart = '') =>
  page.getByRole('button', { name: new RegExp(`^Photo from .*${namePart}`) });

export async function createSampleFile(index = 0): Promise<ImageFile> {
  const buffer = Buffer.from(await (await renderSamplePhoto(index)).arrayBuffer());
  return { name: `elf-${index}.jpg`, mimeType: 'image/jpeg', buffer };
}

/** Creates a record without its bytes. Returns its id, which is also its `mediaId`. */
export async function createPhotoRecord(parent: Parent, fields: PhotoFields = {}): Promise<string> {
  const id = randomUUID();
  const input = { ...SAMPLE_PHOTO_SIZE, id, mediaId: id, takenOn: '2026-12-02', ...fields };
  await sendOperation(parent, { type: 'createPhoto', input });
  return id;
}

export async function uploadSample({ token }: Parent, mediaId: string, index = 0): Promise<void> {
  const body = createUploadForm(await renderSamplePhoto(index), { mediaId });
  await callApi({ method: 'POST', path: '/media', token, body });
}

export async function createPhotos(parent: Parent, photos: PhotoFields[]): Promise<void> {
  for (const [index, fields] of photos.entries()) {
    await uploadSample(parent, await createPhotoRecord(parent, fields), index);
  }
}

export async function openAlbum(page: Page, user: Parent, time = NIGHT_TIME): Promise<void> {
  await openApp(page, { user, time });
  await page.getByRole('tab', { name: 'Album' }).click();
}

export async function chooseFiles(button: Locator, files: ImageFile[]): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(files);
}

export async function addPhotos(
  page: Page,
  source: 'Camera' | 'Library',
  files: ImageFile[],
): Promise<void> {
  await getButton(page, 'Add photo').click();
  await chooseFiles(getButton(page, source), files);
}

export async function expectPictureLoaded(container: Locator): Promise<void> {
  await expect(container.locator('img').last()).not.toHaveJSProperty('naturalWidth', 0);
}
