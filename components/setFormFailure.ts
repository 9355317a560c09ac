import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import type { Failure } from '@/services/result';

/** Shows each of `failure.fields` beside its field, or else `failure.message` in FormError. */
export function setFormFailure<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  failure: Failure,
): void {
  const fieldErrors = Object.entries(failure.fields ?? {}).filter(
    ([name]) => name in form.getValues(),
  );
  for (const [name, message] of fieldErrors) {
    form.setError(name as FieldPath<Values>, { message }, { shouldFocus: true });
  }
  if (fieldErrors.length === 0) form.setError('root', { message: failure.message });
}
