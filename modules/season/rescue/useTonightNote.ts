import { useDispatch } from '@/components/useDispatch';
import { addDays, formatDate } from '@/domain/dates';
import { findPlanOnDate } from '@/domain/familyData';
import type { Operation } from '@/domain/operations';
import { createReplaceOperation } from '@/domain/planning';
import { EMPTY_PLAN_CONTENT } from '@/domain/plans';
import { isInSeason } from '@/domain/season';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useFamilyData } from '@/hooks/useFamilyData';
import { useLastMorningDate } from '@/hooks/useToday';
import { createId } from '@/services/ids';

export type NoteStatus = 'available' | 'applied' | 'dayDone' | 'outOfSeason';

function createNoteUpdate(id: string, elfNote: string): Operation {
  return { type: 'updateDayPlan', input: { id, elfNote } };
}

export function useTonightNote(elfNote: string) {
  const dispatch = useDispatch();
  const runExclusively = useExclusiveTask();
  // A mishap is usually noticed at breakfast, when the Planner's current plan is still today's.
  const date = addDays(useLastMorningDate(), 1);
  const family = useFamilyData((data) => data.family);
  const plan = useFamilyData((data) => findPlanOnDate(data.dayPlans, date));

  function getStatus(): NoteStatus {
    if (!isInSeason(date, family)) return 'outOfSeason';
    if (plan?.elfNote === elfNote) return 'applied';
    return plan?.status === 'done' ? 'dayDone' : 'available';
  }

  function saveNote() {
    const message = `Note added to ${formatDate(date, 'short')}`;
    if (plan) {
      const createUndo = () => createNoteUpdate(plan.id, plan.elfNote);
      return dispatch(createNoteUpdate(plan.id, elfNote), { message, createUndo });
    }
    const content = { ...EMPTY_PLAN_CONTENT, spotTitle: `A note from ${family.elfName}`, elfNote };
    return dispatch(createReplaceOperation([], [{ date, content }], createId), { message });
  }

  return { date, status: getStatus(), applyNote: () => runExclusively(saveNote) };
}
