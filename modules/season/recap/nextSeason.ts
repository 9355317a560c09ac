import { addDays, addYears, formatDate, type CalendarDate } from '@/domain/dates';
import { familyDetailsSchema } from '@/domain/inputs';
import { countSeasonDays, type Season } from '@/domain/season';

/** Repeats `finished` in the first later year in which it has not already ended. */
export function proposeNextSeason(finished: Season, morningDate: CalendarDate): Season {
  const seasonStart = addYears(finished.seasonStart, 1);
  const proposed = { seasonStart, seasonEnd: addDays(seasonStart, countSeasonDays(finished) - 1) };
  return proposed.seasonEnd < morningDate ? proposeNextSeason(proposed, morningDate) : proposed;
}

/** Dates that overlap `finished` would edit that season instead of archiving it. */
export function createNextSeasonSchema(finished: Season) {
  return familyDetailsSchema.refine(({ seasonStart }) => seasonStart > finished.seasonEnd, {
    path: ['seasonStart'],
    error: `Choose a day after ${formatDate(finished.seasonEnd, 'full')}, when last season ended.`,
  });
}
