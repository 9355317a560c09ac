import { useFamilyData } from '@/hooks/useFamilyData';
import { useMorningDate } from '@/hooks/useToday';
import { SeasonRecapCard } from '@/modules/season';

import type { SeasonDay } from '../days/seasonDays';
import { CountdownCard } from './CountdownCard';
import { TonightCard } from './TonightCard';

type TonightSectionProps = { days: readonly SeasonDay[] };

/** Tonight's plan, or the countdown before the season, or the recap after it. */
export function TonightSection({ days }: TonightSectionProps) {
  const seasonStart = useFamilyData((data) => data.family.seasonStart);
  const morningDate = useMorningDate();
  const tonight = days.find((day) => day.timing === 'tonight');

  if (tonight) return <TonightCard day={tonight} />;
  return morningDate < seasonStart ? <CountdownCard /> : <SeasonRecapCard />;
}
