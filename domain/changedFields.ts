import isDeepEqual from 'fast-deep-equal';

/**
 * Returns the fields of `edited` that differ from `initial`, the form as it was opened. Sending
 * only those keeps another member's concurrent edit to a different field.
 */
export function pickChangedFields<Values extends object>(
  initial: Values,
  edited: Values,
): Partial<Values> {
  const changedFields: Partial<Values> = {};
  for (const name in edited) {
    if (!isDeepEqual(initial[name], edited[name])) changedFields[name] = edited[name];
  }
  return changedFields;
}
