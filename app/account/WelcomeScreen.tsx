import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SessionEndedBanner, SignInForm, WelcomeHero } from '@/modules/account';

export function WelcomeScreen() {
  return (
    <ScreenFrame>
      <WelcomeHero />
      <SessionEndedBanner />
      <SignInForm />
    </ScreenFrame>
  );
}
