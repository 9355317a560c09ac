import { TabHeaderActions } from '@/components/TabHeaderActions';
import { TabScreen } from '@/components/ui/TabScreen';

export function MakeScreen() {
  return (
    <TabScreen eyebrow="Merrynook" title="Make" actions={<TabHeaderActions />}>
      {null}
    </TabScreen>
  );
}
