import { randomBytes } from 'node:crypto';

import { AccountDeletedRejection, Rejection } from '@/domain/errors';

import type { Queryable } from '../database/database';
import { hashLookupKey } from '../hashing';

// Longer than a year, since many families open the app only in December.
const SESSION_LIFETIME_DAYS = 400;
const TOKEN_BYTES = 32;

export type Session = { tokenHash: string; userId: string; familyId: string | null };

export function createUnauthorizedRejection(): Rejection {
  return new Rejection('unauthorized', 'Please sign in again.');
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(database: Queryable, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await database.query(
    `INSERT INTO sessions (token_hash, user_id, expires_at)
     VALUES ($1, $2, now() + make_interval(days => $3))`,
    [hashLookupKey(token), userId, SESSION_LIFETIME_DAYS],
  );
  return token;
}

/** Rejects as unauthorized unless `token` belongs to a current session. */
export async function readSession(database: Queryable, token: string): Promise<Session> {
  const tokenHash = hashLookupKey(token);
  const [session] = await database.query<Session>(
    `SELECT token_hash AS "tokenHash", user_id AS "userId", family_id AS "familyId"
     FROM sessions LEFT JOIN memberships USING (user_id)
     WHERE token_hash = $1 AND expires_at > now()`,
    [tokenHash],
  );
  if (session) return session;

  const [deletedAccountToken] = await database.query(
    'SELECT token_hash FROM deleted_account_tokens WHERE token_hash = $1',
    [tokenHash],
  );
  throw deletedAccountToken ? new AccountDeletedRejection() : createUnauthorizedRejection();
}

/** Call it before deleting the user, which deletes their sessions. */
export async function saveDeletedAccountTokens(
  transaction: Queryable,
  userId: string,
): Promise<void> {
  // Truncated, so that a row cannot be matched to a request in a proxy's log.
  await transaction.query(
    `INSERT INTO deleted_account_tokens (token_hash, expires_at)
     SELECT token_hash, date_trunc('day', now()) + make_interval(days => $2)
     FROM sessions WHERE user_id = $1`,
    [userId, SESSION_LIFETIME_DAYS],
  );
}

/** Also clears a push token that this session registered, so its device gets no more pushes. */
export async function endSession(database: Queryable, session: Session): Promise<void> {
  await database.query(
    'UPDATE users SET push_token = NULL WHERE id = $1 AND push_session_hash = $2',
    [session.userId, session.tokenHash],
  );
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [session.tokenHash]);
}
