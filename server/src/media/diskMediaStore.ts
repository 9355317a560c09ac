import fs from 'node:fs/promises';
import path from 'node:path';

import { UnavailableError } from '../unavailableError';
import {
  MEDIA_VARIANTS,
  type MediaFiles,
  type MediaKey,
  type MediaStore,
  type MediaVariant,
} from './mediaStore';

const FILE_SUFFIXES: Record<MediaVariant, string> = { image: '.jpg', thumbnail: '.thumb.jpg' };
const UPLOAD_PREFIX = 'upload-';
const ABANDONED_UPLOAD_AGE_MS = 60 * 60 * 1000;

function rethrowAsUnavailable(error: unknown): never {
  throw new UnavailableError('media directory', error);
}

function ignoreErrorCode(code: string) {
  return (error: NodeJS.ErrnoException): undefined => {
    if (error.code !== code) throw error;
  };
}

/** A new or renamed entry survives a power failure only once its directory has been flushed. */
async function flushDirectory(directory: string): Promise<void> {
  const handle = await fs.open(directory);
  await handle.sync().finally(() => handle.close());
}

async function stageFiles(uploadDirectory: string, files: MediaFiles): Promise<void> {
  for (const variant of MEDIA_VARIANTS) {
    await fs.writeFile(path.join(uploadDirectory, variant), files[variant], { flush: true });
  }
}

/**
 * The two top-level directories are created only here, at startup. If the volume is unmounted
 * later, requests fail instead of writing to the empty mount point.
 */
export async function createDiskMediaStore(mediaDirectory: string): Promise<MediaStore> {
  const photosDirectory = path.resolve(mediaDirectory, 'photos');
  const incomingDirectory = path.resolve(mediaDirectory, 'incoming');
  await fs.mkdir(photosDirectory, { recursive: true, mode: 0o750 });
  await fs.mkdir(incomingDirectory, { recursive: true, mode: 0o750 });

  function getShardDirectory({ familyId }: MediaKey): string {
    return path.join(photosDirectory, familyId.slice(0, 2));
  }

  function getFilePath(key: MediaKey, variant: MediaVariant): string {
    const fileName = `${key.familyId}_${key.mediaId}${FILE_SUFFIXES[variant]}`;
    return path.join(getShardDirectory(key), fileName);
  }

  async function assertAvailable(): Promise<void> {
    await fs.access(photosDirectory, fs.constants.W_OK);
    await fs.access(incomingDirectory, fs.constants.W_OK);
  }

  async function publishFiles(uploadDirectory: string, key: MediaKey): Promise<void> {
    await fs.mkdir(getShardDirectory(key)).catch(ignoreErrorCode('EEXIST'));
    for (const variant of MEDIA_VARIANTS) {
      await fs.rename(path.join(uploadDirectory, variant), getFilePath(key, variant));
    }
    await Promise.all([getShardDirectory(key), photosDirectory].map(flushDirectory));
  }

  async function findFile(key: MediaKey, variant: MediaVariant): Promise<string | undefined> {
    const filePath = getFilePath(key, variant);
    if (await fs.stat(filePath).catch(ignoreErrorCode('ENOENT'))) return filePath;
    await assertAvailable();
    return undefined;
  }

  async function removeFiles(keys: readonly MediaKey[]): Promise<void> {
    for (const key of keys) {
      for (const variant of MEDIA_VARIANTS) {
        await fs.unlink(getFilePath(key, variant)).catch(ignoreErrorCode('ENOENT'));
      }
    }
    // Without the volume, every file looks as if it had been removed already.
    await assertAvailable();
  }

  async function removeAbandonedUploads(): Promise<void> {
    const names = await fs.readdir(incomingDirectory);
    for (const name of names.filter((entry) => entry.startsWith(UPLOAD_PREFIX))) {
      const directory = path.join(incomingDirectory, name);
      const stats = await fs.stat(directory).catch(ignoreErrorCode('ENOENT'));
      if (stats && Date.now() - stats.mtimeMs > ABANDONED_UPLOAD_AGE_MS) {
        await fs.rm(directory, { recursive: true, force: true });
      }
    }
  }

  return {
    async runUpload(handleUpload) {
      const prefix = path.join(incomingDirectory, UPLOAD_PREFIX);
      const directory = await fs.mkdtemp(prefix).catch(rethrowAsUnavailable);
      try {
        return await handleUpload({
          directory,
          stageFiles: (files) => stageFiles(directory, files).catch(rethrowAsUnavailable),
          publishFiles: (key) => publishFiles(directory, key).catch(rethrowAsUnavailable),
        });
      } finally {
        await fs.rm(directory, { recursive: true, force: true }).catch(rethrowAsUnavailable);
      }
    },
    findFile: (key, variant) => findFile(key, variant).catch(rethrowAsUnavailable),
    removeFiles: (keys) => removeFiles(keys).catch(rethrowAsUnavailable),
    removeAbandonedUploads: () => removeAbandonedUploads().catch(rethrowAsUnavailable),
    assertAvailable: () => assertAvailable().catch(rethrowAsUnavailable),
  };
}
