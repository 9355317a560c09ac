import type { Photo } from '@/domain/records';
import type { PrintablePhoto } from '@/printables/documents';

import { getImageFormat, JPEG_FORMAT } from '../device/imageFormats';
import type { EncodedImage } from '../device/platform';
import { toFailure, toSuccess, UNAUTHORIZED_FAILURE, type Failure, type Result } from '../result';
import type { PhotoDependencies } from './dependencies';
import { PHOTO_JPEG_OPTIONS, UNDECODABLE_FAILURE } from './importPhoto';
import type { PhotoStore } from './photoStore';

const NOT_UPLOADED: Failure = {
  kind: 'unavailable',
  message: 'This picture hasn’t arrived from the phone that took it.',
};
const NOT_DOWNLOADED: Failure = {
  kind: 'offline',
  message: 'The photo couldn’t be downloaded. Check your connection and try again.',
};
const NOT_SHARED: Failure = {
  kind: 'unavailable',
  message: 'Sharing couldn’t start. Please try again.',
};

/** Gives sharing and printing a photo's bytes, which both need on the device. */
export function createPhotoFiles({ session, platform }: PhotoDependencies, store: PhotoStore) {
  const { files, imageEncoder, sharing } = platform;

  async function downloadPhoto(
    photo: Photo,
    url: string,
    fileName: string,
  ): Promise<Result<string>> {
    const source = session.getMediaSource(url);
    if (!source) return toFailure(UNAUTHORIZED_FAILURE);
    return files
      .downloadFile({ url: source.uri, headers: source.headers, cacheKey: url, fileName })
      .then(toSuccess, () =>
        toFailure(photo.uploadState === 'queued' ? NOT_UPLOADED : NOT_DOWNLOADED),
      );
  }

  /** A temporary copy of the queued file, or else of the server's. */
  async function getLocalPhotoUri(photo: Photo): Promise<Result<string>> {
    const baseName = `Photo-${photo.takenOn}-${photo.mediaId.slice(0, 8)}`;
    const queuedName = store.getState().localPhotos.get(photo.id)?.fileName;
    if (queuedName) {
      const copyName = baseName + getImageFormat(queuedName).extension;
      // The copy fails if the upload has just finished, and then the server has the file.
      const copyUri = await files.copyPhoto(queuedName, copyName).catch(() => null);
      if (copyUri) return toSuccess(copyUri);
    }
    return downloadPhoto(photo, photo.mediaUrl, baseName + JPEG_FORMAT.extension);
  }

  /** Saves most of the download and all of the decoding. Null if the server can't provide it. */
  async function downsizeOnServer(photo: Photo, maxEdge: number): Promise<EncodedImage | null> {
    const { mediaId, mediaUrl, width, height } = photo;
    if (photo.uploadState !== 'uploaded' || !width || !height) return null;
    const scale = maxEdge / Math.max(width, height);
    if (scale >= 1) return null;

    const file = await downloadPhoto(
      photo,
      `${mediaUrl}?maxEdge=${maxEdge}`,
      `Print-${mediaId}.jpg`,
    );
    if (!file.ok) return null;
    return { uri: file.value, width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
  }

  async function loadPrintablePhoto(
    photo: Photo,
    options = PHOTO_JPEG_OPTIONS,
  ): Promise<Result<PrintablePhoto>> {
    async function inlineImage({ uri, width, height }: EncodedImage) {
      const dataUri = `data:${getImageFormat(uri).mimeType};base64,${await files.readBase64(uri)}`;
      return toSuccess({ dataUri, width, height, note: photo.note });
    }

    try {
      const downsized = await downsizeOnServer(photo, options.maxEdge);
      if (downsized) return await inlineImage(downsized);
      // Also works offline, from the queued file or the image cache.
      const file = await getLocalPhotoUri(photo);
      return file.ok
        ? await inlineImage(await imageEncoder.encodeImage(file.value, options))
        : file;
    } catch {
      return toFailure(UNDECODABLE_FAILURE);
    }
  }

  function shareFile(uri: string): Promise<Result> {
    return sharing.shareImage(uri).then(toSuccess, () => toFailure(NOT_SHARED));
  }

  return {
    loadPrintablePhoto,
    async sharePhoto(photo: Photo): Promise<Result> {
      const file = await getLocalPhotoUri(photo);
      return file.ok ? shareFile(file.value) : file;
    },
    shareUnsentFile: (fileName: string) => shareFile(files.getPhotoUri(fileName)),
  };
}
