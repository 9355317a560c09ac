import { Rejection } from '@/domain/errors';
import { classifyApiError } from '@/services/backend/classifyApiError';
import { UNAUTHORIZED_FAILURE } from '@/services/result';
import { SIGNED_OUT_STATE } from '@/services/session/sessionStore';
import { RESTORED_ALERT } from '@/services/sync/alerts';
import { buildSignUp, FAMILY_DETAILS } from '@/test/support/inputs';
import { buildFamilyData } from '@/test/support/records';
import { unwrapValue } from '@/test/support/results';

import { getRecordAction } from '../recordActions';
import { createPhotoDevice, flushPromises, launchPhotoApp, type PhotoApp } from './photoDevice';

const DAY_LINK = { dayDate: '2027-12-03' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function listKeys(entries: Map<string, string>, segment: string): string[] {
  return [...entries.keys()].filter((key) => key.includes(segment));
}

async function launchWithFailedPhoto(): Promise<PhotoApp> {
  const app = await launchPhotoApp();
  app.interceptUpload.mockReturnValueOnce(
    classifyApiError(new Rejection('too_large', 'Too large.')),
  );
  await app.takePhoto();
  return app;
}

async function launchWithRejectedPhoto(): Promise<PhotoApp> {
  const app = await launchPhotoApp();
  app.switches.writeRejection = new Rejection('limit_reached', 'The album is full.');
  await app.takePhoto(DAY_LINK);
  app.switches.writeRejection = null;
  return app;
}

async function launchWithExpiredSession(): Promise<PhotoApp> {
  const app = await launchPhotoApp();
  app.interceptUpload.mockReturnValueOnce(UNAUTHORIZED_FAILURE);
  await app.takePhoto();
  app.interceptUpload.mockClear();
  return app;
}

test('a stored photo is uploaded exactly once, whichever step the app is killed at', async () => {
  for (let allowedStepCount = 0; ; allowedStepCount += 1) {
    const device = await createPhotoDevice();
    const stepNames: string[] = [];
    const killedApp = await device.launchApp({
      onStep: (name) =>
        stepNames.push(name) > allowedStepCount ? new Promise(() => {}) : undefined,
    });
    await killedApp.takePhoto(DAY_LINK);
    const wasStored = stepNames.slice(0, allowedStepCount).includes('importPhoto');

    const app = await device.launchApp();
    await app.pollServer();

    const killedAt = stepNames[allowedStepCount];
    expect({
      killedAt,
      photos: app.session.store.getState().confirmedData?.photos,
      leftovers: [
        ...device.fileSizes.keys(),
        ...listKeys(device.entries, '/uploads/'),
        ...listKeys(device.entries, '/outbox/'),
      ],
    }).toMatchObject({
      killedAt,
      photos: wasStored ? [{ ...DAY_LINK, uploadState: 'uploaded' }] : [],
      leftovers: [],
    });
    if (!killedAt) return expect(stepNames).toContain('deletePhoto');
  }
});

test('a file with no entry, record or operation is requeued', async () => {
  const app = await launchPhotoApp();
  app.switches.isOffline = true;
  await app.takePhoto();
  for (const key of [...listKeys(app.entries, '/uploads/'), ...listKeys(app.entries, '/outbox/')])
    app.entries.delete(key);
  app.switches.isOffline = false;

  expect((await app.launchApp()).getData().photos).toMatchObject([{ uploadState: 'uploaded' }]);
});

test('a record that is unreadable on the device is not taken for a deleted one', async () => {
  const app = await launchWithFailedPhoto();
  for (const key of listKeys(app.entries, '/records/photos/')) app.entries.set(key, '{');
  app.switches.isOffline = true;

  await app.launchApp();

  expect(app.fileSizes.size).toBe(1);
});

test('a record that a restored backup lacks is created again', () => {
  const state = {
    ...SIGNED_OUT_STATE,
    confirmedData: buildFamilyData(),
    alerts: [{ ...RESTORED_ALERT, sequence: 1 }],
  };
  const entry = { id: 'lost', draft: { takenOn: '2027-12-03' }, failureCount: 0, message: '' };

  expect(getRecordAction({ ...entry, status: 'confirmed' }, state)).toBe('createRecord');
});

test('a photo that is deleted while queued is never uploaded', async () => {
  const app = await launchPhotoApp();
  app.switches.isOffline = true;
  await app.takePhoto();
  await app.session.dispatch({ type: 'deletePhoto', input: { id: app.getData().photos[0]!.id } });
  await flushPromises();

  app.switches.isOffline = false;
  await app.pollServer();

  expect(app.interceptUpload).not.toHaveBeenCalled();
  expect(app.fileSizes.size).toBe(0);
});

test('a photo that a co-parent deletes is not revived', async () => {
  const app = await launchWithFailedPhoto();
  const { session } = await app.addCoParent();
  await session.dispatch({ type: 'deletePhoto', input: { id: app.getData().photos[0]!.id } });
  await session.synchronize();

  await app.pollServer();

  expect(app.fileSizes.size).toBe(0);
  expect((await app.launchApp()).session.store.getState()).toMatchObject({
    data: { photos: [] },
    alerts: [],
  });
});

test('a rejected photo keeps its file and is not sent again unasked', async () => {
  const app = await (await launchWithRejectedPhoto()).launchApp();
  await app.pollServer();

  expect(app.listStatuses()).toEqual(['rejected']);
  expect(app.getData().photos).toEqual([]);
});

test('Retry resubmits a rejected photo with its day', async () => {
  const app = await launchWithRejectedPhoto();

  await app.photos.retryPhoto(app.listLocalPhotos()[0]!.id);
  await flushPromises();

  expect(app.getData().photos).toMatchObject([{ ...DAY_LINK, uploadState: 'uploaded' }]);
});

test('discarding a rejected photo deletes its file', async () => {
  const app = await launchWithRejectedPhoto();
  await app.photos.discardPhoto(app.listLocalPhotos()[0]!.id);
  expect(app.fileSizes.size).toBe(0);
});

test('a photo that was queued when the session expired uploads after signing in again', async () => {
  const app = await launchWithExpiredSession();

  await unwrapValue(app.session.signIn(app.login));
  await flushPromises();

  expect(app.getData().photos).toMatchObject([{ uploadState: 'uploaded' }]);
});

test('a co-parent on the same device neither sees nor uploads the files of an expired session', async () => {
  const app = await launchWithExpiredSession();

  await unwrapValue(app.session.signIn((await app.addCoParent()).login));
  await jest.advanceTimersByTimeAsync(60_000);

  expect(app.listLocalPhotos()).toEqual([]);
  expect(app.interceptUpload).not.toHaveBeenCalled();
});

test('signing out deletes that user’s files and spares those of an expired session', async () => {
  const app = await launchWithExpiredSession();
  const expectedNames = [...app.fileSizes.keys()];
  await unwrapValue(app.session.signUp(buildSignUp('Robin')));
  await unwrapValue(app.session.createFamily(FAMILY_DETAILS));
  await flushPromises();
  app.switches.isOffline = true;
  await app.takePhoto();
  expect(app.fileSizes.size).toBe(2);

  await app.photos.deleteUserFiles(app.session.store.getState().user!.id);

  expect([...app.fileSizes.keys()]).toEqual(expectedNames);
});

test('a photo from a former family is not added to the next one', async () => {
  const app = await launchWithFailedPhoto();
  await unwrapValue(app.session.deleteFamily());
  await unwrapValue(app.session.createFamily(FAMILY_DETAILS));
  await flushPromises();

  expect(app.listLocalPhotos()).toEqual([]);
  expect(app.getData().photos).toEqual([]);
});

test('a photo from a former family stays listed as unsent in the next one', async () => {
  const app = await launchWithFailedPhoto();
  await unwrapValue(app.session.deleteFamily());
  await unwrapValue(app.session.createFamily(FAMILY_DETAILS));
  await flushPromises();

  expect(app.photos.store.getState().detachedFileNames).toHaveLength(1);
});

test('a photo of the current family is not listed as detached', async () => {
  const { photos } = await (await launchWithFailedPhoto()).launchApp();
  await flushPromises();

  expect(photos.store.getState().detachedFileNames).toEqual([]);
});

test('leaving a family clears its cached pictures', async () => {
  const app = await launchPhotoApp();
  await unwrapValue(app.session.deleteFamily());
  expect(app.platform.files.clearCaches).toHaveBeenCalled();
});

test('a user without a family can discard a photo from their former one', async () => {
  const device = await launchWithFailedPhoto();
  await unwrapValue(device.session.deleteFamily());
  const { photos } = await device.launchApp();

  await photos.discardDetachedFile(photos.store.getState().detachedFileNames[0]!);

  expect([...device.fileSizes.keys(), ...listKeys(device.entries, '/uploads/')]).toEqual([]);
});
