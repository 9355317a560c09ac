import { useState } from 'react';

import type { RouteParams } from '@/constants/routes';
import { isInSeason } from '@/domain/season';
import { useFamilyData } from '@/hooks/useFamilyData';
import { buildNoteCardsDocument, type PageSetup } from '@/printables/documents';

import { useCurrentSeason } from '../useCurrentSeason';

export function useNoteCards({ date: initialDate, season }: RouteParams['NoteCards']) {
  const elfName = useFamilyData((data) => data.family.elfName);
  const allPlans = useFamilyData((data) => data.dayPlans);
  const currentSeason = useCurrentSeason();
  const [date, setDate] = useState(initialDate);
  const plansWithNotes = allPlans.filter(
    (plan) => plan.elfNote !== '' && isInSeason(plan.date, season ?? currentSeason),
  );
  const plans = plansWithNotes.filter((plan) => date === undefined || plan.date === date);

  return {
    /** Undefined while all days are selected. */
    date,
    setDate,
    datesWithNotes: plansWithNotes.map((plan) => plan.date),
    hasCards: plans.length > 0,
    buildDocument: (setup: PageSetup) => buildNoteCardsDocument({ elfName, plans }, setup),
  };
}
