import type { AuthorizedBackend, Backend } from '@/services/backend/backend';
import type { FileStore, PickedPhoto } from '@/services/device/platform';
import { createPreferences } from '@/services/preferences';
import { toFailure, type Failure } from '@/services/result';
import { createMapStorage } from '@/test/support/memoryDevice';
import { createSignedInDevice } from '@/test/support/signedInDevice';

import { createPhotoService } from '../createPhotoService';
import type { DayLink } from '../importPhoto';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

/** Awaited before each durable step, and after each request, so that a test can suspend there. */
type StepHook = (stepName: string) => Promise<void> | void;

export const PICKED_PHOTO: PickedPhoto = { uri: 'picked', capturedAt: null };

export type PhotoApp = Awaited<ReturnType<typeof launchPhotoApp>>;

/** Needs fake timers. */
export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

function createMemoryFileStore(fileSizes: Map<string, number>, onStep?: StepHook) {
  function requireUri(name: string): string {
    if (!fileSizes.has(name)) throw new Error(`Photo file "${name}" does not exist.`);
    return `file:///${name}`;
  }

  return {
    importPhoto: jest.fn(async (_sourceUri: string, name: string) => {
      await onStep?.('importPhoto');
      fileSizes.set(name, 1000);
    }),
    async deletePhoto(name) {
      await onStep?.('deletePhoto');
      fileSizes.delete(name);
    },
    listPhotos: async () => [...fileSizes.keys()],
    getPhotoSize: jest.fn(async (name: string) => fileSizes.get(name) ?? null),
    getPhotoUri: requireUri,
    copyPhoto: async (name, fileName) => `${requireUri(name)}/copy/${fileName}`,
    createUploadPart: async (name) => ({ uri: requireUri(name), name, type: 'image/jpeg' }),
    downloadFile: jest.fn(async () => 'file:///download.jpg'),
    readBase64: async () => '',
    cachePhoto: jest.fn(),
    clearCaches: jest.fn(async () => {}),
  } satisfies FileStore;
}

function createFakePlatform(fileSizes: Map<string, number>, onStep?: StepHook) {
  const granted = async () => ({ isGranted: true, canAskAgain: true });
  return {
    files: createMemoryFileStore(fileSizes, onStep),
    photoPicker: {
      requestCameraPermission: jest.fn(granted),
      takePhoto: jest.fn(async () => [PICKED_PHOTO]),
      pickPhotos: jest.fn(async () => [PICKED_PHOTO]),
      getPendingPhotos: jest.fn(async (): Promise<PickedPhoto[]> => []),
    },
    imageEncoder: {
      encodeImage: jest.fn(async (uri: string) => ({ uri, width: 2048, height: 1536 })),
    },
    location: {
      requestPermission: granted,
      getCoordinates: jest.fn(async () => ({ lat: 40.7, lng: -74 })),
    },
    sharing: { shareText: jest.fn(), sharePdf: jest.fn(), shareImage: jest.fn(async () => {}) },
    crashReporter: { reportError: jest.fn() },
  };
}

/** A signed-in device whose storage and files outlive the apps that are launched on it. */
export async function createPhotoDevice() {
  const { device, backend, login, addCoParent } = await createSignedInDevice();
  const fileSizes = new Map<string, number>();
  /** Sees each upload's `mediaId`, and returns the failure that replaces the request, if any. */
  const interceptUpload = jest.fn<Failure | undefined, [string]>();

  function wrapBackend(onStep?: StepHook): Backend {
    async function runRequest<Response>(name: string, send: () => Promise<Response>) {
      await onStep?.(`before ${name}`);
      const response = await send();
      await onStep?.(`after ${name}`);
      return response;
    }

    function authorize(token: string): AuthorizedBackend {
      const authorized = backend.authorize(token);
      return {
        ...authorized,
        sendOperation: (request) =>
          runRequest('sendOperation', () => authorized.sendOperation(request)),
        uploadMedia: (upload) =>
          runRequest('uploadMedia', async () => {
            const failure = interceptUpload(upload.mediaId);
            return failure ? toFailure(failure) : authorized.uploadMedia(upload);
          }),
      };
    }
    return { ...backend, authorize };
  }

  async function launchApp({
    onStep,
    pendingPhotos = [],
  }: { onStep?: StepHook; pendingPhotos?: PickedPhoto[] } = {}) {
    const storage = createMapStorage(device.entries, { beforeWrite: onStep });
    const session = await device.launchSession(wrapBackend(onStep), { beforeWrite: onStep });
    const platform = createFakePlatform(fileSizes, onStep);
    platform.photoPicker.getPendingPhotos.mockResolvedValueOnce(pendingPhotos);
    const preferences = createPreferences(storage);
    const photos = createPhotoService({ platform, storage, session, preferences });
    photos.startUploads();
    await flushPromises();

    const listLocalPhotos = () => [...photos.store.getState().localPhotos.values()];
    return {
      session,
      platform,
      preferences,
      photos,
      listLocalPhotos,
      listStatuses: () => listLocalPhotos().map(({ status }) => status),
      getData: () => session.store.getState().data!,
      async takePhoto(dayLink: DayLink = {}) {
        void photos.addPhotos('camera', dayLink);
        await flushPromises();
      },
      async pollServer() {
        void session.synchronize();
        await flushPromises();
      },
    };
  }

  return {
    switches: backend.switches,
    entries: device.entries,
    login,
    addCoParent,
    fileSizes,
    interceptUpload,
    launchApp,
  };
}

export async function launchPhotoApp() {
  const device = await createPhotoDevice();
  return { ...device, ...(await device.launchApp()) };
}
