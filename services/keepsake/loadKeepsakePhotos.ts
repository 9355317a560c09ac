import { Semaphore } from 'async-mutex';

import type { Photo } from '@/domain/records';
import type { PrintablePhoto } from '@/printables/documents';

import type { JpegOptions } from '../device/platform';
import type { Result } from '../result';
import { getKeepsakeJpegOptions } from './photoBudget';

export type PrintablePhotosById = ReadonlyMap<string, PrintablePhoto>;

/** `reason` is fit to show to the user. */
export type MissingPhoto = { photo: Photo; reason: string };

export type KeepsakePhotos = { loadedPhotos: PrintablePhotosById; missingPhotos: MissingPhoto[] };

type LoadOptions = {
  loadPhoto: (photo: Photo, options: JpegOptions) => Promise<Result<PrintablePhoto>>;
  signal: AbortSignal;
  onProgress: (finishedCount: number) => void;
  /** The result of an earlier attempt, so that a retry loads only what was missing. */
  cachedPhotos?: PrintablePhotosById;
};

// Downloads overlap, but the image encoder decodes only one full-size photo at a time.
const MAX_CONCURRENT_LOADS = 3;

/** Downloads and downsizes `photos`. Resolves to null if `signal` was aborted. */
export async function loadKeepsakePhotos(
  photos: readonly Photo[],
  { loadPhoto, signal, onProgress, cachedPhotos }: LoadOptions,
): Promise<KeepsakePhotos | null> {
  const jpegOptions = getKeepsakeJpegOptions(photos.length);
  const semaphore = new Semaphore(MAX_CONCURRENT_LOADS);
  const loadedPhotos = new Map(cachedPhotos);
  const pendingPhotos = photos.filter((photo) => !loadedPhotos.has(photo.id));
  let finishedCount = photos.length - pendingPhotos.length;

  async function attemptLoad(photo: Photo): Promise<MissingPhoto | null> {
    if (signal.aborted) return null;
    const result = await loadPhoto(photo, jpegOptions);
    finishedCount += 1;
    if (!signal.aborted) onProgress(finishedCount);
    if (!result.ok) return { photo, reason: result.failure.message };
    loadedPhotos.set(photo.id, result.value);
    return null;
  }

  const failures = await Promise.all(
    pendingPhotos.map((photo) => semaphore.runExclusive(() => attemptLoad(photo))),
  );
  if (signal.aborted) return null;
  return { loadedPhotos, missingPhotos: failures.filter((failure) => failure !== null) };
}
