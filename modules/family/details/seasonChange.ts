import type { ConfirmOptions } from '@/components/ui/useConfirm';
import type { CalendarDate } from '@/domain/dates';
import type { FamilyData } from '@/domain/familyData';
import { formatSeason, isInSeason, isNextSeason, type Season } from '@/domain/season';
import { formatCount } from '@/domain/text';

/** Returns what to ask before the season becomes `proposed`, or null if no plan is affected. */
export function createSeasonChangeQuestion(
  { family, dayPlans }: Pick<FamilyData, 'family' | 'dayPlans'>,
  proposed: Season,
  today: CalendarDate,
): ConfirmOptions | null {
  if (isNextSeason(family, proposed, today)) {
    return {
      title: 'Start next season?',
      message: `${formatSeason(family)} moves to your past seasons. Nothing is deleted.`,
      confirmLabel: 'Start next season',
    };
  }

  const hiddenPlans = dayPlans.filter(
    ({ date }) => isInSeason(date, family) && !isInSeason(date, proposed),
  );
  if (hiddenPlans.length === 0) return null;
  return {
    title: `Hide ${formatCount(hiddenPlans.length, 'plan')}?`,
    message:
      'Plans outside the new dates are hidden, not deleted. They come back if the season grows again, and their photos stay in the Album.',
    confirmLabel: 'Change dates',
  };
}
