import { showToast } from '@/components/ui/showToast';
import { useDispatch } from '@/components/useDispatch';
import { formatDate, type CalendarDate } from '@/domain/dates';
import type { Operation } from '@/domain/operations';
import type { DayPlan } from '@/domain/records';
import { useFamilyDataReader } from '@/hooks/useFamilyData';

import { createMoveOperations, createMoveUndoOperations } from './missedPlan';

/** Returns a function that moves a missed plan, with Undo. */
export function useMoveMissedPlan() {
  const dispatch = useDispatch();
  const readFamilyData = useFamilyDataReader();

  /** Stops at the first failure, and then resolves to false. */
  async function dispatchInOrder(operations: Operation[]): Promise<boolean> {
    for (const operation of operations) {
      const result = await dispatch(operation);
      if (!result.ok) return false;
    }
    return true;
  }

  return async function moveMissedPlan(plan: DayPlan, targetDate: CalendarDate): Promise<void> {
    const operations = createMoveOperations(readFamilyData().dayPlans, plan, targetDate);
    if (!(await dispatchInOrder(operations))) return;

    const undoOperations = createMoveUndoOperations(readFamilyData().dayPlans, plan, targetDate);
    showToast({
      message: `Moved from ${formatDate(plan.date, 'short')} to ${formatDate(targetDate, 'short')}`,
      action: { label: 'Undo', onPress: () => void dispatchInOrder(undoOperations) },
    });
  };
}
