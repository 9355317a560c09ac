import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import type { Result } from '@/services/result';

import { setFormFailure } from './setFormFailure';

/** Returns a handler that validates `form`, awaits `save` and shows its failure inline. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<Result<unknown>>,
  onSaved?: (values: Output) => void,
) {
  const { isSubmitting } = useFormState({ control: form.control });
  const runExclusively = useExclusiveTask();

  async function saveValues(values: Output): Promise<void> {
    const result = await save(values);
    if (result.ok) onSaved?.(values);
    else setFormFailure(form, result.failure);
  }

  function submitForm(): void {
    runExclusively(form.handleSubmit(saveValues));
  }

  return { submitForm, isSubmitting };
}
