import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SessionExpiredBanner, SignInForm, WelcomeHero } from '@/modules/account';

export function WelcomeScreen() {
  return (
    <ScreenFrame>
      <WelcomeHero />
      <SessionExpiredBanner />
      <SignInForm />
    </ScreenFrame>
  );
}
