import { compareByCreation, type FamilyData } from './familyData';
import { MAX_LENGTH } from './limits';
import { countCodePoints, formatList } from './text';

export type NoteNames = { elfName: string; childNames: readonly string[] };

export function getNoteNames({
  family,
  children,
}: Pick<FamilyData, 'family' | 'children'>): NoteNames {
  const childNames = [...children].sort(compareByCreation).map((child) => child.name);
  return { elfName: family.elfName, childNames };
}

/** Replaces `{children}` and `{elf}` in `template`. With no children it writes "friends". */
export function fillNames(template: string, { elfName, childNames }: NoteNames): string {
  return template.replace(/\{(children|elf)\}/g, (_match, placeholder: string, offset: number) => {
    if (placeholder === 'elf') return elfName;
    if (childNames.length > 0) return formatList(childNames);
    const startsSentence = /(^|[.!?]\s+|\n)$/.test(template.slice(0, offset));
    return startsSentence ? 'Friends' : 'friends';
  });
}

/** Like fillNames, but the result always fits a plan's `elfNote`. */
export function fillNote(template: string, names: NoteNames): string {
  const candidates = [
    fillNames(template, names),
    fillNames(template, { ...names, childNames: [] }),
  ];
  return (
    candidates.find((note) => countCodePoints(note) <= MAX_LENGTH.elfNote) ??
    // Both replacements are shorter than their placeholders.
    fillNames(template, { elfName: 'Elf', childNames: [] })
  );
}
