import { useFamilyData } from '@/hooks/useFamilyData';
import { useMorningDate } from '@/hooks/useToday';
import { SeasonRecapCard } from '@/modules/season';

import { useSeasonDays } from '../days/useSeasonDays';
import { CountdownCard } from './CountdownCard';
import { TonightCard } from './TonightCard';

/** Tonight's plan, or the countdown before the season, or the recap after it. */
export function TonightSection() {
  const seasonStart = useFamilyData((data) => data.family.seasonStart);
  const morningDate = useMorningDate();
  const tonight = useSeasonDays((days) => days.find((day) => day.timing === 'tonight'));

  if (tonight) return <TonightCard day={tonight} />;
  return morningDate < seasonStart ? <CountdownCard /> : <SeasonRecapCard />;
}
