import type { TextBoxProps } from '@/components/ui/TextBox';
import { MIN_PASSWORD_LENGTH } from '@/domain/limits';

export const EMAIL_INPUT_PROPS = {
  label: 'E-mail',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'email',
  // The iOS password manager pairs a password only with a `username` field.
  textContentType: 'username',
} satisfies TextBoxProps;

export const NEW_PASSWORD_INPUT_PROPS = {
  isPassword: true,
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
  autoComplete: 'new-password',
  passwordRules: `minlength: ${MIN_PASSWORD_LENGTH};`,
  enterKeyHint: 'done',
} satisfies Partial<TextBoxProps>;
