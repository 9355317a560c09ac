import { TabScreen } from '@/components/ui/TabScreen';

export function FamilySetupScreen() {
  return (
    <TabScreen eyebrow="Merrynook" title="Your family">
      {null}
    </TabScreen>
  );
}
