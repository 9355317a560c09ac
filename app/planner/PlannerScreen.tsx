import { TabHeaderActions } from '@/components/TabHeaderActions';
import { Deferred } from '@/components/ui/Deferred';
import { TabScreen } from '@/components/ui/TabScreen';
import { formatSeason } from '@/domain/season';
import { useFamilyData } from '@/hooks/useFamilyData';
import { DayList, SeasonProgress, TonightSection, useSeasonDays } from '@/modules/planner';
import { SeasonTools } from '@/modules/season';

export function PlannerScreen() {
  const days = useSeasonDays();
  const subtitle = useFamilyData(({ family }) => `${family.elfName} · ${formatSeason(family)}`);

  return (
    <TabScreen
      eyebrow="Merrynook"
      title="Planner"
      subtitle={subtitle}
      actions={<TabHeaderActions />}
      isScrollable={false}
    >
      <DayList days={days}>
        <TonightSection days={days} />
        <Deferred>
          <SeasonProgress days={days} />
          <SeasonTools />
        </Deferred>
      </DayList>
    </TabScreen>
  );
}
