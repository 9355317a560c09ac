import type { Season } from '@/domain/season';
import { useFamilyData } from '@/hooks/useFamilyData';

export function useCurrentSeason(): Season {
  const seasonStart = useFamilyData((data) => data.family.seasonStart);
  const seasonEnd = useFamilyData((data) => data.family.seasonEnd);
  return { seasonStart, seasonEnd };
}
