import { findById } from '@/domain/familyData';
import { getAssigneeId } from '@/domain/plans';
import type { Family, Member } from '@/domain/records';
import type { Season } from '@/domain/season';
import { useFamilyData } from '@/hooks/useFamilyData';
import { buildSeasonPlanDocument, type PageSetup } from '@/printables/documents';

function getAssigneeNames(family: Family, members: Member[]): Record<string, string> {
  return Object.fromEntries(
    Object.keys(family.nightAssignments).flatMap((date) => {
      const assignee = findById(members, getAssigneeId(family, date));
      return assignee ? [[date, assignee.displayName]] : [];
    }),
  );
}

/** Returns the document builder for `season`, which defaults to the current one. */
export function useSeasonPlanDocument(season: Season | undefined) {
  const family = useFamilyData((data) => data.family);
  const members = useFamilyData((data) => data.members);
  const plans = useFamilyData((data) => data.dayPlans);
  const seasonPlan = {
    familyName: family.name,
    elfName: family.elfName,
    season: season ?? family,
    plans,
    assigneeNames: getAssigneeNames(family, members),
  };
  return (setup: PageSetup) => buildSeasonPlanDocument(seasonPlan, setup);
}
