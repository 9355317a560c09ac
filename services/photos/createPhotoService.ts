import type { CoreServices } from '../coreServices';

export function createPhotoService({ platform }: CoreServices) {
  return {
    /** Called once, after the stored session has been restored. */
    startUploads(): void {},
    /** Resolves when no upload can make progress. The background task awaits it. */
    flushUploads: async (): Promise<void> => {},
    /** Called on sign-out. */
    deleteUserFiles: (_userId: string): Promise<void> => platform.files.clearAll(),
  };
}
