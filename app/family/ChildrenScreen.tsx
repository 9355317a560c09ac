import { TabScreen } from '@/components/ui/TabScreen';

export function ChildrenScreen() {
  return (
    <TabScreen eyebrow="Merrynook" title="Children">
      {null}
    </TabScreen>
  );
}
