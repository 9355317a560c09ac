import { useDispatch } from '@/components/useDispatch';
import { formatDate, toCalendarDate, type CalendarDate } from '@/domain/dates';
import { findPlanOnDate } from '@/domain/familyData';
import { createSwapOperation } from '@/domain/planning';
import { useFamilyDataReader } from '@/hooks/useFamilyData';

/** Returns a function that swaps two days, with Undo. A done day is rejected with a toast. */
export function useSwapDays() {
  const readFamilyData = useFamilyDataReader();
  const dispatch = useDispatch();

  return function swapDays(fromDate: CalendarDate, toDate: CalendarDate) {
    const { dayPlans } = readFamilyData();
    const today = toCalendarDate(new Date());
    const fromText = formatDate(fromDate, 'short');
    const toText = formatDate(toDate, 'short');

    return dispatch(createSwapOperation(dayPlans, fromDate, toDate, today), {
      message: findPlanOnDate(dayPlans, toDate)
        ? `Swapped ${fromText} and ${toText}`
        : `Moved from ${fromText} to ${toText}`,
      createUndo: ({ after }) => createSwapOperation(after.dayPlans, toDate, fromDate, today),
    });
  };
}
