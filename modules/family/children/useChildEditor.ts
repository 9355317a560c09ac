import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { useConfirm } from '@/components/ui/useConfirm';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useDispatch } from '@/components/useDispatch';
import { useFormSubmit } from '@/components/useFormSubmit';
import { pickChangedFields } from '@/domain/changedFields';
import { findById } from '@/domain/familyData';
import { childFields } from '@/domain/inputs';
import type { Child } from '@/domain/records';
import { useFamilyData } from '@/hooks/useFamilyData';
import { useServices } from '@/hooks/useServices';
import { createId } from '@/services/ids';
import { toSuccess, type Result } from '@/services/result';

const childFormSchema = z.object({
  ...childFields,
  birthYear: z.string().transform(Number).pipe(childFields.birthYear),
});
type ChildFields = z.output<typeof childFormSchema>;

function toFormValues(child: Child | undefined): z.input<typeof childFormSchema> {
  if (!child) return { name: '', birthYear: '', interests: [] };
  return { name: child.name, birthYear: String(child.birthYear), interests: child.interests };
}

export type ChildEditor = ReturnType<typeof useChildEditor>;

/** Edits the child with `childId`, or adds one when it is undefined. */
export function useChildEditor(childId: string | undefined) {
  const { session } = useServices();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const child = useFamilyData((data) => findById(data.children, childId));
  const [initialChild] = useState(child);
  // Fixed for the form's lifetime, so that a repeated save cannot add the child twice.
  const [id] = useState(() => childId ?? createId());
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useForm({
    resolver: zodResolver(childFormSchema),
    defaultValues: toFormValues(initialChild),
  });
  const leaveScreen = useDiscardGuard(useFormState({ control: form.control }).isDirty);

  async function saveChild(fields: ChildFields): Promise<Result<unknown>> {
    if (!initialChild) return session.dispatch({ type: 'createChild', input: { ...fields, id } });
    const changes = pickChangedFields<ChildFields>(initialChild, fields);
    if (Object.keys(changes).length === 0) return toSuccess(undefined);
    return session.dispatch({ type: 'updateChild', input: { ...changes, id } });
  }

  async function deleteChild({ name }: Child): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${name}’s profile?`,
      message: 'Their tag is removed from your photos. The photos and saved crafts stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    const result = await dispatch({ type: 'deleteChild', input: { id } });
    if (result.ok) leaveScreen();
    else setIsDeleting(false);
  }

  return {
    ...useFormSubmit(form, saveChild, () => leaveScreen()),
    form,
    child,
    deleteChild,
    isDeletedElsewhere: childId !== undefined && !child && !isDeleting,
  };
}
