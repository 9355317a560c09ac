import { DayPickerSheet } from '@/components/DayPickerSheet';
import type { CalendarDate } from '@/domain/dates';
import { findPlanOnDate } from '@/domain/familyData';
import { getDayStatus } from '@/domain/status';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useFamilyData } from '@/hooks/useFamilyData';
import { useToday } from '@/hooks/useToday';

import { useSwapDays } from './useSwapDays';

type MoveSheetProps = { date: CalendarDate; onClose: () => void; onMoved?: () => void };

/** Open while it is mounted. */
export function MoveSheet({ date, onClose, onMoved }: MoveSheetProps) {
  const plans = useFamilyData((data) => data.dayPlans);
  const today = useToday();
  const swapDays = useSwapDays();
  const runExclusively = useExclusiveTask();

  async function movePlan(toDate: CalendarDate) {
    onClose();
    const result = await swapDays(date, toDate);
    if (result.ok) onMoved?.();
  }

  return (
    <DayPickerSheet
      isOpen
      title="Move to…"
      isDateDisabled={(candidate) =>
        candidate === date || getDayStatus(findPlanOnDate(plans, candidate), today) === 'done'
      }
      onClose={onClose}
      onPick={(toDate) => runExclusively(() => movePlan(toDate))}
    />
  );
}
