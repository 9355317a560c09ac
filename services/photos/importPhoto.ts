import dayjs from 'dayjs';

import { getMorningDate, toCalendarDate } from '@/domain/dates';
import { MAX_PHOTO_EDGE_PIXELS } from '@/domain/limits';

import type { JpegOptions, PickedPhoto } from '../device/platform';
import { createId } from '../ids';
import { STORAGE_FAILURE, toFailure, toSuccess, type Failure, type Result } from '../result';
import type { PhotoDependencies } from './dependencies';
import type { ImportedPhoto } from './photoStore';
import type { PhotoDraft } from './uploadJournal';
import type { UploadQueue } from './uploadQueue';

/** Empty for a photo that is linked to no day. */
export type DayLink = Pick<PhotoDraft, 'dayDate' | 'dayPlanId'>;

export type ImportOptions = { dayLink: DayLink; isJustTaken: boolean };

export const PHOTO_JPEG_OPTIONS: JpegOptions = { maxEdge: MAX_PHOTO_EDGE_PIXELS, quality: 0.85 };

export const UNDECODABLE_FAILURE: Failure = {
  kind: 'rejected',
  status: 415,
  code: 'unsupported_media',
  message: 'The file is damaged, or isn’t a picture that this phone can open.',
};

/** Re-encodes a picked file and puts it in `queue`. Never rejects. */
export async function importPhoto(
  { platform: { imageEncoder, location }, preferences }: PhotoDependencies,
  queue: UploadQueue,
  { uri, capturedAt }: PickedPhoto,
  { dayLink, isJustTaken }: ImportOptions,
): Promise<Result<ImportedPhoto>> {
  const instant = capturedAt ? dayjs(`${capturedAt.date}T${capturedAt.time}`).toDate() : new Date();
  const savesLocation = isJustTaken && preferences.store.getState().savesPhotoLocation;
  const [image, coordinates] = await Promise.all([
    imageEncoder.encodeImage(uri, PHOTO_JPEG_OPTIONS).catch(() => null),
    savesLocation ? location.getCoordinates() : null,
  ]);
  if (!image) return toFailure(UNDECODABLE_FAILURE);

  const id = createId();
  const { width, height } = image;
  const draft = { ...dayLink, ...coordinates, width, height, takenOn: toCalendarDate(instant) };
  const result = await queue
    .enqueuePhoto(id, image.uri, draft)
    .catch(() => toFailure(STORAGE_FAILURE));
  return result.ok ? toSuccess({ id, morningDate: getMorningDate(instant) }) : result;
}
