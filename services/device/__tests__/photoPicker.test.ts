import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import { readCaptureTime } from '../captureTime';
import { createPhotoPicker } from '../photoPicker';

jest.mock('expo-image-picker');

const RESULT = {
  canceled: false,
  assets: [{ uri: 'file:///a.heic', exif: { DateTimeOriginal: '2024:12:05 22:40:13' } }],
};
const PHOTOS = [{ uri: 'file:///a.heic', capturedAt: { date: '2024-12-05', time: '22:40' } }];

const picker = createPhotoPicker();

afterEach(() => jest.clearAllMocks());

test('the library picker takes several images and reads their capture time', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(RESULT);
  expect(await picker.pickPhotos()).toEqual(PHOTOS);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: ['images'], exif: true, allowsMultipleSelection: true }),
  );
});

test('a cancelled camera gives no photos', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await picker.takePhoto()).toEqual([]);
});

test('a double tap opens the camera once', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue(RESULT);
  expect(await Promise.all([picker.takePhoto(), picker.takePhoto()])).toEqual([PHOTOS, []]);
  expect(launchCameraAsync).toHaveBeenCalledTimes(1);
});

test('the camera opens again after a failure', async () => {
  jest.mocked(launchCameraAsync).mockRejectedValueOnce(new Error('Busy')).mockResolvedValue(RESULT);
  await expect(picker.takePhoto()).rejects.toThrow('Busy');
  expect(await picker.takePhoto()).toEqual(PHOTOS);
});

test.each([
  ['a result', RESULT, PHOTOS],
  ['an error', { code: 'ERR_FAILED', message: 'Failed' }, []],
  ['nothing', null, []],
])('pending photos are read when Android kept %s', async (_name, result, expected) => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(result);
  expect(await picker.getPendingPhotos()).toEqual(expected);
});

test.each([
  '0000:00:00 00:00:00',
  '1970:01:01 00:00:00',
  '2024:02:31 10:00:00',
  '2024:12:05 25:00:00',
  '2999:12:05 10:00:00',
  '    :  :     :  :  ',
  20241205,
  undefined,
])('the EXIF date %p is ignored', (value) => {
  expect(readCaptureTime({ DateTimeOriginal: value })).toBeNull();
});

test('the next EXIF tag is used when the first is invalid', () => {
  const exif = { DateTimeOriginal: '', DateTime: '2024:12:06 00:30:00' };
  expect(readCaptureTime(exif)).toEqual({ date: '2024-12-06', time: '00:30' });
});
