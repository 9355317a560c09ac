import { TabScreen } from '@/components/ui/TabScreen';

export function WelcomeScreen() {
  return (
    <TabScreen eyebrow="Merrynook" title="Welcome">
      {null}
    </TabScreen>
  );
}
