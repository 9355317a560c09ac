import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CalendarDate } from '@/domain/dates';

import type { UploadStatus } from './uploadJournal';

/** A photo that was added on this device, and that the server does not have in full yet. */
export type LocalPhoto = {
  id: string;
  fileName: string;
  status: UploadStatus;
  /** Why the status is `rejected` or `failed`, in the user's words. */
  message: string;
};

export type ImportProgress = { completedCount: number; totalCount: number };

/** `morningDate` is the day that the capture time belongs to by the noon rule. */
export type ImportedPhoto = { id: string; morningDate: CalendarDate };

export type ImportReport = {
  /** The day to which the photos were linked, or null if they were added from the Album. */
  dayDate: CalendarDate | null;
  importedPhotos: ImportedPhoto[];
  /** One for each photo that was not added. */
  failureMessages: string[];
};

export type PhotoState = {
  localPhotos: ReadonlyMap<string, LocalPhoto>;
  /** The user's files from any family other than the one whose data is loaded. */
  detachedFileNames: string[];
  importProgress: ImportProgress | null;
  /** Finished imports that the user has not been told about, oldest first. */
  importReports: ImportReport[];
};

export type PhotoStore = StoreApi<PhotoState>;

export function createPhotoStore(): PhotoStore {
  return createStore<PhotoState>(() => ({
    localPhotos: new Map(),
    detachedFileNames: [],
    importProgress: null,
    importReports: [],
  }));
}
