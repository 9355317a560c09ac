import { useWatch, type Control } from 'react-hook-form';

import { FieldFrame } from '@/components/ui/FieldFrame';
import { TextField } from '@/components/ui/TextField';
import { MAX_LENGTH } from '@/domain/limits';
import { countCodePoints } from '@/domain/text';

import type { PlanFormValues } from './planForm';

type NoteFieldProps = { control: Control<PlanFormValues> };

const LABEL = 'Elf note';

/** Counts without `maxLength`, which would silently cut off the end of a pasted note. */
export function NoteField({ control }: NoteFieldProps) {
  const length = countCodePoints(useWatch({ control, name: 'elfNote' }));

  return (
    <FieldFrame label={LABEL} counter={`${length}/${MAX_LENGTH.elfNote}`}>
      <TextField
        control={control}
        name="elfNote"
        label={LABEL}
        isLabelHidden
        placeholder="What does your elf have to say?"
        multiline
      />
    </FieldFrame>
  );
}
