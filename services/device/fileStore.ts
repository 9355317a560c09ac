import { File } from 'expo-file-system';
import { Image } from 'expo-image';

import {
  ensureDirectory,
  getCacheDirectory,
  getPhotoDirectory,
  listCacheDirectories,
} from './directories';
import { getImageFormat } from './imageFormats';
import type { FileStore } from './platform';

function getPhotoFile(name: string): File {
  return new File(getPhotoDirectory(), name);
}

function getDownloadFile(fileName: string): File {
  return new File(ensureDirectory(getCacheDirectory('downloads')), fileName);
}

async function copyToDownloads(source: File, fileName: string): Promise<string> {
  const destination = getDownloadFile(fileName);
  await source.copy(destination, { overwrite: true });
  return destination.uri;
}

export function createFileStore(): FileStore {
  return {
    async importPhoto(sourceUri, name) {
      ensureDirectory(getPhotoDirectory());
      await new File(sourceUri).move(getPhotoFile(name), { overwrite: true });
    },

    async listPhotos() {
      const directory = getPhotoDirectory();
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },

    async getPhotoSize(name) {
      const file = getPhotoFile(name);
      return file.exists ? file.size : null;
    },

    getPhotoUri: (name) => getPhotoFile(name).uri,

    async createUploadPart(name) {
      const file = getPhotoFile(name);
      // React Native would report a missing multipart file as a network failure.
      if (!file.exists) throw new Error(`Photo file "${name}" does not exist.`);
      return { uri: file.uri, name, type: getImageFormat(name).mimeType };
    },

    async deletePhoto(name) {
      const file = getPhotoFile(name);
      if (file.exists) file.delete();
    },

    async cachePhoto(name, cacheKeys) {
      const { uri } = getPhotoFile(name);
      await Promise.allSettled(cacheKeys.map((key) => Image.writeToCacheAsync(uri, key)));
    },

    copyPhoto: (name, fileName) => copyToDownloads(getPhotoFile(name), fileName),

    async downloadFile({ url, headers, fileName, cacheKey }) {
      const cachePath = await Image.getCachePathAsync(cacheKey);
      if (cachePath) return copyToDownloads(new File(`file://${cachePath}`), fileName);

      const destination = getDownloadFile(fileName);
      const file = await File.downloadFileAsync(url, destination, { headers, idempotent: true });
      return file.uri;
    },

    readBase64: async (uri) => new File(uri).base64(),

    async clearCaches() {
      for (const directory of listCacheDirectories()) {
        if (directory.exists) directory.delete();
      }
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}
