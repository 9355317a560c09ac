import type { CalendarDate } from './dates';
import type { CatalogIdea } from './ideas';
import { fillNote, type NoteNames } from './notes';
import type { DayPlan, Family, PlanProp } from './records';
import { normalizeForSearch } from './text';

/** The part of a plan that moves with it in a swap and that the Day Editor edits. */
export type PlanContent = Pick<
  DayPlan,
  'ideaId' | 'spotTitle' | 'location' | 'props' | 'steps' | 'elfNote' | 'reminderAt'
>;

export const EMPTY_PLAN_CONTENT: PlanContent = {
  ideaId: null,
  spotTitle: '',
  location: '',
  props: [],
  steps: [],
  elfNote: '',
  reminderAt: null,
};

export function getPlanContent(plan: PlanContent): PlanContent {
  const { ideaId, spotTitle, location, props, steps, elfNote, reminderAt } = plan;
  return { ideaId, spotTitle, location, props, steps, elfNote, reminderAt };
}

/** A plan holds a copy of its idea, so editing or deleting the idea leaves the plan intact. */
export function createContentFromIdea(idea: CatalogIdea, names: NoteNames): PlanContent {
  return {
    ideaId: idea.id,
    spotTitle: idea.title,
    location: idea.room,
    props: idea.props.map((name) => ({ name, ready: false })),
    steps: idea.steps,
    elfNote: fillNote(idea.elfNote, names),
    reminderAt: null,
  };
}

/** Props are identified by their names, ignoring letter case, accents and extra whitespace. */
export function isSameProp(firstName: string, secondName: string): boolean {
  return normalizeForSearch(firstName) === normalizeForSearch(secondName);
}

/** A later prop replaces an earlier one of the same name, at the earlier one's index. */
export function deduplicateProps(props: readonly PlanProp[]): PlanProp[] {
  return [...new Map(props.map((prop) => [normalizeForSearch(prop.name), prop])).values()];
}

/** Returns null if the night is unassigned or its member has left the family. */
export function getAssigneeId(family: Family, date: CalendarDate): string | null {
  const memberId = family.nightAssignments[date];
  return memberId !== undefined && family.memberIds.includes(memberId) ? memberId : null;
}
