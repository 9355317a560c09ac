import { useNavigationState } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { PinnedFooter } from '@/components/ui/PinnedFooter';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import type { ScreenProps } from '@/constants/routes';
import { useFamilyData } from '@/hooks/useFamilyData';
import { ChildList, HouseholdSection, SetupHeading } from '@/modules/family';

export function ChildrenScreen({ navigation, route }: ScreenProps<'Children'>) {
  const isSetupStep = useNavigationState((state) => state.routes[0]?.key === route.key);
  const hasChildren = useFamilyData((data) => data.children.length > 0);

  if (!isSetupStep) {
    return (
      <DetailScreen title="Children">
        <ChildList onSkip={navigation.goBack} />
        <HouseholdSection />
      </DetailScreen>
    );
  }

  const openPlanner = () => navigation.reset({ routes: [{ name: 'Tabs' }] });
  const footer = hasChildren && (
    <PinnedFooter>
      <Button label="Continue" onPress={openPlanner} />
    </PinnedFooter>
  );
  return (
    <ScreenFrame footer={footer}>
      <SetupHeading step={2} title="Children" subtitle="Who will be looking for the elf?" />
      <ChildList onSkip={openPlanner} />
      <HouseholdSection />
    </ScreenFrame>
  );
}
