import { Rejection } from '@/domain/errors';
import { findById } from '@/domain/familyData';
import type { Family, Member } from '@/domain/records';

import type { Queryable } from '../database/database';

export type Membership = { familyId: string; userId: string };

export type FamilyState = {
  family: Family;
  members: Member[];
  /** The member on whose behalf the state was read. */
  caller: Member;
  version: number;
  cursor: string;
};

type FamilyRow = Omit<Family, 'memberIds'> & Pick<FamilyState, 'version' | 'cursor'>;

export function createFamilyNotFoundRejection(): Rejection {
  return new Rejection('family_not_found', 'You are not a member of this family.');
}

async function findFamily(
  transaction: Queryable,
  { familyId, userId }: Membership,
): Promise<FamilyState | undefined> {
  const [row] = await transaction.query<FamilyRow>(
    `SELECT id, name, elf_name AS "elfName", season_start AS "seasonStart",
            season_end AS "seasonEnd", past_seasons AS "pastSeasons", invite_code AS "inviteCode",
            invite_expires_at AS "inviteExpiresAt", owner_id AS "ownerId",
            to_char(reminder_time, 'HH24:MI') AS "reminderTime",
            favorite_idea_ids AS "favoriteIdeaIds", excluded_idea_ids AS "excludedIdeaIds",
            json_build_object(
              'hasPets', has_pets,
              'avoidedFoods', avoided_foods,
              'prefersQuickSchoolNights', prefers_quick_school_nights
            ) AS household,
            night_assignments AS "nightAssignments", storage_spot AS "storageSpot",
            created_at AS "createdAt", version, version || '.' || version_tag AS cursor
     FROM families WHERE id = $1`,
    [familyId],
  );
  const members = await transaction.query<Member>(
    `SELECT id, display_name AS "displayName", joined_at AS "joinedAt"
     FROM memberships JOIN users ON id = user_id
     WHERE family_id = $1 ORDER BY joined_at, id`,
    [familyId],
  );
  const caller = findById(members, userId);
  if (!row || !caller) return undefined;

  const { version, cursor, ...fields } = row;
  const family = { ...fields, memberIds: members.map((member) => member.id) };
  return { family, members, caller, version, cursor };
}

/** Rejects if the user is not a member. */
export async function readFamily(
  transaction: Queryable,
  membership: Membership,
): Promise<FamilyState> {
  const state = await findFamily(transaction, membership);
  if (!state) throw createFamilyNotFoundRejection();
  return state;
}

// The lock has a statement of its own. A statement that waits for a lock keeps its older snapshot
// of other rows, so it would miss a member who joined or was removed during the wait.
async function acquireLock(transaction: Queryable, familyId: string): Promise<void> {
  await transaction.query('SELECT FROM families WHERE id = $1 FOR UPDATE', [familyId]);
}

/** Every write to a family's data starts here, so that versions are committed in order. */
export async function lockFamily(transaction: Queryable, membership: Membership) {
  await acquireLock(transaction, membership.familyId);
  return readFamily(transaction, membership);
}

/** Like lockFamily, but returns undefined if the user is no longer a member. */
export async function tryLockFamily(transaction: Queryable, membership: Membership) {
  await acquireLock(transaction, membership.familyId);
  return findFamily(transaction, membership);
}

/** Writes the fields that operations can change. */
export async function saveFamily(transaction: Queryable, family: Family): Promise<void> {
  await transaction.query(
    `UPDATE families
     SET name = $2, elf_name = $3, season_start = $4, season_end = $5, past_seasons = $6,
         reminder_time = $7, favorite_idea_ids = $8, excluded_idea_ids = $9, has_pets = $10,
         avoided_foods = $11, prefers_quick_school_nights = $12, night_assignments = $13,
         storage_spot = $14
     WHERE id = $1`,
    [
      family.id,
      family.name,
      family.elfName,
      family.seasonStart,
      family.seasonEnd,
      JSON.stringify(family.pastSeasons),
      family.reminderTime,
      family.favoriteIdeaIds,
      family.excludedIdeaIds,
      family.household.hasPets,
      family.household.avoidedFoods,
      family.household.prefersQuickSchoolNights,
      JSON.stringify(family.nightAssignments),
      family.storageSpot,
    ],
  );
}
