import isDeepEqual from 'fast-deep-equal';

import type { WriteResponse } from '@/domain/changes';
import type { CalendarDate } from '@/domain/dates';
import { findById, type FamilyData } from '@/domain/familyData';
import { getPlanContent } from '@/domain/plans';
import type { DayPlan, Member } from '@/domain/records';

type Author = Pick<Member, 'id' | 'displayName'>;

/** What the other members did, according to one response from the server. */
export type RemoteActivity = {
  planChanges: { author: Author; dates: CalendarDate[] }[];
  joinedMembers: Member[];
};

// Leaves out the props' `ready` flags, since a tick is not announced.
function getAnnouncedFields(plan: DayPlan | undefined) {
  if (!plan) return null;
  const props = plan.props.map((prop) => prop.name);
  return { ...getPlanContent(plan), props, date: plan.date, status: plan.status };
}

/** Returns null if no member other than `userId` changed a day or joined. */
export function findRemoteActivity(
  previous: FamilyData,
  { records, deleted, previousPlans = [] }: WriteResponse,
  userId: string,
): RemoteActivity | null {
  const edits = [...previousPlans, ...records.dayPlans]
    .filter((plan) => {
      const previousPlan = findById(previous.dayPlans, plan.id);
      return !isDeepEqual(getAnnouncedFields(plan), getAnnouncedFields(previousPlan));
    })
    .map((plan) => ({ authorId: plan.updatedBy, date: plan.date }));
  const deletions = deleted.flatMap(({ kind, id, deletedBy }) => {
    const plan = kind === 'dayPlans' ? findById(previous.dayPlans, id) : undefined;
    return plan ? [{ authorId: deletedBy, date: plan.date }] : [];
  });

  const datesByAuthorId = new Map<string, Set<CalendarDate>>();
  for (const { authorId, date } of [...edits, ...deletions]) {
    if (authorId === userId) continue;
    datesByAuthorId.set(authorId, (datesByAuthorId.get(authorId) ?? new Set()).add(date));
  }

  const planChanges = [...datesByAuthorId].map(([id, dates]) => ({
    author: findById([...records.members, ...previous.members], id) ?? {
      id,
      displayName: 'Someone',
    },
    dates: [...dates].sort(),
  }));
  const joinedMembers = records.members.filter(
    ({ id }) => id !== userId && !findById(previous.members, id),
  );
  return planChanges.length + joinedMembers.length > 0 ? { planChanges, joinedMembers } : null;
}
