import { TabHeaderActions } from '@/components/TabHeaderActions';
import { Deferred } from '@/components/ui/Deferred';
import { TabScreen } from '@/components/ui/TabScreen';
import { formatSeason } from '@/domain/season';
import { useFamilyData } from '@/hooks/useFamilyData';
import { DayList, SeasonProgress, TonightPreview, TonightSection } from '@/modules/planner';
import { SeasonTools } from '@/modules/season';

export function PlannerScreen() {
  const subtitle = useFamilyData(({ family }) => `${family.elfName} · ${formatSeason(family)}`);

  return (
    <TabScreen
      eyebrow="Merrynook"
      title="Planner"
      subtitle={subtitle}
      actions={<TabHeaderActions />}
      isScrollable={false}
    >
      <Deferred fallback={<TonightPreview />}>
        <DayList>
          <TonightSection />
          <SeasonProgress />
          <SeasonTools />
        </DayList>
      </Deferred>
    </TabScreen>
  );
}
