import { TabHeaderActions } from '@/components/TabHeaderActions';
import { TabScreen } from '@/components/ui/TabScreen';

export function AlbumScreen() {
  return (
    <TabScreen eyebrow="Merrynook" title="Album" actions={<TabHeaderActions />}>
      {null}
    </TabScreen>
  );
}
