import { Banner } from '@/components/ui/Banner';
import { SingleChoiceChips } from '@/components/ui/SingleChoiceChips';
import { TextBox } from '@/components/ui/TextBox';
import { MAX_LETTER_LENGTH } from '@/printables/documents';

import type { LetterEditor } from './useLetterEditor';

type LetterFieldsProps = { editor: LetterEditor };

export function LetterFields({ editor }: LetterFieldsProps) {
  const { letters, letterId, text, error, isLoaded, changeText, selectLetter } = editor;
  if (!isLoaded) return null;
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
      <TextBox
        value={text}
        onChangeText={changeText}
        error={error}
        label="Letter"
        hint="Change anything you like. It’s kept on this phone, and always fits on one page."
        multiline
        lengthLimit={MAX_LETTER_LENGTH}
      />
    </>
  );
}
