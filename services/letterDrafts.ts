import { z } from 'zod';

import { LETTERS, type Letter, type LetterId } from '@/content/letters';
import type { Family } from '@/domain/records';
import { compareSeasons } from '@/domain/season';

import { STORAGE_FAILURE, toFailure, toSuccess, type Result } from './result';
import { getFamilyPrefix } from './storage/keys';
import { parseStoredValue, type KeyValueStorage } from './storage/keyValueStorage';

/** `editedText` is null for an unedited letter, which then follows the family's current names. */
export type LetterDraft = { letterId: LetterId; editedText: string | null };

/** Each season has its own key, so that next year starts from a new letter. */
export function getLetterDraftKey(
  userId: string,
  family: Family,
  occasion: Letter['occasion'],
): string {
  // A reopened season can precede some of `pastSeasons`.
  const seasonIndex = family.pastSeasons.filter((past) => compareSeasons(past, family) < 0).length;
  return `${getFamilyPrefix(userId, family.id)}letters/${seasonIndex}/${occasion}`;
}

/** Resolves to null if there is no draft, or if it cannot be read. */
export async function readLetterDraft(
  storage: KeyValueStorage,
  key: string,
): Promise<LetterDraft | null> {
  const schema = z.object({
    letterId: z.enum(LETTERS.map(({ id }) => id)),
    editedText: z.string().nullable(),
  });
  return parseStoredValue(schema, await storage.getItem(key).catch(() => null));
}

export async function writeLetterDraft(
  storage: KeyValueStorage,
  key: string,
  draft: LetterDraft,
): Promise<Result> {
  try {
    return toSuccess(await storage.setItem(key, JSON.stringify(draft)));
  } catch {
    return toFailure(STORAGE_FAILURE);
  }
}
