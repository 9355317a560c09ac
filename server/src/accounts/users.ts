import { removeInvisibleCharacters } from '@/domain/account';
import { AccountDeletedRejection } from '@/domain/errors';
import type { User } from '@/domain/records';

import type { Queryable } from '../database/database';

/** Rejects if the account has been deleted since the request was authenticated. */
export async function readUser(database: Queryable, userId: string): Promise<User> {
  const [user] = await database.query<User>(
    `SELECT id, email, display_name AS "displayName", family_id AS "familyId",
            push_token AS "pushToken", created_at AS "createdAt"
     FROM users LEFT JOIN memberships ON user_id = id
     WHERE id = $1`,
    [userId],
  );
  if (!user) throw new AccountDeletedRejection();
  return user;
}

/** Serializes changes to one account. To avoid deadlocks, lock a user before any family. */
export async function lockUser(transaction: Queryable, userId: string): Promise<User> {
  await transaction.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
  return readUser(transaction, userId);
}

/** Removes the invisible characters from `email`, unless an account has that exact address. */
export async function resolveEmail(database: Queryable, email: string): Promise<string> {
  const visibleEmail = removeInvisibleCharacters(email);
  if (visibleEmail === email) return email;
  const [user] = await database.query('SELECT id FROM users WHERE email = $1', [email]);
  return user ? email : visibleEmail;
}
