import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { createFileStore } from '../fileStore';

jest.mock('expo-image', () => ({
  Image: {
    clearMemoryCache: jest.fn(),
    clearDiskCache: jest.fn(),
    getCachePathAsync: jest.fn(),
    writeToCacheAsync: jest.fn(),
  },
}));

const files = createFileStore();

function writePickedFile(contents = 'jpeg') {
  const file = new File(Paths.cache, 'ImagePicker', 'picked.jpg');
  file.create({ intermediates: true });
  file.write(contents);
  return file.uri;
}

afterEach(async () => {
  for (const name of await files.listPhotos()) await files.deletePhoto(name);
  await files.clearCaches();
  jest.clearAllMocks();
});

test('an imported photo moves from the cache to the documents directory', async () => {
  const sourceUri = writePickedFile();
  await files.importPhoto(sourceUri, 'a.jpg');

  expect(new File(sourceUri).exists).toBe(false);
  expect(files.getPhotoUri('a.jpg')).toBe(`${Paths.document.uri}photos/a.jpg`);
  expect(await files.readBase64(files.getPhotoUri('a.jpg'))).toBe(btoa('jpeg'));
});

test('photos are listed by relative name', async () => {
  expect(await files.listPhotos()).toEqual([]);
  await files.importPhoto(writePickedFile(), 'a.jpg');
  expect(await files.listPhotos()).toEqual(['a.jpg']);
});

test('importing under a used name replaces the photo', async () => {
  await files.importPhoto(writePickedFile('old'), 'a.jpg');
  await files.importPhoto(writePickedFile('newer'), 'a.jpg');
  expect(await files.getPhotoSize('a.jpg')).toBe(5);
});

test('the upload part is a React Native file descriptor', async () => {
  await files.importPhoto(writePickedFile(), 'a.jpg');
  expect(await files.createUploadPart('a.jpg')).toEqual({
    uri: files.getPhotoUri('a.jpg'),
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

test('a missing photo has no upload part', async () => {
  await expect(files.createUploadPart('a.jpg')).rejects.toThrow('does not exist');
});

test('deleting a photo is idempotent', async () => {
  await files.importPhoto(writePickedFile(), 'a.jpg');
  await files.deletePhoto('a.jpg');
  await files.deletePhoto('a.jpg');
  expect(await files.getPhotoSize('a.jpg')).toBeNull();
});

test('a download sends its headers and may overwrite an earlier one', async () => {
  const downloadSpy = jest.spyOn(File, 'downloadFileAsync');
  const url = 'https://api.example.com/media/1';
  const headers = { Authorization: 'Bearer secret' };

  const uri = await files.downloadFile({ url, headers, fileName: '1.jpg', cacheKey: '/media/1' });

  expect(downloadSpy).toHaveBeenCalledWith(url, expect.any(File), { headers, idempotent: true });
  expect(uri).toBe(`${Paths.cache.uri}downloads/1.jpg`);
});

test('an image that is already cached is copied instead of downloaded', async () => {
  const cachePath = writePickedFile('cached').replace('file://', '');
  jest.mocked(Image.getCachePathAsync).mockResolvedValueOnce(cachePath);

  const uri = await files.downloadFile({
    url: '',
    headers: {},
    fileName: '1.jpg',
    cacheKey: '/media/1',
  });

  expect(await files.readBase64(uri)).toBe(btoa('cached'));
});

test('a copy of a photo outlives the photo', async () => {
  await files.importPhoto(writePickedFile(), 'a.jpg');
  const uri = await files.copyPhoto('a.jpg', 'Photo.jpg');
  await files.deletePhoto('a.jpg');
  expect(await files.readBase64(uri)).toBe(btoa('jpeg'));
});

test('caching a photo succeeds even if the image cache cannot be written', async () => {
  jest.mocked(Image.writeToCacheAsync).mockRejectedValueOnce(new Error('Disk full'));
  await files.cachePhoto('a.jpg', ['/media/1']);
  expect(Image.writeToCacheAsync).toHaveBeenCalledWith(files.getPhotoUri('a.jpg'), '/media/1');
});

test('clearing removes picker leftovers and cached images, and keeps photos', async () => {
  await files.importPhoto(writePickedFile(), 'a.jpg');
  const leftoverUri = writePickedFile();

  await files.clearCaches();

  expect(await files.listPhotos()).toEqual(['a.jpg']);
  expect(new File(leftoverUri).exists).toBe(false);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
