import { useDispatch } from '@/components/useDispatch';
import { formatDate } from '@/domain/dates';
import { findPlanOnDate, type FamilyData } from '@/domain/familyData';
import { getNoteNames } from '@/domain/notes';
import type { Operation } from '@/domain/operations';
import { createReplaceOperation } from '@/domain/planning';
import { createContentFromIdea } from '@/domain/plans';
import type { Suggestion } from '@/domain/suggestions';
import { createId } from '@/services/ids';

function createOperation(
  data: FamilyData,
  suggestions: Suggestion[],
  allowRepeats: boolean,
): Operation {
  const names = getNoteNames(data);
  const days = suggestions.map(({ date, idea }) => ({
    date,
    content: createContentFromIdea(idea, names),
  }));
  if (days.some(({ date }) => findPlanOnDate(data.dayPlans, date))) {
    return createReplaceOperation(data.dayPlans, days, createId);
  }
  const plans = days.map(({ date, content }) => ({ ...content, id: createId(), date }));
  return { type: 'fillDays', input: { plans, allowRepeats } };
}

function describeSuggestions(suggestions: Suggestion[]): string {
  const [first] = suggestions;
  return first && suggestions.length === 1
    ? `${formatDate(first.date, 'short')} is now “${first.idea.title}”`
    : `Planned ${suggestions.length} days`;
}

/** Returns a function that plans each idea on its date, with Undo. `data` is what the user saw. */
export function usePlanIdeas() {
  const dispatch = useDispatch();

  return function planIdeas(
    data: FamilyData,
    suggestions: Suggestion[],
    { allowRepeats }: { allowRepeats: boolean },
  ) {
    return dispatch(createOperation(data, suggestions, allowRepeats), {
      message: describeSuggestions(suggestions),
    });
  };
}
