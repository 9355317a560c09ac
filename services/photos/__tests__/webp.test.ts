// Imported first, because it registers module mocks.
import { launchPhotoApp } from './photoDevice';

import { unwrapValue } from '@/test/support/results';

jest.useFakeTimers();

let app;
beforeEach(async () => {
  app = await launchPhotoApp();
  app.platform.photoPicker.takePhoto.mockResolvedValue([{ uri: 'sticker.webp', capturedAt: null }]);
  app.switches.isOffline = true;
  await app.takePhoto();
});

it('shares a queued WebP under its own extension', async () => {
  await unwrapValue(app.photos.sharePhoto(app.getData().photos[0]));
  expect(app.platform.sharing.shareImage).toHaveBeenCalledWith(expect.stringMatching(/\.webp$/));
});

it('prints a queued WebP under its own media type', async () => {
  const { dataUri } = await unwrapValue(app.photos.loadPrintablePhoto(app.getData().photos[0]));
  expect(dataUri).toMatch(/^data:image\/webp;/);
});

it('uploads a queued WebP after a relaunch', async () => {
  app.switches.isOffline = false;
  const relaunched = await app.launchApp();
  await relaunched.pollServer();
  expect(relaunched.getData().photos).toMatchObject([{ uploadState: 'uploaded' }]);
});

it('does not cache an uploaded WebP as the server’s JPEG', async () => {
  app.switches.isOffline = false;
  await app.pollServer();
  expect(app.fileSizes.size).toBe(0);
  expect(app.platform.files.cachePhoto).not.toHaveBeenCalled();
});
