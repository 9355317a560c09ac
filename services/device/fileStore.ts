import { File } from 'expo-file-system';
import { Image } from 'expo-image';

import {
  ensureDirectory,
  getCacheDirectory,
  getPhotoDirectory,
  listDataDirectories,
} from './directories';
import type { FileStore } from './platform';

function getPhotoFile(name: string): File {
  return new File(getPhotoDirectory(), name);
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
      return { uri: file.uri, name, type: 'image/jpeg' };
    },

    async deletePhoto(name) {
      const file = getPhotoFile(name);
      if (file.exists) file.delete();
    },

    async downloadFile({ url, headers, fileName }) {
      const destination = new File(ensureDirectory(getCacheDirectory('downloads')), fileName);
      const file = await File.downloadFileAsync(url, destination, { headers, idempotent: true });
      return file.uri;
    },

    readBase64: async (uri) => new File(uri).base64(),

    async clearAll() {
      for (const directory of listDataDirectories()) {
        if (directory.exists) directory.delete();
      }
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}
