import type { PhotoFilter } from '@/constants/routes/album';
import { formatDate, type CalendarDate } from '@/domain/dates';
import { compareByCreation, findPlanOnDate } from '@/domain/familyData';
import type { DayPlan, Photo } from '@/domain/records';
import { isInSeason, type Season } from '@/domain/season';

/** The day under which the Album shows `photo`. */
export function getAlbumDate(photo: Photo): CalendarDate {
  return photo.dayDate ?? photo.takenOn;
}

/** Names the plan as well as the date, so that a photo follows a plan that has just moved. */
export function createDayLink(plans: readonly DayPlan[], date: CalendarDate) {
  return { dayDate: date, dayPlanId: findPlanOnDate(plans, date)?.id };
}

function matchesFilter(photo: Photo, { isFavorite, childId, dayDate }: PhotoFilter): boolean {
  return (
    (!isFavorite || photo.isFavorite) &&
    (!childId || photo.childIds.includes(childId)) &&
    (!dayDate || photo.dayDate === dayDate)
  );
}

function compareInAlbumOrder(first: Photo, second: Photo): number {
  if (getAlbumDate(first) === getAlbumDate(second)) return compareByCreation(first, second);
  return getAlbumDate(first) > getAlbumDate(second) ? -1 : 1;
}

/** The latest day comes first. Within a day, photos keep the order in which they were added. */
export function listAlbumPhotos(photos: readonly Photo[], filter: PhotoFilter): Photo[] {
  return photos.filter((photo) => matchesFilter(photo, filter)).sort(compareInAlbumOrder);
}

/** Gives the weekday within the current season, and the year outside it. */
export function formatAlbumDate(date: CalendarDate, currentSeason: Season): string {
  return formatDate(date, isInSeason(date, currentSeason) ? 'medium' : 'full');
}
