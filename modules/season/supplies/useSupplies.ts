import { useState } from 'react';

import { showToast } from '@/components/ui/showToast';
import { findPropByName } from '@/content/props';
import { getSupplyPeriod, listSupplies, type SupplyRange } from '@/domain/supplies';
import { useFamilyData } from '@/hooks/useFamilyData';
import { useServices } from '@/hooks/useServices';
import { useMorningDate } from '@/hooks/useToday';

import { useCurrentSeason } from '../useCurrentSeason';
import { formatSupplyList } from './supplyText';

export type SuppliesState = ReturnType<typeof useSupplies>;

export function useSupplies() {
  const { sharing } = useServices().platform;
  const plans = useFamilyData((data) => data.dayPlans);
  const season = useCurrentSeason();
  const morningDate = useMorningDate();
  const [range, setRange] = useState<SupplyRange>('week');
  const period = getSupplyPeriod(season, morningDate, range);
  const supplies = listSupplies(plans, period, findPropByName);
  const restOfSeason = getSupplyPeriod(season, morningDate, 'season');

  function shareList() {
    sharing
      .shareText(formatSupplyList(supplies, period))
      .catch(() => showToast({ message: 'Sharing didn’t work. Try again.', tone: 'error' }));
  }

  return {
    range,
    setRange,
    period,
    supplies,
    shareList,
    hasSeasonSupplies: listSupplies(plans, restOfSeason, findPropByName).length > 0,
    isBeforeSeason: morningDate < season.seasonStart,
  };
}
