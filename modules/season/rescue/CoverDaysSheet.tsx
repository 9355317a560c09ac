import { useState } from 'react';

import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Divider } from '@/components/ui/Divider';
import { Sheet } from '@/components/ui/Sheet';
import { SheetList } from '@/components/ui/SheetList';
import { useDispatch } from '@/components/useDispatch';
import { addDays, formatDate } from '@/domain/dates';
import { findById } from '@/domain/familyData';
import { setMembership } from '@/domain/operations/sets';
import { createReplaceOperation } from '@/domain/planning';
import { createContentFromIdea } from '@/domain/plans';
import { formatCount } from '@/domain/text';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useFamilyData } from '@/hooks/useFamilyData';
import { useIdeaCatalogReader } from '@/hooks/useIdeaCatalog';
import { useLastMorningDate, useMorningDate } from '@/hooks/useToday';
import { createId } from '@/services/ids';

import { useCurrentSeason } from '../useCurrentSeason';
import { useNoteNames } from '../useNoteNames';
import { listComingDays, listCoverableDates, type BreakScene, type ComingDay } from './breakScenes';

type CoverDaysSheetProps = { scene: BreakScene; onClose: () => void };

const TONIGHT_CHIP = { label: 'Tonight', tone: 'gold' } as const;

export function CoverDaysSheet({ scene: { ideaId, title }, onClose }: CoverDaysSheetProps) {
  const dispatch = useDispatch();
  const runExclusively = useExclusiveTask();
  const readCatalog = useIdeaCatalogReader();
  const names = useNoteNames();
  const plans = useFamilyData((data) => data.dayPlans);
  const days = listComingDays(plans, useCurrentSeason(), useMorningDate());
  const tonightDate = addDays(useLastMorningDate(), 1);
  const [selectedDates, setSelectedDates] = useState([tonightDate]);
  const dates = listCoverableDates(days, selectedDates);
  const dayCountText = formatCount(dates.length, 'day');

  async function coverDays() {
    const idea = findById(readCatalog(), ideaId);
    if (!idea) throw new Error(`The catalog has no idea with the id "${ideaId}"`);
    const content = createContentFromIdea(idea, names);
    const replacements = dates.map((date) => ({ date, content }));
    const result = await dispatch(createReplaceOperation(plans, replacements, createId), {
      message: `“${title}” covers ${dayCountText}`,
    });
    if (result.ok) onClose();
  }

  function renderDay({ item: { date, plan, isDone } }: { item: ComingDay }) {
    const isChecked = dates.includes(date);
    const planText = plan && (isChecked ? `Replaces “${plan.spotTitle}”` : plan.spotTitle);
    const tonightChips = date === tonightDate ? [TONIGHT_CHIP] : [];
    return (
      <CheckboxRow
        label={formatDate(date, 'medium')}
        description={planText ?? 'Nothing planned'}
        isChecked={isChecked}
        isDisabled={isDone}
        onChange={() => setSelectedDates((current) => setMembership(current, date, !isChecked))}
        chips={isDone ? [{ label: 'Done', icon: 'check' }] : tonightChips}
      />
    );
  }

  return (
    <Sheet
      isOpen
      isScrollable={false}
      title={title}
      subtitle="Choose the mornings to cover."
      onClose={onClose}
      action={{
        label: dates.length > 0 ? `Cover ${dayCountText}` : 'Cover days',
        isDisabled: dates.length === 0,
        onPress: () => runExclusively(coverDays),
      }}
    >
      <SheetList
        data={days}
        keyExtractor={(day) => day.date}
        renderItem={renderDay}
        ItemSeparatorComponent={Divider}
      />
    </Sheet>
  );
}
