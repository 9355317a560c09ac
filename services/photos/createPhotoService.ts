import { shallow } from 'zustand/vanilla/shallow';

import { isOffline, type SessionState } from '../session/sessionStore';
import type { PhotoDependencies } from './dependencies';
import { createDetachedFiles } from './detachedFiles';
import { listUserFiles, type PhotoOwner } from './fileNames';
import type { DayLink } from './importPhoto';
import { createPhotoFiles } from './photoFiles';
import {
  createPhotoImporter,
  type PhotoImporter,
  type PhotoSource,
  type PickerOutcome,
} from './photoImporter';
import { createPhotoStore, type ImportReport, type PhotoState } from './photoStore';
import { createUploadQueue, type CloseReason, type UploadQueue } from './uploadQueue';

type OwnerContext = { queue: UploadQueue; importer: PhotoImporter };

function selectOwner({ user, data }: SessionState): PhotoOwner | undefined {
  return user && data ? { userId: user.id, familyId: data.family.id } : undefined;
}

function hasLeftFamily({ user }: SessionState, previous: SessionState): boolean {
  const previousFamilyId = previous.user?.familyId;
  return Boolean(user && previousFamilyId && previousFamilyId !== user.familyId);
}

/** Imports and uploads the photos of the signed-in user in their current family, and no others. */
export function createPhotoService(dependencies: PhotoDependencies) {
  const { session, platform } = dependencies;
  const { files, crashReporter } = platform;
  const store = createPhotoStore();
  const { loadDetachedFiles, discardDetachedFile } = createDetachedFiles(dependencies, store);
  const reportError = (error: unknown) => crashReporter.reportError('sync-failure', error);
  let current: OwnerContext | undefined;

  function openContext(owner: PhotoOwner): void {
    function publishState(changes: Partial<PhotoState>): void {
      if (current?.queue === queue) store.setState(changes);
    }

    const queue = createUploadQueue(dependencies, owner, (photos) =>
      publishState({ localPhotos: new Map(photos.map((photo) => [photo.id, photo])) }),
    );
    const importer = createPhotoImporter(dependencies, queue, {
      onProgress: (importProgress) => publishState({ importProgress }),
      onFinish: (report) =>
        publishState({
          importProgress: null,
          importReports: [...store.getState().importReports, report],
        }),
    });
    current = { queue, importer };
    importer.recoverPendingPhotos().catch(reportError);
  }

  function closeContext(reason: CloseReason): void {
    current?.queue.closeQueue(reason);
    current = undefined;
    store.setState(store.getInitialState());
  }

  async function flushUploads(): Promise<void> {
    await current?.queue.processEntries().catch(reportError);
  }

  function handleSessionChange(state: SessionState, previous: SessionState): void {
    const owner = selectOwner(state);
    const hasNewOwner = !shallow(owner, current?.queue.owner);
    const hasReconnected = isOffline(previous) && !isOffline(state);
    const hasChanges = state.data !== previous.data || state.alerts !== previous.alerts;
    if (hasNewOwner) closeContext('suspended');
    if (hasNewOwner && owner) openContext(owner);
    if (hasReconnected) current?.queue.clearBackoffs();
    if (hasNewOwner || hasReconnected || hasChanges) void flushUploads();
    if (state.user && (hasNewOwner || state.user !== previous.user)) {
      loadDetachedFiles(state.user.id).catch(reportError);
    }
    if (hasLeftFamily(state, previous)) files.clearCaches().catch(reportError);
  }

  return {
    store,
    ...createPhotoFiles(dependencies, store),

    /** Called once, after the stored session has been restored. */
    startUploads(): void {
      session.store.subscribe(handleSessionChange);
      handleSessionChange(session.store.getState(), session.store.getInitialState());
    },

    /** Resolves when no upload can make progress. The background task awaits it. */
    flushUploads,

    /** Called on sign-out. A user whose session merely expired keeps their queued photos. */
    async deleteUserFiles(userId: string): Promise<void> {
      closeContext('signedOut');
      for (const name of await listUserFiles(files, userId)) await files.deletePhoto(name);
    },

    addPhotos: async (source: PhotoSource, dayLink: DayLink): Promise<PickerOutcome> =>
      current?.importer.addPhotos(source, dayLink) ?? 'pickerFailed',

    dismissImportReport: (report: ImportReport) =>
      store.setState(({ importReports }) => ({
        importReports: importReports.filter((other) => other !== report),
      })),

    /** Starts a failed upload's count again, or resubmits a rejected photo. */
    retryPhoto: async (id: string) => current?.queue.retryPhoto(id).catch(reportError),

    /** Deletes the file of a rejected photo, which has no record to delete. */
    discardPhoto: async (id: string) => current?.queue.discardPhoto(id).catch(reportError),

    discardDetachedFile: (fileName: string) => discardDetachedFile(fileName).catch(reportError),
  };
}
