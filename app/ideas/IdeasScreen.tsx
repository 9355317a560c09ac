import { TabHeaderActions } from '@/components/TabHeaderActions';
import { TabScreen } from '@/components/ui/TabScreen';

export function IdeasScreen() {
  return (
    <TabScreen eyebrow="Merrynook" title="Ideas" actions={<TabHeaderActions />}>
      {null}
    </TabScreen>
  );
}
