import { DIFFICULTIES, type AgeBand, type Difficulty } from './enums';
import type { Child } from './records';

export const AGE_BAND_RANGES: Record<AgeBand, { minAge: number; maxAge: number }> = {
  '2–3': { minAge: 2, maxAge: 3 },
  '4–5': { minAge: 4, maxAge: 5 },
  '6–8': { minAge: 6, maxAge: 8 },
  '9–12': { minAge: 9, maxAge: 12 },
};

export function getChildAge(child: Pick<Child, 'birthYear'>, currentYear: number): number {
  return Math.max(0, currentYear - child.birthYear);
}

/** Children under 2 get the youngest band, and children over 12 the oldest. */
export function getAgeBand(age: number): AgeBand {
  if (age <= AGE_BAND_RANGES['2–3'].maxAge) return '2–3';
  if (age <= AGE_BAND_RANGES['4–5'].maxAge) return '4–5';
  if (age <= AGE_BAND_RANGES['6–8'].maxAge) return '6–8';
  return '9–12';
}

export function listDifficulties(ageBand: AgeBand): Difficulty[] {
  return DIFFICULTIES.filter((difficulty) => difficulty !== 'hard' || ageBand !== '2–3');
}
