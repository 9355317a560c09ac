import { TabHeaderActions } from '@/components/TabHeaderActions';
import { TabScreen } from '@/components/ui/TabScreen';

export function PlannerScreen() {
  return (
    <TabScreen eyebrow="Merrynook" title="Planner" actions={<TabHeaderActions />}>
      {null}
    </TabScreen>
  );
}
