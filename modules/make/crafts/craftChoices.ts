import { getAgeBand, getChildAge, listDifficulties } from '@/domain/children';
import { findById } from '@/domain/familyData';
import type { Child, Craft } from '@/domain/records';

type CraftOptions = Pick<Craft, 'ageBand' | 'interests' | 'difficulty'>;

/** What the user has selected. `ageBand` and `interests` apply only without a child. */
export type CraftChoices = CraftOptions & {
  /** Null selects manual entry. Undefined, or the id of a deleted child, selects the first child. */
  childId?: string | null;
};

export const DEFAULT_CRAFT_CHOICES: CraftChoices = {
  ageBand: '4–5',
  interests: [],
  difficulty: 'easy',
};

export function resolveCraftChoices(
  choices: CraftChoices,
  children: readonly Child[],
  currentYear: number,
): CraftOptions & { child: Child | undefined } {
  const child =
    choices.childId === null ? undefined : (findById(children, choices.childId) ?? children[0]);
  const ageBand = child ? getAgeBand(getChildAge(child, currentYear)) : choices.ageBand;
  const isDifficultyOffered = listDifficulties(ageBand).includes(choices.difficulty);
  return {
    child,
    ageBand,
    interests: child?.interests ?? choices.interests,
    difficulty: isDifficultyOffered ? choices.difficulty : 'medium',
  };
}
