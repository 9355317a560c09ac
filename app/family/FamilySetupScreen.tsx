import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { AccountFooter } from '@/modules/account';
import { FormerFamilyPhotos } from '@/modules/album';
import { FamilySetupForms, SetupHeading } from '@/modules/family';

export function FamilySetupScreen() {
  return (
    <ScreenFrame>
      <SetupHeading step={1} title="Family setup" subtitle="You can change all of this later." />
      <FormerFamilyPhotos />
      <FamilySetupForms />
      <AccountFooter />
    </ScreenFrame>
  );
}
