import { addDays, countDaysBetween, type CalendarDate } from '@/domain/dates';
import { compareByCreation, type FamilyData } from '@/domain/familyData';
import type { DayPlan, Photo } from '@/domain/records';
import { isInSeason, listSeasonDates, type Season } from '@/domain/season';
import { getAlbumDate } from '@/modules/album';

export type DayContents = { date: CalendarDate; plan: DayPlan | undefined; photos: Photo[] };

export type SeasonContents = {
  /** The dates that have a plan or a photo, in order. */
  days: DayContents[];
  /** Photos that are linked to none of the season's days. */
  otherPhotos: Photo[];
};

function getMidpoint(earlier: Season, later: Season): CalendarDate {
  const gapDayCount = countDaysBetween(earlier.seasonEnd, later.seasonStart);
  return addDays(earlier.seasonEnd, Math.floor(gapDayCount / 2));
}

/** A photo from outside every season, such as Christmas morning's, belongs to the nearest one. */
function listSeasonPhotos(photos: readonly Photo[], season: Season, allSeasons: Season[]): Photo[] {
  const lowerBounds = allSeasons
    .filter((other) => other.seasonEnd < season.seasonStart)
    .map((earlier) => getMidpoint(earlier, season));
  const upperBounds = allSeasons
    .filter((other) => other.seasonStart > season.seasonEnd)
    .map((later) => getMidpoint(season, later));

  return photos
    .filter(
      (photo) =>
        lowerBounds.every((bound) => getAlbumDate(photo) > bound) &&
        upperBounds.every((bound) => getAlbumDate(photo) <= bound),
    )
    .sort(compareByCreation);
}

export function getSeasonContents(
  { family, dayPlans, photos }: Pick<FamilyData, 'family' | 'dayPlans' | 'photos'>,
  season: Season,
): SeasonContents {
  const seasonPhotos = listSeasonPhotos(photos, season, [...family.pastSeasons, family]);
  const plansByDate = new Map(dayPlans.map((plan) => [plan.date, plan]));
  const days = listSeasonDates(season).map((date) => ({
    date,
    plan: plansByDate.get(date),
    photos: seasonPhotos.filter((photo) => photo.dayDate === date),
  }));
  return {
    days: days.filter((day) => day.plan || day.photos.length > 0),
    otherPhotos: seasonPhotos.filter(({ dayDate }) => !dayDate || !isInSeason(dayDate, season)),
  };
}

export function listAllPhotos({ days, otherPhotos }: SeasonContents): Photo[] {
  return [...days.flatMap((day) => day.photos), ...otherPhotos];
}
