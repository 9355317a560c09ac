import { z } from 'zod';

import { createLineSchema, createRequiredLineSchema, isStorableText } from './fields';
import { MAX_LENGTH, MIN_PASSWORD_LENGTH } from './limits';

/** Has no 0, O, 1 or I, which are easily misread. */
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const INVITE_CODE_LENGTH = 6;
export const INVITE_CODE_LIFETIME_DAYS = 7;

export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_LIFETIME_MINUTES = 15;

const INVALID_EMAIL = 'Enter an e-mail address like name@example.com.';

// Accepts accented addresses, and excludes the characters that separate or quote mail recipients.
const EMAIL_PATTERN = /^[^\s@,;:<>()[\]\\"]+@[^\s@,;:<>()[\]\\".]+(\.[^\s@,;:<>()[\]\\".]+)+$/;

// Soft hyphens, zero-width characters and direction marks, which copied text often carries.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

const emailSchema = z
  .string(INVALID_EMAIL)
  .trim()
  .toLowerCase()
  .normalize('NFC')
  .max(MAX_LENGTH.email, { error: INVALID_EMAIL, abort: true })
  .regex(EMAIL_PATTERN, INVALID_EMAIL)
  .refine(isStorableText, INVALID_EMAIL);

// Keyboards encode accented letters differently, so passwords are normalized before hashing.
const passwordSchema = z
  .string('Enter your password.')
  .normalize('NFC')
  .max(MAX_LENGTH.password, `Use ${MAX_LENGTH.password} characters or fewer.`);

const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

export const displayNameSchema = createRequiredLineSchema(
  MAX_LENGTH.displayName,
  'Enter your name.',
);

function createCodeSchema(pattern: RegExp, message: string) {
  return z
    .string(message)
    .overwrite((code) =>
      removeInvisibleCharacters(code)
        .replace(/[\s\u2010-\u2015-]/g, '')
        .toUpperCase(),
    )
    .regex(pattern, message);
}

export const signUpSchema = z.object({
  email: emailSchema.refine(
    (email) => removeInvisibleCharacters(email) === email,
    'This address has a hidden character. Type it instead of pasting it.',
  ),
  password: newPasswordSchema,
  displayName: displayNameSchema,
});
export type SignUpInput = z.infer<typeof signUpSchema>;

export const loginSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password.'),
});
export type LoginInput = z.infer<typeof loginSchema>;

export const forgotPasswordSchema = z.object({ email: emailSchema });
export type ForgotPasswordInput = z.infer<typeof forgotPasswordSchema>;

export const resetPasswordSchema = z.object({
  email: emailSchema,
  code: createCodeSchema(
    new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`),
    `Enter the ${RESET_CODE_LENGTH} digits from the e-mail.`,
  ),
  password: newPasswordSchema,
});
export type ResetPasswordInput = z.infer<typeof resetPasswordSchema>;

const MAX_PUSH_TOKEN_LENGTH = 4096;

export const updateAccountSchema = z.object({
  displayName: displayNameSchema.optional(),
  pushToken: createLineSchema(MAX_PUSH_TOKEN_LENGTH).nullable().optional(),
});
export type UpdateAccountInput = z.infer<typeof updateAccountSchema>;

export const joinFamilySchema = z.object({
  code: createCodeSchema(
    new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`),
    `An invite code has ${INVITE_CODE_LENGTH} letters or digits.`,
  ),
});
export type JoinFamilyInput = z.infer<typeof joinFamilySchema>;
