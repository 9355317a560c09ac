import { LETTERS, type Letter, type LetterId } from '@/content/letters';
import { findById } from '@/domain/familyData';
import { fillNames, type NoteNames } from '@/domain/notes';
import type { Family } from '@/domain/records';
import { MAX_LETTER_LENGTH } from '@/printables/documents';

type Occasion = Letter['occasion'];

export const LETTER_TITLES: Record<Occasion, string> = {
  arrival: 'Arrival letter',
  goodbye: 'Goodbye letter',
};

/** Never `last-goodbye`, which tells the children who really moves the elf. */
export function getDefaultLetterId(occasion: Occasion, { pastSeasons }: Family): LetterId {
  if (occasion === 'goodbye') return 'until-next-year';
  return pastSeasons.length > 0 ? 'returning' : 'first-visit';
}

/** Writes "friends" instead of the children's names if those would not fit on the page. */
export function fillLetter(letterId: LetterId, names: NoteNames): string {
  const letter = findById(LETTERS, letterId);
  if (!letter) throw new Error(`LETTERS has no letter with the id "${letterId}"`);
  const text = fillNames(letter.body, names);
  if (text.length <= MAX_LETTER_LENGTH) return text;
  return fillNames(letter.body, { ...names, childNames: [] });
}
