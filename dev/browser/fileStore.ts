import { del, entries, set } from 'idb-keyval';

import type { FileStore } from '@/services/device/platform';

type StoredPhoto = { blob: Blob; uri: string };

/** An in-memory index of the photos in IndexedDB. */
const photos = new Map<string, StoredPhoto>();
let initialLoad: Promise<void> | undefined;

function indexPhoto(name: string, blob: Blob): void {
  photos.set(name, { blob, uri: URL.createObjectURL(blob) });
}

export async function loadStoredPhotos(): Promise<Map<string, StoredPhoto>> {
  initialLoad ??= entries<string, Blob>().then((storedEntries) => {
    for (const [name, blob] of storedEntries) indexPhoto(name, blob);
  });
  await initialLoad;
  return photos;
}

async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`GET ${url} failed with status ${response.status}.`);
  return response.blob();
}

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const browserFileStore: FileStore = {
  async importPhoto(sourceUri, name) {
    const blob = await fetchBlob(sourceUri);
    await set(name, blob);
    indexPhoto(name, blob);
    // On a device the source file is moved, so its URI must stop working here too.
    URL.revokeObjectURL(sourceUri);
  },

  listPhotos: async () => [...(await loadStoredPhotos()).keys()],

  getPhotoSize: async (name) => (await loadStoredPhotos()).get(name)?.blob.size ?? null,

  getPhotoUri: (name) => photos.get(name)?.uri ?? 'data:,',

  async createUploadPart(name) {
    const photo = (await loadStoredPhotos()).get(name);
    if (!photo) throw new Error(`Photo file "${name}" does not exist.`);
    return new File([photo.blob], name, { type: 'image/jpeg' });
  },

  async deletePhoto(name) {
    await del(name);
    (await loadStoredPhotos()).delete(name);
  },

  // The object URL is never revoked, so it outlives the photo as a copy would.
  copyPhoto: async (name) => browserFileStore.getPhotoUri(name),

  downloadFile: async ({ url, headers }) => URL.createObjectURL(await fetchBlob(url, headers)),

  async readBase64(uri) {
    const dataUrl = await readDataUrl(await fetchBlob(uri));
    return dataUrl.slice(dataUrl.indexOf(',') + 1);
  },

  // The browser manages its own HTTP cache, and keeps downloads only in memory.
  async cachePhoto() {},
  async clearCaches() {},
};
