import type { LoginInput, SignUpInput } from '@/domain/account';
import { Rejection } from '@/domain/errors';
import type { User } from '@/domain/records';

import type { ServerContext } from '../context';
import type { Queryable } from '../database/database';
import { hashSecret, verifySecret } from '../hashing';
import { createSession } from './sessions';
import { readUser } from './users';

export type SignInResponse = { token: string; user: User };

export async function signInUser(transaction: Queryable, userId: string): Promise<SignInResponse> {
  const token = await createSession(transaction, userId);
  return { token, user: await readUser(transaction, userId) };
}

export async function signUp(
  { database }: ServerContext,
  { email, password, displayName }: SignUpInput,
): Promise<SignInResponse> {
  const passwordHash = await hashSecret(password);
  return database.runTransaction(async (transaction) => {
    const [user] = await transaction.query<{ id: string }>(
      `INSERT INTO users (email, password_hash, display_name) VALUES ($1, $2, $3)
       ON CONFLICT (email) DO NOTHING RETURNING id`,
      [email, passwordHash, displayName],
    );
    if (!user) {
      const message = 'An account with this e-mail address already exists.';
      throw new Rejection('conflict', message, { email: message });
    }
    return signInUser(transaction, user.id);
  });
}

export async function logIn(
  { database, rateLimits }: ServerContext,
  { email, password }: LoginInput,
): Promise<SignInResponse> {
  const response = await rateLimits.passwordsPerEmail.countWrongGuess(email, async () => {
    const [user] = await database.query<{ id: string; passwordHash: string }>(
      'SELECT id, password_hash AS "passwordHash" FROM users WHERE email = $1',
      [email],
    );
    const isCorrect = await verifySecret(user?.passwordHash, password);
    if (!user || !isCorrect) return undefined;

    return database.runTransaction(async (transaction) => {
      // A reset during the verification must not leave a session for the old password.
      const [unchangedUser] = await transaction.query(
        'SELECT id FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE',
        [user.id, user.passwordHash],
      );
      return unchangedUser && signInUser(transaction, user.id);
    });
  });
  if (!response) throw new Rejection('wrong_credentials', 'Wrong e-mail or password.');
  return response;
}
