import { formatDate, type CalendarDate } from '@/domain/dates';
import { isInSeason, type Season } from '@/domain/season';
import { formatCount } from '@/domain/text';
import type { ImportReport } from '@/services/photos/photoStore';

export type DayProposal = { date: CalendarDate; photoIds: string[] };

/** Groups unlinked photos by the season day on which they were taken, earliest day first. */
export function listDayProposals(
  { dayDate, importedPhotos }: ImportReport,
  seasons: Season[],
): DayProposal[] {
  if (dayDate) return [];
  return [...new Set(importedPhotos.map((photo) => photo.morningDate))]
    .filter((date) => seasons.some((season) => isInSeason(date, season)))
    .sort()
    .map((date) => ({
      date,
      photoIds: importedPhotos.filter((photo) => photo.morningDate === date).map(({ id }) => id),
    }));
}

export function describeAddedPhotos(photoCount: number, date: CalendarDate | null): string {
  const subject = photoCount === 1 ? 'Photo' : `${photoCount} photos`;
  return `${subject} added to ${date ? formatDate(date, 'short') : 'the album'}`;
}

/** Returns null if every photo was added. */
export function describeFailures({ failureMessages }: ImportReport): string | null {
  if (failureMessages.length === 0) return null;
  const reasons = [...new Set(failureMessages)].join(' ');
  return `${formatCount(failureMessages.length, 'photo')} couldn’t be added. ${reasons}`;
}
