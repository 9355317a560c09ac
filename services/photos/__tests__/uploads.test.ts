import { Rejection } from '@/domain/errors';
import { classifyApiError } from '@/services/backend/classifyApiError';
import type { Failure } from '@/services/result';

import { createPhotoDevice, launchPhotoApp } from './photoDevice';

const TIMEOUT: Failure = { kind: 'timeout', message: 'Too slow.' };
const OFFLINE: Failure = { kind: 'offline', message: 'No connection.' };
const SERVER_ERROR = classifyApiError(new Rejection('internal', 'Broken.'));
const UNAVAILABLE = classifyApiError(new Rejection('unavailable', 'Down.'));
const RATE_LIMITED = classifyApiError(new Rejection('rate_limited', 'Slow down.'));
const TOO_LARGE = classifyApiError(new Rejection('too_large', 'Too large.'));
const UNSUPPORTED = classifyApiError(new Rejection('unsupported_media', 'Not a picture.'));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('a photo moves through queued, uploading and uploaded', async () => {
  const app = await launchPhotoApp();
  const statuses = new Set<string>();
  app.photos.store.subscribe(() => app.listStatuses().forEach((status) => statuses.add(status)));

  await app.takePhoto();

  expect([...statuses]).toEqual(['stored', 'dispatched', 'confirmed', 'uploading', 'uploaded']);
  expect(app.getData().photos).toMatchObject([{ uploadState: 'uploaded' }]);
});

test('an uploaded file moves from the queue to the image cache', async () => {
  const app = await launchPhotoApp();
  await app.takePhoto();

  const { mediaUrl, thumbUrl } = app.getData().photos[0]!;
  expect(app.platform.files.cachePhoto).toHaveBeenCalledWith(expect.any(String), [
    mediaUrl,
    thumbUrl,
  ]);
  expect(app.fileSizes.size).toBe(0);
});

test('a photo taken offline waits without a request, and uploads at once on reconnection', async () => {
  const app = await launchPhotoApp();
  app.switches.isOffline = true;
  await app.takePhoto();
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(app.interceptUpload).not.toHaveBeenCalled();

  app.switches.isOffline = false;
  await app.pollServer();

  expect(app.getData().photos).toMatchObject([{ uploadState: 'uploaded' }]);
});

test.each([TIMEOUT, SERVER_ERROR, UNAVAILABLE])(
  '$kind backs off twice and fails the third time',
  async (failure) => {
    const app = await launchPhotoApp();
    app.interceptUpload.mockReturnValue(failure);
    const getProgress = () => [app.interceptUpload.mock.calls.length, ...app.listStatuses()];

    await app.takePhoto();
    await jest.advanceTimersByTimeAsync(4_999);
    expect(getProgress()).toEqual([1, 'confirmed']);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(getProgress()).toEqual([2, 'confirmed']);
    await jest.advanceTimersByTimeAsync(3_600_000);
    expect(getProgress()).toEqual([3, 'failed']);
  },
);

test.each([OFFLINE, RATE_LIMITED])('$kind never counts as a failed try', async (failure) => {
  const app = await launchPhotoApp();
  app.interceptUpload.mockReturnValue(failure);
  await app.takePhoto();
  await jest.advanceTimersByTimeAsync(120_000);

  app.interceptUpload.mockReset();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(app.getData().photos).toMatchObject([{ uploadState: 'uploaded' }]);
});

test('a timeout does not count if the connection was lost', async () => {
  const app = await launchPhotoApp();
  app.interceptUpload.mockImplementation(() => {
    app.switches.isOffline = true;
    return TIMEOUT;
  });
  await app.takePhoto();

  for (let reconnectionCount = 0; reconnectionCount < 3; reconnectionCount += 1) {
    app.switches.isOffline = false;
    await app.pollServer();
  }

  expect(app.interceptUpload).toHaveBeenCalledTimes(4);
  expect(app.listStatuses()).toEqual(['confirmed']);
});

test.each([TOO_LARGE, UNSUPPORTED])(
  'status $status fails at once and keeps the file',
  async (failure) => {
    const app = await launchPhotoApp();
    app.interceptUpload.mockReturnValue(failure);
    await app.takePhoto();

    expect(app.listLocalPhotos()).toMatchObject([{ status: 'failed', message: failure.message }]);
    expect(app.fileSizes.size).toBe(1);
  },
);

test('Retry grants three more tries', async () => {
  const app = await launchPhotoApp();
  app.interceptUpload.mockReturnValue(SERVER_ERROR);
  await app.takePhoto();
  await jest.advanceTimersByTimeAsync(60_000);

  await app.photos.retryPhoto(app.getData().photos[0]!.id);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(app.interceptUpload).toHaveBeenCalledTimes(6);
});

test('a failed photo is still failed after a relaunch', async () => {
  const app = await launchPhotoApp();
  app.interceptUpload.mockReturnValueOnce(TOO_LARGE);
  await app.takePhoto();

  expect((await app.launchApp()).listStatuses()).toEqual(['failed']);
});

test.each([OFFLINE, TIMEOUT, TOO_LARGE])(
  'a photo that gets $kind does not hold up the next',
  async (failure) => {
    const app = await launchPhotoApp();
    app.interceptUpload.mockReturnValueOnce(failure);
    await app.takePhoto();
    await app.takePhoto();

    expect(app.getData().photos.map((photo) => photo.uploadState)).toEqual(['queued', 'uploaded']);
  },
);

test('a missing file is reported as missing, without a request', async () => {
  const app = await launchPhotoApp();
  app.switches.isOffline = true;
  await app.takePhoto();
  app.fileSizes.clear();

  app.switches.isOffline = false;
  await app.pollServer();

  expect(app.listStatuses()).toEqual(['missing']);
  expect(app.interceptUpload).not.toHaveBeenCalled();
});

test('an idle poll neither writes nor publishes, even with a failed photo', async () => {
  const device = await createPhotoDevice();
  const onStep = jest.fn();
  const app = await device.launchApp({ onStep });
  device.interceptUpload.mockReturnValue(TOO_LARGE);
  await app.takePhoto();
  const state = app.photos.store.getState();
  onStep.mockClear();

  await app.pollServer();

  expect(onStep).not.toHaveBeenCalled();
  expect(app.photos.store.getState()).toBe(state);
});
