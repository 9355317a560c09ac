import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { Banner } from './ui/Banner';

type FormErrorProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  isPinned?: boolean;
};

/** Shows a failed submission that no single field caused. */
export function FormError<Values extends FieldValues, Output>({
  control,
  isPinned,
}: FormErrorProps<Values, Output>) {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Banner tone="error" message={message} isPinned={isPinned} /> : null;
}
