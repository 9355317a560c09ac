import { randomInt } from 'node:crypto';

import {
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
  type ResetPasswordInput,
} from '@/domain/account';
import { createFieldRejection } from '@/domain/errors';

import type { ServerContext } from '../context';
import { hashSecret, verifySecret } from '../hashing';
import type { Mail } from '../mail/mailer';
import { signInUser, type SignInResponse } from './signIn';

const MAX_ATTEMPTS = 5;
const WRONG_CODE = 'That code is wrong or has expired.';

function createResetMail(to: string, code: string): Mail {
  const paragraphs = [
    `Your Merrynook code is ${code}.`,
    `Enter it in the app to choose a new password.\nIt works once, for ${RESET_CODE_LIFETIME_MINUTES} minutes.`,
    'If you did not ask for it, you can ignore this e-mail.',
  ];
  return { to, subject: 'Reset your Merrynook password', text: paragraphs.join('\n\n') };
}

/** Does the same work for an unknown `email`, and does not wait for SMTP, so both look alike. */
export async function sendResetCode(context: ServerContext, email: string): Promise<void> {
  const { database, mailer, rateLimits, backgroundTasks } = context;
  await rateLimits.resetMailsPerEmail.countRequest(email);

  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  const [resetCode] = await database.query(
    `INSERT INTO reset_codes (user_id, code_hash, expires_at)
     SELECT id, $2, now() + make_interval(mins => $3) FROM users WHERE email = $1 FOR KEY SHARE
     ON CONFLICT (user_id) DO UPDATE
       SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0
     RETURNING user_id`,
    [email, await hashSecret(code), RESET_CODE_LIFETIME_MINUTES],
  );
  if (resetCode) backgroundTasks.start('mail', () => mailer.sendMail(createResetMail(email, code)));
}

/** Ends every session of the account, and returns a new one. */
export async function resetPassword(
  { database, rateLimits }: ServerContext,
  { email, code, password }: ResetPasswordInput,
): Promise<SignInResponse> {
  // The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
  const [resetCode] = await database.query<{ userId: string; codeHash: string }>(
    `UPDATE reset_codes SET attempt_count = attempt_count + 1
     WHERE user_id = (SELECT id FROM users WHERE email = $1)
       AND expires_at > now() AND attempt_count < $2
     RETURNING user_id AS "userId", code_hash AS "codeHash"`,
    [email, MAX_ATTEMPTS],
  );
  const isCorrect = await verifySecret(resetCode?.codeHash, code);
  if (!resetCode || !isCorrect) throw createFieldRejection('code', WRONG_CODE);

  const { userId, codeHash } = resetCode;
  const passwordHash = await hashSecret(password);
  await rateLimits.passwordsPerEmail.resetCount(email);
  return database.runTransaction(async (transaction) => {
    await transaction.query(
      'UPDATE users SET password_hash = $2, push_token = NULL WHERE id = $1',
      [userId, passwordHash],
    );
    const [consumedCode] = await transaction.query(
      'DELETE FROM reset_codes WHERE user_id = $1 AND code_hash = $2 RETURNING user_id',
      [userId, codeHash],
    );
    if (!consumedCode) throw createFieldRejection('code', WRONG_CODE);

    await transaction.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
    return signInUser(transaction, userId);
  });
}
