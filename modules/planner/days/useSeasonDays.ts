import { useFamilyData } from '@/hooks/useFamilyData';
import { useMorningDate, useToday } from '@/hooks/useToday';

import { listSeasonDays, type SeasonDay } from './seasonDays';

export function useSeasonDays(): SeasonDay[] {
  const seasonStart = useFamilyData((data) => data.family.seasonStart);
  const seasonEnd = useFamilyData((data) => data.family.seasonEnd);
  const plans = useFamilyData((data) => data.dayPlans);
  const photos = useFamilyData((data) => data.photos);
  const today = useToday();
  const morningDate = useMorningDate();

  return listSeasonDays({ season: { seasonStart, seasonEnd }, plans, photos, today, morningDate });
}
