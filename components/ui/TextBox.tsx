import { useState } from 'react';

import { countCodePoints } from '@/domain/text';

import { FieldFrame, type FieldTexts } from './FieldFrame';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

export type TextBoxProps = InputBoxProps &
  FieldTexts & {
    /** Shows a counter. Unlike `maxLength`, it never cuts off the end of a pasted text. */
    lengthLimit?: number;
    isPassword?: boolean;
    /** Labels the return key "next" and keeps the keyboard open: `() => setFocus('password')`. */
    onNext?: () => void;
  };

/** A labeled text input for state outside a form. Forms use TextField. */
export function TextBox({
  label,
  isLabelHidden,
  hint,
  error,
  lengthLimit,
  isPassword = false,
  onNext,
  ...inputProps
}: TextBoxProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  const length = countCodePoints(inputProps.value ?? '');

  const passwordProps: InputBoxProps = {
    secureTextEntry: !isRevealed,
    autoCapitalize: 'none',
    autoCorrect: false,
    trailing: (
      <IconButton
        icon={isRevealed ? 'eye-off' : 'eye'}
        label={isRevealed ? 'Hide password' : 'Show password'}
        variant="plain"
        tone="neutral"
        onPress={() => setIsRevealed(!isRevealed)}
      />
    ),
  };
  const nextKeyProps: InputBoxProps = {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: onNext,
  };

  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      counter={lengthLimit ? `${length}/${lengthLimit}` : undefined}
      isOverLimit={lengthLimit !== undefined && length > lengthLimit}
    >
      <InputBox
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        {...(isPassword && passwordProps)}
        {...(onNext && nextKeyProps)}
        {...inputProps}
      />
    </FieldFrame>
  );
}
