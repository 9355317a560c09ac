import type { Season } from '@/domain/season';
import { useFamilyData } from '@/hooks/useFamilyData';

import { getSeasonContents, type SeasonContents } from './seasonContents';

export function useSeasonContents(season: Season): SeasonContents {
  const family = useFamilyData((data) => data.family);
  const dayPlans = useFamilyData((data) => data.dayPlans);
  const photos = useFamilyData((data) => data.photos);
  return getSeasonContents({ family, dayPlans, photos }, season);
}
