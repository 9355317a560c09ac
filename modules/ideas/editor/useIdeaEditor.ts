import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { showToast } from '@/components/ui/showToast';
import { useConfirm } from '@/components/ui/useConfirm';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useDispatch } from '@/components/useDispatch';
import { useFormSubmit } from '@/components/useFormSubmit';
import { pickChangedFields } from '@/domain/changedFields';
import { findById } from '@/domain/familyData';
import { ALL_AGES, IDEA_DEFAULTS } from '@/domain/ideas';
import { ideaFields } from '@/domain/inputs';
import { useFamilyDataReader } from '@/hooks/useFamilyData';
import { useServices } from '@/hooks/useServices';
import { createId } from '@/services/ids';

/** A number that is typed as text, and takes `defaultValue` when left blank. */
function createNumberFieldSchema(schema: z.ZodType<number, number>, defaultValue: number) {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? defaultValue : Number(text)))
    .pipe(schema);
}

const ideaFormSchema = z.object({
  ...ideaFields,
  minAge: createNumberFieldSchema(ideaFields.minAge, IDEA_DEFAULTS.minAge),
  maxAge: createNumberFieldSchema(ideaFields.maxAge, IDEA_DEFAULTS.maxAge),
  minutes: createNumberFieldSchema(ideaFields.minutes, IDEA_DEFAULTS.minutes),
});
type IdeaFields = z.output<typeof ideaFormSchema>;

function toFormValues(fields: IdeaFields): z.input<typeof ideaFormSchema> {
  return {
    ...fields,
    minAge: fields.minAge === ALL_AGES.minAge ? '' : String(fields.minAge),
    maxAge: fields.maxAge === ALL_AGES.maxAge ? '' : String(fields.maxAge),
    minutes: String(fields.minutes),
  };
}

export type IdeaEditor = ReturnType<typeof useIdeaEditor>;

/** Edits the family's idea with `ideaId`, or creates one when it is undefined. */
export function useIdeaEditor(ideaId: string | undefined) {
  const { session } = useServices();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const readFamilyData = useFamilyDataReader();
  const [initialIdea] = useState(() => findById(readFamilyData().ideas, ideaId));
  const [newIdeaId] = useState(createId);
  const form = useForm({
    resolver: zodResolver(ideaFormSchema),
    defaultValues: toFormValues(initialIdea ?? { ...IDEA_DEFAULTS, title: '' }),
  });
  const leaveScreen = useDiscardGuard(useFormState({ control: form.control }).isDirty);

  function saveIdea(fields: IdeaFields) {
    // If another member has deleted the idea meanwhile, the form is saved as a new one.
    if (!initialIdea || !findById(readFamilyData().ideas, initialIdea.id)) {
      return session.dispatch({ type: 'createIdea', input: { ...fields, id: newIdeaId } });
    }
    const changes = pickChangedFields<IdeaFields>(initialIdea, fields);
    return session.dispatch({ type: 'updateIdea', input: { ...changes, id: initialIdea.id } });
  }

  function finishSaving() {
    leaveScreen();
    showToast({ message: 'Idea saved', tone: 'success' });
  }

  async function deleteIdea(id: string) {
    const isConfirmed = await confirm({
      title: 'Delete this idea?',
      message: 'Days that already use it keep their plans.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    leaveScreen(() => navigation.dispatch(StackActions.popToTop()));
    await dispatch({ type: 'deleteIdea', input: { id } });
  }

  return { ...useFormSubmit(form, saveIdea, finishSaving), form, deleteIdea };
}
