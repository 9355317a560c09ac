import isDeepEqual from 'fast-deep-equal';

import { setFormFailure } from '@/components/setFormFailure';
import { showToast } from '@/components/ui/showToast';
import { useConfirmDiscard, useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useDispatch } from '@/components/useDispatch';
import { useShareText } from '@/components/useShareText';
import { formatDate, toCalendarDate, type CalendarDate } from '@/domain/dates';
import type { DayPlan } from '@/domain/records';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useFamilyDataReader } from '@/hooks/useFamilyData';
import { useServices } from '@/hooks/useServices';
import { useUser } from '@/hooks/useUser';
import { createId } from '@/services/ids';

import { toFormValues, toPlanContent, type PlanFormValues } from './planForm';
import { createSaveOperation } from './saveOperation';
import { formatShareText } from './shareText';
import { usePlanForm } from './usePlanForm';

export type DayEditor = ReturnType<typeof useDayEditor>;

export function useDayEditor(date: CalendarDate) {
  const { session } = useServices();
  const shareText = useShareText();
  const userId = useUser().id;
  const readFamilyData = useFamilyDataReader();
  const dispatch = useDispatch();
  const runExclusively = useExclusiveTask();
  const { form, isDirty, openedPlan, currentPlan } = usePlanForm(date);
  const leaveScreen = useDiscardGuard(isDirty);
  const confirmDiscard = useConfirmDiscard(isDirty);

  async function saveValues(values: PlanFormValues, onSaved: () => void) {
    const operation = createSaveOperation(values, {
      date,
      today: toCalendarDate(new Date()),
      openedPlan,
      currentPlan,
      userId,
      spareId: createId(),
    });
    if (operation) {
      const result = await session.dispatch(operation);
      if (!result.ok) return setFormFailure(form, result.failure);
      showToast({ message: 'Saved', tone: 'success' });
    }
    form.reset(values);
    onSaved();
  }

  async function clearAndLeave({ id }: DayPlan) {
    const message = `Cleared ${formatDate(date, 'short')}`;
    const result = await dispatch({ type: 'deleteDayPlan', input: { id } }, { message });
    if (result.ok) leaveScreen();
  }

  function saveAndLeave(values: PlanFormValues) {
    // Clearing the title must not delete a plan that replaced the opened one meanwhile.
    const clearsDay = values.spotTitle === '' && currentPlan && currentPlan.id === openedPlan?.id;
    return clearsDay ? clearAndLeave(currentPlan) : saveValues(values, leaveScreen);
  }

  function sharePlan() {
    const content = toPlanContent(form.getValues(), date);
    shareText(formatShareText(date, content, readFamilyData().family.elfName));
  }

  return {
    date,
    form,
    isDirty,
    currentPlan,
    /** True if another member has changed the plan since the user began to edit. */
    isOutdated:
      currentPlan?.updatedBy !== userId &&
      !isDeepEqual(toFormValues(openedPlan), toFormValues(currentPlan)),
    savePlan: () => runExclusively(form.handleSubmit(saveAndLeave)),
    /** For an action on the stored plan: saves any edits, stays open, and calls `onSaved`. */
    saveBefore: (onSaved: () => void) =>
      runExclusively(form.handleSubmit((values) => saveValues(values, onSaved))),
    /** Asks about unsaved edits, since Undo restores only the stored plan. */
    deletePlan: (plan: DayPlan) =>
      void confirmDiscard(() => runExclusively(() => clearAndLeave(plan))),
    sharePlan,
    leaveScreen,
  };
}
