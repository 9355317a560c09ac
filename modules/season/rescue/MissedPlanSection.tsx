import { useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { formatDate, type CalendarDate } from '@/domain/dates';
import { findById } from '@/domain/familyData';
import type { DayPlan } from '@/domain/records';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useFamilyData } from '@/hooks/useFamilyData';
import { useLastMorningDate } from '@/hooks/useToday';

import { useCurrentSeason } from '../useCurrentSeason';
import { findMissedPlanOptions } from './missedPlan';
import { useMoveMissedPlan } from './useMoveMissedPlan';

export function MissedPlanSection() {
  const plans = useFamilyData((data) => data.dayPlans);
  const lastMorningDate = useLastMorningDate();
  const options = findMissedPlanOptions(plans, useCurrentSeason(), lastMorningDate);
  const moveMissedPlan = useMoveMissedPlan();
  const runExclusively = useExclusiveTask();
  // After a swap another plan is on the missed date, and it must not be offered in turn.
  const [movedPlanId, setMovedPlanId] = useState<string>();
  const movedPlan = findById(plans, movedPlanId);

  function movePlan(plan: DayPlan, targetDate: CalendarDate) {
    setMovedPlanId(plan.id);
    runExclusively(() => moveMissedPlan(plan, targetDate));
  }

  if (movedPlan && movedPlan.date > lastMorningDate) {
    return (
      <Banner
        tone="success"
        title="Back on track"
        message={`“${movedPlan.spotTitle}” is now planned for the morning of ${formatDate(movedPlan.date, 'long')}.`}
      />
    );
  }
  if (!options) return <Banner message="No plan was missed, so there is nothing to move." />;

  const { missedPlan, nextFreeDate, swappablePlan } = options;
  return (
    <SettingsGroup
      title="The missed plan"
      footnote={nextFreeDate ? undefined : 'There is no free day left this season.'}
    >
      <SettingsRow
        icon="clock"
        tone="gold"
        label={missedPlan.spotTitle}
        description={`Was for ${formatDate(missedPlan.date, 'long')}`}
      />
      {nextFreeDate !== undefined && (
        <SettingsRow
          icon="corner-up-right"
          label="Move to the next free day"
          description={formatDate(nextFreeDate, 'long')}
          onPress={() => movePlan(missedPlan, nextFreeDate)}
        />
      )}
      {swappablePlan && (
        <SettingsRow
          icon="repeat"
          label="Swap with tonight’s"
          description={`“${swappablePlan.spotTitle}” goes to ${formatDate(missedPlan.date, 'short')}, and can be moved again later`}
          onPress={() => movePlan(missedPlan, swappablePlan.date)}
        />
      )}
    </SettingsGroup>
  );
}
