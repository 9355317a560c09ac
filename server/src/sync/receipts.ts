import type { Rejection } from '@/domain/errors';
import type { DayPlan } from '@/domain/records';

import type { Queryable } from '../database/database';
import type { Membership } from '../families/familyState';

/** An operation's outcome. A retry gets it again, instead of being applied a second time. */
export type Receipt = {
  /** The family's version just before the operation. */
  baseVersion: number;
  rejection: Pick<Rejection, 'code' | 'message' | 'fields'> | null;
  displacedPlan: DayPlan | null;
};

export async function findReceipt(
  transaction: Queryable,
  { familyId, userId }: Membership,
  idempotencyKey: string,
): Promise<Receipt | undefined> {
  const [receipt] = await transaction.query<Receipt>(
    `SELECT base_version AS "baseVersion", rejection, displaced_plan AS "displacedPlan"
     FROM receipts WHERE family_id = $1 AND user_id = $2 AND idempotency_key = $3`,
    [familyId, userId, idempotencyKey],
  );
  return receipt;
}

export async function saveReceipt(
  transaction: Queryable,
  { familyId, userId }: Membership,
  idempotencyKey: string,
  { baseVersion, rejection, displacedPlan }: Receipt,
): Promise<void> {
  await transaction.query(
    `INSERT INTO receipts
       (family_id, user_id, idempotency_key, base_version, rejection, displaced_plan)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [familyId, userId, idempotencyKey, baseVersion, rejection, displacedPlan],
  );
}
