import { showToast } from '@/components/ui/showToast';
import { useConfirm } from '@/components/ui/useConfirm';
import type { CalendarDate } from '@/domain/dates';
import type { CatalogIdea } from '@/domain/ideas';
import { createRandom } from '@/domain/random';
import { suggestIdeas } from '@/domain/suggestions';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useFamilyDataReader } from '@/hooks/useFamilyData';
import { useIdeaCatalogReader } from '@/hooks/useIdeaCatalog';
import { createSeed } from '@/services/ids';

import { usePlanIdeas } from './usePlanIdeas';

type IdeaPredicate = (idea: CatalogIdea) => boolean;

/**
 * Suggest, Another, Fill and "Too tired?". Returns a function that draws an idea for each of
 * `dates`, from those that match `isCandidate`, and replaces any plan on that date.
 */
export function useSuggest(): (dates: CalendarDate[], isCandidate?: IdeaPredicate) => void {
  const readFamilyData = useFamilyDataReader();
  const readCatalog = useIdeaCatalogReader();
  const planIdeas = usePlanIdeas();
  const confirm = useConfirm();
  const runExclusively = useExclusiveTask();

  /** Resolves to the dates for which no idea was left. */
  async function drawAndPlan(
    dates: CalendarDate[],
    ideas: CatalogIdea[],
    options: { allowRepeats: boolean },
  ) {
    const data = readFamilyData();
    const replacedPlans = data.dayPlans.filter((plan) => dates.includes(plan.date));
    const suggestions = suggestIdeas(dates, {
      ...options,
      data,
      catalog: ideas.filter((idea) => !replacedPlans.some((plan) => plan.ideaId === idea.id)),
      currentYear: new Date().getFullYear(),
      random: createRandom(createSeed()),
    });
    if (suggestions.length > 0) await planIdeas(data, suggestions, options);
    return dates.slice(suggestions.length);
  }

  async function suggestForDates(dates: CalendarDate[], ideas: CatalogIdea[]) {
    const remainingDates = await drawAndPlan(dates, ideas, { allowRepeats: false });
    if (remainingDates.length === 0) return;

    const isRepeatAccepted = await confirm({
      title: 'All ideas used — repeat one?',
      message:
        remainingDates.length === 1
          ? 'Every idea that would work here is already in this season’s plan.'
          : `${remainingDates.length} days are still empty. Each would get an idea from this season again.`,
      confirmLabel: 'Repeat',
    });
    if (!isRepeatAccepted) return;

    const unfilledDates = await drawAndPlan(remainingDates, ideas, { allowRepeats: true });
    if (unfilledDates.length > 0) {
      showToast({
        message: 'No other idea suits your household. Add your own in Ideas.',
        tone: 'warning',
      });
    }
  }

  return function suggest(dates, isCandidate) {
    const catalog = readCatalog();
    runExclusively(() =>
      suggestForDates(dates, isCandidate ? catalog.filter(isCandidate) : catalog),
    );
  };
}
