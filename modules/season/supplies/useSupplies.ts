import { useState } from 'react';

import { useShareText } from '@/components/useShareText';
import { findPropByName } from '@/content/props';
import { getSupplyPeriod, listSupplies, type SupplyRange } from '@/domain/supplies';
import { useFamilyData } from '@/hooks/useFamilyData';
import { useMorningDate } from '@/hooks/useToday';

import { useCurrentSeason } from '../useCurrentSeason';
import { formatSupplyList } from './supplyText';

export type SuppliesState = ReturnType<typeof useSupplies>;

export function useSupplies() {
  const shareText = useShareText();
  const plans = useFamilyData((data) => data.dayPlans);
  const season = useCurrentSeason();
  const morningDate = useMorningDate();
  const [range, setRange] = useState<SupplyRange>('week');
  const period = getSupplyPeriod(season, morningDate, range);
  const supplies = listSupplies(plans, period, findPropByName);
  const restOfSeason = getSupplyPeriod(season, morningDate, 'season');

  return {
    range,
    setRange,
    period,
    supplies,
    shareList: () => shareText(formatSupplyList(supplies, period)),
    hasSeasonSupplies: listSupplies(plans, restOfSeason, findPropByName).length > 0,
    isBeforeSeason: morningDate < season.seasonStart,
  };
}
