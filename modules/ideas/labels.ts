import type { IdeaCategory, MessLevel } from '@/domain/enums';
import type { CatalogIdea } from '@/domain/ideas';

export const CATEGORY_LABELS: Record<IdeaCategory, string> = {
  silly: 'Silly',
  kind: 'Kind',
  'messy-free': 'Mess-free',
  craft: 'Craft',
  food: 'Food',
  adventure: 'Adventure',
};

export const MESS_LABELS: Record<MessLevel, string> = {
  low: 'Low mess',
  medium: 'Medium mess',
  high: 'High mess',
};

const OCCASION_LABELS = { arrival: 'Arrival', goodbye: 'Goodbye', rescue: 'Day off' };

/** The idea's occasion if it has one, or else its category. */
export function getKindLabel({ occasion, category }: CatalogIdea): string {
  return occasion === 'any' ? CATEGORY_LABELS[category] : OCCASION_LABELS[occasion];
}
