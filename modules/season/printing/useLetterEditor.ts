import { useNavigation } from '@react-navigation/native';

import { useConfirm } from '@/components/ui/useConfirm';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { LETTERS, type Letter, type LetterId } from '@/content/letters';
import { createTextSchema } from '@/domain/fields';
import { MAX_LETTER_LENGTH } from '@/printables/documents';

import { useNoteNames } from '../useNoteNames';
import { fillLetter } from './letterTemplates';
import { useLetterDraft } from './useLetterDraft';

export type LetterEditor = ReturnType<typeof useLetterEditor>;

const textSchema = createTextSchema(MAX_LETTER_LENGTH).refine(
  Boolean,
  'Write a few words from your elf.',
);

export function useLetterEditor(occasion: Letter['occasion']) {
  const navigation = useNavigation();
  const names = useNoteNames();
  const {
    draft: { letterId, editedText },
    isLoaded,
    failure,
    saveDraft,
  } = useLetterDraft(occasion);
  const confirm = useConfirm();
  const text = editedText ?? fillLetter(letterId, names);
  const { data: validText, error } = textSchema.safeParse(text);
  useDiscardGuard(failure !== null);

  async function selectLetter(selectedId: LetterId) {
    if (editedText !== null) {
      const isConfirmed = await confirm({
        title: 'Replace what you wrote?',
        message: 'The letter starts again from the version you chose.',
        confirmLabel: 'Replace',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    await saveDraft({ letterId: selectedId, editedText: null });
  }

  function openPreview() {
    if (validText) navigation.navigate('LetterPreview', { occasion, text: validText });
  }

  return {
    letters: LETTERS.filter((letter) => letter.occasion === occasion),
    letterId,
    text,
    isLoaded,
    failure,
    error: error?.issues[0]?.message,
    changeText: (newText: string) => void saveDraft({ letterId, editedText: newText }),
    selectLetter,
    openPreview,
  };
}
