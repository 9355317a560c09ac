import { Chip } from '@/components/ui/Chip';
import { formatDate } from '@/domain/dates';
import type { FamilyData } from '@/domain/familyData';
import { isInSeason } from '@/domain/season';
import { useFamilyData } from '@/hooks/useFamilyData';

type PlannedBadgeProps = { ideaId: string };

function describePlannedDates({ dayPlans, family }: FamilyData, ideaId: string): string | null {
  const [firstDate, ...laterDates] = dayPlans
    .filter((plan) => plan.ideaId === ideaId && isInSeason(plan.date, family))
    .map((plan) => plan.date)
    .sort();
  if (!firstDate) return null;
  const label = `Planned ${formatDate(firstDate, 'short')}`;
  return laterDates.length > 0 ? `${label} +${laterDates.length}` : label;
}

export function PlannedBadge({ ideaId }: PlannedBadgeProps) {
  const label = useFamilyData((data) => describePlannedDates(data, ideaId));
  return label ? <Chip label={label} tone="frost" icon="calendar" /> : null;
}
