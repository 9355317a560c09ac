import { z } from 'zod';

import { toCalendarDate } from '@/domain/dates';

import { getImageFormat, JPEG_FORMAT } from '../device/imageFormats';
import { getUserPrefix } from '../storage/keys';
import { listKeys, parseStoredValue, readEntries } from '../storage/keyValueStorage';
import type { PhotoDependencies } from './dependencies';
import { formatFileName, listUserFiles, parseFileName, type PhotoOwner } from './fileNames';

const draftSchema = z.object({
  takenOn: z.string(),
  width: z.number().optional(),
  height: z.number().optional(),
  dayDate: z.string().optional(),
  dayPlanId: z.string().optional(),
  lat: z.number().optional(),
  lng: z.number().optional(),
});

const entrySchema = z.object({
  /** Serves as both the photo's id and its `mediaId`. */
  id: z.string(),
  draft: draftSchema,
  status: z.enum([
    // The server has no record yet.
    'stored',
    'dispatched',
    'rejected',
    // The server has confirmed the record.
    'confirmed',
    'uploading',
    'uploaded',
    'failed',
    'missing',
  ]),
  failureCount: z.number(),
  message: z.string(),
});

/** The fields from which a file's record is created. */
export type PhotoDraft = z.infer<typeof draftSchema>;
export type UploadEntry = z.infer<typeof entrySchema>;
export type UploadStatus = UploadEntry['status'];
export type UploadJournal = ReturnType<typeof createUploadJournal>;

function createEntry(id: string, draft: PhotoDraft): UploadEntry {
  return { id, draft, status: 'stored', failureCount: 0, message: '' };
}

/**
 * One owner's photo files, each with a stored entry that tracks its progress. The entry is written
 * before the file and removed after it, so an interruption never leaves a file without one.
 */
export function createUploadJournal(
  { storage, platform: { files, crashReporter } }: PhotoDependencies,
  { userId, familyId }: PhotoOwner,
  onChange?: () => void,
) {
  // Not under the family's prefix, whose keys are deleted on leaving: the user may rejoin.
  const keyPrefix = `${getUserPrefix(userId)}uploads/${familyId}/`;
  const entries = new Map<string, UploadEntry>();
  const extensionsById = new Map<string, string>();
  const getFileName = (id: string) =>
    formatFileName({ userId, familyId }, id, extensionsById.get(id) ?? JPEG_FORMAT.extension);

  async function loadEntries(): Promise<void> {
    for (const fileName of await listUserFiles(files, userId)) {
      const file = parseFileName(fileName);
      if (file.familyId !== familyId) continue;
      extensionsById.set(file.id, getImageFormat(fileName).extension);
      // This default remains only for a file whose entry is unreadable.
      entries.set(file.id, createEntry(file.id, { takenOn: toCalendarDate(new Date()) }));
    }

    for (const [key, json] of await readEntries(storage, await listKeys(storage, keyPrefix))) {
      const entry = parseStoredValue(entrySchema, json);
      if (!entry || (entry.status === 'stored' && !entries.has(entry.id))) {
        await storage.removeItem(key);
        continue;
      }
      const wasInterrupted = entry.status === 'uploading' || entry.status === 'uploaded';
      entries.set(entry.id, wasInterrupted ? { ...entry, status: 'confirmed' } : entry);
    }
    onChange?.();
  }

  return {
    loadEntries,
    getFileName,
    getEntry: (id: string) => entries.get(id),
    listEntries: () => [...entries.values()],

    /** Moves the temporary file at `sourceUri` into durable storage. */
    async addEntry(id: string, sourceUri: string, draft: PhotoDraft): Promise<UploadEntry> {
      const entry = createEntry(id, draft);
      extensionsById.set(id, getImageFormat(sourceUri).extension);
      await storage.setItem(keyPrefix + id, JSON.stringify(entry));
      await files.importPhoto(sourceUri, getFileName(id));
      entries.set(id, entry);
      onChange?.();
      return entry;
    },

    /** Ignores a removed `id`. Never rejects, since uploading is what frees a full disk. */
    async updateEntry(id: string, changes: Partial<UploadEntry>): Promise<void> {
      const previous = entries.get(id);
      if (!previous) return;
      const entry = { ...previous, ...changes };
      entries.set(id, entry);
      onChange?.();
      await storage
        .setItem(keyPrefix + id, JSON.stringify(entry))
        .catch((error) => crashReporter.reportError('sync-failure', error));
    },

    async removeEntry(id: string): Promise<void> {
      entries.delete(id);
      onChange?.();
      await files.deletePhoto(getFileName(id));
      await storage.removeItem(keyPrefix + id);
    },

    /** Keeps a request that is still in flight from writing after its session has ended. */
    unloadEntries: () => entries.clear(),
  };
}
