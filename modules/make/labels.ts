import type { ChoiceOption } from '@/components/ui/choiceOption';
import type { ColoringTheme, Complexity, Difficulty } from '@/domain/enums';
import type { SavedItemKind } from '@/domain/familyData';
import type { ColoringPage } from '@/domain/records';

export const KIND_OPTIONS: readonly ChoiceOption<SavedItemKind>[] = [
  { value: 'crafts', label: 'Crafts', icon: 'scissors' },
  { value: 'coloringPages', label: 'Coloring', icon: 'edit-2' },
];

export const THEME_LABELS: Record<ColoringTheme, string> = {
  elf: 'Elf',
  tree: 'Tree',
  cookies: 'Cookies',
  sleigh: 'Sleigh',
  'snow-village': 'Snow village',
};

export const COMPLEXITY_LABELS: Record<Complexity, string> = {
  simple: 'Simple',
  medium: 'Medium',
  detailed: 'Detailed',
};

export const DIFFICULTY_LABELS: Record<Difficulty, string> = {
  easy: 'Easy',
  medium: 'Medium',
  hard: 'Hard',
};

export function formatColoringTitle(page: Pick<ColoringPage, 'theme' | 'complexity'>): string {
  return `${THEME_LABELS[page.theme]} · ${COMPLEXITY_LABELS[page.complexity]}`;
}
