import { addDays, countDaysBetween, formatDate, getYear, type CalendarDate } from './dates';
import { MAX_COUNT } from './limits';

/** Both dates are inclusive. A Family is its own current Season. */
export type Season = { seasonStart: CalendarDate; seasonEnd: CalendarDate };

/** December 1–24 of this year until the 24th, and of next year from the 25th. */
export function getDefaultSeason(today: CalendarDate): Season {
  const thisYear = getYear(today);
  const year = today > `${thisYear}-12-24` ? thisYear + 1 : thisYear;
  return { seasonStart: `${year}-12-01`, seasonEnd: `${year}-12-24` };
}

export function countSeasonDays({ seasonStart, seasonEnd }: Season): number {
  return countDaysBetween(seasonStart, seasonEnd) + 1;
}

export function listSeasonDates(season: Season): CalendarDate[] {
  return Array.from({ length: countSeasonDays(season) }, (_, index) =>
    addDays(season.seasonStart, index),
  );
}

export function isInSeason(date: CalendarDate, { seasonStart, seasonEnd }: Season): boolean {
  return date >= seasonStart && date <= seasonEnd;
}

export function containsSeason(outer: Season, inner: Season): boolean {
  return isInSeason(inner.seasonStart, outer) && isInSeason(inner.seasonEnd, outer);
}

/** Orders seasons by their first day, earliest first. */
export function compareSeasons(first: Season, second: Season): number {
  return countDaysBetween(second.seasonStart, first.seasonStart);
}

/** Once `current` has ended, later dates that don't overlap it are the next season, not an edit. */
export function isNextSeason(current: Season, proposed: Season, today: CalendarDate): boolean {
  return today > current.seasonEnd && proposed.seasonStart > current.seasonEnd;
}

/** Returns the message to show beside the end date, or null if the season is valid. */
export function findSeasonError(season: Season): string | null {
  const dayCount = countSeasonDays(season);
  if (dayCount < 1) return 'The last day can’t be before the first day.';
  if (dayCount > MAX_COUNT.seasonDays) {
    return `A season can be up to ${MAX_COUNT.seasonDays} days long. This one is ${dayCount}.`;
  }
  return null;
}

/** Returns "Dec 1 – Dec 24, 2027", with both years if the season crosses New Year. */
export function formatSeason({ seasonStart, seasonEnd }: Season): string {
  const startFormat = getYear(seasonStart) === getYear(seasonEnd) ? 'short' : 'full';
  return `${formatDate(seasonStart, startFormat)} – ${formatDate(seasonEnd, 'full')}`;
}

/** Returns "2026", or "2026–2027" if the season crosses New Year. */
export function formatSeasonYears({ seasonStart, seasonEnd }: Season): string {
  return [...new Set([getYear(seasonStart), getYear(seasonEnd)])].join('–');
}
