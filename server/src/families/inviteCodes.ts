import { randomInt } from 'node:crypto';

import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_CODE_LIFETIME_DAYS,
} from '@/domain/account';

import type { Queryable } from '../database/database';

export async function generateInviteCode(transaction: Queryable): Promise<string> {
  const code = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
  const [holder] = await transaction.query('SELECT id FROM families WHERE invite_code = $1', [
    code,
  ]);
  return holder ? generateInviteCode(transaction) : code;
}

export async function replaceInviteCode(transaction: Queryable, familyId: string): Promise<void> {
  await transaction.query(
    `UPDATE families SET invite_code = $2, invite_expires_at = now() + make_interval(days => $3)
     WHERE id = $1`,
    [familyId, await generateInviteCode(transaction), INVITE_CODE_LIFETIME_DAYS],
  );
}

/** Locks the family that `code` currently admits to, and returns its id. */
export async function lockInvitingFamily(
  transaction: Queryable,
  code: string,
): Promise<string | undefined> {
  const [family] = await transaction.query<{ id: string }>(
    'SELECT id FROM families WHERE invite_code = $1 AND invite_expires_at > now() FOR UPDATE',
    [code],
  );
  return family?.id;
}
