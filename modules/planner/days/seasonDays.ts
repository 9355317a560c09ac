import memoizeOne from 'memoize-one';

import type { CalendarDate } from '@/domain/dates';
import type { DayStatus } from '@/domain/enums';
import { compareByCreation } from '@/domain/familyData';
import type { DayPlan, Photo } from '@/domain/records';
import { listSeasonDates, type Season } from '@/domain/season';
import { getDayStatus } from '@/domain/status';

import { getOfferedOccasion, type Occasion } from '../occasions';

/** What the Planner shows for one date. */
export type SeasonDay = {
  date: CalendarDate;
  status: DayStatus;
  plan: DayPlan | undefined;
  coverPhoto: Photo | undefined;
  occasion: Occasion | null;
  /** Relative to the morning that the Tonight card is for. */
  timing: 'past' | 'tonight' | 'upcoming';
  /** Still planned although its date has passed. */
  isMissed: boolean;
};

type SeasonDaysOptions = {
  season: Season;
  plans: readonly DayPlan[];
  photos: readonly Photo[];
  today: CalendarDate;
  morningDate: CalendarDate;
};

function isBetterCover(candidate: Photo, current: Photo): boolean {
  if (candidate.isFavorite !== current.isFavorite) return candidate.isFavorite;
  return compareByCreation(candidate, current) < 0;
}

/** A plan's cover is its first favorite photo, or else its first photo. */
const indexCoverPhotos = memoizeOne((photos: readonly Photo[]) => {
  const coversByPlanId = new Map<string, Photo>();
  for (const photo of photos) {
    if (photo.dayPlanId === null) continue;
    const current = coversByPlanId.get(photo.dayPlanId);
    if (!current || isBetterCover(photo, current)) coversByPlanId.set(photo.dayPlanId, photo);
  }
  return coversByPlanId;
});

const listDatesMemoized = memoizeOne(listSeasonDates);

function getTiming(date: CalendarDate, morningDate: CalendarDate): SeasonDay['timing'] {
  if (date === morningDate) return 'tonight';
  return date < morningDate ? 'past' : 'upcoming';
}

export function listSeasonDays(options: SeasonDaysOptions): SeasonDay[] {
  const { season, plans, photos, today, morningDate } = options;
  const plansByDate = new Map(plans.map((plan) => [plan.date, plan]));
  const coversByPlanId = indexCoverPhotos(photos);

  return listDatesMemoized(season).map((date) => {
    const plan = plansByDate.get(date);
    const status = getDayStatus(plan, today);
    return {
      date,
      status,
      plan,
      coverPhoto: plan && coversByPlanId.get(plan.id),
      occasion: getOfferedOccasion(date, options),
      timing: getTiming(date, morningDate),
      isMissed: status === 'planned' && date < today,
    };
  });
}

/** "Another" re-rolls an idea that is not set up yet. It never replaces a plan written by hand. */
export function canReroll({ status, plan, timing }: SeasonDay): boolean {
  return status === 'planned' && timing !== 'past' && Boolean(plan?.ideaId);
}

/** The dates that each choice of Fill would write. */
export function listEmptyDates(days: readonly SeasonDay[]) {
  const emptyDays = days.filter((day) => day.status === 'empty');
  return {
    all: emptyDays.map((day) => day.date),
    fromTonight: emptyDays.filter((day) => day.timing !== 'past').map((day) => day.date),
  };
}
