import { MAX_PHOTO_BYTES } from '@/domain/limits';
import { STORAGE_FAILURE } from '@/services/result';
import { buildPhoto } from '@/test/support/records';
import { unwrapFailure, unwrapValue } from '@/test/support/results';

import { launchPhotoApp, PICKED_PHOTO, type PhotoApp } from './photoDevice';

const DAY_LINK = { dayDate: '2027-12-03' };

const getReport = (app: PhotoApp) => app.photos.store.getState().importReports[0];

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-12-10T09:00') }));
afterEach(() => jest.clearAllTimers());

test('a photo completes its day at once, offline too', async () => {
  const app = await launchPhotoApp();
  app.switches.isOffline = true;
  await app.takePhoto(DAY_LINK);

  expect(app.getData().dayPlans).toMatchObject([
    { date: '2027-12-03', spotTitle: 'Elf moment', status: 'done' },
  ]);
});

test('a photo without a day link completes no day', async () => {
  const app = await launchPhotoApp();
  await app.takePhoto();
  expect(app.getData().dayPlans).toEqual([]);
});

test.each([
  [{ date: '2027-12-05', time: '22:40' }, '2027-12-05', '2027-12-06'],
  [{ date: '2027-12-06', time: '07:15' }, '2027-12-06', '2027-12-06'],
  [null, '2027-12-10', '2027-12-10'],
])(
  'a capture time of %j gives the date %s and proposes %s',
  async (capturedAt, takenOn, morningDate) => {
    const app = await launchPhotoApp();
    app.platform.photoPicker.pickPhotos.mockResolvedValue([{ ...PICKED_PHOTO, capturedAt }]);
    await app.photos.addPhotos('library', {});

    expect(app.getData().photos).toMatchObject([{ takenOn }]);
    expect(getReport(app)?.importedPhotos).toMatchObject([{ morningDate }]);
  },
);

test('a photo just taken gets a location while the switch is on', async () => {
  const app = await launchPhotoApp();
  await app.preferences.updatePreferences({ savesPhotoLocation: true });
  await app.takePhoto();
  expect(app.getData().photos).toMatchObject([{ lat: 40.7, lng: -74 }]);
});

test.each([
  ['camera', false],
  ['library', true],
] as const)(
  'the location is not read for the %s when the switch is %s',
  async (source, savesPhotoLocation) => {
    const app = await launchPhotoApp();
    await app.preferences.updatePreferences({ savesPhotoLocation });
    await app.photos.addPhotos(source, {});
    expect(app.platform.location.getCoordinates).not.toHaveBeenCalled();
  },
);

test('progress counts each photo of a batch, and then ends', async () => {
  const app = await launchPhotoApp();
  app.platform.photoPicker.pickPhotos.mockResolvedValue([PICKED_PHOTO, PICKED_PHOTO, PICKED_PHOTO]);
  const counts = new Set<number | undefined>();
  app.photos.store.subscribe((state) => counts.add(state.importProgress?.completedCount));

  await app.photos.addPhotos('library', {});

  expect([...counts]).toEqual([0, 1, 2, undefined]);
});

test('an undecodable file is reported and does not stop the others', async () => {
  const app = await launchPhotoApp();
  app.platform.photoPicker.pickPhotos.mockResolvedValue([PICKED_PHOTO, PICKED_PHOTO]);
  app.platform.imageEncoder.encodeImage.mockRejectedValueOnce(new Error('Cannot decode'));

  await app.photos.addPhotos('library', {});

  expect(app.getData().photos).toHaveLength(1);
  expect(getReport(app)?.failureMessages).toEqual([expect.stringContaining('damaged')]);
});

test('a file over 20 MB after re-encoding is not added', async () => {
  const app = await launchPhotoApp();
  app.platform.files.getPhotoSize.mockResolvedValue(MAX_PHOTO_BYTES + 1);
  await app.takePhoto();

  expect(getReport(app)?.failureMessages).toEqual(['A photo can be up to 20 MB.']);
  expect([app.getData().photos, app.listLocalPhotos()]).toEqual([[], []]);
});

test('a full disk is reported, and creates no record', async () => {
  const app = await launchPhotoApp();
  app.platform.files.importPhoto.mockRejectedValue(new Error('Disk full'));
  await app.takePhoto();

  expect(getReport(app)?.failureMessages).toEqual([STORAGE_FAILURE.message]);
  expect(app.getData().photos).toEqual([]);
});

test('a cancelled picker reports nothing', async () => {
  const app = await launchPhotoApp();
  app.platform.photoPicker.takePhoto.mockResolvedValue([]);
  await app.takePhoto();
  expect(getReport(app)).toBeUndefined();
});

test('the camera does not open without permission', async () => {
  const { photos, platform } = await launchPhotoApp();
  platform.photoPicker.requestCameraPermission.mockResolvedValue({
    isGranted: false,
    canAskAgain: false,
  });

  expect(await photos.addPhotos('camera', {})).toBe('permissionDenied');
  expect(platform.photoPicker.takePhoto).not.toHaveBeenCalled();
});

test.each([
  ['ERR_USER_REJECTED_PERMISSIONS', 'permissionDenied'],
  ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'pickerFailed'],
])('a library that fails with %s gives %s', async (code, expected) => {
  const { photos, platform } = await launchPhotoApp();
  platform.photoPicker.pickPhotos.mockRejectedValue(Object.assign(new Error(code), { code }));
  expect(await photos.addPhotos('library', {})).toBe(expected);
});

test('a photo taken while Android killed the app reaches its day at the next launch', async () => {
  const killedApp = await launchPhotoApp();
  killedApp.platform.photoPicker.takePhoto.mockReturnValue(new Promise(() => {}));
  await killedApp.takePhoto(DAY_LINK);

  const app = await killedApp.launchApp({ pendingPhotos: [PICKED_PHOTO] });

  expect(app.getData().photos).toMatchObject([DAY_LINK]);
});

test('a double tap does not lose the day of the camera that is open', async () => {
  const killedApp = await launchPhotoApp();
  killedApp.platform.photoPicker.takePhoto
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue([]);
  await killedApp.takePhoto(DAY_LINK);
  await killedApp.takePhoto(DAY_LINK);

  const app = await killedApp.launchApp({ pendingPhotos: [PICKED_PHOTO] });

  expect(app.getData().photos).toMatchObject([DAY_LINK]);
});

test('a pending picker result that this user did not request is ignored', async () => {
  const app = await (await launchPhotoApp()).launchApp({ pendingPhotos: [PICKED_PHOTO] });
  expect(app.getData().photos).toEqual([]);
});

test('a queued photo is shared from its file, without a download', async () => {
  const app = await launchPhotoApp();
  app.switches.isOffline = true;
  await app.takePhoto();

  await unwrapValue(app.photos.sharePhoto(app.getData().photos[0]!));

  const { id, fileName } = app.listLocalPhotos()[0]!;
  expect(app.platform.sharing.shareImage).toHaveBeenCalledWith(
    `file:///${fileName}/copy/Photo-2027-12-10-${id.slice(0, 8)}.jpg`,
  );
});

test('a failed download is reported instead of opening the share sheet', async () => {
  const { photos, platform } = await launchPhotoApp();
  platform.files.downloadFile.mockRejectedValue(new Error('Offline'));

  expect(await unwrapFailure(photos.sharePhoto(buildPhoto()))).toMatchObject({ kind: 'offline' });
  expect(platform.sharing.shareImage).not.toHaveBeenCalled();
});
