import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { setFormFailure } from '@/components/setFormFailure';
import { showToast } from '@/components/ui/showToast';
import { useConfirm } from '@/components/ui/useConfirm';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { pickChangedFields } from '@/domain/changedFields';
import { familyDetailsSchema, type FamilyDetails } from '@/domain/inputs';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useFamilyDataReader } from '@/hooks/useFamilyData';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

import { createSeasonChangeQuestion } from './seasonChange';

function pickDetails({ name, elfName, seasonStart, seasonEnd }: FamilyDetails): FamilyDetails {
  return { name, elfName, seasonStart, seasonEnd };
}

export function useFamilyEditor() {
  const { session } = useServices();
  const readFamilyData = useFamilyDataReader();
  const confirm = useConfirm();
  const runExclusively = useExclusiveTask();
  const today = useToday();
  const [initialValues] = useState(() => pickDetails(readFamilyData().family));
  const form = useForm({
    resolver: zodResolver(familyDetailsSchema),
    defaultValues: initialValues,
  });
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const leaveScreen = useDiscardGuard(isDirty);

  async function saveDetails(values: FamilyDetails): Promise<void> {
    const changes = pickChangedFields(initialValues, values);
    if (Object.keys(changes).length === 0) return leaveScreen();

    const data = readFamilyData();
    const question = createSeasonChangeQuestion(data, { ...data.family, ...changes }, today);
    if (question && !(await confirm(question))) return;

    const result = await session.dispatch({ type: 'updateFamily', input: { ...changes, today } });
    if (!result.ok) return setFormFailure(form, result.failure);
    showToast({ message: 'Saved', tone: 'success' });
    leaveScreen();
  }

  return { form, isSubmitting, submitForm: () => runExclusively(form.handleSubmit(saveDetails)) };
}
