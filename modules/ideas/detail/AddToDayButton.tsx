import { useState } from 'react';

import { DayPickerSheet } from '@/components/DayPickerSheet';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/useConfirm';
import { useDispatch } from '@/components/useDispatch';
import { formatDate, toCalendarDate, type CalendarDate } from '@/domain/dates';
import { findPlanOnDate } from '@/domain/familyData';
import type { CatalogIdea } from '@/domain/ideas';
import { getNoteNames } from '@/domain/notes';
import { createContentFromIdea } from '@/domain/plans';
import { useFamilyDataReader } from '@/hooks/useFamilyData';
import { createId } from '@/services/ids';

type AddToDayButtonProps = { idea: CatalogIdea };

export function AddToDayButton({ idea }: AddToDayButtonProps) {
  const readFamilyData = useFamilyDataReader();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function addToDay(date: CalendarDate) {
    const data = readFamilyData();
    const replaced = findPlanOnDate(data.dayPlans, date);
    const dayLabel = formatDate(date, 'medium');
    if (replaced) {
      const isConfirmed = await confirm({
        title: `Replace “${replaced.spotTitle}”?`,
        message: `“${idea.title}” takes its place on ${dayLabel}.`,
        confirmLabel: 'Replace',
      });
      if (!isConfirmed) return;
    }

    setIsPickerOpen(false);
    const input = {
      ...createContentFromIdea(idea, getNoteNames(data)),
      id: createId(),
      date,
      today: toCalendarDate(new Date()),
      replacesId: replaced?.id,
      reminderAt: replaced?.reminderAt,
    };
    await dispatch({ type: 'createDayPlan', input }, { message: `Planned for ${dayLabel}` });
  }

  return (
    <>
      <Button label="Add to day…" icon="calendar" onPress={() => setIsPickerOpen(true)} />
      <DayPickerSheet
        isOpen={isPickerOpen}
        title="Add to day"
        onClose={() => setIsPickerOpen(false)}
        onPick={addToDay}
      />
    </>
  );
}
