import type { IdeaCategory, MessLevel } from '@/domain/enums';
import type { CatalogIdea } from '@/domain/ideas';

export const CATEGORY_OPTIONS: { value: IdeaCategory; label: string }[] = [
  { value: 'silly', label: 'Silly' },
  { value: 'kind', label: 'Kind' },
  { value: 'messy-free', label: 'Mess-free' },
  { value: 'craft', label: 'Craft' },
  { value: 'food', label: 'Food' },
  { value: 'adventure', label: 'Adventure' },
];

export const MESS_OPTIONS: { value: MessLevel; label: string }[] = [
  { value: 'low', label: 'Low mess' },
  { value: 'medium', label: 'Medium mess' },
  { value: 'high', label: 'High mess' },
];

const OCCASION_LABELS = { arrival: 'Arrival', goodbye: 'Goodbye', rescue: 'Day off' };

export function getOptionLabel<Value>(
  options: { value: Value; label: string }[],
  value: Value,
): string {
  return options.find((option) => option.value === value)?.label ?? '';
}

/** The idea's occasion if it has one, or else its category. */
export function getKindLabel({ occasion, category }: CatalogIdea): string {
  return occasion === 'any'
    ? getOptionLabel(CATEGORY_OPTIONS, category)
    : OCCASION_LABELS[occasion];
}
