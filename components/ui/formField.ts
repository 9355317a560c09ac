import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Binds a field component to one value of a react-hook-form form. */
export type FormFieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
};
