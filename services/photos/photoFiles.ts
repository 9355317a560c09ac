import type { Photo } from '@/domain/records';
import type { PrintablePhoto } from '@/printables/documents';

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

  /** A temporary copy of the queued file, or else of the server's. */
  async function getLocalPhotoUri(photo: Photo): Promise<Result<string>> {
    const fileName = `Photo-${photo.takenOn}-${photo.mediaId.slice(0, 8)}.jpg`;
    const localPhoto = store.getState().localPhotos.get(photo.id);
    // The copy fails if the upload has just finished, and then the server has the file.
    const copyUri =
      localPhoto && (await files.copyPhoto(localPhoto.fileName, fileName).catch(() => null));
    if (copyUri) return toSuccess(copyUri);

    const source = session.getMediaSource(photo.mediaUrl);
    if (!source) return toFailure(UNAUTHORIZED_FAILURE);
    return files
      .downloadFile({
        url: source.uri,
        headers: source.headers,
        cacheKey: photo.mediaUrl,
        fileName,
      })
      .then(toSuccess, () =>
        toFailure(photo.uploadState === 'queued' ? NOT_UPLOADED : NOT_DOWNLOADED),
      );
  }

  async function loadPrintablePhoto(
    photo: Photo,
    options = PHOTO_JPEG_OPTIONS,
  ): Promise<Result<PrintablePhoto>> {
    const file = await getLocalPhotoUri(photo);
    if (!file.ok) return file;
    try {
      const { uri, width, height } = await imageEncoder.encodeJpeg(file.value, options);
      const dataUri = `data:image/jpeg;base64,${await files.readBase64(uri)}`;
      return toSuccess({ dataUri, width, height, note: photo.note });
    } catch {
      return toFailure(UNDECODABLE_FAILURE);
    }
  }

  function shareFile(uri: string): Promise<Result> {
    return sharing.shareImage(uri).then(toSuccess, () => toFailure(NOT_SHARED));
  }

  return {
    getLocalPhotoUri,
    loadPrintablePhoto,
    async sharePhoto(photo: Photo): Promise<Result> {
      const file = await getLocalPhotoUri(photo);
      return file.ok ? shareFile(file.value) : file;
    },
    shareUnsentFile: (fileName: string) => shareFile(files.getPhotoUri(fileName)),
  };
}
