import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { useConfirmDiscard, useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { LETTERS, type Letter, type LetterId } from '@/content/letters';
import { createTextSchema } from '@/domain/fields';
import { useFamilyData } from '@/hooks/useFamilyData';
import { MAX_LETTER_LENGTH } from '@/printables/documents';

import { useNoteNames } from '../useNoteNames';
import { fillLetter, getDefaultLetterId } from './letterTemplates';

export type LetterEditor = ReturnType<typeof useLetterEditor>;

const formSchema = z.object({
  text: createTextSchema(MAX_LETTER_LENGTH).refine(Boolean, 'Write a few words from your elf.'),
});

export function useLetterEditor(occasion: Letter['occasion']) {
  const navigation = useNavigation();
  const names = useNoteNames();
  const defaultLetterId = useFamilyData((data) => getDefaultLetterId(occasion, data.family));
  const [letterId, setLetterId] = useState(defaultLetterId);
  const { control, reset, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { text: fillLetter(letterId, names) },
  });
  const { isDirty } = useFormState({ control });
  const confirmDiscard = useConfirmDiscard(isDirty);
  useDiscardGuard(isDirty);

  function selectLetter(selectedId: LetterId) {
    void confirmDiscard(() => {
      setLetterId(selectedId);
      reset({ text: fillLetter(selectedId, names) });
    });
  }

  function openPreview() {
    void handleSubmit(({ text }) => navigation.navigate('LetterPreview', { occasion, text }))();
  }

  const letters = LETTERS.filter((letter) => letter.occasion === occasion);
  return { control, letters, letterId, selectLetter, openPreview };
}
