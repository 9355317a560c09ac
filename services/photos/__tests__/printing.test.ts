// Imported first, because it registers module mocks.
import { createPhotoDevice } from './photoDevice';

import { buildPhoto } from '@/test/support/records';
import { unwrapValue } from '@/test/support/results';

jest.useFakeTimers();

const photo = buildPhoto({ width: 2000, height: 1000 });
const options = { maxEdge: 1000, quality: 0.7 };

let photos, platform;
beforeEach(async () => {
  ({ photos, platform } = await (await createPhotoDevice()).launchApp());
});

it('downloads a photo for printing in the requested size', async () => {
  await unwrapValue(photos.loadPrintablePhoto(photo, options));
  expect(platform.files.downloadFile.mock.calls).toMatchObject([
    [{ url: `memory:${photo.mediaUrl}?maxEdge=1000` }],
  ]);
});

it('downsizes the cached photo on the device when that download fails', async () => {
  platform.files.downloadFile.mockRejectedValueOnce(new Error('Network request failed'));
  await unwrapValue(photos.loadPrintablePhoto(photo, options));
  expect(platform.imageEncoder.encodeImage).toHaveBeenCalledWith('file:///download.jpg', options);
});
