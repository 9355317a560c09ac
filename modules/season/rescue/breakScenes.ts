import type { CalendarDate } from '@/domain/dates';
import { findPlanOnDate } from '@/domain/familyData';
import type { DayPlan } from '@/domain/records';
import { listSeasonDates, type Season } from '@/domain/season';

/** A built-in idea that can stay up for several days. */
export type BreakScene = { ideaId: string; title: string; summary: string };

export const REST_SCENE: BreakScene = {
  ideaId: 'elf-rests',
  title: 'Elf rests',
  summary: 'One nap, for as long as you need',
};

export const AWAY_SCENE: BreakScene = {
  ideaId: 'we-are-away',
  title: "We're away",
  summary: 'Your elf house-sits until you’re back',
};

export type ComingDay = { date: CalendarDate; plan: DayPlan | undefined; isDone: boolean };

export function listComingDays(
  plans: readonly DayPlan[],
  season: Season,
  morningDate: CalendarDate,
): ComingDay[] {
  return listSeasonDates(season)
    .filter((date) => date >= morningDate)
    .map((date) => {
      const plan = findPlanOnDate(plans, date);
      return { date, plan, isDone: plan?.status === 'done' };
    });
}

/** A sync may complete a day, or shorten the season, after the day was selected. */
export function listCoverableDates(
  days: readonly ComingDay[],
  selectedDates: readonly CalendarDate[],
): CalendarDate[] {
  return days
    .filter(({ date, isDone }) => !isDone && selectedDates.includes(date))
    .map((day) => day.date);
}
