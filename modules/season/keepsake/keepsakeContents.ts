import type { CalendarDate } from '@/domain/dates';
import type { Photo } from '@/domain/records';
import type { PrintableKeepsake } from '@/printables/documents';
import type { PrintablePhotosById } from '@/services/keepsake/loadKeepsakePhotos';
import { MAX_KEEPSAKE_PHOTOS, selectPhotosEvenly } from '@/services/keepsake/photoBudget';

import { listAllPhotos, type SeasonContents } from '../seasonContents';

/** The preview's web view holds a second copy of each photo that it shows. */
const MAX_PREVIEW_PHOTOS = 12;

function keepPhotos({ days, otherPhotos }: SeasonContents, keptPhotos: Set<Photo>): SeasonContents {
  const isKept = (photo: Photo) => keptPhotos.has(photo);
  return {
    days: days.map((day) => ({ ...day, photos: day.photos.filter(isKept) })),
    otherPhotos: otherPhotos.filter(isKept),
  };
}

/** A child reads the book, so it leaves out the spots that are still to come. */
export function getKeepsakeContents(
  { days, otherPhotos }: SeasonContents,
  today: CalendarDate,
): SeasonContents {
  const revealedDays = days.filter(
    ({ date, plan, photos }) => date <= today || plan?.status === 'done' || photos.length > 0,
  );
  const photoGroups = [...revealedDays.map((day) => day.photos), otherPhotos];
  return keepPhotos(
    { days: revealedDays, otherPhotos },
    selectPhotosEvenly(photoGroups, MAX_KEEPSAKE_PHOTOS),
  );
}

export function hasContents({ days, otherPhotos }: SeasonContents): boolean {
  return days.length > 0 || otherPhotos.length > 0;
}

export function isPreviewTruncated(contents: SeasonContents): boolean {
  return listAllPhotos(contents).length > MAX_PREVIEW_PHOTOS;
}

/** Returns the book up to its last previewed photo. */
export function getPreviewContents(contents: SeasonContents): SeasonContents {
  if (!isPreviewTruncated(contents)) return contents;
  const photos = listAllPhotos(contents).slice(0, MAX_PREVIEW_PHOTOS);
  const { days, otherPhotos } = keepPhotos(contents, new Set(photos));
  if (otherPhotos.length > 0) return { days, otherPhotos };
  const lastIndex = days.map((day) => day.photos.length > 0).lastIndexOf(true);
  return { days: days.slice(0, lastIndex + 1), otherPhotos };
}

/** Leaves out the parents' steps and props, and each photo that is not in `loadedPhotos`. */
export function toPrintablePages(
  { days, otherPhotos }: SeasonContents,
  loadedPhotos: PrintablePhotosById,
): Pick<PrintableKeepsake, 'days' | 'otherPhotos'> {
  const listLoaded = (photos: Photo[]) => photos.flatMap(({ id }) => loadedPhotos.get(id) ?? []);
  return {
    days: days.map(({ date, plan, photos }) => ({
      date,
      spotTitle: plan?.spotTitle ?? '',
      elfNote: plan?.elfNote ?? '',
      photos: listLoaded(photos),
    })),
    otherPhotos: listLoaded(otherPhotos),
  };
}
