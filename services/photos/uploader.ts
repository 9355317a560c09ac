import { Mutex } from 'async-mutex';

import type { Failure } from '../result';
import { isOffline } from '../session/sessionStore';
import type { PhotoDependencies } from './dependencies';
import type { UploadEntry, UploadJournal } from './uploadJournal';

type UploaderOptions = { familyId: string; journal: UploadJournal };

const MAX_FAILURE_COUNT = 3;
const INITIAL_BACKOFF_MS = 5_000;
const MAX_BACKOFF_MS = 20_000;

/** Sends the files of confirmed records, one at a time. A photo in back-off is skipped. */
export function createUploader(
  { session, platform: { files } }: PhotoDependencies,
  { familyId, journal }: UploaderOptions,
) {
  const uploadMutex = new Mutex();
  const backoffTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const nextDelaysMs = new Map<string, number>();

  function startBackoff(id: string): void {
    const delayMs = nextDelaysMs.get(id) ?? INITIAL_BACKOFF_MS;
    nextDelaysMs.set(id, Math.min(delayMs * 2, MAX_BACKOFF_MS));
    const timer = setTimeout(() => {
      backoffTimers.delete(id);
      void uploadFiles();
    }, delayMs);
    backoffTimers.set(id, timer);
  }

  function clearBackoffs(): void {
    for (const timer of backoffTimers.values()) clearTimeout(timer);
    backoffTimers.clear();
    nextDelaysMs.clear();
  }

  async function recordFailure(entry: UploadEntry, { kind, message }: Failure): Promise<void> {
    const isExempt =
      kind === 'offline' || kind === 'rateLimited' || isOffline(session.store.getState());
    const failureCount = entry.failureCount + (isExempt ? 0 : 1);
    if (kind === 'rejected' || failureCount >= MAX_FAILURE_COUNT) {
      return journal.updateEntry(entry.id, { status: 'failed', failureCount, message });
    }
    startBackoff(entry.id);
    await journal.updateEntry(entry.id, { status: 'confirmed', failureCount });
  }

  async function uploadFile(entry: UploadEntry): Promise<void> {
    const { id } = entry;
    await journal.updateEntry(id, { status: 'uploading' });
    const file = await files.createUploadPart(journal.getFileName(id)).catch(() => null);
    if (!file) return journal.updateEntry(id, { status: 'missing' });
    // The entry is gone if the photo was deleted, or its session ended, during an await.
    if (!journal.getEntry(id)) return;

    const result = await session.uploadMedia({ familyId, mediaId: id, file });
    if (result.ok) await journal.updateEntry(id, { status: 'uploaded' });
    // Pulls the record's new state, or shows whether the connection was at fault.
    await session.synchronize();
    if (!result.ok && journal.getEntry(id)) await recordFailure(entry, result.failure);
  }

  function findNextEntry(): UploadEntry | undefined {
    if (isOffline(session.store.getState())) return undefined;
    return journal
      .listEntries()
      .find(({ id, status }) => status === 'confirmed' && !backoffTimers.has(id));
  }

  function uploadFiles(): Promise<void> {
    return uploadMutex.runExclusive(async () => {
      for (let entry = findNextEntry(); entry; entry = findNextEntry()) await uploadFile(entry);
    });
  }

  return { uploadFiles, clearBackoffs };
}
