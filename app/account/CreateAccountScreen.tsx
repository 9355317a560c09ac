import { DetailScreen } from '@/components/ui/DetailScreen';
import type { ScreenProps } from '@/constants/routes';
import { SignUpForm } from '@/modules/account';

export function CreateAccountScreen({ route }: ScreenProps<'CreateAccount'>) {
  return (
    <DetailScreen title="Create account">
      <SignUpForm initialEmail={route.params.email} />
    </DetailScreen>
  );
}
