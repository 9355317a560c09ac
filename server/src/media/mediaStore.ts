export const MEDIA_VARIANTS = ['image', 'thumbnail'] as const;
export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

/** JPEG bytes by variant. */
export type MediaFiles = Record<MediaVariant, Buffer>;

export type MediaKey = { familyId: string; mediaId: string };

type Upload = {
  /** A temporary directory that belongs to this upload alone. */
  directory: string;
  /** Flushes `files` to disk. This is the slow step, and needs no lock. */
  stageFiles(files: MediaFiles): Promise<void>;
  /** Moves the staged files to their final paths, atomically replacing any that exist. */
  publishFiles(key: MediaKey): Promise<void>;
};

/** Methods throw an UnavailableError when the storage fails. */
export type MediaStore = {
  /** Removes the upload's temporary directory when `handleUpload` settles. */
  runUpload<Result>(handleUpload: (upload: Upload) => Promise<Result>): Promise<Result>;
  /** Returns the absolute path, or undefined if the file does not exist. */
  findFile(key: MediaKey, variant: MediaVariant): Promise<string | undefined>;
  removeFiles(keys: readonly MediaKey[]): Promise<void>;
  /** Removes the temporary directories that a killed process left behind. */
  removeAbandonedUploads(): Promise<void>;
  assertAvailable(): Promise<void>;
};
