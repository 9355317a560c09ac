import { BUILT_IN_IDEAS, type BuiltInIdea } from '../ideas';
import { LETTERS } from '../letters';
import { PROPS } from '../props';
import { RESCUES } from '../rescues';

export const NOTE_TEMPLATES = [...BUILT_IN_IDEAS, ...RESCUES].map(({ elfNote }) => elfNote);

export const CHILD_FACING_TEXTS = [
  ...NOTE_TEMPLATES,
  ...RESCUES.flatMap((rescue) => rescue.thingsToSay),
  ...LETTERS.map((letter) => letter.body),
];

/** Excludes the cautions, which have to name what they warn against. */
export const ALL_TEXTS = [
  ...CHILD_FACING_TEXTS,
  ...[...BUILT_IN_IDEAS, ...RESCUES, ...LETTERS].map(({ title }) => title),
  ...BUILT_IN_IDEAS.flatMap((idea) => idea.steps),
  ...Object.values(PROPS).flatMap((prop) => [prop.name, prop.substitute]),
];

export function getIdea(id: string): BuiltInIdea {
  const idea = BUILT_IN_IDEAS.find((candidate) => candidate.id === id);
  if (!idea) throw new Error(`BUILT_IN_IDEAS has no idea with id "${id}"`);
  return idea;
}

export function listIdeaIds(predicate: (idea: BuiltInIdea) => boolean): string[] {
  return BUILT_IN_IDEAS.filter(predicate).map((idea) => idea.id);
}

export function listMatches(texts: string[], pattern: RegExp): string[] {
  return texts.filter((text) => pattern.test(text));
}

export function hasMatchingStep(idea: BuiltInIdea, pattern: RegExp): boolean {
  return idea.steps.some((step) => pattern.test(step));
}
