import memoizeOne from 'memoize-one';
import { useShallow } from 'zustand/react/shallow';

import type { CalendarDate } from '@/domain/dates';
import type { FamilyData } from '@/domain/familyData';
import { useFamilyData } from '@/hooks/useFamilyData';
import { useMorningDate, useToday } from '@/hooks/useToday';

import { listSeasonDays, type SeasonDay } from './seasonDays';

const selectSeasonDays = memoizeOne(
  ({ family, dayPlans, photos }: FamilyData, today: CalendarDate, morningDate: CalendarDate) =>
    listSeasonDays({ season: family, plans: dayPlans, photos, today, morningDate }),
);

/**
 * Renders the caller only when the result of `selector` changes, compared one level deep. Each row
 * and section selects its own part, so that editing one day does not render the whole list.
 */
export function useSeasonDays<Selection>(
  selector: (days: readonly SeasonDay[]) => Selection,
): Selection {
  const today = useToday();
  const morningDate = useMorningDate();
  return useFamilyData(useShallow((data) => selector(selectSeasonDays(data, today, morningDate))));
}
