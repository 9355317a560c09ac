import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import type { CalendarDate } from '@/domain/dates';
import { findPlanOnDate } from '@/domain/familyData';
import { useFamilyData } from '@/hooks/useFamilyData';

import { planFormSchema, savedPlanFormSchema, toFormValues, type PlanFormValues } from './planForm';

/**
 * The form for `date`. While untouched it follows the stored plan. From the first edit on,
 * `openedPlan` is frozen: a sync leaves the form alone, and a save is compared with that plan.
 */
export function usePlanForm(date: CalendarDate) {
  const currentPlan = useFamilyData((data) => findPlanOnDate(data.dayPlans, date));
  const [openedPlan, setOpenedPlan] = useState(currentPlan);
  const form = useForm<PlanFormValues>({
    resolver: zodResolver(openedPlan ? savedPlanFormSchema : planFormSchema),
    values: toFormValues(openedPlan),
    mode: 'onChange',
  });
  const { isDirty } = useFormState({ control: form.control });
  if (!isDirty && openedPlan !== currentPlan) setOpenedPlan(currentPlan);

  return { form, isDirty, openedPlan, currentPlan };
}
