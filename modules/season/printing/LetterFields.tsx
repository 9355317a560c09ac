import { Banner } from '@/components/ui/Banner';
import { SingleChoiceChips } from '@/components/ui/SingleChoiceChips';
import { TextField } from '@/components/ui/TextField';
import { MAX_LETTER_LENGTH } from '@/printables/documents';

import type { LetterEditor } from './useLetterEditor';

type LetterFieldsProps = { editor: LetterEditor };

export function LetterFields({ editor }: LetterFieldsProps) {
  const { control, letters, letterId, selectLetter } = editor;
  return (
    <>
      <SingleChoiceChips
        label="Start from"
        options={letters.map(({ id, title }) => ({ value: id, label: title }))}
        value={letterId}
        onChange={selectLetter}
      />
      {letterId === 'last-goodbye' && (
        <Banner tone="warning" message="This letter gives the secret away, and ends the visits." />
      )}
      <TextField
        control={control}
        name="text"
        label="Letter"
        hint="Change anything you like. It always fits on one page."
        multiline

        lengthLimit={MAX_LETTER_LENGTH}
      />
    </>
  );
}
