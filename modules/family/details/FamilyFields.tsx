import type { UseFormReturn } from 'react-hook-form';

import { TextField } from '@/components/ui/TextField';
import type { FamilyDetails } from '@/domain/inputs';

import { SeasonFields } from './SeasonFields';

type FamilyFieldsProps = { form: UseFormReturn<FamilyDetails> };

export function FamilyFields({ form }: FamilyFieldsProps) {
  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label="Family name"
        placeholder="Like “The Parkers”"
        autoCapitalize="words"
        autoComplete="family-name"
        onNext={() => form.setFocus('elfName')}
      />
      <TextField
        control={form.control}
        name="elfName"
        label="Elf name"
        placeholder="What the children call your elf"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <SeasonFields form={form} />
    </>
  );
}
