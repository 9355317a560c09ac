import type { Control, FieldValues } from 'react-hook-form';

import { FormError } from './FormError';
import { Button, type ButtonAction } from './ui/Button';

type SubmitFooterProps<Values extends FieldValues, Output> = ButtonAction & {
  control: Control<Values, unknown, Output>;
};

/** A form's pinned button. A failure shows above it, wherever the form has been scrolled to. */
export function SubmitFooter<Values extends FieldValues, Output>({
  control,
  ...action
}: SubmitFooterProps<Values, Output>) {
  return (
    <>
      <FormError control={control} isPinned />
      <Button {...action} />
    </>
  );
}
