import { useController } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { listChoiceOptions } from '@/components/ui/choiceOption';
import { MultipleChoiceChips } from '@/components/ui/MultipleChoiceChips';
import { TextField } from '@/components/ui/TextField';
import { INTERESTS, type Interest } from '@/domain/enums';
import { MAX_COUNT } from '@/domain/limits';

import type { ChildEditor } from './useChildEditor';

type ChildFormProps = Pick<ChildEditor, 'form' | 'isDeletedElsewhere'>;

export function ChildForm({ form, isDeletedElsewhere }: ChildFormProps) {
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'interests' });

  function selectInterests(interests: Interest[]) {
    field.onChange(interests);
    void form.trigger('interests');
  }

  return (
    <>
      {isDeletedElsewhere && (
        <Banner
          tone="warning"
          message="Someone in your family deleted this profile, so it can’t be saved."
        />
      )}
      <TextField
        control={control}
        name="name"
        label="Name"
        hint="As your elf writes it in notes."
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        onNext={() => form.setFocus('birthYear')}
      />
      <TextField
        control={control}
        name="birthYear"
        label="Birth year"
        placeholder="YYYY"
        inputMode="numeric"
        autoComplete="off"
        maxLength={4}
        enterKeyHint="done"
      />
      <MultipleChoiceChips
        label="Interests"
        hint={`${field.value.length} of ${MAX_COUNT.interests} chosen. Crafts are built around them.`}
        error={fieldState.error?.message}
        options={listChoiceOptions(INTERESTS)}
        values={field.value}
        onChange={selectInterests}
      />
    </>
  );
}
