import { Mutex } from 'async-mutex';

import { MAX_PHOTO_BYTES } from '@/domain/limits';
import { getMediaUrls, PHOTO_TOO_LARGE } from '@/domain/media';

import { getImageFormat, JPEG_FORMAT } from '../device/imageFormats';
import { createId } from '../ids';
import { toFailure, toSuccess, UNAUTHORIZED_FAILURE, type Failure, type Result } from '../result';
import type { PhotoDependencies } from './dependencies';
import type { PhotoOwner } from './fileNames';
import type { LocalPhoto } from './photoStore';
import { getRecordAction, type RecordAction } from './recordActions';
import { createUploader } from './uploader';
import { createUploadJournal, type PhotoDraft, type UploadEntry } from './uploadJournal';

/** `suspended` covers an expired session and a change of family: the owner may come back. */
export type CloseReason = 'suspended' | 'signedOut';

export type UploadQueue = ReturnType<typeof createUploadQueue>;

const TOO_LARGE: Failure = {
  kind: 'rejected',
  status: 413,
  code: 'too_large',
  message: PHOTO_TOO_LARGE,
};

const REJECTED_MESSAGE = 'This photo couldn’t be added to the album.';

/** Takes one owner's photos through three durable steps: the file, the record, then the bytes. */
export function createUploadQueue(
  dependencies: PhotoDependencies,
  owner: PhotoOwner,
  onChange: (localPhotos: LocalPhoto[]) => void,
) {
  const { session, platform } = dependencies;
  const journal = createUploadJournal(dependencies, owner, publishPhotos);
  const uploader = createUploader(dependencies, { familyId: owner.familyId, journal });
  const recordMutex = new Mutex();
  let isLoaded = false;
  let closeReason: CloseReason | null = null;

  function publishPhotos(): void {
    onChange(
      journal.listEntries().map(({ id, status, message }) => ({
        id,
        status,
        message,
        fileName: journal.getFileName(id),
      })),
    );
  }

  function runWithJournal<Value>(task: () => Promise<Value>): Promise<Value> {
    return recordMutex.runExclusive(async () => {
      if (!isLoaded) await journal.loadEntries();
      isLoaded = true;
      return task();
    });
  }

  /** After any failure but a rejection the entry stays as it is, and is dispatched again later. */
  async function createRecord({ id, draft }: UploadEntry): Promise<Result> {
    if (closeReason) return toSuccess(undefined);
    const input = { ...draft, id, mediaId: id, sparePlanId: createId() };
    const result = await session.dispatch({ type: 'createPhoto', input });
    if (result.ok) return toSuccess(await journal.updateEntry(id, { status: 'dispatched' }));
    const { kind, message } = result.failure;
    if (kind === 'rejected') await journal.updateEntry(id, { status: 'rejected', message });
    return result;
  }

  function getAction(entry: UploadEntry): RecordAction {
    return closeReason ? 'none' : getRecordAction(entry, session.store.getState());
  }

  async function removeUploadedFile(id: string): Promise<void> {
    const { mediaUrl, thumbUrl } = getMediaUrls(id);
    const fileName = journal.getFileName(id);
    // Sharing and printing take a cached picture for the server's flattened JPEG.
    if (getImageFormat(fileName) === JPEG_FORMAT) {
      await platform.files.cachePhoto(fileName, [mediaUrl, thumbUrl]);
    }
    await journal.removeEntry(id);
  }

  async function reconcileEntry(entry: UploadEntry, isSynchronized: boolean): Promise<unknown> {
    const { id } = entry;
    switch (getAction(entry)) {
      case 'createRecord':
        return createRecord(entry);
      case 'markDispatched':
        return journal.updateEntry(id, { status: 'dispatched' });
      case 'markRejected':
        return journal.updateEntry(id, { status: 'rejected', message: REJECTED_MESSAGE });
      case 'markConfirmed':
        return journal.updateEntry(id, { status: 'confirmed', failureCount: 0 });
      case 'removeUploaded':
        return removeUploadedFile(id);
      case 'removeDeleted':
        return journal.removeEntry(id);
      case 'removeDeletedRemotely':
        return isSynchronized ? journal.removeEntry(id) : undefined;
    }
  }

  function reconcileEntries({ isSynchronized = false } = {}): Promise<void> {
    return runWithJournal(async () => {
      for (const entry of journal.listEntries()) await reconcileEntry(entry, isSynchronized);
    });
  }

  /** Resolves when no photo can make progress. */
  async function processEntries(): Promise<void> {
    await reconcileEntries();
    if (journal.listEntries().some((entry) => getAction(entry) === 'removeDeletedRemotely')) {
      // A record that could not be read from storage also looks deleted, until a sync restores it.
      await reconcileEntries({ isSynchronized: (await session.synchronize()).ok });
    }
    if (closeReason) return;
    await uploader.uploadFiles();
    await recordMutex.waitForUnlock();
  }

  return {
    owner,
    processEntries,
    clearBackoffs: uploader.clearBackoffs,

    /** Rejects if the file cannot be stored. A suspended queue keeps it for the next session. */
    enqueuePhoto: (id: string, sourceUri: string, draft: PhotoDraft): Promise<Result> =>
      runWithJournal(async () => {
        if (closeReason === 'signedOut') return toFailure(UNAUTHORIZED_FAILURE);
        const entry = await journal.addEntry(id, sourceUri, draft);
        const byteCount = (await platform.files.getPhotoSize(journal.getFileName(id))) ?? 0;
        if (byteCount <= MAX_PHOTO_BYTES) return createRecord(entry);
        await journal.removeEntry(id);
        return toFailure(TOO_LARGE);
      }),

    async retryPhoto(id: string): Promise<void> {
      const status = journal.getEntry(id)?.status;
      if (status === 'failed')
        await journal.updateEntry(id, { status: 'confirmed', failureCount: 0 });
      if (status === 'rejected') await journal.updateEntry(id, { status: 'stored' });
      uploader.clearBackoffs();
      await processEntries();
    },

    discardPhoto: (id: string) => runWithJournal(() => journal.removeEntry(id)),

    closeQueue(reason: CloseReason): void {
      closeReason = reason;
      uploader.clearBackoffs();
      journal.unloadEntries();
    },
  };
}
