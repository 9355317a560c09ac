import { useController, type FieldValues } from 'react-hook-form';

import type { FormFieldProps } from './formField';
import { TextBox, type TextBoxProps } from './TextBox';

type TextFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> &
  Omit<TextBoxProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...textBoxProps
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextBox
      {...textBoxProps}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
    />
  );
}
